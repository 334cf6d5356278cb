export function isBlank(text: string): boolean {
  return !/\S/.test(text);
}

/** Joins the non-blank `texts` with one empty line between each pair. */
export function joinPassages(texts: string[]): string {
  return texts
    .filter(text => !isBlank(text))
    .map(text => text.trimEnd())
    .join('\n\n');
}

const OPENING_LENGTH = 400;

/** Enough of `text`, on one line, to overflow a two-line excerpt without laying out a whole draft. */
export function getOpeningWords(text: string): string {
  return text.trimStart().slice(0, OPENING_LENGTH).replace(/\s+/g, ' ');
}
