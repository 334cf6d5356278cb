import { spawn } from 'node:child_process';
import { once } from 'node:events';

import supertest from 'supertest';
import { onTestFinished, vi } from 'vitest';

import { databaseUrl, EMAIL_HASH_KEY } from './database';
import { startSmtpListener } from './smtpListener';

const START_TIMEOUT_MS = 25_000;
const LISTENING_PATTERN = /listening on port (\d+)/;

/** Runs a TypeScript entry point on the test file's database, and kills it when the test ends. */
export function spawnEntryPoint(path, environment = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', path], {
    env: { DATABASE_URL: databaseUrl, EMAIL_HASH_KEY, HOST: '127.0.0.1', PORT: '0', ...environment },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', chunk => (output += chunk));
  }
  const exitCode = once(child, 'close').then(([code]) => code);
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exitCode;
  });
  return { child, exitCode, getOutput: () => output };
}

export async function spawnInstance(environment = {}) {
  const { plaintextUrl, messages } = await startSmtpListener();
  const mailEnvironment = { SMTP_URL: plaintextUrl, MAIL_FROM: 'codes@example.com' };
  return { ...spawnEntryPoint('src/index.ts', { ...mailEnvironment, ...environment }), messages };
}

export async function waitForOutput(entryPoint, pattern) {
  return vi.waitFor(() => {
    const match = entryPoint.getOutput().match(pattern);
    if (!match) {
      throw new Error(`Output does not match ${pattern}: ${entryPoint.getOutput()}`);
    }
    return match;
  }, START_TIMEOUT_MS);
}

export async function waitUntilListening(entryPoint) {
  const [, port] = await waitForOutput(entryPoint, LISTENING_PATTERN);
  const url = `http://127.0.0.1:${port}`;
  return { ...entryPoint, url, http: supertest(url) };
}

/** Starts the production entry point. */
export async function startInstance(environment = {}) {
  return waitUntilListening(await spawnInstance(environment));
}
