import { createFakes } from '@dev/createFakes';
import { readDevOptions } from '@dev/devOptions';
import { createMemoryKeyValueStore } from '@dev/memory/createMemoryKeyValueStore';

async function relaunchAfterPurchase(query) {
  const keyValueStore = createMemoryKeyValueStore();
  const { billing } = await createFakes(readDevOptions('?billingDelayMs=0'), keyValueStore);
  await billing.buyRemoveAds();
  return createFakes(readDevOptions(query), keyValueStore);
}

it('keeps a purchase across a relaunch', async () => {
  expect((await relaunchAfterPurchase('')).billing.isPurchased).toBe(true);
});

it('refunds a purchase through the purchase option', async () => {
  expect((await relaunchAfterPurchase('?purchase=refunded')).billing.isPurchased).toBe(false);
});
