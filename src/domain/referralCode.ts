import { z } from 'zod';

/** The AI requests that each of the two accounts receives. */
export const REFERRAL_CREDITS = 5;

const CODE_LENGTH = 8;
// Messaging apps copy a whole message, so a pasted invitation is accepted too.
const INVITATION_PATTERN = /Enter my code (\w+)/;

function normalizeCode(input: string): string {
  const code = INVITATION_PATTERN.exec(input)?.[1] ?? input;
  return code
    .normalize('NFKC')
    .replace(/[^\p{L}\p{N}]/gu, '')
    .toUpperCase();
}

export const referralCodeSchema = z
  .string()
  .overwrite(normalizeCode)
  .length(CODE_LENGTH, `Enter the ${CODE_LENGTH} letters and numbers of your friend’s code.`);

/** For example "K7MD 4QXP". */
export function formatReferralCode(code: string): string {
  return `${code.slice(0, CODE_LENGTH / 2)} ${code.slice(CODE_LENGTH / 2)}`;
}

export function buildInvitation(code: string, storeListingUrl: string): string {
  return (
    'I’m writing a book with Quillstep, one question at a time. ' +
    `Enter my code ${code} when you sign in, and we each get ${REFERRAL_CREDITS} AI requests.\n${storeListingUrl}`
  );
}
