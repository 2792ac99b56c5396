import type { Entitlement } from '@domain/export/records';
import type { Billing } from '@services/billing/Billing';

import { sleep } from './sleep';

/** `cancelled` affects buying, `failed` buying and restoring, and `offline` every call. */
export const FAKE_BILLING_OUTCOMES = ['succeeded', 'cancelled', 'failed', 'offline'] as const;

export type FakeBillingOutcome = (typeof FAKE_BILLING_OUTCOMES)[number];

type FakeBillingOptions = Partial<Pick<FakeBilling, 'outcome' | 'delayMs' | 'isPurchased'>> & {
  /** Called after a purchase or a refund. */
  onPurchaseChange?: (isPurchased: boolean) => void;
};

const FAKE_PRICE = '$2.99';
const FAKE_TRANSACTION_ID = 'fake-transaction';

/** An app store whose state is in memory, in public fields. */
export class FakeBilling implements Billing {
  outcome: FakeBillingOutcome;
  delayMs: number;
  /** Whether the store account owns the ad removal. */
  isPurchased: boolean;
  readonly callCounts: Record<keyof Billing, number> = {
    getPrice: 0,
    buyRemoveAds: 0,
    restore: 0,
    currentEntitlement: 0,
  };

  private readonly onPurchaseChange: FakeBillingOptions['onPurchaseChange'];

  constructor({
    outcome = 'succeeded',
    delayMs = 0,
    isPurchased = false,
    onPurchaseChange,
  }: FakeBillingOptions = {}) {
    this.outcome = outcome;
    this.delayMs = delayMs;
    this.isPurchased = isPurchased;
    this.onPurchaseChange = onPurchaseChange;
  }

  async getPrice(): Promise<string> {
    await this.simulateRequest('getPrice', ['offline']);
    return FAKE_PRICE;
  }

  async buyRemoveAds(): Promise<Entitlement> {
    await this.simulateRequest('buyRemoveAds', ['offline', 'failed']);
    if (this.outcome === 'succeeded') this.setPurchased(true);
    return this.createEntitlement();
  }

  async restore(): Promise<Entitlement> {
    await this.simulateRequest('restore', ['offline', 'failed']);
    return this.createEntitlement();
  }

  async currentEntitlement(): Promise<Entitlement> {
    await this.simulateRequest('currentEntitlement', ['offline']);
    return this.createEntitlement();
  }

  /** Revokes the purchase. The app learns of it at its next entitlement check. */
  refund(): void {
    this.setPurchased(false);
  }

  private async simulateRequest(
    method: keyof Billing,
    rejectingOutcomes: FakeBillingOutcome[]
  ): Promise<void> {
    this.callCounts[method] += 1;
    await sleep(this.delayMs);
    if (rejectingOutcomes.includes(this.outcome)) {
      throw new Error(`FakeBilling.${method} rejected because outcome is "${this.outcome}"`);
    }
  }

  private setPurchased(isPurchased: boolean): void {
    this.isPurchased = isPurchased;
    this.onPurchaseChange?.(isPurchased);
  }

  private createEntitlement(): Entitlement {
    return {
      adsRemoved: this.isPurchased,
      transactionId: this.isPurchased ? FAKE_TRANSACTION_ID : null,
      verifiedAt: new Date().toISOString(),
    };
  }
}
