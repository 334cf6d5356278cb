import { z } from 'zod';

import { accountSchema, productIdSchema } from '../accounts/schemas';
import { sanitizedStringSchema, uuidSchema } from '../http/schemas';

const MAX_RECEIPT_LENGTH = 4_096;

export const recordPurchaseRequestSchema = z
  .object({
    store: z.enum(['apple', 'google']),
    productId: productIdSchema,
    receipt: sanitizedStringSchema
      .min(1)
      .max(MAX_RECEIPT_LENGTH)
      .meta({ description: 'The App Store transaction id or the Google Play purchase token' }),
    storyId: uuidSchema.nullable(),
  })
  .meta({ id: 'RecordPurchaseRequest' });

export const recordPurchaseResponseSchema = z
  .object({ purchaseId: z.string(), account: accountSchema })
  .meta({ id: 'RecordPurchaseResponse' });

export const purchaseParamsSchema = z.object({ purchaseId: uuidSchema });

export const assignPurchaseRequestSchema = z
  .object({ storyId: uuidSchema.nullable() })
  .meta({ id: 'AssignPurchaseRequest' });

export type RecordPurchaseRequest = z.infer<typeof recordPurchaseRequestSchema>;
export type Store = RecordPurchaseRequest['store'];
