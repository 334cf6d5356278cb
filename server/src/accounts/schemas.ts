import { z } from 'zod';

export const productIdSchema = z
  .enum(['finish_first', 'story_slot', 'full', 'ai_monthly', 'ai_pack_20', 'ai_pack_100'])
  .meta({ id: 'ProductId' });

const purchaseSchema = z
  .object({ purchaseId: z.string(), productId: productIdSchema, storyId: z.string().nullable() })
  .meta({ id: 'Purchase' });

export const accountSchema = z
  .object({
    uid: z.string(),
    freeCredits: z.int(),
    packCredits: z.int(),
    planCredits: z.int(),
    planActive: z.boolean(),
    planRenewsAt: z.iso.datetime().nullable(),
    referralCode: z.string(),
    referredBy: z.string().nullable(),
    entitlements: z.array(z.string()),
    purchases: z.array(purchaseSchema),
  })
  .meta({ id: 'Account' });

export type ProductId = z.infer<typeof productIdSchema>;
export type Account = z.infer<typeof accountSchema>;
