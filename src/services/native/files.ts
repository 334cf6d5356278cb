import {
  CachesDirectoryPath,
  copyFile,
  exists,
  mkdir,
  pickFile,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromByteArray } from 'base64-js';
import { v4 as generateUuid } from 'uuid';

import type { Files } from '../types';

// On Android, react-native-share can share only from the caches directory.
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;
// The picker returns an opaque URI without the original file name.
const PICKED_FILE_NAME = 'picked-file';

/** Uses a new directory each time, because a receiving app may still be reading an earlier file named `fileName`. */
async function createTemporaryPath(fileName: string): Promise<string> {
  const directory = `${EXPORT_DIRECTORY}/${generateUuid()}`;
  await mkdir(directory);
  return `${directory}/${fileName}`;
}

function getFileUrl(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export const files: Files = {
  async writeExportFile({ name, content }) {
    const path = await createTemporaryPath(name);
    if (typeof content === 'string') {
      await writeFile(path, content, 'utf8');
    } else {
      await writeFile(path, fromByteArray(content), 'base64');
    }
    return getFileUrl(path);
  },

  async removeExportFiles() {
    if (await exists(EXPORT_DIRECTORY)) {
      await unlink(EXPORT_DIRECTORY);
    }
  },

  async pickFile() {
    // No MIME type filter: Android document providers report JSON files under several types.
    const [uri] = await pickFile();
    if (uri === undefined) {
      return null;
    }
    // `stat` rejects an Android document URI and `readFile` an iOS bookmark URI, but `copyFile` accepts both.
    const path = await createTemporaryPath(PICKED_FILE_NAME);
    await copyFile(uri, path);
    const { size } = await stat(path);
    return { name: PICKED_FILE_NAME, byteCount: size, readText: () => readFile(path, 'utf8') };
  },
};
