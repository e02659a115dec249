import { use } from 'react';
import { StyleSheet } from 'react-native';

import { ThemeContext } from '@/context/ThemeContext';
import type { Theme } from '@/lib/theme/colors';

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** A style sheet that needs colours, as a hook. It is built once for each theme. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const sheets = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = sheets.get(theme) ?? StyleSheet.create<Styles>(build(theme));
    sheets.set(theme, styles);
    return styles;
  };
}
