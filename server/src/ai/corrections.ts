import { graphemeSegmenter, type Passage } from './passages';
import type { Correction } from './schemas';

// Only cased letters count, because scripts without case often have no spaces between words.
const WORD_INTERIOR_PATTERN = /^[\p{Cased_Letter}\p{N}]{2}$/u;
const LINE_BREAK_OR_CONTROL_PATTERN = /[\p{Cc}\u2028\u2029]/u;

/** A correction as the model reports it. Models miscount offsets, so it quotes `precedingText` instead. */
interface QuotedCorrection {
  precedingText: string;
  original: string;
  replacement: string;
  reason: string;
}

/** Folds the characters that a model tends to change when it quotes text. The length stays the same. */
function foldTypography(text: string): string {
  return text.replace(/[‘’]/g, "'").replace(/[“”]/g, '"').replace(/\s/g, ' ');
}

/** Lists the offsets in `text` that are inside neither a grapheme nor a word. */
function findBoundaries(text: string): Set<number> {
  const graphemeStarts = Array.from(graphemeSegmenter.segment(text), grapheme => grapheme.index);
  const isInsideWord = (offset: number): boolean => WORD_INTERIOR_PATTERN.test(text.substring(offset - 1, offset + 1));
  return new Set([...graphemeStarts, text.length].filter(offset => !isInsideWord(offset)));
}

/** Lists the offsets in `foldedText` that the quotation can refer to. */
function findOffsets(
  foldedText: string,
  boundaries: Set<number>,
  { original, precedingText }: QuotedCorrection,
): number[] {
  const quotation = foldTypography(original);
  const offsets: number[] = [];
  for (let offset = foldedText.indexOf(quotation); offset >= 0; offset = foldedText.indexOf(quotation, offset + 1)) {
    if (boundaries.has(offset) && boundaries.has(offset + quotation.length)) {
      offsets.push(offset);
    }
  }
  if (offsets.length === 1) {
    return offsets;
  }

  const expectedPrefix = foldTypography(precedingText).trim();
  return offsets.filter(offset => {
    const prefix = foldedText.slice(0, offset).trim();
    return expectedPrefix === '' ? prefix === '' : prefix.endsWith(expectedPrefix);
  });
}

function isValidEdit({ original, replacement }: QuotedCorrection): boolean {
  return (
    original !== '' &&
    foldTypography(replacement) !== foldTypography(original) &&
    replacement.isWellFormed() &&
    !LINE_BREAK_OR_CONTROL_PATTERN.test(replacement)
  );
}

function hasOverlap(first: Correction, second: Correction): boolean {
  return first.offset < second.offset + second.original.length && second.offset < first.offset + first.original.length;
}

/** Gives each correction its offset, and drops those that do not match `passage` or overlap an earlier one. */
export function locateCorrections(passage: Passage, quotedCorrections: QuotedCorrection[]): Correction[] {
  const foldedText = foldTypography(passage.text);
  const boundaries = findBoundaries(passage.text);
  const corrections: Correction[] = [];
  for (const quotedCorrection of quotedCorrections.filter(isValidEdit)) {
    const correction = findOffsets(foldedText, boundaries, quotedCorrection)
      .map(offset => ({
        paragraphIndex: passage.paragraphIndex,
        offset: passage.offset + offset,
        original: passage.text.slice(offset, offset + quotedCorrection.original.length),
        replacement: quotedCorrection.replacement,
        reason: quotedCorrection.reason.trim(),
      }))
      .find(candidate => !corrections.some(accepted => hasOverlap(accepted, candidate)));
    if (correction) {
      corrections.push(correction);
    }
  }
  return corrections.sort((first, second) => first.offset - second.offset);
}
