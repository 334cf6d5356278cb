import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useStores } from '../../context/StoresContext';
import type { AiTarget, Suggestion, SuggestionStatus } from '../../domain/aiReview';
import { setSuggestionStatus } from '../../store/actions/suggestionActions';
import { AppText, Button, Card, Icon, Notice, WrappingRow } from '../common';

export interface SuggestionCardProps {
  target: AiTarget;
  suggestion: Suggestion;
  /** Names the suggestion in the accessibility labels of its buttons. */
  subject: string;
  children: ReactNode;
  appliedLabel: string;
  /** A small button that leads on from an applied suggestion. */
  appliedAction?: ReactNode;
  /** Why the suggestion can no longer be accepted. It replaces the buttons. */
  staleMessage?: string;
  onAccept(): void;
}

/** One suggestion with its Accept and Reject buttons, or with the decision that was made. */
export function SuggestionCard({
  target,
  suggestion,
  subject,
  children,
  appliedLabel,
  appliedAction,
  staleMessage,
  onAccept,
}: SuggestionCardProps): ReactElement {
  const stores = useStores();
  const { status } = suggestion;
  const setStatus = (nextStatus: SuggestionStatus): void =>
    setSuggestionStatus(stores, target, [suggestion], nextStatus);

  function renderDecision(): ReactElement {
    if (staleMessage !== undefined) {
      return <Notice tone="neutral" icon="information-circle-outline" message={staleMessage} />;
    }
    if (status === 'pending') {
      return (
        <WrappingRow>
          <Button
            variant="neutral"
            size="small"
            label="Reject"
            accessibilityLabel={`Reject: ${subject}`}
            className="grow"
            onPress={() => setStatus('rejected')}
          />
          <Button
            variant="tonal"
            size="small"
            icon="checkmark"
            label="Accept"
            accessibilityLabel={`Accept: ${subject}`}
            className="grow"
            onPress={onAccept}
          />
        </WrappingRow>
      );
    }
    const color = status === 'rejected' ? 'mutedForeground' : 'success';
    return (
      <WrappingRow className="-mr-3 justify-between">
        <View className="min-h-11 max-w-full flex-row items-center gap-2">
          <Icon name={status === 'rejected' ? 'close-circle' : 'checkmark-circle'} color={color} />
          <AppText variant="bodyStrong" color={color} className="shrink">
            {{ accepted: 'Accepted', rejected: 'Rejected', applied: appliedLabel }[status]}
          </AppText>
        </View>
        {status === 'applied' ? (
          appliedAction
        ) : (
          <Button
            variant="text"
            size="small"
            label="Undo"
            accessibilityLabel={`Undo: ${subject}`}
            onPress={() => setStatus('pending')}
          />
        )}
      </WrappingRow>
    );
  }

  return (
    <Card>
      {children}
      {renderDecision()}
    </Card>
  );
}
