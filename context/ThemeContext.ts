import { createContext } from 'react';

import { lightPalette, type Palette } from '@/lib/theme/colors';

export interface Theme {
  colors: Palette;
}

export const ThemeContext = createContext<Theme>({ colors: lightPalette });
