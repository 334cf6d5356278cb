import { createTransport } from 'nodemailer';

import { CODE_LIFETIME_MINUTES } from './signInCodes';

/** Below the app's 30 s request timeout, so that the app receives `mail_unavailable`. */
const SMTP_TIMEOUT_MS = 10_000;

export interface Mailer {
  sendSignInCode(email: string, code: string): Promise<void>;
}

/** Requires TLS, unless `smtpUrl` has the query `requireTLS=false`. */
export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    requireTLS: new URL(smtpUrl).searchParams.get('requireTLS') !== 'false',
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendSignInCode(email, code) {
      await transport.sendMail({
        from,
        to: { name: '', address: email },
        subject: `${code} is your Quillstep code`,
        text: [
          `Your Quillstep sign-in code is ${code}.`,
          `Enter it in the app within ${CODE_LIFETIME_MINUTES} minutes. It works once.`,
          "If you didn't ask for a code, you can ignore this email.",
        ].join('\n\n'),
      });
    },
  };
}
