import { countWords as countWordsOnServer } from '../server/src/ai/countWords';
import * as serverLimits from '../server/src/limits';
import { FACETS as SERVER_FACETS } from '../server/src/remoteConfig/facets';
import * as appLimits from '../src/constants/limits';
import { countWords } from '../src/domain/countWords';
import { FACETS } from '../src/domain/questions';

it.each(Object.entries(serverLimits))('has the same %s as the server', (name, serverLimit) => {
  expect(appLimits[name]).toEqual(serverLimit);
});

it('has the same facets as the server', () => {
  expect(FACETS).toEqual(SERVER_FACETS);
});

it.each([
  '',
  'Gran—never Mum – kept--bees',
  'Maybe…later...never',
  'Dr\u00A0Okafor\u0085waved\r\nand\tleft',
  "Rosa’s mother-in-law wasn't",
  '外婆住在海边 𠮷野家のコーヒー',
  'у моря 바닷가에 살았다 ١٩٨٤',
  '* * * 🍎 1984',
])('counts the words of %j as the server does', text => {
  expect(countWords(text)).toBe(countWordsOnServer(text));
});
