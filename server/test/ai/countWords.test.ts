import { expect, it } from 'vitest';

import { countWords } from '../../src/ai/countWords';

it.each([
  ['dashes as separators', 'Gran—never Mum – kept--bees', 5],
  ['ellipses as separators', 'Maybe…later...never', 3],
  ['Unicode white space as a separator', 'Dr\u00A0Okafor\u0085waved', 3],
  ['apostrophes and hyphens as part of a word', "Rosa’s mother-in-law wasn't", 3],
  ['each Han or kana character as a word', '海へ、行く。', 4],
  ['Cyrillic and Hangul by their spaces', 'у моря 바닷가에 살았다', 4],
  ['only tokens with a letter or digit', '* * * 🍎 1984', 1],
])('counts %s', (_description, text, expectedCount) => {
  expect(countWords(text)).toBe(expectedCount);
});
