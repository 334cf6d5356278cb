import { z } from 'zod';

import { describeFailure } from '../../api/failures';

export const CODE_LENGTH = 6;

const INVALID_EMAIL_MESSAGE = 'Enter an email address, like name@example.com.';

/** Catches typing mistakes only. The server decides what a valid address is. */
export const emailFormSchema = z.object({
  email: z
    .string()
    .normalize('NFKC')
    .trim()
    .toLowerCase()
    .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, INVALID_EMAIL_MESSAGE),
});

/** Extracts the code from typed or pasted text, such as "481 203" or a sentence that contains it. */
export function normalizeCode(input: string): string {
  const text = input.normalize('NFKC');
  const pastedCode = text.match(/\d+/g)?.find(digits => digits.length === CODE_LENGTH);
  return pastedCode ?? text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

export function describeSignInFailure(error: unknown): string {
  return describeFailure(error, {
    invalid_email: INVALID_EMAIL_MESSAGE,
    wrong_code: 'That code isn’t right. Check the latest email and try again.',
    expired_code: 'That code has expired. Ask for a new one.',
    too_many_attempts: 'That’s too many tries with this code. Ask for a new one.',
    rate_limited: 'That’s too many tries for now. Please try again in an hour.',
    mail_unavailable: 'We couldn’t send the email just now. Please try again in a few minutes.',
  });
}
