import { ApiError } from '../errors';

const MAX_EMAIL_LENGTH = 254;
/** One unquoted address in any script. Zod's own patterns refuse non-ASCII letters, or accept address lists. */
const EMAIL_PATTERN = /^[\p{L}\p{M}\p{N}.!#$%&'*+/=?^_`{|}~-]+@[\p{L}\p{M}\p{N}-]+(\.[\p{L}\p{M}\p{N}-]+)+$/u;
/** Invisible characters, such as the direction marks around an address copied from a contact card. */
const FORMAT_CHARACTER_PATTERN = /\p{Format}/gu;

/** Gives one form to the ways a keyboard can type an address, such as full-width letters or a curly apostrophe. */
export function normalizeEmail(input: string): string {
  const email = input.replace(FORMAT_CHARACTER_PATTERN, '').normalize('NFKC').replaceAll('’', "'").trim().toLowerCase();
  if (email.length > MAX_EMAIL_LENGTH || !EMAIL_PATTERN.test(email)) {
    throw new ApiError('invalid_email', 'email is not a valid address');
  }
  return email;
}
