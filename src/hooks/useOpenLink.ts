import { Linking } from 'react-native';

import { useToast } from './useToast';

export function useOpenLink(): (url: string) => void {
  const { showErrorToast } = useToast();
  return url => {
    Linking.openURL(url).catch(() => showErrorToast('Couldn’t open that page.'));
  };
}
