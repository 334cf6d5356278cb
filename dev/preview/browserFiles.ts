import type { Files, PickedFile, Share } from '../../src/services/types';

const fileNamesByUrl = new Map<string, string>();

function pickFile(): Promise<PickedFile | null> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file ? { name: file.name, byteCount: file.size, readText: () => file.text() } : null);
    });
    input.click();
  });
}

export const browserFiles: Files = {
  pickFile,
  async writeExportFile({ name, mimeType, content }) {
    const url = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
    fileNamesByUrl.set(url, name);
    return url;
  },
  removeExportFiles: async () => fileNamesByUrl.forEach((_name, url) => URL.revokeObjectURL(url)),
};

/** Sharing downloads files, and copies text to the clipboard. */
export const browserShare: Share = {
  async shareFiles(fileUrls) {
    for (const href of fileUrls) {
      Object.assign(document.createElement('a'), { href, download: fileNamesByUrl.get(href) }).click();
    }
    return 'shared';
  },
  shareText: message => navigator.clipboard.writeText(message),
};
