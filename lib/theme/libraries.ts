/** A palette in the forms that Paper and React Navigation take. */
import { DefaultTheme, type Theme } from '@react-navigation/native';
import { configureFonts, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import type { Palette } from './colors';

export const paperTheme = (colors: Palette): MD3Theme => ({
  ...MD3LightTheme,
  fonts: configureFonts({ config: { fontFamily: 'Geist_500Medium', fontWeight: 'normal' } }),
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.brand,
    onPrimary: colors.onBrand,
    primaryContainer: colors.brandMuted,
    onPrimaryContainer: colors.brandStrong,
    background: colors.canvas,
    surface: colors.surface,
    surfaceVariant: colors.sunken,
    onSurface: colors.ink,
    onSurfaceVariant: colors.secondary,
    outline: colors.border,
    outlineVariant: colors.border,
    error: colors.error,
    backdrop: colors.backdrop,
    inverseSurface: colors.inverse,
    inverseOnSurface: colors.onInverse,
    inversePrimary: colors.brandMuted,
    elevation: { ...MD3LightTheme.colors.elevation, level3: colors.surface },
  },
});

export const navigationTheme = (colors: Palette): Theme => ({
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.brand, background: colors.canvas },
});
