import { useColorScheme } from 'react-native';

import { type Palette, PALETTES } from '../constants/theme';

export function useColors(): Palette {
  return useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light;
}
