import type { ScreenReader } from '../../src/services/types';

export function createBrowserScreenReader(): ScreenReader {
  const liveRegion = Object.assign(document.createElement('div'), { role: 'status' });
  document.body.append(liveRegion);
  return {
    announceMessage: message => liveRegion.setAttribute('aria-label', message),
    focusElement(element) {
      const node = element as unknown as HTMLElement;
      // An input in the same sheet may already have taken focus.
      if (!node.closest('[role=dialog]')?.contains(document.activeElement)) {
        node.tabIndex = -1;
        node.focus({ preventScroll: true });
      }
    },
  };
}
