import { strToU8, zipSync } from 'fflate';

/**
 * Creates a ZIP archive with the entries in the order of `textByPath`. They are not compressed: without a JIT,
 * deflating a long book blocks the JavaScript thread for a second or more, to save under a megabyte.
 */
export function createArchive(textByPath: Record<string, string>): Uint8Array {
  const entries = Object.entries(textByPath).map(([path, text]) => [path, strToU8(text)]);
  return zipSync(Object.fromEntries(entries), { level: 0 });
}
