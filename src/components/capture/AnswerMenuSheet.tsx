import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useSheet } from '../../context/SheetContext';
import { useStores } from '../../context/StoresContext';
import type { Answer } from '../../domain/entities';
import type { Question } from '../../domain/questions';
import { useUndoableDelete } from '../../hooks/useUndoableDelete';
import { updateEntity } from '../../store/actions/entityActions';
import { type MenuItem, MenuSheet } from '../sheets';
import { ChapterPickerSheet } from '../story/ChapterPickerSheet';
import { useQuestionVisibility } from './useQuestionVisibility';

export interface AnswerMenuSheetProps {
  storyId: string;
  /** Absent until the writer types. */
  answer: Answer | undefined;
  /** Absent for a question that is not from the bank. */
  question: Question | undefined;
}

/** The menu of the Answer screen. Hiding and deleting also close that screen. */
export function AnswerMenuSheet({ storyId, answer, question }: AnswerMenuSheetProps): ReactElement {
  const stores = useStores();
  const navigation = useNavigation();
  const { showSheet } = useSheet();
  const { setQuestionHidden } = useQuestionVisibility(storyId);
  const deleteWithUndo = useUndoableDelete();

  function buildQuestionItem({ id }: Question): MenuItem {
    function hideQuestion(): void {
      navigation.goBack();
      setQuestionHidden(id, true);
    }
    return { symbol: 'eye-off-outline', title: 'Hide this question', onPress: hideQuestion };
  }

  function buildAnswerItems({ id: entityId, chapterId }: Answer): MenuItem[] {
    function pickChapter(): void {
      const linkAnswer = (pickedId: string | null): void =>
        updateEntity(stores, 'answer', entityId, { chapterId: pickedId });
      showSheet(
        <ChapterPickerSheet title="Link to a chapter" storyId={storyId} chapterId={chapterId} onPick={linkAnswer} />,
      );
    }
    function deleteAnswer(): void {
      navigation.goBack();
      deleteWithUndo('answer', entityId);
    }
    return [
      { symbol: 'link-outline', title: 'Link to a chapter', onPress: pickChapter },
      { symbol: 'time-outline', title: 'History', onPress: () => navigation.navigate('History', { entityId }) },
      { symbol: 'trash-outline', tone: 'danger', title: 'Delete answer', onPress: deleteAnswer },
    ];
  }

  if (answer) {
    return <MenuSheet title="This answer" items={buildAnswerItems(answer)} />;
  }
  return <MenuSheet title="This question" items={question ? [buildQuestionItem(question)] : []} />;
}
