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
