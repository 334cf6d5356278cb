import { createContext, type ReactElement } from 'react';

import { createRequiredContext } from './createRequiredContext';

export interface SheetController {
  /** Shows `sheet` above every screen, in place of any sheet that is open. */
  showSheet(sheet: ReactElement): void;
  closeSheet(): void;
}

export const [SheetControllerProvider, useSheet] = createRequiredContext<SheetController>('Sheet');

export const SheetClosingContext = createContext(false);
