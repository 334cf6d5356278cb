import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useStores } from '../../context/StoresContext';
import { getAnswerPrompt } from '../../domain/answers';
import type { Answer } from '../../domain/entities';
import { isBlank } from '../../domain/text';
import type { QuestionEntry, QuestionSection } from '../../questions/questionSections';
import { updateStoryState } from '../../store/actions/storyActions';
import {
  AppText,
  Button,
  Caption,
  Icon,
  type IconProps,
  ListGroup,
  ListRow,
  ProgressBar,
  WrappingRow,
} from '../common';
import { useQuestionVisibility } from './useQuestionVisibility';

const STATUS_STYLES: Record<QuestionEntry['status'], { icon: IconProps; label?: string }> = {
  answered: { icon: { name: 'checkmark-circle', color: 'success' }, label: 'Answered' },
  skipped: { icon: { name: 'play-skip-forward-circle-outline', color: 'warning' }, label: 'Skipped' },
  unanswered: { icon: { name: 'ellipse-outline', color: 'mutedForeground' } },
  hidden: { icon: { name: 'eye-off-outline', color: 'mutedForeground' }, label: 'Tap to bring it back' },
};

interface QuestionRowProps {
  text: string;
  status: QuestionEntry['status'];
  onPress(): void;
}

function QuestionRow({ text, status, onPress }: QuestionRowProps): ReactElement {
  const { icon, label } = STATUS_STYLES[status];
  return (
    <ListRow
      title={text}
      titleVariant="excerpt"
      subtitle={label}
      leading={<Icon size={22} {...icon} />}
      onPress={onPress}
    />
  );
}

export interface QuestionSectionCardProps {
  storyId: string;
  section: QuestionSection;
}

export function QuestionSectionCard({ storyId, section }: QuestionSectionCardProps): ReactElement {
  const { theme, label, isHidden, answeredCount, questionCount, entries } = section;
  const stores = useStores();
  const navigation = useNavigation();
  const { setQuestionHidden, setThemeHidden } = useQuestionVisibility(storyId);
  const actionLabel = isHidden ? 'Bring back' : 'Hide';

  function openEntry({ question, status }: QuestionEntry): void {
    if (status === 'hidden') {
      setQuestionHidden(question.id, false);
    } else {
      updateStoryState(stores, storyId, { questionId: question.id });
      navigation.goBack();
    }
  }

  return (
    <ListGroup>
      <View className="gap-2 px-4 py-3">
        <WrappingRow className="-mr-3 justify-between">
          <View className="max-w-full">
            <AppText role="heading" variant="heading">
              {label}
            </AppText>
            <Caption>{isHidden ? 'This theme is hidden' : `${answeredCount} of ${questionCount} answered`}</Caption>
          </View>
          <Button
            variant="text"
            size="small"
            label={actionLabel}
            accessibilityLabel={`${actionLabel} ${label}`}
            onPress={() => setThemeHidden(theme, !isHidden)}
          />
        </WrappingRow>
        {!isHidden && <ProgressBar label={`${label} answered`} value={answeredCount} total={questionCount} />}
      </View>
      {!isHidden &&
        entries.map((entry, index) => (
          <QuestionRow key={index} text={entry.question.text} status={entry.status} onPress={() => openEntry(entry)} />
        ))}
    </ListGroup>
  );
}

export interface AddedQuestionsCardProps {
  answers: Answer[];
}

/** The questions that the writer wrote, or accepted from the AI. */
export function AddedQuestionsCard({ answers }: AddedQuestionsCardProps): ReactElement {
  const { navigate } = useNavigation();
  return (
    <ListGroup>
      <AppText role="heading" variant="heading" className="p-4">
        Questions you added
      </AppText>
      {answers.map(answer => (
        <QuestionRow
          key={answer.id}
          text={getAnswerPrompt(answer)}
          status={isBlank(answer.text) ? 'unanswered' : 'answered'}
          onPress={() => navigate('Answer', { storyId: answer.storyId, answerId: answer.id })}
        />
      ))}
    </ListGroup>
  );
}
