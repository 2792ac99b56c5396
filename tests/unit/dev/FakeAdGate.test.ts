import { FakeAdGate } from '@dev/FakeAdGate';

function showAd(adGate) {
  const controller = new AbortController();
  const onLoaded = jest.fn();
  const result = adGate.showRewarded({ onLoaded, signal: controller.signal });
  return { controller, onLoaded, result };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each(['completed', 'skipped', 'failed'])('resolves to the outcome %s', async outcome => {
  expect(await showAd(new FakeAdGate({ outcome })).result).toBe(outcome);
});

it('reports loading only after loadDelayMs', async () => {
  const { onLoaded } = showAd(new FakeAdGate({ outcome: 'completed', loadDelayMs: 500 }));
  await jest.advanceTimersByTimeAsync(499);
  expect(onLoaded).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onLoaded).toHaveBeenCalledTimes(1);
});

it('does not play an ad that loads after the abort', async () => {
  const adGate = new FakeAdGate({ loadDelayMs: 9000 });
  const { controller, result } = showAd(adGate);
  controller.abort();
  await jest.advanceTimersByTimeAsync(9000);
  expect(await result).toBe('failed');
  expect(adGate.isInteractiveAdPlaying()).toBe(false);
});

it('never loads with the outcome timeout', async () => {
  const { controller, onLoaded, result } = showAd(new FakeAdGate({ outcome: 'timeout' }));
  await jest.advanceTimersByTimeAsync(60_000);
  controller.abort();
  expect(await result).toBe('failed');
  expect(onLoaded).not.toHaveBeenCalled();
});

it('plays an interactive ad by default until it is closed', async () => {
  const adGate = new FakeAdGate();
  const { result } = showAd(adGate);
  await jest.advanceTimersByTimeAsync(0);
  adGate.closeAd('skipped');
  expect(await result).toBe('skipped');
});
