import { screen } from '@testing-library/react-native';

import { buildAnswer, buildChapter, buildContent, buildStory, generateWords, TIMESTAMP } from '../builders';
import { launchSeededApp, pressButton, relaunchApp, selectTab, typeText } from '../renderApp';

async function openTrash() {
  await selectTab('Account');
  await pressButton(/^Trash/);
}

it('shows the answered count of a story with no chapters', async () => {
  await launchSeededApp({ stories: [buildContent({ answers: [buildAnswer({ questionId: 'memoir.home.01' })] })] });

  expect(screen.getByText('1 question answered')).toBeOnTheScreen();
});

describe('the story menu', () => {
  beforeEach(async () => {
    await launchSeededApp({ stories: [buildContent()] });
    await pressButton('Options for Alder Lane');
  });

  it('renames the story', async () => {
    await pressButton('Rename');
    typeText('Title', '  The Salt\nRoad ');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Options for The Salt Road' })).toBeOnTheScreen();
  });

  it('moves the story to Trash after a confirmation', async () => {
    await pressButton('Delete');
    await pressButton('Delete story');
    await openTrash();

    expect(screen.getByRole('button', { name: 'Restore: Alder Lane' })).toBeOnTheScreen();
  });
});

describe('Trash', () => {
  const deletedStory = buildStory({ deletedAt: TIMESTAMP });

  it('restores a story', async () => {
    await launchSeededApp({ stories: [buildContent({ story: deletedStory })] });
    await openTrash();

    await pressButton('Restore: Alder Lane');
    await pressButton('Back');
    await selectTab('Library');

    expect(screen.getByRole('button', { name: 'Options for Alder Lane' })).toBeOnTheScreen();
  });

  it.each([
    ['story', buildContent({ story: deletedStory, chapters: [buildChapter({ id: 'target', draft: 'A secret' })] })],
    ['chapter', buildContent({ chapters: [buildChapter({ id: 'target', draft: 'A secret', deletedAt: TIMESTAMP })] })],
    ['answer', buildContent({ answers: [buildAnswer({ id: 'target', text: 'A secret', deletedAt: TIMESTAMP })] })],
  ])('erases the text and History of a %s that is deleted for good', async (_entityType, content) => {
    const device = await launchSeededApp({
      stories: [content],
      prepareStores: stores => stores.history.addVersion('target', 'An older secret', 'conflict'),
    });
    await openTrash();

    await pressButton(/^Delete for good: /);
    await pressButton('Delete for good');

    expect([...device.services.keyValueStorage.values.values()].join()).not.toContain('secret');
  });
});

describe('the backup reminder', () => {
  const REMINDER = /only on this phone/;

  function launchWithWords(wordCount: number) {
    return launchSeededApp({ stories: [buildContent({ answers: [buildAnswer({ text: generateWords(wordCount) })] })] });
  }

  it('is absent at 1,999 words', async () => {
    await launchWithWords(1_999);

    expect(screen.queryByText(REMINDER)).toBeNull();
  });

  it('appears at 2,000 words', async () => {
    await launchWithWords(2_000);

    expect(screen.getByText(REMINDER)).toBeOnTheScreen();
  });

  it('stays dismissed after a relaunch', async () => {
    const device = await launchWithWords(2_000);

    await pressButton('Dismiss');
    await relaunchApp(device);

    expect(screen.queryByText(REMINDER)).toBeNull();
  });
});
