import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { StatusBanner } from '../components/app/StatusBanner';
import { PurchaseProvider } from '../components/purchases/PurchaseProvider';
import { SheetHost } from '../components/sheets';
import { SyncProvider } from '../components/sync/SyncProvider';
import { useStores } from '../context/StoresContext';
import { useColors } from '../hooks/useColors';
import { useSetting } from '../hooks/useSetting';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { RootNavigator } from './RootNavigator';

/** Nothing that can send a request is mounted until the age gate is passed. */
export function AppShell(): ReactElement {
  const { editors } = useStores();
  const { background } = useColors();
  const ageAnswer = useSetting('ageAnswer');

  if (ageAnswer !== 'adult') {
    return <WelcomeScreen />;
  }
  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
      onStateChange={editors.flushEditors}
    >
      <SyncProvider>
        <PurchaseProvider>
          <SheetHost>
            <StatusBanner />
            {/* Insets are measured from this provider's frame, so screens below a banner get no top inset. */}
            <SafeAreaProvider>
              <RootNavigator />
            </SafeAreaProvider>
          </SheetHost>
        </PurchaseProvider>
      </SyncProvider>
    </NavigationContainer>
  );
}
