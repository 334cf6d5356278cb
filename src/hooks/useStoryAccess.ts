import { useNavigation } from '@react-navigation/native';

export function useCanWriteStory(_storyId: string): boolean {
  return true;
}

export function useOpenNewStory(): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate('NewStory');
}

export function useIsNextStoryUnlocked(): boolean {
  return false;
}
