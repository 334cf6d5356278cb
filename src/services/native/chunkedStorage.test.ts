import { createMemoryStorage } from '../../../dev/fakes/memoryStorage';
import { createChunkedStorage } from './chunkedStorage';

const MAX_ROW_BYTE_COUNT = 2 * 1024 * 1024;
const MAX_KEY_COUNT = 999;
const LONG_VALUE = JSON.stringify({ draft: '海'.repeat(1_200_000) });

function limitKeyCount(keys) {
  if (keys.length > MAX_KEY_COUNT) {
    throw new Error('too many SQL variables');
  }
  return keys;
}

/** Storage with the limits of SQLite on Android: UTF-8 rows, readable up to 2 MB, and 999 keys a statement. */
function createAndroidStorage() {
  const storage = createMemoryStorage();
  return {
    ...storage,
    async getMany(keys) {
      const rows = await storage.getMany(limitKeyCount(keys));
      if (Object.values(rows).some(value => Buffer.byteLength(value ?? '') > MAX_ROW_BYTE_COUNT)) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      return rows;
    },
    async setMany(entries) {
      limitKeyCount(Object.keys(entries)).forEach(key => storage.values.set(key, Buffer.from(entries[key]).toString()));
    },
    removeMany: keys => storage.removeMany(limitKeyCount(keys)),
  };
}

let database;
let storage;

beforeEach(() => {
  database = createAndroidStorage();
  storage = createChunkedStorage(database);
});

async function readAfterRestart(key) {
  const values = await createChunkedStorage(database).getMany([key]);
  return values[key];
}

it('stores a short value as one row', async () => {
  await storage.setMany({ answer: '"plums"' });

  expect([...database.values]).toEqual([['answer', '"plums"']]);
});

it('returns null for a missing key', async () => {
  expect(await storage.getMany(['answer'])).toEqual({ answer: null });
});

it('loads a value of 3.6 MB after a restart', async () => {
  await storage.setMany({ chapter: LONG_VALUE });

  expect(await readAfterRestart('chapter')).toBe(LONG_VALUE);
});

it('saves and loads a library of 7 MB', async () => {
  const keys = Array.from({ length: 70 }, (_, index) => `chapter/${index}`);
  const entries = Object.fromEntries(keys.map(key => [key, JSON.stringify(key.padEnd(100_000, '.'))]));

  await storage.setMany(entries);

  expect(await storage.getMany(keys)).toEqual(entries);
});

it.each(['', 'a'])('keeps surrogate pairs whole at chunk boundaries after the prefix "%s"', async prefix => {
  const value = JSON.stringify(prefix + '🍎'.repeat(600_000));

  await storage.setMany({ chapter: value });

  expect(await readAfterRestart('chapter')).toBe(value);
});

it('hides chunk keys', async () => {
  await storage.setMany({ chapter: LONG_VALUE });

  expect(await storage.getAllKeys()).toEqual(['chapter']);
});

it('writes a long value and the rest of its batch in one transaction', async () => {
  const setMany = jest.spyOn(database, 'setMany');

  await storage.setMany({ chapter: LONG_VALUE, story: '{}' });

  expect(setMany).toHaveBeenCalledTimes(1);
});

it('keeps the previous value when the disk is full', async () => {
  await storage.setMany({ chapter: LONG_VALUE });
  jest.spyOn(database, 'setMany').mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await expect(storage.setMany({ chapter: '"short"' })).rejects.toThrow('SQLITE_FULL');

  expect(await readAfterRestart('chapter')).toBe(LONG_VALUE);
});

it('loads a value that replaced one with more chunks', async () => {
  const shorterValue = JSON.stringify('a'.repeat(600_000));
  await storage.setMany({ chapter: LONG_VALUE });

  await storage.setMany({ chapter: shorterValue });

  expect(await readAfterRestart('chapter')).toBe(shorterValue);
});

it('leaves none of the old text when a short value replaces a long one after a restart', async () => {
  await storage.setMany({ chapter: LONG_VALUE });

  await createChunkedStorage(database).setMany({ chapter: '"short"' });

  expect([...database.values.values()].join('')).toBe('"short"');
});

it('removes the chunks of a removed value', async () => {
  await storage.setMany({ chapter: LONG_VALUE, story: '{}' });

  await storage.removeMany(['chapter']);

  expect(await database.getAllKeys()).toEqual(['story']);
});

it('reads 999 keys when one of them is chunked', async () => {
  const otherKeys = Array.from({ length: MAX_KEY_COUNT - 1 }, (_, index) => `answer/${index}`);
  await storage.setMany({ chapter: LONG_VALUE });

  const values = await storage.getMany([...otherKeys, 'chapter']);

  expect(values.chapter).toBe(LONG_VALUE);
});

it('returns invalid JSON instead of a shortened draft when a chunk is missing', async () => {
  await storage.setMany({ chapter: LONG_VALUE });
  database.values.delete('#chunk/1/chapter');

  const value = await readAfterRestart('chapter');

  expect(() => JSON.parse(value)).toThrow(SyntaxError);
});

it('stores a retried write after listing the keys failed', async () => {
  jest.spyOn(database, 'getAllKeys').mockRejectedValueOnce(new Error('SQLITE_BUSY'));
  await expect(storage.setMany({ answer: '"tram"' })).rejects.toThrow('SQLITE_BUSY');

  await storage.setMany({ answer: '"tram"' });

  expect(await readAfterRestart('answer')).toBe('"tram"');
});
