import { z } from 'zod';

import { accountSchema } from '../accounts/schemas';
import { sanitizedStringSchema } from '../http/schemas';

const MAX_DEVICE_ID_LENGTH = 100;

const emailSchema = z.string().describe('Case and surrounding spaces are ignored');

export const codeRequestSchema = z.object({ email: emailSchema }).meta({ id: 'SignInCodeRequest' });

export const sessionRequestSchema = z
  .object({
    email: emailSchema,
    code: z
      .string()
      .overwrite(code => code.normalize('NFKC').replace(/\D/g, ''))
      .describe('Six digits; other characters are ignored'),
    deviceId: sanitizedStringSchema.min(1).max(MAX_DEVICE_ID_LENGTH),
  })
  .meta({ id: 'SessionRequest' });

export const sessionResponseSchema = z
  .object({ token: z.string(), account: accountSchema, isNewAccount: z.boolean() })
  .meta({ id: 'SessionResponse' });

export type SessionRequest = z.infer<typeof sessionRequestSchema>;
export type SessionResponse = z.infer<typeof sessionResponseSchema>;
