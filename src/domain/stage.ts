import type { StoryContent } from './entities';
import { isBlank } from './text';

export type Stage = 'capture' | 'shape' | 'write' | 'complete';

export function getStage({ moments, chapters }: StoryContent): Stage {
  if (chapters.length > 0 && chapters.every(chapter => chapter.done)) {
    return 'complete';
  }
  if (chapters.some(chapter => !isBlank(chapter.draft))) {
    return 'write';
  }
  return moments.length > 0 || chapters.length > 0 ? 'shape' : 'capture';
}
