import { screen } from '@testing-library/react-native';

import { buildChapter, buildContent } from '../builders';
import {
  advanceTime,
  launchSeededApp,
  openChapter,
  pressButton,
  pressControl,
  relaunchApp,
  selectTab,
  setAppState,
  typeText,
} from '../renderApp';

const WEDNESDAY = new Date(2027, 0, 6, 12);
const NEXT_MONDAY = new Date(2027, 0, 11, 8);
const WORD_COUNT_BY_DATE = { '2026-12-29': 90, '2027-01-04': 420, '2027-01-06': 300 };

async function openProgress({ weeklyGoal = null, wordCountByDate = WORD_COUNT_BY_DATE } = {}) {
  const device = await launchSeededApp({
    prepareStores({ settings, dailyWords }) {
      settings.updateRow({ weeklyGoal });
      Object.entries(wordCountByDate).forEach(([date, wordCount]) => dailyWords.setRow(date, wordCount));
    },
  });
  await selectTab('Progress');
  return device;
}

async function enterGoal(text: string) {
  await pressButton(/^Set a weekly goal/);
  typeText('Words a week', text);
  await pressButton('Save goal');
}

beforeEach(() => jest.setSystemTime(WEDNESDAY));

it('shows the first-run state before any word is written', async () => {
  await openProgress({ wordCountByDate: {} });

  expect(screen.getByText('Watch your book grow')).toBeOnTheScreen();
});

it('counts the words typed in a chapter', async () => {
  const device = await launchSeededApp({ stories: [buildContent({ chapters: [buildChapter()] })] });
  await openChapter('Alder Lane', 'Leaving');
  typeText('Chapter draft', 'The ferry was late');
  await setAppState('background');
  await advanceTime();

  await relaunchApp(device);
  await selectTab('Progress');

  expect(screen.getByLabelText('Today, 4 words')).toBeOnTheScreen();
});

it.each(['Monday, 420 words', 'Thursday, still to come', 'Week of 4 January, 720 words on 2 days'])(
  'gives screen readers the text "%s"',
  async label => {
    await openProgress();

    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  },
);

it('starts a new week when the app returns to the foreground on Monday', async () => {
  await openProgress();

  jest.setSystemTime(NEXT_MONDAY);
  await setAppState('active');

  expect(screen.getByText('A fresh page')).toBeOnTheScreen();
});

describe('the weekly goal', () => {
  it('is kept after a relaunch', async () => {
    const device = await openProgress();
    await enterGoal('1,200');

    await relaunchApp(device);
    await selectTab('Progress');

    expect(screen.getByText('480 to your goal')).toBeOnTheScreen();
  });

  it('shows an error for 0', async () => {
    await openProgress();

    await enterGoal('0');

    expect(screen.getByText(/^Enter a whole number/)).toBeOnTheScreen();
  });

  it('is met after a change to a lower suggestion', async () => {
    await openProgress({ weeklyGoal: 2_500 });

    await pressButton(/^Weekly goal/);
    await pressControl('radio', '500');
    await pressButton('Save goal');

    expect(screen.getByText('Goal of 500 met')).toBeOnTheScreen();
  });

  it('can be removed', async () => {
    await openProgress({ weeklyGoal: 2_500 });

    await pressButton(/^Weekly goal/);
    await pressButton('Remove goal');

    expect(screen.getByRole('button', { name: /^Set a weekly goal/ })).toBeOnTheScreen();
  });
});
