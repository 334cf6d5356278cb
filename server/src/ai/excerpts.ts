import { MAX_AI_INPUT_WORDS } from '../limits';
import { countWords } from './countWords';

// Bounds the model's cost for text that has few word separators.
const MAX_INPUT_LENGTH = 400_000;
const EXCERPT_MARKER = ' […]';
const TRAILING_HIGH_SURROGATE_PATTERN = /[\uD800-\uDBFF]$/;

/** Returns the largest per-item limit that keeps the sum of `sizes` within `budget`, or Infinity if they fit. */
function computeSizeLimit(sizes: number[], budget: number): number {
  let remainingBudget = budget;
  for (const [index, size] of sizes.toSorted((first, second) => first - second).entries()) {
    const equalShare = Math.floor(remainingBudget / (sizes.length - index));
    if (size > equalShare) {
      return equalShare;
    }
    remainingBudget -= size;
  }
  return Infinity;
}

/** Finds, by binary search, the longest prefix of `text` that has at most `wordLimit` words. */
function truncateWords(text: string, wordLimit: number): string {
  if (countWords(text) <= wordLimit) {
    return text;
  }
  let low = 0;
  let high = text.length;
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (countWords(text.slice(0, middle)) <= wordLimit) {
      low = middle;
    } else {
      high = middle;
    }
  }
  return text.slice(0, low);
}

interface Excerpter {
  wasExcerpted: boolean;
  excerptText: (text: string) => string;
}

/** Creates the function that shortens the longest of `texts` until together they fit the input limits. */
export function createExcerpter(texts: string[]): Excerpter {
  const lengths = texts.map(text => text.length);
  const lengthLimit = computeSizeLimit(lengths, MAX_INPUT_LENGTH);
  const wordCounts = texts.map(text => countWords(text.slice(0, lengthLimit)));
  const wordLimit = computeSizeLimit(wordCounts, MAX_AI_INPUT_WORDS);

  return {
    wasExcerpted: Number.isFinite(lengthLimit) || Number.isFinite(wordLimit),
    excerptText: text => {
      const excerpt = truncateWords(text.slice(0, lengthLimit), wordLimit);
      return excerpt === text ? text : excerpt.replace(TRAILING_HIGH_SURROGATE_PATTERN, '').trimEnd() + EXCERPT_MARKER;
    },
  };
}
