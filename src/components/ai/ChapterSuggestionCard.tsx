import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useStores } from '../../context/StoresContext';
import { type ChapterSuggestion, listAvailableMoments } from '../../domain/aiReview';
import { formatCount } from '../../domain/format';
import { replaceSuggestions } from '../../store/actions/suggestionActions';
import { Icon, ListRow, type ListRowProps } from '../common';
import type { ReviewProps } from './ReviewFrame';
import { SuggestionCard } from './SuggestionCard';

export interface ChapterSuggestionCardProps extends ReviewProps {
  suggestion: ChapterSuggestion;
  isStale: boolean;
  onAccept(): void;
}

/** A suggested chapter and its moments, any of which can be unticked before it is accepted. */
export function ChapterSuggestionCard({
  review,
  content,
  suggestion,
  isStale,
  onAccept,
}: ChapterSuggestionCardProps): ReactElement {
  const stores = useStores();
  const { title, status, isIncluded } = suggestion;
  const isEditable = status === 'pending' && !isStale;
  const moments = listAvailableMoments(suggestion, content).filter(moment => isEditable || moment.isIncluded);

  function buildCheckboxProps(isChecked: boolean, changes: Partial<ChapterSuggestion>): Partial<ListRowProps> {
    const onPress = (): void => replaceSuggestions(stores, review.target, [{ ...suggestion, ...changes }]);
    return isEditable ? { selection: { role: 'checkbox', isChecked }, onPress } : {};
  }

  return (
    <SuggestionCard
      target={review.target}
      suggestion={suggestion}
      subject={title}
      appliedLabel="Added to Shape"
      staleMessage={isStale ? 'The answers that this was based on have been deleted.' : undefined}
      onAccept={onAccept}
    >
      <View className="-my-3 -ml-4">
        <ListRow
          title={title}
          titleVariant="heading"
          subtitle={isIncluded ? 'A new chapter' : 'Only its moments, in no chapter yet'}
          {...buildCheckboxProps(isIncluded, { isIncluded: !isIncluded })}
        />
      </View>
      <View className="gap-2">
        {moments.map((moment, index) => (
          <View key={index} className="rounded-tile bg-background">
            <ListRow
              title={moment.title}
              titleVariant="body"
              subtitle={
                moment.answerIds.length > 1 ? `From ${formatCount(moment.answerIds.length, 'answer')}` : undefined
              }
              leading={<Icon name="star" size={18} color="star" />}
              {...buildCheckboxProps(moment.isIncluded, {
                moments: moments.map(other =>
                  other === moment ? { ...moment, isIncluded: !moment.isIncluded } : other,
                ),
              })}
            />
          </View>
        ))}
      </View>
    </SuggestionCard>
  );
}
