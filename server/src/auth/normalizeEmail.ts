import { ApiError } from '../errors';

const MAX_EMAIL_LENGTH = 254;
/** One unquoted address in any script. Zod's own patterns refuse non-ASCII letters, or accept address lists. */
const EMAIL_PATTERN = /^[\p{L}\p{M}\p{N}.!#$%&'*+/=?^_`{|}~-]+@[\p{L}\p{M}\p{N}-]+(\.[\p{L}\p{M}\p{N}-]+)+$/u;

export function normalizeEmail(input: string): string {
  const email = input.trim().toLowerCase().normalize();
  if (email.length > MAX_EMAIL_LENGTH || !EMAIL_PATTERN.test(email)) {
    throw new ApiError('invalid_email', 'email is not a valid address');
  }
  return email;
}
