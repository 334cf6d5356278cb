import { type ReactElement, useCallback, useState } from 'react';

import { AnswerMenuSheet } from '../components/capture/AnswerMenuSheet';
import { QuestionCard } from '../components/capture/QuestionCard';
import {
  Badge,
  Button,
  MenuButton,
  MissingScreen,
  Screen,
  ScreenBody,
  ScreenFooter,
  ScreenHeader,
  WrappingRow,
} from '../components/common';
import { KeyboardBar } from '../components/editor/KeyboardBar';
import { SaveIndicator } from '../components/editor/SaveIndicator';
import { MomentBadges } from '../components/story/MomentBadges';
import { useSheet } from '../context/SheetContext';
import { useStores } from '../context/StoresContext';
import { getAnswerPrompt } from '../domain/answers';
import { getChapterMoments } from '../domain/chapters';
import { isBlank } from '../domain/text';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { useStoryContent } from '../hooks/useLibrary';
import { useQuestionBank } from '../hooks/useQuestionBank';
import type { RootScreenProps } from '../navigation/routes';
import { createAnswer } from '../store/actions/answerActions';

const MAX_MOMENT_BADGES = 3;

/** Edits one answer outside Capture's sequence: from Shape, Gaps or Search, or to a question the writer added. */
export function AnswerScreen({ route, navigation }: RootScreenProps<'Answer'>): ReactElement {
  const { storyId, answerId, newAnswer } = route.params;
  const stores = useStores();
  const bank = useQuestionBank();
  const content = useStoryContent(storyId);
  const isKeyboardVisible = useIsKeyboardVisible();
  const { showSheet } = useSheet();
  const answer = content?.answers.find(({ id }) => id === answerId);
  const hasText = !isBlank(answer?.text ?? '');
  const [autoFocus] = useState(!hasText);

  const createEntity = useCallback(
    () => newAnswer && createAnswer(stores, { ...newAnswer, id: answerId, storyId }),
    [answerId, newAnswer, stores, storyId],
  );

  const fields = stores.library.getRecord(answerId) ? answer : newAnswer;
  if (!content || !fields) {
    return <MissingScreen subject="answer" />;
  }
  const { questionId = null, questionText = null, customPrompt = null, subjectName, chapterId } = fields;
  const question = bank.findQuestion(questionId);
  const chapter = content.chapters.find(({ id }) => id === chapterId);
  const moments = chapter ? getChapterMoments(content, chapter.id).slice(0, MAX_MOMENT_BADGES) : [];
  const openMenu = (): void => showSheet(<AnswerMenuSheet storyId={storyId} answer={answer} question={question} />);

  const header = (subjectName || moments.length > 0) && (
    <WrappingRow>
      {subjectName ? <Badge icon="person" label={subjectName} /> : <MomentBadges moments={moments} />}
    </WrappingRow>
  );

  return (
    <Screen>
      <ScreenHeader
        title={chapter?.title ?? content.story.title}
        trailing={<MenuButton subject="this answer" onPress={openMenu} />}
      />
      <ScreenBody>
        <QuestionCard
          storyId={storyId}
          answerId={answerId}
          createEntity={createEntity}
          autoFocus={autoFocus}
          prompt={getAnswerPrompt({ questionText, customPrompt })}
          hint={question?.hint}
          hasText={hasText}
          header={header}
        />
      </ScreenBody>
      {isKeyboardVisible ? (
        <KeyboardBar
          status={<SaveIndicator hasText={hasText} />}
          action={<Button size="small" label="Done" className="min-w-24" onPress={navigation.goBack} />}
        />
      ) : (
        <ScreenFooter>
          <Button label="Done" onPress={navigation.goBack} />
        </ScreenFooter>
      )}
    </Screen>
  );
}
