import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { FILL_STYLE } from '../constants/theme';
import { AiSuggestionsScreen } from '../screens/AiSuggestionsScreen';
import { AllQuestionsScreen } from '../screens/AllQuestionsScreen';
import { AnswerScreen } from '../screens/AnswerScreen';
import { ChapterWriterScreen } from '../screens/ChapterWriterScreen';
import { ConflictScreen } from '../screens/ConflictScreen';
import { DraftCompleteScreen } from '../screens/DraftCompleteScreen';
import { ExportScreen } from '../screens/ExportScreen';
import { HistoryScreen } from '../screens/HistoryScreen';
import { LinkAnswersScreen } from '../screens/LinkAnswersScreen';
import { NewStoryScreen } from '../screens/NewStoryScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { ProofreadScreen } from '../screens/ProofreadScreen';
import { ReaderScreen } from '../screens/ReaderScreen';
import { RestoreScreen } from '../screens/RestoreScreen';
import { SearchScreen } from '../screens/SearchScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { StoryScreen } from '../screens/StoryScreen';
import { ThemeGroupsScreen } from '../screens/ThemeGroupsScreen';
import { TrashScreen } from '../screens/TrashScreen';
import { VersionScreen } from '../screens/VersionScreen';
import { MainTabNavigator } from './MainTabNavigator';
import type { RootStackParamList } from './routes';

const Stack = createStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        cardStyle: FILL_STYLE,
        animation: isMotionReduced ? 'none' : undefined,
        // By default, turning the animation off would also turn off the back swipe.
        gestureEnabled: Platform.OS === 'ios',
      }}
    >
      <Stack.Screen name="Main" component={MainTabNavigator} />
      <Stack.Screen name="Story" component={StoryScreen} />
      <Stack.Screen name="AllQuestions" component={AllQuestionsScreen} />
      <Stack.Screen name="Answer" component={AnswerScreen} />
      <Stack.Screen name="ChapterWriter" component={ChapterWriterScreen} />
      <Stack.Screen name="History" component={HistoryScreen} />
      <Stack.Screen name="Version" component={VersionScreen} />
      <Stack.Screen name="Reader" component={ReaderScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="Restore" component={RestoreScreen} />
      <Stack.Screen name="Trash" component={TrashScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Group screenOptions={{ animation: isMotionReduced ? 'none' : 'slide_from_bottom', gestureEnabled: false }}>
        <Stack.Screen name="NewStory" component={NewStoryScreen} />
        <Stack.Screen name="LinkAnswers" component={LinkAnswersScreen} />
        <Stack.Screen name="ThemeGroups" component={ThemeGroupsScreen} />
        <Stack.Screen name="DraftComplete" component={DraftCompleteScreen} />
        <Stack.Screen name="Conflict" component={ConflictScreen} />
        <Stack.Screen name="Proofread" component={ProofreadScreen} />
        <Stack.Screen name="AiSuggestions" component={AiSuggestionsScreen} />
      </Stack.Group>
      <Stack.Screen
        name="Paywall"
        component={PaywallScreen}
        options={{ presentation: 'transparentModal', cardOverlayEnabled: false }}
      />
    </Stack.Navigator>
  );
}
