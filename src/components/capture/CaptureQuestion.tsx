import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import { useSheet } from '../../context/SheetContext';
import { useStores } from '../../context/StoresContext';
import type { StoryContent } from '../../domain/entities';
import type { Question } from '../../domain/questions';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { getTheme, getThemeLabel } from '../../questions/questionBank';
import { updateStoryState } from '../../store/actions/storyActions';
import { Badge, Button, Entrance, MenuButton, ScreenBody, ScreenFooter, WrappingRow } from '../common';
import { KeyboardBar } from '../editor/KeyboardBar';
import { SaveIndicator } from '../editor/SaveIndicator';
import { AnswerSwitcher } from './AnswerSwitcher';
import { CaptureCounter } from './CaptureCounter';
import { QuestionCard } from './QuestionCard';
import { QuestionMenuSheet } from './QuestionMenuSheet';
import type { CaptureFlow } from './useCaptureFlow';
import { useCardAnswers } from './useCardAnswers';

const GROW_STYLE = { flexGrow: 1 };

export interface CaptureQuestionProps {
  content: StoryContent;
  question: Question;
  flow: CaptureFlow;
}

/** One question's card and buttons. Key it by the question's id. */
export function CaptureQuestion({ content, question, flow }: CaptureQuestionProps): ReactElement {
  const { story } = content;
  const { progress } = flow;
  const stores = useStores();
  const { showSheet } = useSheet();
  const isKeyboardVisible = useIsKeyboardVisible();
  const cardAnswers = useCardAnswers(content, question);
  const [initialStatus] = useState(() => progress.getStatus(question));
  // The keyboard stays up from one card to the next.
  const [autoFocus] = useState(isKeyboardVisible);

  useAnnouncement(question.text);
  useEffect(() => updateStoryState(stores, story.id, { questionId: question.id }), [question.id, stores, story.id]);

  const hasAnswer = cardAnswers.answers.length > 0;
  const hasText = cardAnswers.answers.some(({ id, text }) => id === cardAnswers.answerId && text !== '');
  const previousQuestion = progress.questions[progress.questions.indexOf(question) - 1];
  const leaveQuestion = (): void => flow.leaveQuestion(question, initialStatus);
  const openMenu = (): void =>
    showSheet(
      <QuestionMenuSheet story={story} question={question} answerId={hasAnswer ? cardAnswers.answerId : undefined} />,
    );

  const header = (
    <View className="-my-2 -mr-3 flex-row items-center">
      <WrappingRow className="flex-1 py-2">
        <Badge label={getThemeLabel(story.kind, getTheme(question))} />
        {question.isSensitive && <Badge tone="neutral" icon="heart-outline" label="Only if you want to" />}
      </WrappingRow>
      <MenuButton subject="this question" onPress={openMenu} />
    </View>
  );

  return (
    <>
      <ScreenBody>
        {!isKeyboardVisible && <CaptureCounter storyId={story.id} progress={progress} />}
        <Entrance fromX={16} style={GROW_STYLE}>
          <QuestionCard
            storyId={story.id}
            answerId={cardAnswers.answerId}
            createEntity={cardAnswers.createFirstAnswer}
            autoFocus={autoFocus}
            prompt={question.text}
            hint={question.hint}
            hasText={hasText}
            header={header}
          >
            <AnswerSwitcher question={question} cardAnswers={cardAnswers} />
          </QuestionCard>
        </Entrance>
      </ScreenBody>
      {isKeyboardVisible ? (
        <KeyboardBar
          status={<SaveIndicator hasText={hasText} />}
          action={<Button size="small" label="Save & next" onPress={leaveQuestion} />}
        />
      ) : (
        <ScreenFooter className="flex-row flex-wrap">
          <Button
            variant="neutral"
            label="Previous"
            className="grow"
            isDisabled={!previousQuestion}
            onPress={() => previousQuestion && flow.showQuestion(previousQuestion)}
          />
          <Button variant="neutral" label="Skip" className="grow" onPress={leaveQuestion} />
          <Button label="Save & next" className="grow-[6]" onPress={leaveQuestion} />
        </ScreenFooter>
      )}
    </>
  );
}
