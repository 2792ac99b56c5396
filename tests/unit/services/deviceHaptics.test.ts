import { impactAsync, notificationAsync } from 'expo-haptics';

import { deviceHaptics } from '@services/haptics/deviceHaptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));

it('plays a light impact', () => {
  deviceHaptics.playImpact();
  expect(impactAsync).toHaveBeenCalledWith('light');
});

it('plays a success notification', () => {
  deviceHaptics.playSuccess();
  expect(notificationAsync).toHaveBeenCalledWith('success');
});

it.each([
  ['playImpact', impactAsync],
  ['playSuccess', notificationAsync],
])('handles a rejection in %s', async (method, nativeFunction) => {
  const rejection = Promise.reject(new Error('no vibrator'));
  const catchSpy = jest.spyOn(rejection, 'catch');
  nativeFunction.mockReturnValueOnce(rejection);
  deviceHaptics[method]();
  await expect(catchSpy.mock.results[0].value).resolves.toBeUndefined();
});
