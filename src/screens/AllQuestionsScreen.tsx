import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { QuestionList } from '../components/capture/QuestionList';
import {
  Button,
  COLUMN_CLASS,
  EmptyState,
  MissingScreen,
  Screen,
  ScreenBody,
  ScreenFooter,
  ScreenHeader,
  SegmentedControl,
} from '../components/common';
import { OwnQuestionSheet } from '../components/story/OwnQuestionSheet';
import { useSheet } from '../context/SheetContext';
import { useStoryContent } from '../hooks/useLibrary';
import { useQuestionBank } from '../hooks/useQuestionBank';
import type { RootScreenProps } from '../navigation/routes';
import { listAddedQuestions, listQuestionSections, type QuestionFilter } from '../questions/questionSections';

const FILTER_OPTIONS: { value: QuestionFilter; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'unanswered', label: 'Unanswered' },
  { value: 'skipped', label: 'Skipped' },
  { value: 'hidden', label: 'Hidden' },
];

const EMPTY_TEXTS: Record<QuestionFilter, { title: string; message: string }> = {
  all: { title: 'Every question is hidden', message: 'Bring some back from Hidden, or write your own.' },
  unanswered: { title: 'Nothing left to answer', message: 'If there’s more to tell, write a question of your own.' },
  skipped: { title: 'Nothing skipped', message: 'Questions you skip wait here until you’re ready for them.' },
  hidden: {
    title: 'Nothing hidden',
    message: 'If a question or theme isn’t for your book, hide it. You can bring it back from here.',
  },
};

export function AllQuestionsScreen({ route }: RootScreenProps<'AllQuestions'>): ReactElement {
  const { storyId } = route.params;
  const [filter, setFilter] = useState(route.params.filter ?? 'all');
  const content = useStoryContent(storyId);
  const bank = useQuestionBank();
  const { showSheet } = useSheet();

  if (!content) {
    return <MissingScreen subject="story" />;
  }
  const sections = listQuestionSections(bank, content, filter);
  const addedQuestions = listAddedQuestions(content, filter);

  return (
    <Screen>
      <ScreenHeader title="All questions" />
      <View className={`pb-2 ${COLUMN_CLASS}`}>
        <SegmentedControl label="Show" options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
      </View>
      {sections.length + addedQuestions.length === 0 ? (
        <ScreenBody>
          <EmptyState artwork="chatbubbles-outline" {...EMPTY_TEXTS[filter]} />
        </ScreenBody>
      ) : (
        <QuestionList key={filter} storyId={storyId} addedQuestions={addedQuestions} sections={sections} />
      )}
      <ScreenFooter>
        <Button
          variant="tonal"
          icon="add"
          label="Write your own question"
          onPress={() => showSheet(<OwnQuestionSheet storyId={storyId} />)}
        />
      </ScreenFooter>
    </Screen>
  );
}
