import { expect, it } from 'vitest';

import { createSmtpMailer } from '../../src/auth/mailer';
import { postCodeRequest } from '../support/auth';
import { startTestServer } from '../support/server';
import { startSmtpListener } from '../support/smtpListener';

const MAIL_FROM = 'Quillstep <codes@example.com>';

async function startServerWithRefusingSmtp() {
  const { plaintextUrl } = await startSmtpListener({
    onRcptTo: ({ address }, _session, callback) => callback(new Error(`No mailbox for ${address}`)),
  });
  return startTestServer({ mailer: createSmtpMailer(plaintextUrl, MAIL_FROM) });
}

it('delivers the code over SMTP', async () => {
  const { plaintextUrl, messages } = await startSmtpListener();

  await createSmtpMailer(plaintextUrl, MAIL_FROM).sendSignInCode('rosa@example.com', '012345');

  expect(messages).toEqual([
    { from: 'codes@example.com', to: ['rosa@example.com'], source: expect.stringContaining('code is 012345.') },
  ]);
});

it('sends nothing by default to a server that offers no TLS', async () => {
  const { url, messages } = await startSmtpListener();

  await expect(createSmtpMailer(url, MAIL_FROM).sendSignInCode('rosa@example.com', '012345')).rejects.toThrow(/TLS/);

  expect(messages).toEqual([]);
});

it('answers mail_unavailable when the SMTP server refuses', async () => {
  const server = await startServerWithRefusingSmtp();

  const { body } = await postCodeRequest(server).expect(503);

  expect(body.code).toBe('mail_unavailable');
});

it('logs an SMTP refusal without the address', async () => {
  const server = await startServerWithRefusingSmtp();

  await postCodeRequest(server, 'okafor@example.com');

  expect(server.logLines.join()).toContain('"responseCode":550');
  expect(server.logLines.join()).not.toContain('okafor');
});
