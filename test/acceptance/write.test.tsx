import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import type { Chapter } from '../../src/domain/entities';
import { buildAnswer, buildChapter, buildContent, buildMoment } from '../builders';
import {
  advanceTime,
  launchSeededApp,
  openChapter,
  openStory,
  pressButton,
  pressControl,
  relaunchApp,
  typeText,
} from '../renderApp';

async function openWriter(chapterFields: Partial<Chapter>, answerTexts: string[] = []) {
  const chapter = buildChapter(chapterFields);
  const answers = answerTexts.map(text => buildAnswer({ text }));
  const moments = answers.map(({ id }, order) => buildMoment({ chapterId: chapter.id, answerIds: [id], order }));
  const device = await launchSeededApp({ stories: [buildContent({ chapters: [chapter], answers, moments })] });
  await openChapter('Alder Lane', 'Leaving');
  return device;
}

it('links to Shape when there are no chapters', async () => {
  await launchSeededApp({ stories: [buildContent()] });
  await openStory('Alder Lane', 'Write');

  await pressButton('Go to Shape');

  expect(screen.getByRole('tab', { name: 'Shape' })).toBeSelected();
});

it('starts an empty draft from the linked answers', async () => {
  await openWriter({ draft: '' }, ['We left.', 'Nobody waved.']);

  await pressButton('Start from my answers');

  expect(screen.getByLabelText('Chapter draft')).toHaveProp('defaultValue', 'We left.\n\nNobody waved.');
});

it('adds an answer after text that was typed a moment ago', async () => {
  await openWriter({ draft: '' }, ['Nobody waved.']);
  typeText('Chapter draft', 'We left.');

  await pressButton('Add to draft');

  expect(screen.getByLabelText('Chapter draft')).toHaveProp('defaultValue', 'We left.\n\nNobody waved.');
});

it('keeps the same input when the keyboard opens', async () => {
  const device = await openWriter({ draft: 'We left.' });
  const input = screen.getByLabelText('Chapter draft');

  act(() => device.services.keyboard.setVisible(true));

  expect(screen.getByLabelText('Chapter draft') === input).toBe(true);
});

it('remounts the input with the latest text when the font scale changes', async () => {
  await openWriter({ draft: 'We left.' });
  typeText('Chapter draft', 'We left at dawn.');

  act(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1.3 } }));
  await advanceTime();

  expect(screen.getByLabelText('Chapter draft')).toHaveProp('defaultValue', 'We left at dawn.');
});

it('updates the word count after a save', async () => {
  await openWriter({ draft: '' });

  typeText('Chapter draft', 'Gran—never Mum—kept bees');
  await advanceTime(300);

  expect(screen.getByText('5 words')).toBeOnTheScreen();
});

it('asks before marking an empty chapter done', async () => {
  await openWriter({ draft: '' });

  await pressControl('switch', 'Mark done');

  expect(screen.getByText('This chapter is empty')).toBeOnTheScreen();
});

it('keeps a done chapter done when it is edited', async () => {
  await openWriter({ draft: 'We left.', done: true });

  typeText('Chapter draft', 'We left at dawn.');
  await advanceTime(300);

  expect(screen.getByRole('switch', { name: 'Mark done' })).toBeChecked();
});

it('shows Draft Complete when the last chapter is marked done', async () => {
  await openWriter({ draft: 'We left.' });

  await pressControl('switch', 'Mark done');

  expect(screen.getByText('You wrote a book')).toBeOnTheScreen();
});

it('returns to the chapter last worked on after a relaunch', async () => {
  await relaunchApp(await openWriter({ draft: 'We left.' }));

  await pressButton('Continue chapter 1');

  expect(screen.getByLabelText('Chapter draft')).toHaveDisplayValue('We left.');
});

describe('History', () => {
  const draft = 'We left in September, with a cardboard suitcase.';

  async function openHistory() {
    await pressButton('Options for this chapter');
    await pressButton('History');
  }

  beforeEach(async () => {
    await openWriter({ draft });
    typeText('Chapter draft', 'x');
    await openHistory();
    await pressButton(/8 words · Before a large deletion/);
    await pressButton('Restore this version');
  });

  it('restores a draft that was typed over', () => {
    expect(screen.getByLabelText('Chapter draft')).toHaveDisplayValue(draft);
  });

  it('keeps the text that a restore replaced', async () => {
    await advanceTime(1_000);
    await openHistory();

    expect(await screen.findByText('1 word · Before a restore')).toBeOnTheScreen();
  });
});
