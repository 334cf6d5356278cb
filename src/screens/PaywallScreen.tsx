import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { View } from 'react-native';

import { Button, LegalLinks, SegmentedControl } from '../components/common';
import { AiOffers } from '../components/purchases/AiOffers';
import { StoryOffers } from '../components/purchases/StoryOffers';
import { useIsPaywallResolved } from '../components/purchases/useIsPaywallResolved';
import { type PaywallTab, usePaywallHeader } from '../components/purchases/usePaywallHeader';
import { useRestorePurchases } from '../components/purchases/useRestorePurchases';
import { Sheet } from '../components/sheets';
import { SheetClosingContext } from '../context/SheetContext';
import { useConnectionStatus } from '../hooks/useConnectionStatus';
import { useRefreshAccount } from '../hooks/useRefreshAccount';
import { useSetting } from '../hooks/useSetting';
import type { RootScreenProps } from '../navigation/routes';

const TAB_OPTIONS: { value: PaywallTab; label: string }[] = [
  { value: 'stories', label: 'Stories' },
  { value: 'ai', label: 'AI help' },
];

export function PaywallScreen({ route: { params }, navigation }: RootScreenProps<'Paywall'>): ReactElement {
  const { cause } = params;
  const [tab, setTab] = useState<PaywallTab>(cause === 'ai' ? 'ai' : 'stories');
  const header = usePaywallHeader(params, tab);
  const isResolved = useIsPaywallResolved(params);
  const isAiHidden = useSetting('isAiHidden');
  const isOffline = useConnectionStatus() === 'offline';
  const refreshAccount = useRefreshAccount();
  const { isRestoring, restorePurchases } = useRestorePurchases();

  // The writer may have just paid on another device.
  useEffect(() => {
    refreshAccount();
  }, [refreshAccount]);

  useFocusEffect(
    useCallback(() => {
      if (isResolved && cause === 'newStory') {
        navigation.replace('NewStory');
      } else if (isResolved) {
        navigation.goBack();
      }
    }, [cause, isResolved, navigation]),
  );

  return (
    <SheetClosingContext value={isResolved}>
      <Sheet {...header} onClose={navigation.goBack}>
        {!isAiHidden && (
          <SegmentedControl label="Kind of purchase" options={TAB_OPTIONS} value={tab} onChange={setTab} />
        )}
        {tab === 'stories' ? <StoryOffers params={params} /> : <AiOffers />}
        <View className="-my-2">
          <Button
            variant="text"
            size="small"
            label="Restore purchases"
            isLoading={isRestoring}
            isDisabled={isOffline}
            onPress={restorePurchases}
          />
          <LegalLinks />
        </View>
      </Sheet>
    </SheetClosingContext>
  );
}
