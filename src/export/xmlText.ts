// The complement of XML 1.0's Char production. Lone surrogates become U+FFFD when encoded as UTF-8.
const INVALID_CHARACTER_PATTERN = /[^\t\n\r\u0020-\uFFFD]/g;

/**
 * Escapes `text` for element content or a double-quoted attribute. A character that XML cannot hold becomes a space,
 * so that adjacent words stay separate.
 */
export function escapeXml(text: string): string {
  return text
    .replace(INVALID_CHARACTER_PATTERN, ' ')
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('"', '&quot;');
}

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>';
