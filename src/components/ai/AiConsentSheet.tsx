import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useSheet } from '../../context/SheetContext';
import { Button, ListRow } from '../common';
import { Sheet } from '../sheets';

export interface AiConsentSheetProps {
  isDeviceOnly: boolean;
  onConsent(): void;
}

export function AiConsentSheet({ isDeviceOnly, onConsent }: AiConsentSheetProps): ReactElement {
  const { closeSheet } = useSheet();

  function handleConsent(): void {
    closeSheet();
    onConsent();
  }

  return (
    <Sheet title="Use AI help with this story?">
      <View className="-mx-3">
        {isDeviceOnly && (
          <ListRow
            symbol="cloud-upload-outline"
            tone="warning"
            title="It needs to be in your account"
            subtitle="This story is only on this device, and none of it is sent until you save it to your account."
          />
        )}
        <ListRow
          symbol="paper-plane-outline"
          title="What is sent"
          subtitle="When you ask for help, this story’s kind, questions, answers, moments, chapter titles and drafts can go to our AI provider. Your account details never do."
        />
        <ListRow
          symbol="checkmark-done-outline"
          tone="success"
          title="You decide"
          subtitle="Nothing in your story changes unless you accept it."
        />
      </View>
      <View className="gap-2">
        <Button
          label={isDeviceOnly ? 'Save to my account and continue' : 'Agree and continue'}
          onPress={handleConsent}
        />
        <Button variant="neutral" label="Not now" onPress={closeSheet} />
      </View>
    </Sheet>
  );
}
