import type { Mailer } from '../src/auth/mailer';
import { normalizeEmail } from '../src/auth/normalizeEmail';

export interface FakeMailer extends Mailer {
  /** Returns the latest code sent to `email`, or to any address when `email` is omitted. */
  getLastCode(email?: string): string | undefined;
}

export function createFakeMailer(onSend?: (email: string, code: string) => void): FakeMailer {
  const codesByEmail = new Map<string, string>();
  let lastCode: string | undefined;

  return {
    async sendSignInCode(email, code) {
      codesByEmail.set(email, code);
      lastCode = code;
      onSend?.(email, code);
    },
    getLastCode: email => (email ? codesByEmail.get(normalizeEmail(email)) : lastCode),
  };
}
