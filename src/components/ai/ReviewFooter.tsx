import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useStores } from '../../context/StoresContext';
import type { AiReview, Suggestion } from '../../domain/aiReview';
import { setSuggestionStatus } from '../../store/actions/suggestionActions';
import { Button, ScreenFooter } from '../common';

export interface ReviewFooterProps<Item extends Suggestion> {
  review: AiReview;
  /** The suggestions of `review` that are not stale. */
  suggestions: Item[];
  onAcceptAll(pendingSuggestions: Item[]): void;
  /** Work that the main button does before it closes the screen. */
  mainAction?: { label: string; onPress(): void };
}

export function ReviewFooter<Item extends Suggestion>({
  review,
  suggestions,
  onAcceptAll,
  mainAction,
}: ReviewFooterProps<Item>): ReactElement {
  const stores = useStores();
  const navigation = useNavigation();
  const pendingSuggestions = suggestions.filter(({ status }) => status === 'pending');
  const hasPending = pendingSuggestions.length > 0;
  // The bulk buttons never overturn a decision.
  const scope = pendingSuggestions.length === suggestions.length ? 'all' : 'the rest';

  function finishReview(): void {
    if (!navigation.isFocused()) {
      return;
    }
    const currentIds = new Set(suggestions.map(({ id }) => id));
    const staleSuggestions = review.suggestions.filter(({ id }) => !currentIds.has(id));
    mainAction?.onPress();
    setSuggestionStatus(stores, review.target, staleSuggestions, 'rejected');
    navigation.goBack();
  }

  return (
    <ScreenFooter>
      {hasPending && (
        <View className="flex-row">
          <Button
            variant="text"
            size="small"
            label={`Reject ${scope}`}
            className="flex-1"
            onPress={() => setSuggestionStatus(stores, review.target, pendingSuggestions, 'rejected')}
          />
          <Button
            variant="text"
            size="small"
            label={`Accept ${scope}`}
            className="flex-1"
            onPress={() => onAcceptAll(pendingSuggestions)}
          />
        </View>
      )}
      <Button
        variant={hasPending && !mainAction ? 'tonal' : 'primary'}
        label={mainAction?.label ?? (hasPending ? 'Finish later' : 'Done')}
        onPress={finishReview}
      />
    </ScreenFooter>
  );
}
