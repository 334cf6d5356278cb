// A code point takes up to 4 bytes, which leaves 15 of a name's 255 bytes for a number and an extension.
const MAX_BASE_NAME_CODE_POINTS = 60;
const DEFAULT_BASE_NAME = 'Story';

// Reserved on a common file system or in a file URL, unprintable, or a bidirectional override.
const UNSAFE_CHARACTERS_PATTERN = /[\s/\\:*?"<>|#%\p{Cc}\p{Cs}\u202A-\u202E\u2066-\u2069]+/gu;
const OUTER_DOTS_AND_SPACES_PATTERN = /^[. ]+|[. ]+$/g;
const WINDOWS_DEVICE_NAME_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

function createBaseName(title: string): string {
  const safeTitle = title.normalize('NFC').replace(UNSAFE_CHARACTERS_PATTERN, ' ');
  const baseName = Array.from(safeTitle)
    .slice(0, MAX_BASE_NAME_CODE_POINTS)
    .join('')
    .replace(OUTER_DOTS_AND_SPACES_PATTERN, '')
    .replace(WINDOWS_DEVICE_NAME_PATTERN, '$1_');
  return baseName || DEFAULT_BASE_NAME;
}

/** Returns a safe file name for `title` that differs from `usedNames`, also on a case-insensitive file system. */
export function createFileName(title: string, extension: string, usedNames: string[]): string {
  const baseName = createBaseName(title);
  const upperCaseNames = new Set(usedNames.map(name => name.toUpperCase()));
  let fileName = `${baseName}.${extension}`;
  for (let number = 2; upperCaseNames.has(fileName.toUpperCase()); number++) {
    fileName = `${baseName} (${number}).${extension}`;
  }
  return fileName;
}
