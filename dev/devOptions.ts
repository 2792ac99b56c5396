import { z } from 'zod';

import { FAKE_AD_OUTCOMES } from './FakeAdGate';
import { FAKE_BILLING_OUTCOMES } from './FakeBilling';

const durationSchema = z.coerce.number().nonnegative();

const devOptionsSchema = z.object({
  ad: z.enum(FAKE_AD_OUTCOMES).default('interactive'),
  adLoadMs: durationSchema.default(400),
  adPlayMs: durationSchema.default(0),
  billing: z.enum(FAKE_BILLING_OUTCOMES).default('succeeded'),
  billingDelayMs: durationSchema.default(400),
  /** Replaces the state of the fake store account at launch. */
  purchase: z.enum(['owned', 'refunded']).optional(),
});

export type DevOptions = z.infer<typeof devOptionsSchema>;

/** Reads the `EXPO_PUBLIC_` variables. Parameters in the URL query string `query` override them. */
export function readDevOptions(query = ''): DevOptions {
  // Expo inlines only variables that are named literally.
  return devOptionsSchema.parse({
    ad: process.env.EXPO_PUBLIC_AD,
    adLoadMs: process.env.EXPO_PUBLIC_AD_LOAD_MS,
    adPlayMs: process.env.EXPO_PUBLIC_AD_PLAY_MS,
    billing: process.env.EXPO_PUBLIC_BILLING,
    billingDelayMs: process.env.EXPO_PUBLIC_BILLING_DELAY_MS,
    purchase: process.env.EXPO_PUBLIC_PURCHASE,
    ...Object.fromEntries(new URLSearchParams(query)),
  });
}
