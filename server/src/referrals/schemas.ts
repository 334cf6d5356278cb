import { z } from 'zod';

import { sanitizedStringSchema } from '../http/schemas';

const MAX_INPUT_LENGTH = 100;
const IGNORED_CHARACTER_PATTERN = /[\s\p{Dash}\p{Format}]/gu;

function normalizeReferralCode(code: string): string {
  return code.normalize('NFKC').replace(IGNORED_CHARACTER_PATTERN, '').toUpperCase();
}

export const claimReferralRequestSchema = z
  .object({
    code: sanitizedStringSchema
      .max(MAX_INPUT_LENGTH)
      .overwrite(normalizeReferralCode)
      .meta({ description: 'Case, spaces and hyphens are ignored' }),
  })
  .meta({ id: 'ClaimReferralRequest' });
