import { createMemoryStorage } from '../../../dev/fakes/memoryStorage';
import { seedStory } from '../../../dev/seedStory';
import { buildProofread, buildReview } from '../../../test/aiBuilders';
import { buildAnswer, buildChapter, buildContent, STORY_ID, TIMESTAMP } from '../../../test/builders';
import type { AiReview, ChapterSuggestion, QuestionSuggestion } from '../../domain/aiReview';
import { createEditorSession } from '../editorSession';
import { loadStores, type Stores } from '../stores';
import { moveAiReviews, saveAiReview } from './aiActions';
import { readStoryContent } from './entityActions';
import { removeStoryFromDevice } from './storyActions';
import { acceptChapter, acceptQuestion, applyCorrections } from './suggestionActions';
import { readLatestText } from './textActions';
import { moveToTrash, purgeEntity } from './trashActions';

const CONTENT = buildContent({
  answers: [
    buildAnswer({ id: 'train' }),
    buildAnswer({ id: 'coat' }),
    buildAnswer({ id: 'deleted', deletedAt: TIMESTAMP }),
  ],
  chapters: [buildChapter({ id: 'leaving', title: 'Leaving', draft: 'teh gate' })],
});

const QUESTION: QuestionSuggestion = {
  id: 0,
  status: 'pending',
  kind: 'question',
  question: 'Who waved?',
  chapterId: 'leaving',
};

const buildSuggestedMoment = (title: string, answerIds: string[], isIncluded = true) => ({
  title,
  answerIds,
  isIncluded,
});

function buildChapterSuggestion(overrides: Partial<ChapterSuggestion> = {}): ChapterSuggestion {
  const moments = [buildSuggestedMoment('The train', ['train'])];
  return { id: 0, status: 'pending', kind: 'chapter', title: 'Home', isIncluded: true, moments, ...overrides };
}

async function loadStoresWithReview(review: AiReview) {
  const stores = await loadStores(createMemoryStorage());
  seedStory(stores, CONTENT);
  saveAiReview(stores, review);
  return stores;
}

describe('acceptChapter', () => {
  async function acceptAndReadStory(overrides?: Partial<ChapterSuggestion>) {
    const suggestion = buildChapterSuggestion(overrides);
    const review = buildReview({ suggestions: [suggestion] });
    const stores = await loadStoresWithReview(review);
    acceptChapter(stores, review.target, suggestion);
    return readStoryContent(stores, STORY_ID);
  }

  it('adds the chapter after the existing ones', async () => {
    const { chapters } = await acceptAndReadStory();

    expect(chapters.map(({ title }) => title)).toEqual(['Leaving', 'Home']);
  });

  it('adds its moments with fromAI', async () => {
    const { moments, chapters } = await acceptAndReadStory();

    expect(moments).toMatchObject([
      { title: 'The train', answerIds: ['train'], chapterId: chapters[1]?.id, fromAI: true },
    ]);
  });

  it('leaves out an unticked moment', async () => {
    const { moments } = await acceptAndReadStory({
      moments: [buildSuggestedMoment('The train', ['train'], false), buildSuggestedMoment('The coat', ['coat'])],
    });

    expect(moments).toMatchObject([{ title: 'The coat' }]);
  });

  it('adds the moments of an unticked chapter as unassigned', async () => {
    expect(await acceptAndReadStory({ isIncluded: false })).toMatchObject({
      chapters: [{ title: 'Leaving' }],
      moments: [{ title: 'The train', chapterId: null }],
    });
  });

  it('drops deleted answers, and a moment that has no other', async () => {
    const { moments } = await acceptAndReadStory({
      moments: [buildSuggestedMoment('The goose', ['deleted']), buildSuggestedMoment('The coat', ['deleted', 'coat'])],
    });

    expect(moments).toMatchObject([{ title: 'The coat', answerIds: ['coat'] }]);
  });
});

describe('acceptQuestion', () => {
  const review = buildReview({ suggestions: [QUESTION] });
  const listAiAnswers = (stores: Stores) =>
    readStoryContent(stores, STORY_ID).answers.filter(({ source }) => source === 'ai');

  it('adds one blank answer to the chapter, however often it is called', async () => {
    const stores = await loadStoresWithReview(review);

    acceptQuestion(stores, review.target, QUESTION);
    acceptQuestion(stores, review.target, QUESTION);

    expect(listAiAnswers(stores)).toMatchObject([{ customPrompt: 'Who waved?', chapterId: 'leaving', text: '' }]);
  });

  it('adds the question to the whole story when its chapter was deleted', async () => {
    const stores = await loadStoresWithReview(review);
    moveToTrash(stores, 'chapter', 'leaving');

    acceptQuestion(stores, review.target, QUESTION);

    expect(listAiAnswers(stores)).toMatchObject([{ chapterId: null }]);
  });
});

describe('applyCorrections', () => {
  const review = buildProofread('teh gate', ['accepted'], 'leaving');

  it('keeps the earlier draft in History', async () => {
    const stores = await loadStoresWithReview(review);

    applyCorrections(stores, review);

    expect(await stores.history.loadVersions('leaving')).toMatchObject([{ reason: 'correction', text: 'teh gate' }]);
  });

  it('keeps text that was typed and not yet saved', async () => {
    const stores = await loadStoresWithReview(review);
    createEditorSession(stores, 'leaving').changeText('teh gate\nIt snowed.');

    applyCorrections(stores, review);

    expect(readLatestText(stores, 'leaving')).toBe('the gate\nIt snowed.');
  });
});

describe('a stored review', () => {
  const review = buildProofread('teh gate', ['pending'], 'leaving');

  it('is erased with its story', async () => {
    const stores = await loadStoresWithReview(review);

    removeStoryFromDevice(stores, STORY_ID);

    expect(stores.aiReviews.store.getState()).toEqual({});
  });

  it('is erased with its chapter', async () => {
    const stores = await loadStoresWithReview(review);

    purgeEntity(stores, 'chapter', 'leaving');

    expect(stores.aiReviews.store.getState()).toEqual({});
  });

  it('is not created by a reply that arrives after its story was erased', async () => {
    const stores = await loadStores(createMemoryStorage());

    saveAiReview(stores, review);

    expect(stores.aiReviews.store.getState()).toEqual({});
  });

  it('follows its story to new ids', async () => {
    const stores = await loadStoresWithReview(
      buildReview({ suggestions: [QUESTION, buildChapterSuggestion({ id: 1 })] }),
    );

    moveAiReviews(stores, new Map(Object.entries({ [STORY_ID]: 'story2', leaving: 'leaving2', train: 'train2' })));

    expect(Object.values(stores.aiReviews.store.getState())).toMatchObject([
      {
        target: { storyId: 'story2' },
        suggestions: [{ chapterId: 'leaving2' }, { moments: [{ answerIds: ['train2'] }] }],
      },
    ]);
  });
});
