import { useMemo } from 'react';
import Toast from 'react-native-toast-message';

import { useServices } from '../context/ServicesContext';

const SHORT_DURATION_MS = 3_500;
const LONG_DURATION_MS = 7_000;

export interface ToastAction {
  label: string;
  onPress(): void;
}

export interface Toaster {
  showToast(message: string, action?: ToastAction): void;
  showErrorToast(message: string): void;
  hideToast(): void;
}

export function useToast(): Toaster {
  const { keyboard, screenReader } = useServices();

  return useMemo(() => {
    function presentToast(type: 'info' | 'error', message: string, action?: ToastAction): void {
      Toast.show({
        type,
        text1: message,
        props: { action },
        position: keyboard.isVisible() ? 'top' : 'bottom',
        visibilityTime: action || type === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS,
      });
      screenReader.announceMessage(message);
    }
    return {
      showToast: (message, action) => presentToast('info', message, action),
      showErrorToast: message => presentToast('error', message),
      hideToast: () => Toast.hide(),
    };
  }, [keyboard, screenReader]);
}
