// Hermes has no Intl.Segmenter, so these patterns cover the characters that span several code points.
const FLAG = '[\\u{1F1E6}-\\u{1F1FF}]{2}';
// Combining marks, skin tones, emoji tags, and whatever a zero-width joiner attaches.
const CONTINUATION = '(?:[\\p{M}\\u{1F3FB}-\\u{1F3FF}\\u{E0020}-\\u{E007F}]|\\u200D\\S?)*';
// Kana and Han are written without spaces, so each of their characters is a token.
const LETTERS = '(?:(?![\\u3040-\\u30FF\\u3400-\\u9FFF])[\\p{L}\\p{N}\\p{M}])+';
const WORD = `${LETTERS}(?:['’]${LETTERS})*`;
// Unicode property patterns are slow without a JIT, so the commonest tokens are matched without them.
const ASCII_TOKEN = '[A-Za-z]+(?=[ ,.])| (?=[A-Za-z])';

const CHARACTER_PATTERN = new RegExp(`(?:${FLAG}|[^])${CONTINUATION}`, 'gu');
const TOKEN_PATTERN = new RegExp(`${ASCII_TOKEN}|(?:${WORD}|\\s+|${FLAG}|[^])${CONTINUATION}`, 'gu');

export const ELLIPSIS = '…';

/** Splits `text` into characters as a reader sees them. */
export function splitCharacters(text: string): string[] {
  return text.match(CHARACTER_PATTERN) ?? [];
}

/** The index after the whole character that starts at `index`. */
export function findCharacterEnd(text: string, index: number): number {
  const [match] = text.slice(index).matchAll(CHARACTER_PATTERN);
  return index + (match?.[0].length ?? 0);
}

/** Splits `text` into words, runs of white space and other whole characters. Joined, they give `text`. */
export function splitTokens(text: string): string[] {
  return text.match(TOKEN_PATTERN) ?? [];
}

function takeTokens(tokens: string[], maxLength: number): string[] {
  let length = 0;
  return tokens.filter(token => {
    length += token.length;
    return length <= maxLength;
  });
}

/** The longest prefix of whole tokens within `maxLength` UTF-16 code units. */
export function getPrefix(text: string, maxLength: number): string {
  // The slice is longer than `maxLength`, so a token that it cuts is never taken.
  return takeTokens(splitTokens(text.slice(0, 2 * maxLength)), maxLength).join('');
}

/** The longest suffix of whole tokens within `maxLength` UTF-16 code units. */
export function getSuffix(text: string, maxLength: number): string {
  const reversedTokens = splitTokens(text.slice(-2 * maxLength)).reverse();
  return takeTokens(reversedTokens, maxLength).reverse().join('');
}
