import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useStores } from '../../context/StoresContext';
import type { QuestionSuggestion } from '../../domain/aiReview';
import { isBlank } from '../../domain/text';
import { useStoryLimit } from '../../hooks/useStoryLimit';
import { acceptQuestion } from '../../store/actions/suggestionActions';
import { AppText, Badge, Button, Caption, ScreenBody } from '../common';
import { ReviewFooter } from './ReviewFooter';
import type { ReviewProps } from './ReviewFrame';
import { ReviewHeader } from './ReviewHeader';
import { SuggestionCard } from './SuggestionCard';

interface QuestionSuggestionCardProps extends ReviewProps {
  suggestion: QuestionSuggestion;
  onAccept(): void;
}

function QuestionSuggestionCard({ review, content, suggestion, onAccept }: QuestionSuggestionCardProps): ReactElement {
  const { navigate } = useNavigation();
  const chapter = content.chapters.find(({ id }) => id === suggestion.chapterId);
  const answer = content.answers.find(({ id }) => id === suggestion.answerId);
  const isAnswered = !isBlank(answer?.text ?? '');
  const addedLabel = chapter ? 'Added to Gaps' : 'Added to All questions';

  return (
    <SuggestionCard
      target={review.target}
      suggestion={suggestion}
      subject={suggestion.question}
      appliedLabel={isAnswered ? 'Answered' : addedLabel}
      appliedAction={
        answer && (
          <Button
            variant="text"
            size="small"
            label={isAnswered ? 'Edit' : 'Answer'}
            accessibilityLabel={`${isAnswered ? 'Edit' : 'Answer'}: ${suggestion.question}`}
            onPress={() => navigate('Answer', { storyId: answer.storyId, answerId: answer.id })}
          />
        )
      }
      onAccept={onAccept}
    >
      <View className="gap-2">
        {suggestion.description !== undefined && (
          <>
            <View className="flex-row">
              <Badge tone={chapter ? 'primary' : 'neutral'} label={chapter?.title ?? 'The whole story'} />
            </View>
            <Caption>{suggestion.description}</Caption>
          </>
        )}
        <AppText variant="excerpt">{suggestion.question}</AppText>
      </View>
    </SuggestionCard>
  );
}

export function QuestionsReview({ review, content }: ReviewProps): ReactElement {
  const stores = useStores();
  const checkLimit = useStoryLimit(content.story.id);
  const suggestions = review.suggestions.filter(suggestion => suggestion.kind === 'question');

  function acceptQuestions(selection: QuestionSuggestion[]): void {
    if (checkLimit('answer', selection.length)) {
      selection.forEach(suggestion => acceptQuestion(stores, review.target, suggestion));
    }
  }

  return (
    <>
      <ScreenBody>
        <ReviewHeader review={review} />
        {suggestions.map(suggestion => (
          <QuestionSuggestionCard
            key={suggestion.id}
            review={review}
            content={content}
            suggestion={suggestion}
            onAccept={() => acceptQuestions([suggestion])}
          />
        ))}
      </ScreenBody>
      <ReviewFooter review={review} suggestions={suggestions} onAcceptAll={acceptQuestions} />
    </>
  );
}
