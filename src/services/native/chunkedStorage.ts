import type { KeyValueStorage } from '../types';

// Android cannot read a row over 2 MB, and one UTF-16 code unit takes up to 3 bytes of UTF-8.
const MAX_CHUNK_LENGTH = 500_000;
const MAX_BMP_CODE_POINT = 0xffff;
const CHUNK_KEY_PREFIX = /^#chunk\/\d+\//;
// Values are JSON text, which never starts with "#".
const HEADER_PREFIX = '#chunkCount=';

/** Maps each key that has chunk rows to their number, counting rows that a shorter value has emptied. */
type ChunkCounts = Map<string, number>;

function getChunkKeys(key: string, chunkCount = 0): string[] {
  return Array.from({ length: chunkCount }, (_, index) => `#chunk/${index}/${key}`);
}

function countChunks(storedKeys: string[]): ChunkCounts {
  const chunkCounts: ChunkCounts = new Map();
  for (const chunkKey of storedKeys.filter(key => CHUNK_KEY_PREFIX.test(key))) {
    const key = chunkKey.replace(CHUNK_KEY_PREFIX, '');
    chunkCounts.set(key, (chunkCounts.get(key) ?? 0) + 1);
  }
  return chunkCounts;
}

function splitValue(value: string): string[] {
  const chunks: string[] = [];
  let start = 0;
  while (start < value.length) {
    const limit = start + MAX_CHUNK_LENGTH;
    // Half of a surrogate pair does not survive conversion to UTF-8.
    const end = (value.codePointAt(limit - 1) ?? 0) > MAX_BMP_CODE_POINT ? limit - 1 : limit;
    chunks.push(value.slice(start, end));
    start = end;
  }
  return chunks;
}

/** Empties surplus chunk rows instead of removing them, because a removal would be a second transaction. */
function encodeValue(key: string, value: string, storedChunkCount = 0): Record<string, string> {
  const chunks = value.length > MAX_CHUNK_LENGTH ? splitValue(value) : [];
  const chunkKeys = getChunkKeys(key, Math.max(chunks.length, storedChunkCount));
  return {
    [key]: chunks.length > 0 ? `${HEADER_PREFIX}${chunks.length}` : value,
    ...Object.fromEntries(chunkKeys.map((chunkKey, index) => [chunkKey, chunks[index] ?? ''])),
  };
}

/** With a chunk missing, returns the header, which callers report as unreadable JSON, and never a truncated value. */
function decodeValue(key: string, rows: Record<string, string | null>): string | null {
  const header = rows[key] ?? null;
  if (!header?.startsWith(HEADER_PREFIX)) {
    return header;
  }
  const chunks = getChunkKeys(key, Number(header.slice(HEADER_PREFIX.length))).map(chunkKey => rows[chunkKey]);
  return chunks.every(Boolean) ? chunks.join('') : header;
}

/** Gives each chunked value its own batch, so that chunk keys never take a batch over the key limit. */
function getKeyBatches(keys: string[], chunkCounts: ChunkCounts): string[][] {
  return [
    keys.filter(key => !chunkCounts.has(key)),
    ...keys.filter(key => chunkCounts.has(key)).map(key => [key, ...getChunkKeys(key, chunkCounts.get(key))]),
  ];
}

/** Splits long values across rows of `storage`. The rows of one value are read, written and removed in one call. */
export function createChunkedStorage(storage: KeyValueStorage): KeyValueStorage {
  let chunkCountsPromise: Promise<ChunkCounts> | undefined;

  function loadChunkCounts(): Promise<ChunkCounts> {
    chunkCountsPromise ??= storage.getAllKeys().then(countChunks, error => {
      chunkCountsPromise = undefined;
      throw error;
    });
    return chunkCountsPromise;
  }

  return {
    async getAllKeys() {
      const storedKeys = await storage.getAllKeys();
      return storedKeys.filter(key => !CHUNK_KEY_PREFIX.test(key));
    },

    async getMany(keys) {
      const batches = getKeyBatches(keys, await loadChunkCounts());
      const batchResults = await Promise.all(batches.map(batch => storage.getMany(batch)));
      const rows: Record<string, string | null> = Object.assign({}, ...batchResults);
      return Object.fromEntries(keys.map(key => [key, decodeValue(key, rows)]));
    },

    async setMany(entries) {
      const chunkCounts = await loadChunkCounts();
      const encodedValues = Object.entries(entries).map(([key, value]) =>
        encodeValue(key, value, chunkCounts.get(key)),
      );
      const rows: Record<string, string> = Object.assign({}, ...encodedValues);
      countChunks(Object.keys(rows)).forEach((chunkCount, key) => chunkCounts.set(key, chunkCount));
      await storage.setMany(rows);
    },

    async removeMany(keys) {
      const batches = getKeyBatches(keys, await loadChunkCounts());
      await Promise.all(batches.map(batch => storage.removeMany(batch)));
    },
  };
}
