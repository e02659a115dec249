/** Type and measures, which every palette shares. LOOK.md says how they are used. */
import { Geist_400Regular } from '@expo-google-fonts/geist/400Regular';
import { Geist_500Medium } from '@expo-google-fonts/geist/500Medium';
import { Geist_600SemiBold } from '@expo-google-fonts/geist/600SemiBold';
import { Geist_700Bold } from '@expo-google-fonts/geist/700Bold';
import type { TextStyle } from 'react-native';

export const fontFaces = { Geist_400Regular, Geist_500Medium, Geist_600SemiBold, Geist_700Bold };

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
