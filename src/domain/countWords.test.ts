import { countWords } from './countWords';

it.each([
  ['', 0],
  ['Gran—never Mum—kept bees', 5],
  ['Gran — never Mum – kept bees', 5],
  ['Gran--never Mum', 3],
  ["Rosa’s boat wasn't ours", 4],
  ['my mother-in-law', 2],
  ['Maybe…later', 2],
  ['Maybe...later', 2],
  ['外婆住在海边', 6],
  ['海へ、行く。', 4],
  ['Dr\u00A0Okafor waved', 3],
  ['Жили у моря', 3],
  ['바닷가에 살았다', 2],
  ['* * * 🍎 1984', 1],
])('counts %j as %i words', (text, expectedCount) => {
  expect(countWords(text)).toBe(expectedCount);
});
