import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** Listens on loopback, without TLS, until the test ends. */
export async function startSmtpListener(options = {}) {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, callback) {
      const to = envelope.rcptTo.map(recipient => recipient.address);
      messages.push({ from: envelope.mailFrom.address, to, source: await text(stream) });
      callback();
    },
    ...options,
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise(resolve => smtpServer.close(resolve)));

  const url = `smtp://127.0.0.1:${listener.address().port}`;
  return { messages, url, plaintextUrl: `${url}?requireTLS=false` };
}
