import { useContext } from 'react';

import type { Palette } from '../constants/theme';
import { PaletteContext } from '../context/PaletteContext';

export function useColors(): Palette {
  return useContext(PaletteContext);
}
