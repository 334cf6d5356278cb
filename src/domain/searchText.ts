import { findCharacterEnd } from './textTokens';

/** UTF-16 offsets; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

const QUOTE_PATTERN = /["`´ʻʼ‘’‚‛“”„‟′″‹›«»]/g;
const DASH_PATTERN = /[‐‑‒–—]/g;
// Accents after decomposition, Hebrew and Arabic vowel points, the soft hyphen and the zero-width space.
const IGNORED_PATTERN = /[\u0300-\u036F\u05B0-\u05BD\u064B-\u065F\u00AD\u200B]/g;
// Letters that Unicode does not decompose.
const PLAIN_LETTERS: Record<string, string> = { Æ: 'AE', Đ: 'D', Ħ: 'H', Ł: 'L', Ø: 'O', Œ: 'OE', ẞ: 'SS' };
const UNDECOMPOSED_PATTERN = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');
const REGEXP_SYNTAX_PATTERN = /[\\^$.*+?()[\]{}|]/g;
const LOW_SURROGATE_PATTERN = /[\uDC00-\uDFFF]/;
const BLOCK_LENGTHS = [1024, 32, 1];

/** Removes the differences that search ignores. Upper case is used because it also unifies ß with ss and ς with σ. */
export function foldText(text: string): string {
  return text
    .replace(QUOTE_PATTERN, "'")
    .replace(DASH_PATTERN, '-')
    .normalize('NFKD')
    .replace(IGNORED_PATTERN, '')
    .toUpperCase()
    .replace(UNDECOMPOSED_PATTERN, letter => PLAIN_LETTERS[letter] ?? letter);
}

/** A global pattern that finds `query` in folded text, or null when `query` is blank. */
export function createQueryPattern(query: string): RegExp | null {
  const source = foldText(query).trim().replace(REGEXP_SYNTAX_PATTERN, '\\$&').replace(/\s+/g, '\\s+');
  return source === '' ? null : new RegExp(source, 'g');
}

function getCodePointEnd(text: string, index: number): number {
  return LOW_SURROGATE_PATTERN.test(text.charAt(index)) ? index + 1 : index;
}

/** The index in `text` of the code point that gave `foldText(text)[foldedIndex]`. */
function findOriginalIndex(text: string, foldedIndex: number): number {
  let index = 0;
  let remainingLength = foldedIndex;
  for (const blockLength of BLOCK_LENGTHS) {
    while (index < text.length) {
      const blockEnd = getCodePointEnd(text, index + blockLength);
      const foldedLength = foldText(text.slice(index, blockEnd)).length;
      if (foldedLength > remainingLength) {
        break;
      }
      remainingLength -= foldedLength;
      index = blockEnd;
    }
  }
  return index;
}

/** Maps a range of `foldText(text)` back to `text`, whose length folding can change. */
export function findOriginalRange(text: string, foldedRange: TextRange): TextRange {
  const lastIndex = findOriginalIndex(text, foldedRange.end - 1);
  return { start: findOriginalIndex(text, foldedRange.start), end: findCharacterEnd(text, lastIndex) };
}
