import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText, Icon, type IconName } from '../components/common';
import { AccountScreen } from '../screens/AccountScreen';
import { LibraryScreen } from '../screens/LibraryScreen';
import { ProgressScreen } from '../screens/ProgressScreen';
import type { MainTabParamList } from './routes';

const Tab = createBottomTabNavigator<MainTabParamList>();

const TAB_ICONS: Record<keyof MainTabParamList, { selected: IconName; unselected: IconName }> = {
  Library: { selected: 'library', unselected: 'library-outline' },
  Progress: { selected: 'stats-chart', unselected: 'stats-chart-outline' },
  Account: { selected: 'person', unselected: 'person-outline' },
};

// The library's own bar has a fixed height, which clips large text.
function renderTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  return (
    <View className="border-t border-border bg-surface" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="w-full max-w-column flex-row self-center">
        {state.routes.map(({ key, name }, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'mutedForeground';
          const { selected, unselected } = TAB_ICONS[name as keyof MainTabParamList];
          return (
            <Pressable
              key={key}
              role="tab"
              aria-label={name}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              className="min-h-14 grow items-center justify-center py-1.5 active:opacity-60"
            >
              <Icon name={isSelected ? selected : unselected} size={24} color={color} />
              <AppText variant="badge" color={color} maxFontSizeMultiplier={1.6}>
                {name}
              </AppText>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

export function MainTabNavigator(): ReactElement {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Library" component={LibraryScreen} />
      <Tab.Screen name="Progress" component={ProgressScreen} />
      <Tab.Screen name="Account" component={AccountScreen} />
    </Tab.Navigator>
  );
}
