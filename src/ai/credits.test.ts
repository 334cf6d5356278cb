import { countCredits, describeCredits } from './credits';

const NO_CREDITS = { planCredits: 0, planRenewsAt: null, freeCredits: 0, packCredits: 0 };
const ALL_SOURCES = {
  planCredits: 96,
  planRenewsAt: new Date(2027, 1, 9).toISOString(),
  freeCredits: 2,
  packCredits: 20,
};

it('sums every source', () => {
  expect(countCredits(ALL_SOURCES)).toBe(118);
});

it('names the sources in the order they are spent', () => {
  expect(describeCredits(ALL_SOURCES)).toBe('96 in your plan until 9 Feb · 2 free · 20 extra');
});

it('leaves out an empty source', () => {
  expect(describeCredits({ ...NO_CREDITS, packCredits: 5 })).toBe('5 extra');
});
