import { expect, it, vi } from 'vitest';

import { generateEmail, postCodeRequest, postSession, requestCode, signInByEmail } from '../support/auth';
import { advanceClock, MINUTE_MS } from '../support/clock';
import { dumpDatabase } from '../support/dumpDatabase';
import { startTestServer } from '../support/server';

const server = await startTestServer();

function postWrongCodes({ email, code }, attemptCount) {
  const wrongCode = code === '000000' ? '000001' : '000000';
  return Promise.all(Array.from({ length: attemptCount }, () => postSession(server, { email, code: wrongCode })));
}

it('sends random 6-digit codes', async () => {
  const requests = await Promise.all(Array.from({ length: 5 }, () => requestCode(server)));

  const codes = requests.map(request => request.code);
  expect(codes).toEqual(Array(5).fill(expect.stringMatching(/^\d{6}$/)));
  expect(new Set(codes).size).toBeGreaterThan(1);
});

it('creates an account at the first sign-in and returns a token for it', async () => {
  const { token, account, isNewAccount } = await signInByEmail(server);

  expect(isNewAccount).toBe(true);
  await server.http.get('/account').auth(token, { type: 'bearer' }).expect(200, account);
});

it.each([
  ['rosa@example.com', ' Rosa@EXAMPLE.com\u00A0'],
  ['zo\u00EB@example.com', 'zoe\u0308@example.com'],
  ["o'brien+book@example.com", "O'Brien+Book@example.com"],
  ["o'neill@example.com", 'O’Neill@example.com'],
  ['mei@example.com', 'Ｍｅｉ＠ｅｘａｍｐｌｅ．ｃｏｍ'],
  ['gran@example.com', '\u202Agran@example.com\u202C'],
])('gives %j and %j the same account', async (firstEmail, secondEmail) => {
  const { account } = await signInByEmail(server, firstEmail);

  expect(await signInByEmail(server, secondEmail)).toMatchObject({ account, isNewAccount: false });
});

it.each(['', 'rosa', 'rosa@example', 'a@example.com,b@example.com', 'a@example.com\r\nBcc: b@example.com'])(
  'rejects the address %j',
  async email => {
    const { body } = await postCodeRequest(server, email).expect(400);

    expect(body.code).toBe('invalid_email');
  },
);

it('accepts a code typed with spaces', async () => {
  const { email, code } = await requestCode(server);

  await postSession(server, { email, code: ` ${code.slice(0, 3)} ${code.slice(3)}` }).expect(200);
});

it('rejects a wrong code with wrong_code', async () => {
  const [response] = await postWrongCodes(await requestCode(server), 1);

  expect(response).toMatchObject({ status: 400, body: { code: 'wrong_code' } });
});

it('accepts the code on the 5th attempt', async () => {
  const request = await requestCode(server);
  await postWrongCodes(request, 4);

  await postSession(server, request).expect(200);
});

it('rejects the code on the 6th attempt', async () => {
  const request = await requestCode(server);
  await postWrongCodes(request, 5);

  const { body } = await postSession(server, request).expect(429);

  expect(body.code).toBe('too_many_attempts');
});

it('checks only 5 of 20 concurrent attempts', async () => {
  const responses = await postWrongCodes(await requestCode(server), 20);

  expect(responses.filter(response => response.body.code === 'wrong_code')).toHaveLength(5);
});

it('resets the attempts with a new code', async () => {
  const request = await requestCode(server);
  await postWrongCodes(request, 5);

  await postSession(server, await requestCode(server, request.email)).expect(200);
});

it('keeps the previous code when a new one cannot be sent', async () => {
  const request = await requestCode(server);
  vi.spyOn(server.mailer, 'sendSignInCode').mockRejectedValueOnce(new Error('The SMTP server is down'));
  await postCodeRequest(server, request.email).expect(503);

  await postSession(server, request).expect(200);
});

it('accepts a code after 9 minutes', async () => {
  const request = await requestCode(server);
  advanceClock(9 * MINUTE_MS);

  await postSession(server, request).expect(200);
});

it('rejects a code after 10 minutes with expired_code', async () => {
  const request = await requestCode(server);
  advanceClock(10 * MINUTE_MS);

  const { body } = await postSession(server, request).expect(400);

  expect(body.code).toBe('expired_code');
});

it('accepts a code once when it is sent 3 times concurrently', async () => {
  const request = await requestCode(server);

  const responses = await Promise.all([1, 2, 3].map(() => postSession(server, request)));

  expect(responses.map(response => response.status).sort()).toEqual([200, 400, 400]);
});

it("rejects another address's code", async () => {
  const { code } = await requestCode(server);

  await postSession(server, { email: generateEmail(), code }).expect(400);
});

it('stores no address, code or token in plain text', async () => {
  const { token } = await signInByEmail(server, 'okafor@example.com');
  const { code } = await requestCode(server, 'okafor@example.com');

  expect(await dumpDatabase()).not.toMatch(new RegExp(`okafor|\\b${code},|${token}`));
});
