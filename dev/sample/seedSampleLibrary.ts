import { subDays } from 'date-fns/subDays';

import { formatDateKey } from '../../src/domain/progress';
import { BUNDLED_QUESTIONS } from '../../src/questions/bank';
import { createAnswer } from '../../src/store/actions/answerActions';
import { updateEntity } from '../../src/store/actions/entityActions';
import { createStory, updateStoryState } from '../../src/store/actions/storyActions';
import { createChapter, createMoment } from '../../src/store/actions/structureActions';
import { writeText } from '../../src/store/actions/textActions';
import type { Stores } from '../../src/store/stores';
import { SAMPLE_STORIES, type SampleStory } from './sampleStories';

const PROGRESS_DAY_COUNT = 100;
const DAILY_WORD_COUNTS = [360, 540, 890, 280, 0, 610, 420, 0, 0, 150, 720, 0, 0];

function seedSampleStory(stores: Stores, sample: SampleStory, openedAt: number): void {
  const storyId = createStory(stores, sample);
  updateEntity(stores, 'story', storyId, { authorName: sample.authorName ?? null });

  const chapterIds = sample.chapters.map(({ title, paragraphs = [], done = false }) => {
    const chapterId = createChapter(stores, storyId, title);
    stores.history.addVersion(chapterId, paragraphs.slice(0, -1).join('\n\n'), 'routine');
    writeText(stores, chapterId, paragraphs.join('\n\n'));
    updateEntity(stores, 'chapter', chapterId, { done });
    return chapterId;
  });

  sample.answers.forEach(({ questionId, text, momentTitle, chapterIndex }, index) => {
    const questionText = BUNDLED_QUESTIONS.find(question => question.id === questionId)?.text;
    const answerId = createAnswer(stores, { storyId, questionId, questionText, source: 'bank' });
    updateEntity(stores, 'answer', answerId, { text, createdAt: new Date(openedAt + index).toISOString() });
    if (momentTitle) {
      const chapterId = chapterIndex === undefined ? null : chapterIds[chapterIndex];
      createMoment(stores, { storyId, title: momentTitle, answerIds: [answerId], chapterId });
    }
  });
  updateStoryState(stores, storyId, { openedAt, questionId: sample.answers[0]?.questionId });
}

export function seedSampleLibrary(stores: Stores): void {
  SAMPLE_STORIES.forEach((sample, index) => seedSampleStory(stores, sample, subDays(Date.now(), index + 1).getTime()));
  stores.settings.updateRow({ weeklyGoal: 2_500 });
  for (let dayOffset = 0; dayOffset < PROGRESS_DAY_COUNT; dayOffset += 1) {
    const wordCount = DAILY_WORD_COUNTS[dayOffset % DAILY_WORD_COUNTS.length];
    if (wordCount) {
      stores.dailyWords.setRow(formatDateKey(subDays(Date.now(), dayOffset)), wordCount);
    }
  }
}
