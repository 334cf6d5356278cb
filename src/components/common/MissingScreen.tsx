import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen, ScreenBody } from './Screen';
import { ScreenHeader } from './ScreenHeader';

export interface MissingScreenProps {
  subject: 'story' | 'chapter' | 'answer';
}

/** Replaces a screen whose subject was deleted while it was open. */
export function MissingScreen({ subject }: MissingScreenProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader />
      <ScreenBody>
        <EmptyState
          artwork="trash-outline"
          tone="neutral"
          title={`This ${subject} was deleted`}
          message="Unless it was deleted for good, it’s in Trash, with every word."
        >
          <Button variant="tonal" label="Open Trash" onPress={() => navigation.navigate('Trash')} />
        </EmptyState>
      </ScreenBody>
    </Screen>
  );
}
