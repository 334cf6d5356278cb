import type { Question } from '../../domain/questions';
import { FAMILY_HISTORY_QUESTIONS } from './familyHistory';
import { LIVED_EXPERIENCE_QUESTIONS } from './livedExperience';
import { MEMOIR_QUESTIONS } from './memoir';
import { NOVEL_QUESTIONS } from './novel';
import novelScenes from './novelScenes.json';
import trueStoryScenes from './trueStoryScenes.json';

// JSON imports widen literal types. bank.test.ts validates every entry.
export const BUNDLED_QUESTIONS = [
  ...MEMOIR_QUESTIONS,
  ...FAMILY_HISTORY_QUESTIONS,
  ...LIVED_EXPERIENCE_QUESTIONS,
  ...NOVEL_QUESTIONS,
  ...trueStoryScenes,
  ...novelScenes,
] as Question[];
