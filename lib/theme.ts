/** The whole look: colours, type and measures. LOOK.md says how they are used. */
import { Geist_400Regular } from '@expo-google-fonts/geist/400Regular';
import { Geist_500Medium } from '@expo-google-fonts/geist/500Medium';
import { Geist_600SemiBold } from '@expo-google-fonts/geist/600SemiBold';
import { Geist_700Bold } from '@expo-google-fonts/geist/700Bold';
import type { Category } from '@racord/domain/categories';
import { DefaultTheme, type Theme } from '@react-navigation/native';
import type { TextStyle } from 'react-native';
import { configureFonts, MD3LightTheme, type MD3Theme } from 'react-native-paper';

export const fontFaces = { Geist_400Regular, Geist_500Medium, Geist_600SemiBold, Geist_700Bold };

export const colors = {
  brand: '#6c3bff',
  brandStrong: '#4621c0',
  brandTint: '#f3eeff',
  brandMuted: '#e4d6ff',
  canvas: '#f9f9fb',
  surface: '#ffffff',
  sunken: '#f2f2f7',
  track: '#eff0f3',
  border: '#e0e0ea',
  ink: '#111122',
  secondary: '#5a5a70',
  placeholder: '#727286',
  icon: '#78788c',
  error: '#dc2626',
  star: '#f59e0b',
  backdrop: 'rgba(17, 17, 34, 0.4)',
  mapArea: 'rgba(108, 59, 255, 0.14)',
};
export type ColorName = keyof typeof colors;

/** Pairs of text and fill, each with a contrast of at least 4.5. */
export const tones = {
  brand: { text: colors.brandStrong, fill: colors.brandTint },
  neutral: { text: colors.secondary, fill: colors.sunken },
  good: { text: '#0d6639', fill: '#edfaf3' },
  info: { text: '#1d4ed8', fill: '#eff6ff' },
  warning: { text: '#b45309', fill: '#fffbea' },
  danger: { text: '#b01515', fill: '#fff1f1' },
};
export type Tone = keyof typeof tones;

export const categoryColors: Record<Category, string> = {
  thermal: '#ea580c',
  sanitary: '#0d9488',
  ventilation: '#6c3bff',
  water: '#2f7ff0',
  electrical: '#d18000',
  renewable: '#16a05c',
  post_install_repair: '#db2777',
};

function face(
  fontFamily: keyof typeof fontFaces,
  fontSize: number,
  lineHeight: number,
  letterSpacing: number,
): TextStyle {
  return { fontFamily, fontSize, lineHeight, letterSpacing };
}

export const typography = {
  display: face('Geist_600SemiBold', 24, 30.5, -0.26),
  pageTitle: face('Geist_700Bold', 22, 28, -0.26),
  section: face('Geist_600SemiBold', 20, 25, -0.45),
  cardTitle: face('Geist_600SemiBold', 17, 22, -0.41),
  label: face('Geist_500Medium', 17, 22, -0.41),
  strong: face('Geist_600SemiBold', 15, 20, -0.24),
  medium: face('Geist_500Medium', 15, 20, -0.24),
  body: face('Geist_400Regular', 15, 20, -0.24),
  meta: face('Geist_500Medium', 13, 18, -0.08),
  badge: face('Geist_500Medium', 12, 16, 0),
  caption: { ...face('Geist_700Bold', 12, 16, 0.5), textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export type Gap = keyof typeof space;

export const radii = { sm: 8, md: 12, lg: 16, sheet: 24, round: 999 };

export const sizes = { target: 44, control: 48 };

/** The one shadow, for what floats. */
export const raised = { boxShadow: '0 4px 20px rgba(70, 33, 192, 0.22)' };

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  fonts: configureFonts({ config: { fontFamily: 'Geist_500Medium', fontWeight: 'normal' } }),
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.brand,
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
    inverseSurface: colors.ink,
    inverseOnSurface: colors.surface,
    inversePrimary: colors.brandMuted,
    elevation: { ...MD3LightTheme.colors.elevation, level3: colors.surface },
  },
};

export const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.brand, background: colors.canvas },
};
