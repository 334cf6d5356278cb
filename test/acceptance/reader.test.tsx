import { fireEvent, screen } from '@testing-library/react-native';

import { buildChapter, buildContent, buildStory, generateWords } from '../builders';
import { advanceTime, launchSeededApp, pressButton, pressControl, relaunchApp } from '../renderApp';

// FlashList's Jest set-up gives every item this height.
const ITEM_HEIGHT = 100;

const paragraphs = Array.from({ length: 200 }, (_, index) => `Paragraph ${index} ${generateWords(21)}`);
const book = buildContent({
  story: buildStory({ authorName: 'Margaret Ellery' }),
  chapters: [
    buildChapter({ title: 'Leaving', draft: 'We left.\nNobody waved.' }),
    buildChapter({ title: 'The Shop', order: 1 }),
    buildChapter({ title: 'The Dance', order: 2, draft: paragraphs.join('\n') }),
  ],
});

async function openReader() {
  await pressButton('Options for Alder Lane');
  await pressButton('Read your book');
  await advanceTime(1_000);
}

async function launchReader(options = {}) {
  const device = await launchSeededApp({ stories: [book], ...options });
  await openReader();
  return device;
}

function scrollToItem(index: number) {
  fireEvent.scroll(screen.getByTestId('Reader list'), {
    nativeEvent: { contentOffset: { x: 0, y: (index + 0.5) * ITEM_HEIGHT } },
  });
}

it('opens on a title page with the author name', async () => {
  await launchReader();

  expect(screen.getByText('Margaret Ellery')).toBeOnTheScreen();
});

it('shows the paragraphs of a locked story', async () => {
  await launchReader({ isLocked: true });

  expect(screen.getByText('Nobody waved.')).toBeOnTheScreen();
});

it('mounts only the paragraphs near the viewport', async () => {
  await launchReader();

  expect(screen.getAllByText(/^Paragraph/).length).toBeLessThan(30);
});

it('sets paragraphs in the chosen text size', async () => {
  await launchReader();

  await pressButton('Text size');
  await pressControl('radio', 'Largest');
  await pressButton('Done');

  expect(screen.getByText('Nobody waved.')).toHaveStyle({ fontSize: 25 });
});

it('shows the position and time left of the chapter picked in Contents', async () => {
  await launchReader();

  await pressButton('Contents');
  await pressControl('radio', /^The Dance/);

  expect(screen.getByText('Chapter 3 of 3')).toBeOnTheScreen();
  expect(screen.getByText('20 min left in chapter')).toBeOnTheScreen();
});

it('writes the position once, when scrolling has settled', async () => {
  const device = await launchReader();
  const setMany = jest.spyOn(device.services.keyValueStorage, 'setMany');

  for (const index of [3, 5, 7, 9]) {
    scrollToItem(index);
    await advanceTime(200);
  }
  await advanceTime(1_000);

  expect(setMany).toHaveBeenCalledTimes(1);
});

it('returns to the position after a relaunch', async () => {
  const device = await launchReader();
  scrollToItem(9);
  await advanceTime(1_000);

  await relaunchApp(device);
  await openReader();

  expect(screen.getByText('Chapter 3 of 3')).toBeOnTheScreen();
});

it('opens the current chapter for editing', async () => {
  await launchReader();
  scrollToItem(2);

  await pressButton('Edit chapter 1');

  expect(screen.getByLabelText('Chapter draft')).toHaveDisplayValue(/Nobody waved/);
});

it('offers to write an empty chapter', async () => {
  await launchReader();

  await pressButton('Write chapter 2');

  expect(screen.getByLabelText('Chapter draft')).toHaveDisplayValue('');
});

it('leads to Shape from a book without chapters', async () => {
  await launchReader({ stories: [buildContent()] });

  await pressButton('Go to Shape');

  expect(screen.getByRole('tab', { name: 'Shape' })).toBeSelected();
});
