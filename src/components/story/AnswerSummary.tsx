import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getAnswerHeading } from '../../domain/answers';
import type { Answer } from '../../domain/entities';
import { getOpeningWords } from '../../domain/text';
import { AppText, Caption } from '../common';

export interface AnswerSummaryProps {
  answer: Answer;
  /** Shows all of the text, rather than its first lines. */
  isExpanded?: boolean;
}

export function AnswerSummary({ answer, isExpanded = false }: AnswerSummaryProps): ReactElement {
  return (
    <View className="shrink grow gap-1">
      <Caption variant="captionStrong">{getAnswerHeading(answer)}</Caption>
      <AppText variant="excerpt" selectable={isExpanded} numberOfLines={isExpanded ? undefined : 2}>
        {isExpanded ? answer.text : getOpeningWords(answer.text)}
      </AppText>
    </View>
  );
}
