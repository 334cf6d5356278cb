import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useSheet } from '../../context/SheetContext';
import { getAnswerPrompt } from '../../domain/answers';
import { getOpenQuestions } from '../../domain/chapters';
import type { StoryContent } from '../../domain/entities';
import type { Question } from '../../domain/questions';
import { useQuestionBank } from '../../hooks/useQuestionBank';
import { suggestGapQuestions } from '../../questions/suggestGapQuestions';
import { createId } from '../../store/actions/entityActions';
import { AiActionButton } from '../ai/AiActionButton';
import { Button, Caption, Icon, ListRow, type ListRowProps, WrappingRow } from '../common';
import { OwnQuestionSheet } from '../story/OwnQuestionSheet';

function QuestionTile(props: Pick<ListRowProps, 'title' | 'subtitle' | 'onPress'>): ReactElement {
  return (
    <View className="rounded-tile bg-background">
      <ListRow titleVariant="excerpt" trailing={<Icon name="chevron-forward" size={18} color="primary" />} {...props} />
    </View>
  );
}

export interface ChapterQuestionsProps {
  content: StoryContent;
  chapterId: string;
}

export function ChapterQuestions({ content, chapterId }: ChapterQuestionsProps): ReactElement {
  const storyId = content.story.id;
  const bank = useQuestionBank();
  const { navigate } = useNavigation();
  const { showSheet } = useSheet();

  function openQuestion({ id: questionId, text: questionText }: Question): void {
    // An answer whose text was deleted is reopened, so that its History can be reached.
    const blankAnswer = content.answers.find(
      answer => answer.questionId === questionId && answer.chapterId === chapterId,
    );
    navigate('Answer', {
      storyId,
      answerId: blankAnswer?.id ?? createId(),
      newAnswer: { questionId, questionText, chapterId, source: 'gap' },
    });
  }

  return (
    <View className="gap-2">
      <Caption role="heading" variant="captionStrong">
        Questions that fit this chapter
      </Caption>
      {getOpenQuestions(content, chapterId).map(answer => (
        <QuestionTile
          key={answer.id}
          title={getAnswerPrompt(answer)}
          subtitle={answer.source === 'ai' ? 'From AI help' : 'Your own question'}
          onPress={() => navigate('Answer', { storyId, answerId: answer.id })}
        />
      ))}
      {suggestGapQuestions(bank, content, chapterId).map(({ question, reason }) => (
        <QuestionTile
          key={question.id}
          title={question.text}
          subtitle={reason}
          onPress={() => openQuestion(question)}
        />
      ))}
      <View>
        <WrappingRow className="-mx-2 justify-center">
          <Button
            variant="text"
            size="small"
            icon="link-outline"
            label="Link an answer"
            onPress={() => navigate('LinkAnswers', { storyId, chapterId })}
          />
          <Button
            variant="text"
            size="small"
            icon="add"
            label="Ask my own"
            onPress={() => showSheet(<OwnQuestionSheet storyId={storyId} chapterId={chapterId} />)}
          />
        </WrappingRow>
        <AiActionButton type="suggestQuestions" storyId={storyId} chapterId={chapterId} variant="text" size="small" />
      </View>
    </View>
  );
}
