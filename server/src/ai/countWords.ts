const SEPARATOR_PATTERN = /[\s\u0085–—…]+|-{2,}|\.{3,}/;
const LETTER_OR_DIGIT_PATTERN = /[\p{L}\p{N}]/u;
const HAN_OR_KANA_PATTERN = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]/gu;

/** Must agree with the app's `countWords`, so that both sides apply a word limit to the same texts. */
export function countWords(text: string): number {
  return text
    .replace(HAN_OR_KANA_PATTERN, ' $& ')
    .split(SEPARATOR_PATTERN)
    .filter(token => LETTER_OR_DIGIT_PATTERN.test(token)).length;
}
