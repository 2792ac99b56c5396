import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { FakeAdGate } from '@dev/FakeAdGate';
import { TestAdOverlay } from '@dev/testAd/TestAdOverlay';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);

async function playAd() {
  const adGate = new FakeAdGate();
  render(<TestAdOverlay adGate={adGate} />);
  const outcome = adGate.showRewarded({ onLoaded() {}, signal: new AbortController().signal });
  await act(() => jest.advanceTimersByTimeAsync(0));
  return { outcome };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('cannot be finished during the countdown', async () => {
  await playAd();
  expect(screen.getByRole('button', { name: 'Finish ad' })).toBeDisabled();
});

it('completes when finished after the countdown', async () => {
  const { outcome } = await playAd();
  await act(() => jest.advanceTimersByTimeAsync(3000));
  fireEvent.press(screen.getByRole('button', { name: 'Finish ad' }));
  expect(await outcome).toBe('completed');
});

it('closes as skipped', async () => {
  const { outcome } = await playAd();
  fireEvent.press(screen.getByRole('button', { name: 'Skip ad' }));
  expect(await outcome).toBe('skipped');
  expect(screen.queryByText('Test ad')).toBeNull();
});
