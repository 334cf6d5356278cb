import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useSheet } from '../../context/SheetContext';
import type { Story } from '../../domain/entities';
import type { Question } from '../../domain/questions';
import { useUndoableDelete } from '../../hooks/useUndoableDelete';
import { getTheme, getThemeLabel } from '../../questions/questionBank';
import { MenuSheet } from '../sheets';
import { OwnQuestionSheet } from '../story/OwnQuestionSheet';
import { useQuestionVisibility } from './useQuestionVisibility';

export interface QuestionMenuSheetProps {
  story: Story;
  question: Question;
  /** Absent while the question has no answer. */
  answerId?: string;
}

export function QuestionMenuSheet({ story, question, answerId }: QuestionMenuSheetProps): ReactElement {
  const storyId = story.id;
  const theme = getTheme(question);
  const { navigate } = useNavigation();
  const { showSheet } = useSheet();
  const { setQuestionHidden, setThemeHidden } = useQuestionVisibility(storyId);
  const deleteWithUndo = useUndoableDelete();
  const hasAnswer = answerId !== undefined;
  return (
    <MenuSheet
      title="This question"
      items={[
        {
          symbol: 'create-outline',
          title: 'Write your own question',
          onPress: () => showSheet(<OwnQuestionSheet storyId={storyId} />),
        },
        { symbol: 'eye-off-outline', title: 'Hide this question', onPress: () => setQuestionHidden(question.id, true) },
        {
          symbol: 'albums-outline',
          title: `Hide the theme “${getThemeLabel(story.kind, theme)}”`,
          onPress: () => setThemeHidden(theme, true),
        },
        hasAnswer && {
          symbol: 'time-outline',
          title: 'History',
          onPress: () => navigate('History', { entityId: answerId }),
        },
        hasAnswer && {
          symbol: 'trash-outline',
          tone: 'danger',
          title: 'Delete answer',
          onPress: () => deleteWithUndo('answer', answerId),
        },
      ]}
    />
  );
}
