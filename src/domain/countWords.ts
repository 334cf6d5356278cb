const SEPARATOR_PATTERN = /[\s\u0085–—…]+|-{2,}|\.{3,}/;
const ASCII_LETTER_OR_DIGIT_PATTERN = /[A-Za-z0-9]/;
const CJK_RANGE_PATTERN = /[\u2E80-\uFFFF]/;
const LETTER_OR_DIGIT_PATTERN = /[\p{L}\p{N}]/u;
const HAN_OR_KANA_PATTERN = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]/gu;

/**
 * Counts the tokens of `text` that hold a letter or digit. White space, en and em dashes, `--` and
 * ellipses separate tokens, and each Han or kana character is a token of its own.
 */
export function countWords(text: string): number {
  // Unicode property patterns are slow on Hermes, so a range check precedes each of them.
  const spacedText = CJK_RANGE_PATTERN.test(text) ? text.replace(HAN_OR_KANA_PATTERN, ' $& ') : text;
  return spacedText
    .split(SEPARATOR_PATTERN)
    .filter(token => ASCII_LETTER_OR_DIGIT_PATTERN.test(token) || LETTER_OR_DIGIT_PATTERN.test(token)).length;
}
