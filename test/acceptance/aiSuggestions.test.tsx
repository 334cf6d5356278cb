import { screen } from '@testing-library/react-native';

import type { AiReview } from '../../src/domain/aiReview';
import { saveAiReview } from '../../src/store/actions/aiActions';
import { buildReview } from '../aiBuilders';
import { buildAiStory, launchAiApp, startFindGaps } from '../aiSteps';
import { buildChapter, STORY_ID } from '../builders';
import { advanceTime, openStory, pressButton, pressControl, typeText } from '../renderApp';

const launchWithReview = (review: AiReview) => launchAiApp({ prepareStores: stores => saveAiReview(stores, review) });

describe('Suggest moments & chapters', () => {
  async function requestStructure(story = buildAiStory()) {
    await launchAiApp({ story });
    await openStory('Alder Lane', 'Shape');
    await pressButton('Suggest moments & chapters');
  }

  it('adds nothing before a suggestion is accepted', async () => {
    await requestStructure();

    await pressButton('Finish later');

    expect(screen.getByRole('radio', { name: 'Chapters · 1' })).toBeOnTheScreen();
  });

  it('adds the accepted chapter with its moment, and not the rejected one', async () => {
    await requestStructure();

    await pressButton('Accept: Where It Began');
    await pressButton('Reject: The People Who Mattered');
    await pressButton('Done');
    await pressControl('radio', 'Chapters · 2');

    expect(screen.getByText('Where It Began')).toBeOnTheScreen();
    expect(screen.getByText('The goods train')).toBeOnTheScreen();
  });

  it('adds a moment without its unticked chapter', async () => {
    await requestStructure();

    await pressControl('checkbox', /^Where It Began/);
    await pressButton('Accept: Where It Began');
    await pressButton('Finish later');

    expect(screen.getByRole('button', { name: 'Arrange 1 moment' })).toBeOnTheScreen();
  });

  it('names the limit when the story has 500 chapters', async () => {
    await requestStructure({ ...buildAiStory(), chapters: Array.from({ length: 500 }, () => buildChapter()) });

    await pressButton('Accept all');

    expect(screen.getByText(/^A story can hold 500 chapters/)).toBeOnTheScreen();
    expect(screen.queryByText('Added to Shape')).toBeNull();
  });

  it('does not offer a chapter whose answers were deleted', async () => {
    await launchWithReview(
      buildReview({
        target: { type: 'suggestStructure', storyId: STORY_ID },
        suggestions: [
          { id: 0, kind: 'chapter', title: 'Home', moments: [{ title: 'The goose', answerIds: ['deleted'] }] },
        ],
      }),
    );
    await openStory('Alder Lane', 'Shape');

    await pressButton('Review 1 chapter');

    expect(screen.getByText(/have been deleted/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Accept/ })).toBeNull();
  });
});

describe('Find gaps', () => {
  it('links the answer to an accepted question to its chapter', async () => {
    await launchAiApp();
    await startFindGaps();
    await pressButton(/^Accept: Which single day/);

    await pressButton(/^Answer: Which single day/);
    typeText('Your answer', 'The day of the ferry.');
    await advanceTime(300);
    await pressButton('Done');
    await pressButton('Finish later');

    expect(screen.getByRole('progressbar', { name: '1 of 3 answers' })).toBeOnTheScreen();
  });

  it('says when the story was excerpted', async () => {
    await launchWithReview(
      buildReview({
        wasExcerpted: true,
        suggestions: [{ id: 0, kind: 'question', question: 'Who waved?', chapterId: null }],
      }),
    );
    await openStory('Alder Lane', 'Gaps');

    await pressButton('Review 1 gap');

    expect(screen.getByText(/reads up to 30,000 words/)).toBeOnTheScreen();
  });
});

describe('Suggest questions', () => {
  it('lists only the accepted question under its chapter', async () => {
    await launchAiApp();
    await openStory('Alder Lane', 'Gaps');
    await pressButton('Suggest questions');

    await pressButton(/^Accept: Which sounds and smells/);
    await pressButton('Reject the rest');
    await pressButton('Done');

    expect(screen.getByRole('button', { name: /From AI help$/ })).toHaveAccessibleName(/^Which sounds and smells/);
  });
});
