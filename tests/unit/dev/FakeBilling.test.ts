import { FakeBilling } from '@dev/FakeBilling';

it('restores an earlier purchase', async () => {
  const billing = new FakeBilling();
  await billing.buyRemoveAds();
  expect((await billing.restore()).adsRemoved).toBe(true);
});

it('grants nothing for a cancelled purchase', async () => {
  const entitlement = await new FakeBilling({ outcome: 'cancelled' }).buyRemoveAds();
  expect(entitlement).toMatchObject({ adsRemoved: false, transactionId: null });
});

it('rejects a failed purchase', async () => {
  await expect(new FakeBilling({ outcome: 'failed' }).buyRemoveAds()).rejects.toThrow('failed');
});

it('clears the entitlement after a refund', async () => {
  const billing = new FakeBilling({ isPurchased: true });
  billing.refund();
  expect((await billing.currentEntitlement()).adsRemoved).toBe(false);
});

it.each(['getPrice', 'buyRemoveAds', 'restore', 'currentEntitlement'])(
  'rejects %s when offline',
  async method => {
    await expect(new FakeBilling({ outcome: 'offline' })[method]()).rejects.toThrow('offline');
  }
);
