import { unavailableAdGate } from '@services/adGate/unavailableAdGate';
import { unavailableBilling } from '@services/billing/unavailableBilling';

it('fails an ad without loading it', async () => {
  const request = { onLoaded: jest.fn(), signal: new AbortController().signal };
  expect(await unavailableAdGate.showRewarded(request)).toBe('failed');
  expect(request.onLoaded).not.toHaveBeenCalled();
});

it.each(Object.keys(unavailableBilling))('rejects Billing.%s', async method => {
  await expect(unavailableBilling[method]()).rejects.toThrow('unavailable');
});
