import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { SHADOWS } from '../../constants/theme';
import type { ToastAction } from '../../hooks/useToast';
import { AppText, COLUMN_CLASS, Icon } from '../common';

// These clear a screen's header and its pinned button.
const TOP_OFFSET = 56;
const BOTTOM_OFFSET = 84;

function renderToast({
  type,
  text1,
  props,
  isVisible,
  hide,
}: ToastConfigParams<{ action?: ToastAction }>): ReactElement | null {
  const { action } = props;
  if (!isVisible) {
    return null;
  }
  return (
    <View className={COLUMN_CLASS}>
      <View className="min-h-13 flex-row items-center gap-3 rounded-button bg-foreground px-4" style={SHADOWS.raised}>
        <Icon name={type === 'error' ? 'alert-circle' : 'checkmark-circle'} color="background" />
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
          <AppText variant="captionStrong" color="background" className="max-w-full py-3">
            {text1}
          </AppText>
          {action && (
            <Pressable
              role="button"
              className="min-h-11 min-w-11 justify-center active:opacity-60"
              onPress={() => {
                hide();
                action.onPress();
              }}
            >
              <AppText variant="bodyStrong" color="primaryContainer" className="underline">
                {action.label}
              </AppText>
            </Pressable>
          )}
        </View>
      </View>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = { info: renderToast, error: renderToast };

export function ToastHost(): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return <Toast type="info" config={TOAST_CONFIG} topOffset={top + TOP_OFFSET} bottomOffset={bottom + BOTTOM_OFFSET} />;
}
