/** A theme in the forms that Paper and React Navigation take. */
import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { isDark, type Palette, type Theme } from './colors';

const fonts = configureFonts({ config: { fontFamily: 'Geist_500Medium', fontWeight: 'normal' } });

export function paperTheme({ dark, colors }: Theme): MD3Theme {
  const base = dark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    fonts,
    colors: {
      ...base.colors,
      primary: colors.brand,
      onPrimary: colors.onBrand,
      primaryContainer: colors.brandMuted,
      onPrimaryContainer: colors.brandStrong,
      background: colors.canvas,
      onBackground: colors.ink,
      surface: colors.surface,
      surfaceVariant: colors.sunken,
      onSurface: colors.ink,
      onSurfaceVariant: colors.secondary,
      outline: colors.border,
      outlineVariant: colors.border,
      error: colors.error,
      backdrop: colors.backdrop,
      elevation: { ...base.colors.elevation, level3: colors.surface },
    },
  };
}

export const navigationTheme = (colors: Palette): NavigationTheme => ({
  ...DefaultTheme,
  dark: isDark(colors),
  colors: { ...DefaultTheme.colors, primary: colors.brand, background: colors.canvas },
});
