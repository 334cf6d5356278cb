import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = EXECUTABLE_NAMES.flatMap(name => directories.map(directory => path.join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) {
    throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Set CHROMIUM_PATH to the executable.`);
  }
  return executablePath;
}

export const LAUNCH_OPTIONS = { executablePath: findChromium(), args: ['--disable-quic', '--disable-gpu'] };

export const PHONE_OPTIONS = { viewport: { width: 390, height: 844 }, hasTouch: true, locale: 'en-GB' };
