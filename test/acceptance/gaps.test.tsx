import { fireEvent, screen } from '@testing-library/react-native';

import { buildAnswer, buildChapter, buildContent } from '../builders';
import { advanceTime, launchSeededApp, openStory, pressButton, pressControl, typeText } from '../renderApp';

async function openFirstSuggestion() {
  fireEvent.press(screen.getAllByRole('button', { name: /Nothing yet/ })[0]);
  await advanceTime(1_000);
}

beforeEach(async () => {
  const chapter = buildChapter();
  const answers = [buildAnswer({ chapterId: chapter.id, text: 'We left.' }), buildAnswer({ text: 'Nobody waved.' })];
  await launchSeededApp({ stories: [buildContent({ chapters: [chapter], answers })] });
  await openStory('Alder Lane', 'Gaps');
});

it('marks a chapter with 1 short linked answer as thin and suggests questions', () => {
  expect(screen.getByText('Thin')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /Nothing yet/ })).toHaveLength(3);
});

it('links the answer to a suggested question to the chapter', async () => {
  await openFirstSuggestion();

  typeText('Your answer', 'On the platform.');
  await pressButton('Done');

  expect(screen.getByRole('progressbar', { name: '2 of 3 answers' })).toBeOnTheScreen();
});

it('keeps the History of an answer whose text was deleted within reach', async () => {
  await openFirstSuggestion();
  typeText('Your answer', 'On the platform, under the clock.');
  await advanceTime(300);
  typeText('Your answer', '');
  await pressButton('Done');

  await openFirstSuggestion();
  await pressButton('Options for this answer');
  await pressButton('History');

  expect(await screen.findByText(/Before a large deletion/)).toBeOnTheScreen();
});

it('links an existing answer to the chapter', async () => {
  await pressButton('Link an answer');

  await pressControl('checkbox', 'Nobody waved.');
  await pressButton('Done');

  expect(screen.getByRole('progressbar', { name: '2 of 3 answers' })).toBeOnTheScreen();
});
