import { createContext } from 'react';

import { type Theme, themes } from '@/lib/theme/colors';

export const ThemeContext = createContext<Theme>(themes.light);
