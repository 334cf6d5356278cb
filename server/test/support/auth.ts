import { randomUUID } from 'node:crypto';

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

export function postCodeRequest(server, email = generateEmail()) {
  return server.http.post('/auth/code').send({ email });
}

export async function requestCode(server, email = generateEmail()) {
  await postCodeRequest(server, email).expect(204);
  return { email, code: server.mailer.getLastCode(email) };
}

export function postSession(server, { email, code }) {
  return server.http.post('/auth/session').send({ email, code, deviceId: 'device-1' });
}

export async function signInByEmail(server, email = generateEmail()) {
  return (await postSession(server, await requestCode(server, email)).expect(200)).body;
}
