import { findCharacterEnd } from './textTokens';

/** UTF-16 offsets; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

/** One position, as an index of the original text and of the folded text. */
interface Checkpoint {
  index: number;
  foldedIndex: number;
}

export interface SearchableText {
  text: string;
  foldedText: string;
  /** Folding can change the length, so a match is mapped back from the nearest of these. */
  checkpoints: Checkpoint[];
}

// Accents after decomposition, Hebrew and Arabic vowel points, the soft hyphen and the zero-width space.
const IGNORED_PATTERN = /[\u0300-\u036F\u05B0-\u05BD\u064B-\u065F\u00AD\u200B]/g;
// Letters that Unicode does not decompose.
const PLAIN_LETTERS: Record<string, string> = { Æ: 'AE', Đ: 'D', Ħ: 'H', Ł: 'L', Ø: 'O', Œ: 'OE', ẞ: 'SS' };
const UNDECOMPOSED_PATTERN = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');
const QUOTE_PATTERN = /['"`ʻʼ‘’‚‛“”„‟′‹›«»]/g;
const DASH_PATTERN = /[-‐‒–—]/g;
const REGEXP_SYNTAX_PATTERN = /[\\^$.*+?()[\]{}|]/g;
const LOW_SURROGATE_PATTERN = /[\uDC00-\uDFFF]/;
const CHECKPOINT_INTERVAL = 1024;

/** Removes case and accents. Upper case is used because it also unifies ß with ss and ς with σ. */
function foldText(text: string): string {
  return (
    text
      // This accent is typed as an apostrophe, and would decompose to a space.
      .replaceAll('´', "'")
      .normalize('NFKD')
      .replace(IGNORED_PATTERN, '')
      .toUpperCase()
      .replace(UNDECOMPOSED_PATTERN, letter => PLAIN_LETTERS[letter] ?? letter)
  );
}

/** Takes `length` code units from `start`, or one more to complete a surrogate pair. */
function sliceBlock(text: string, start: number, length: number): string {
  const end = start + length;
  return text.slice(start, LOW_SURROGATE_PATTERN.test(text.charAt(end)) ? end + 1 : end);
}

export function createSearchableText(text: string): SearchableText {
  const checkpoints: Checkpoint[] = [];
  let foldedText = '';
  let index = 0;
  while (index < text.length) {
    const block = sliceBlock(text, index, CHECKPOINT_INTERVAL);
    checkpoints.push({ index, foldedIndex: foldedText.length });
    foldedText += foldText(block);
    index += block.length;
  }
  return { text, foldedText, checkpoints };
}

/** A global pattern that finds `query` in `foldedText`, or null when `query` is blank. */
export function createQueryPattern(query: string): RegExp | null {
  const source = foldText(query)
    .trim()
    .replace(REGEXP_SYNTAX_PATTERN, '\\$&')
    .replace(QUOTE_PATTERN, QUOTE_PATTERN.source)
    .replace(DASH_PATTERN, DASH_PATTERN.source)
    .replace(/\s+/g, '\\s+');
  return source === '' ? null : new RegExp(source, 'g');
}

/** Finds, by binary search, the index in `text` of the code point that gave `foldedText[targetIndex]`. */
function findOriginalIndex({ text, checkpoints }: SearchableText, targetIndex: number): number {
  let { index, foldedIndex } = checkpoints.reduce((nearest, next) =>
    next.foldedIndex <= targetIndex ? next : nearest,
  );
  for (let length = CHECKPOINT_INTERVAL; length >= 1; length /= 2) {
    const block = sliceBlock(text, index, length);
    const foldedEnd = foldedIndex + foldText(block).length;
    if (foldedEnd <= targetIndex) {
      index += block.length;
      foldedIndex = foldedEnd;
    }
  }
  return index;
}

/** Maps a range of `foldedText` to whole characters of `text`. */
export function findOriginalRange(searchableText: SearchableText, foldedRange: TextRange): TextRange {
  return {
    start: findOriginalIndex(searchableText, foldedRange.start),
    end: findCharacterEnd(searchableText.text, findOriginalIndex(searchableText, foldedRange.end - 1)),
  };
}
