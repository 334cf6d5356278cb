import { z } from 'zod';

import { PRODUCT_IDS } from './products';

export const accountSchema = z.object({
  uid: z.string(),
  freeCredits: z.int(),
  packCredits: z.int(),
  planCredits: z.int(),
  planActive: z.boolean(),
  planRenewsAt: z.string().nullable(),
  referralCode: z.string(),
  referredBy: z.string().nullable(),
  entitlements: z.array(z.string()),
  purchases: z.array(
    z.object({ purchaseId: z.string(), productId: z.enum(PRODUCT_IDS), storyId: z.string().nullable() }),
  ),
});

export type Account = z.infer<typeof accountSchema>;
