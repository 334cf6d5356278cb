import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import {
  Button,
  Caption,
  Card,
  EmptyState,
  MissingScreen,
  Screen,
  ScreenBody,
  ScreenFooter,
  ScreenHeader,
  ScreenList,
  SelectionMark,
} from '../components/common';
import { AnswerSummary } from '../components/story/AnswerSummary';
import { useStores } from '../context/StoresContext';
import { getLinkableAnswers } from '../domain/chapters';
import type { Answer } from '../domain/entities';
import { useStoryContent } from '../hooks/useLibrary';
import type { RootScreenProps } from '../navigation/routes';
import { updateEntity } from '../store/actions/entityActions';

export function LinkAnswersScreen({ route, navigation }: RootScreenProps<'LinkAnswers'>): ReactElement {
  const { storyId, chapterId } = route.params;
  const stores = useStores();
  const content = useStoryContent(storyId);
  const findTitle = (id: string | null): string | undefined =>
    content?.chapters.find(chapter => chapter.id === id)?.title;
  const chapterTitle = findTitle(chapterId);

  if (!content || chapterTitle === undefined) {
    return <MissingScreen subject="chapter" />;
  }
  const answers = getLinkableAnswers(content, chapterId);

  function renderAnswer(answer: Answer): ReactElement {
    const isLinked = answer.chapterId === chapterId;
    const otherTitle = isLinked ? undefined : findTitle(answer.chapterId);
    return (
      <Card className="">
        <Pressable
          role="checkbox"
          aria-checked={isLinked}
          onPress={() => updateEntity(stores, 'answer', answer.id, { chapterId: isLinked ? null : chapterId })}
          className="flex-row items-center gap-3 p-4 active:opacity-60"
        >
          <AnswerSummary answer={answer} />
          <SelectionMark role="checkbox" isChecked={isLinked} />
        </Pressable>
        {otherTitle !== undefined && (
          <Caption className="-mt-2 px-4 pb-4">{`Linking moves it from “${otherTitle}”`}</Caption>
        )}
      </Card>
    );
  }

  return (
    <Screen>
      <ScreenHeader isModal title="Link answers" />
      {answers.length === 0 ? (
        <ScreenBody>
          <EmptyState
            artwork="link-outline"
            title="No other answers yet"
            message="Answer more questions in Capture or Gaps, and you can link them here."
          />
        </ScreenBody>
      ) : (
        <ScreenList
          items={answers}
          getKey={answer => answer.id}
          renderItem={renderAnswer}
          header={<Caption className="px-1">{`Tick the answers that belong in “${chapterTitle}”.`}</Caption>}
        />
      )}
      <ScreenFooter>
        <Button label="Done" onPress={navigation.goBack} />
      </ScreenFooter>
    </Screen>
  );
}
