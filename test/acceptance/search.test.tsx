import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { buildAnswer, buildChapter, buildContent, buildMoment, buildStory } from '../builders';
import { advanceTime, launchSeededApp, pressButton, typeText } from '../renderApp';

const stories = [
  buildContent({
    answers: [buildAnswer({ text: 'The goods train.' })],
    moments: [buildMoment({ title: 'The red coat' })],
    chapters: [buildChapter({ draft: 'We left.\nWe ate at Rosa’s café that night.' })],
  }),
  buildContent({
    story: buildStory({ id: randomUUID(), title: 'The Salt Road' }),
    chapters: [buildChapter({ title: 'Low Water', draft: `The cafe was shut.\n${'Gulls cried. '.repeat(70)}` })],
  }),
];

async function enterQuery(label: string, query: string) {
  typeText(label, query);
  await advanceTime(200);
}

async function searchLibrary(query: string, options = {}) {
  const device = await launchSeededApp({ stories, isLocked: true, ...options });
  await pressButton('Search');
  await enterQuery('Search your stories', query);
  return device;
}

async function searchStory(query: string) {
  await launchSeededApp({ stories });
  await pressButton('Options for Alder Lane');
  await pressButton('Search this story');
  await enterQuery('Search this story', query);
}

it('groups matches by story', async () => {
  await searchLibrary('CAFE');

  expect(screen.getAllByRole('heading').map(heading => heading.props.children)).toEqual([
    'Alder Lane',
    'The Salt Road',
  ]);
});

it('searches once for a burst of keystrokes', async () => {
  const device = await searchLibrary('');

  for (const query of ['t', 'tr', 'tra', 'train']) {
    typeText('Search your stories', query);
    await advanceTime(100);
  }
  await advanceTime(100);

  expect(device.services.screenReader.announceMessage.mock.calls).toEqual([['1 match']]);
});

it('finds nothing in another story when opened from a story', async () => {
  await searchStory('gulls');

  expect(screen.getByText('No matches')).toBeOnTheScreen();
});

it('widens a search without matches to all stories', async () => {
  await searchStory('gulls');

  await pressButton('Search all stories');

  expect(screen.getByText('70 matches')).toBeOnTheScreen();
});

it('opens a draft match of a locked story in the Reader, highlighted', async () => {
  await searchLibrary("rosa's cafe");

  await pressButton(/^Draft · Leaving/);

  expect(screen.getByText('Chapter 1 of 1')).toBeOnTheScreen();
  expect(screen.getByText('Rosa’s café')).toHaveStyle({ fontFamily: 'Literata-SemiBold' });
});

it('drops the highlight once the draft has been edited', async () => {
  await searchLibrary('Rosa', { isLocked: false });
  await pressButton(/^Draft · Leaving/);
  await pressButton('Edit chapter 1');

  typeText('Chapter draft', 'We left.\nWe ate at Rosa’s.');
  await advanceTime(1_000);
  await pressButton('Back');

  expect(screen.getByText('We ate at Rosa’s.')).toBeOnTheScreen();
  expect(screen.queryByText('Rosa')).not.toBeOnTheScreen();
});

it('opens an answer', async () => {
  await searchLibrary('goods');

  await pressButton(/^Answer/);

  expect(screen.getByDisplayValue('The goods train.')).toBeOnTheScreen();
});

it.each([
  { query: 'red coat', source: /^Key moment/, expectedTab: 'Shape' },
  { query: 'salt', source: /^Story/, expectedTab: 'Write' },
])('opens the $expectedTab tab for a result that matches $source', async ({ query, source, expectedTab }) => {
  await searchLibrary(query);

  await pressButton(source);

  expect(screen.getByRole('tab', { name: expectedTab })).toBeSelected();
});

it('returns to the results on Back', async () => {
  await searchLibrary('goods');
  await pressButton(/^Answer/);

  await pressButton('Back');

  expect(screen.getByText('1 match')).toBeOnTheScreen();
});

it('returns to the prompt when the query is cleared', async () => {
  await searchLibrary('goods');

  await pressButton('Clear search');
  await advanceTime(200);

  expect(screen.getByText(/^Find a name/)).toBeOnTheScreen();
});
