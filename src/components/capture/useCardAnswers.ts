import { useCallback, useState } from 'react';

import { useStores } from '../../context/StoresContext';
import type { Answer, StoryContent } from '../../domain/entities';
import type { Question } from '../../domain/questions';
import { useStoryLimit } from '../../hooks/useStoryLimit';
import { createAnswer } from '../../store/actions/answerActions';
import { createId } from '../../store/actions/entityActions';

export interface CardAnswers {
  answers: Answer[];
  /** The answer in the editor. It does not exist until the writer types. */
  answerId: string;
  selectAnswer(answerId: string): void;
  createFirstAnswer(): void;
  addAnswerAbout(subjectName: string): void;
}

/** Tracks which of a question's answers its card is editing. */
export function useCardAnswers(content: StoryContent, question: Question): CardAnswers {
  const storyId = content.story.id;
  const stores = useStores();
  const checkLimit = useStoryLimit(storyId);
  const [unusedId, setUnusedId] = useState(createId);
  const answers = content.answers.filter(answer => answer.questionId === question.id);
  const [selectedId, selectAnswer] = useState(answers[0]?.id);

  const addAnswer = useCallback(
    (subjectName?: string) => {
      const { id: questionId, text: questionText } = question;
      createAnswer(stores, { id: unusedId, storyId, questionId, questionText, subjectName, source: 'bank' });
      selectAnswer(unusedId);
      setUnusedId(createId());
    },
    [question, stores, storyId, unusedId],
  );

  // The store can report a new answer one render before this hook's state does.
  const findAnswer = (answerId?: string): Answer | undefined => answers.find(answer => answer.id === answerId);
  const editedAnswer = findAnswer(unusedId) ?? findAnswer(selectedId) ?? answers[0];

  return {
    answers,
    answerId: editedAnswer?.id ?? unusedId,
    selectAnswer,
    createFirstAnswer: addAnswer,
    addAnswerAbout(subjectName) {
      if (checkLimit('answer')) {
        addAnswer(subjectName);
      }
    },
  };
}
