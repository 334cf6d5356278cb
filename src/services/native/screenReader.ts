import { AccessibilityInfo } from 'react-native';

import type { ScreenReader } from '../types';

export const screenReader: ScreenReader = {
  announceMessage: message => AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
  focusElement: element => AccessibilityInfo.sendAccessibilityEvent(element, 'focus'),
};
