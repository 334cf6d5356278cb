import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { SheetClosingContext, type SheetController, SheetControllerProvider } from '../../context/SheetContext';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { SHEET_CLOSE_DURATION_MS } from './Sheet';

interface HostState {
  sheet: ReactElement | null;
  /** Increases with each sheet, so that none inherits the state of the one it replaces. */
  key: number;
  isOpen: boolean;
}

export interface SheetHostProps {
  children: ReactNode;
}

/** Draws sheets in an overlay. A native `Modal` would hide toasts, and on iOS cannot open while another closes. */
export function SheetHost({ children }: SheetHostProps): ReactElement {
  const [{ sheet, key, isOpen }, setState] = useState<HostState>({ sheet: null, key: 0, isOpen: false });

  const controller = useMemo<SheetController>(
    () => ({
      showSheet(nextSheet) {
        Keyboard.dismiss();
        setState(state => ({ sheet: nextSheet, key: state.key + 1, isOpen: true }));
      },
      closeSheet: () => setState(state => ({ ...state, isOpen: false })),
    }),
    [],
  );

  useEffect(() => {
    if (isOpen || !sheet) {
      return undefined;
    }
    const timer = setTimeout(() => setState(state => ({ ...state, sheet: null })), SHEET_CLOSE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isOpen, sheet]);

  useHardwareBack(isOpen, controller.closeSheet);

  return (
    <SheetControllerProvider value={controller}>
      <View className="flex-1" aria-hidden={isOpen} collapsable={false}>
        {children}
      </View>
      {sheet && (
        <View
          key={key}
          aria-hidden={!isOpen}
          className={`absolute inset-0 ${isOpen ? 'pointer-events-auto' : 'pointer-events-none'}`}
        >
          <SheetClosingContext value={!isOpen}>{sheet}</SheetClosingContext>
        </View>
      )}
    </SheetControllerProvider>
  );
}
