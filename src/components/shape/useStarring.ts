import { useStores } from '../../context/StoresContext';
import type { Answer, Moment, StoryContent } from '../../domain/entities';
import { useQuestionBank } from '../../hooks/useQuestionBank';
import { useStoryLimit } from '../../hooks/useStoryLimit';
import { useUndoableDelete } from '../../hooks/useUndoableDelete';
import { getMomentTitle } from '../../questions/questionBank';
import { updateEntity } from '../../store/actions/entityActions';
import { createMoment } from '../../store/actions/structureActions';

export interface Starring {
  isStarred(answer: Answer): boolean;
  toggleStar(answer: Answer): void;
}

export function useStarring({ story, moments }: StoryContent): Starring {
  const stores = useStores();
  const bank = useQuestionBank();
  const checkLimit = useStoryLimit(story.id);
  const deleteWithUndo = useUndoableDelete();

  const findMoments = (answer: Answer): Moment[] => moments.filter(moment => moment.answerIds.includes(answer.id));
  const isStarred = (answer: Answer): boolean => findMoments(answer).length > 0;

  function detachAnswer(moment: Moment, answer: Answer): void {
    const answerIds = moment.answerIds.filter(answerId => answerId !== answer.id);
    if (answerIds.length === 0) {
      deleteWithUndo('moment', moment.id);
    } else {
      updateEntity(stores, 'moment', moment.id, { answerIds });
    }
  }

  function toggleStar(answer: Answer): void {
    if (isStarred(answer)) {
      findMoments(answer).forEach(moment => detachAnswer(moment, answer));
    } else if (checkLimit('moment')) {
      const title = getMomentTitle(bank, answer);
      createMoment(stores, { storyId: story.id, title, answerIds: [answer.id], chapterId: answer.chapterId });
    }
  }

  return { isStarred, toggleStar };
}
