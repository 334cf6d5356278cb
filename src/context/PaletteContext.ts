import { createContext } from 'react';

import { PALETTES } from '../constants/theme';

/** Spares each piece of text its own subscription to the colour scheme. */
export const PaletteContext = createContext(PALETTES.light);
