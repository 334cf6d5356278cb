import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useStores } from '../../context/StoresContext';
import { getAnswerPrompt } from '../../domain/answers';
import type { Answer } from '../../domain/entities';
import { isBlank } from '../../domain/text';
import type { QuestionEntry, QuestionSection } from '../../questions/questionSections';
import { updateStoryState } from '../../store/actions/storyActions';
import { AppText, ListGroupItem, ScreenList } from '../common';
import { QuestionRow, ThemeHeader } from './QuestionRows';
import { useQuestionVisibility } from './useQuestionVisibility';

/** Joins `rows` into one card while leaving each a list item of its own, so that they are virtualised. */
function sliceCard(rows: ReactElement[]): ReactElement[] {
  return rows.map((row, index) => (
    <View key={row.key} className={index === rows.length - 1 ? 'pb-3' : 'pb-0'}>
      <ListGroupItem index={index} itemCount={rows.length}>
        {row}
      </ListGroupItem>
    </View>
  ));
}

export interface QuestionListProps {
  storyId: string;
  addedQuestions: Answer[];
  sections: QuestionSection[];
}

export function QuestionList({ storyId, addedQuestions, sections }: QuestionListProps): ReactElement {
  const stores = useStores();
  const navigation = useNavigation();
  const { setQuestionHidden, setThemeHidden } = useQuestionVisibility(storyId);

  function openEntry({ question, status }: QuestionEntry): void {
    if (status === 'hidden') {
      setQuestionHidden(question.id, false);
    } else {
      updateStoryState(stores, storyId, { questionId: question.id });
      navigation.goBack();
    }
  }

  function renderSection(section: QuestionSection): ReactElement[] {
    const { theme, isHidden, entries } = section;
    return sliceCard([
      <ThemeHeader key={theme} section={section} onToggleHidden={() => setThemeHidden(theme, !isHidden)} />,
      ...(isHidden ? [] : entries).map(entry => (
        <QuestionRow
          key={entry.question.id}
          text={entry.question.text}
          status={entry.status}
          onPress={() => openEntry(entry)}
        />
      )),
    ]);
  }

  function renderAddedQuestions(): ReactElement[] {
    return sliceCard([
      <AppText key="added" role="heading" variant="heading" className="p-4">
        Questions you added
      </AppText>,
      ...addedQuestions.map(answer => (
        <QuestionRow
          key={answer.id}
          text={getAnswerPrompt(answer)}
          status={isBlank(answer.text) ? 'unanswered' : 'answered'}
          onPress={() => navigation.navigate('Answer', { storyId, answerId: answer.id })}
        />
      )),
    ]);
  }

  const rows = [...(addedQuestions.length > 0 ? renderAddedQuestions() : []), ...sections.flatMap(renderSection)];
  return <ScreenList items={rows} itemClassName="" getKey={row => String(row.key)} renderItem={row => row} />;
}
