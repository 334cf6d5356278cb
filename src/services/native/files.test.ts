import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { CachesDirectoryPath, pickFile } from '@dr.pogodin/react-native-fs';

import { files } from './files';

// The library on a real temporary directory. As on a phone, only `copyFile` accepts a picker URI.
jest.mock('@dr.pogodin/react-native-fs', () => {
  const { mkdtempSync, promises: fs } = require('node:fs');
  return {
    CachesDirectoryPath: mkdtempSync(`${require('node:os').tmpdir()}/quillstep-caches-`),
    copyFile: (uri, path) => fs.copyFile(uri.replace('content://', ''), path),
    exists: async path => require('node:fs').existsSync(path),
    mkdir: path => fs.mkdir(path, { recursive: true }),
    pickFile: jest.fn(),
    readFile: fs.readFile,
    stat: fs.stat,
    unlink: path => fs.rm(path, { recursive: true }),
    writeFile: fs.writeFile,
  };
});

beforeEach(() => {
  mkdirSync(CachesDirectoryPath, { recursive: true });
});
afterEach(() => rmSync(CachesDirectoryPath, { recursive: true }));

/** Returns the path to which a receiving app resolves the file's URL. */
async function writeExport(overrides = {}) {
  const file = { name: 'Book.md', mimeType: 'text/markdown', content: 'We left.', ...overrides };
  return fileURLToPath(await files.writeExportFile(file));
}

describe('writeExportFile', () => {
  it('writes under the caches directory', async () => {
    expect(await writeExport()).toContain(`${CachesDirectoryPath}/`);
  });

  it('writes text as UTF-8', async () => {
    const path = await writeExport({ content: 'Rosa’s 海 🍎' });

    expect(readFileSync(path, 'utf8')).toBe('Rosa’s 海 🍎');
  });

  it('writes every byte value of binary content', async () => {
    const content = Uint8Array.from({ length: 256 }, (_, index) => index);

    const path = await writeExport({ content });

    expect([...readFileSync(path)]).toEqual([...content]);
  });

  it.each(['My book.md', '#9 was ours.md', '100% true.md', 'a%20b.md', 'Who?.md', '外婆住在海边.md'])(
    'returns a URL that resolves to the file named "%s"',
    async name => {
      const path = await writeExport({ name });

      expect(basename(path)).toBe(name);
      expect(existsSync(path)).toBe(true);
    },
  );

  it('keeps an earlier export of the same name', async () => {
    const firstPath = await writeExport({ content: 'first' });

    await writeExport({ content: 'second' });

    expect(readFileSync(firstPath, 'utf8')).toBe('first');
  });
});

describe('removeExportFiles', () => {
  it('removes exports and no other cache file', async () => {
    const exportPath = await writeExport();
    const otherPath = join(CachesDirectoryPath, 'other');
    writeFileSync(otherPath, '');

    await files.removeExportFiles();

    expect([exportPath, otherPath].filter(existsSync)).toEqual([otherPath]);
  });

  it('resolves when nothing has been exported', async () => {
    await expect(files.removeExportFiles()).resolves.toBeUndefined();
  });
});

describe('pickFile', () => {
  it('resolves to null when the picker is cancelled', async () => {
    pickFile.mockResolvedValue([]);

    expect(await files.pickFile()).toBeNull();
  });

  it('returns the size and text of a picked document', async () => {
    const documentPath = join(CachesDirectoryPath, 'backup.json');
    writeFileSync(documentPath, '"海"');
    pickFile.mockResolvedValue([`content://${documentPath}`]);

    const pickedFile = await files.pickFile();

    expect(pickedFile.byteCount).toBe(5);
    expect(await pickedFile.readText()).toBe('"海"');
  });
});
