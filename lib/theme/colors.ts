/** Colours by role. `onX` is the text that stands on `x`. Screens get them from `useTheme`. */

const light = {
  brand: '#6c3bff',
  onBrand: '#ffffff',
  brandStrong: '#4621c0',
  brandTint: '#f3eeff',
  brandMuted: '#e4d6ff',
  mark: '#6c3bff',
  canvas: '#f9f9fb',
  surface: '#ffffff',
  sunken: '#f2f2f7',
  track: '#eff0f3',
  thumb: '#ffffff',
  border: '#e0e0ea',
  inverse: '#111122',
  onInverse: '#ffffff',
  brandOnInverse: '#e4d6ff',
  photoPaper: '#ffffff',
  photoViewer: '#111122',
  ink: '#111122',
  secondary: '#5a5a70',
  placeholder: '#727286',
  icon: '#78788c',
  error: '#dc2626',
  star: '#f59e0b',
  backdrop: 'rgba(17, 17, 34, 0.4)',
  mapArea: 'rgba(108, 59, 255, 0.14)',
  clear: 'transparent',

  good: '#edfaf3',
  onGood: '#0d6639',
  info: '#eff6ff',
  onInfo: '#1d4ed8',
  warning: '#fffbea',
  onWarning: '#b45309',
  danger: '#fff1f1',
  onDanger: '#b01515',

  thermal: '#ea580c',
  sanitary: '#0d9488',
  ventilation: '#6c3bff',
  water: '#2f7ff0',
  electrical: '#d18000',
  renewable: '#16a05c',
  post_install_repair: '#db2777',
  onCategory: '#ffffff',
};

export type Palette = typeof light;

const dark: Palette = {
  brand: '#ab91ff',
  onBrand: '#190a4a',
  brandStrong: '#d6c9ff',
  brandTint: '#261e47',
  brandMuted: '#3b2d78',
  mark: '#6c3bff',
  canvas: '#101018',
  surface: '#1b1b27',
  sunken: '#292939',
  track: '#252534',
  thumb: '#424259',
  border: '#36364a',
  inverse: '#ececf4',
  onInverse: '#111122',
  brandOnInverse: '#4621c0',
  photoPaper: '#ffffff',
  photoViewer: '#000000',
  ink: '#f2f2f8',
  secondary: '#b1b1c5',
  placeholder: '#9292a8',
  icon: '#9d9db3',
  error: '#ff8f8f',
  star: '#fbbf24',
  backdrop: 'rgba(0, 0, 0, 0.62)',
  mapArea: 'rgba(171, 145, 255, 0.2)',
  clear: 'transparent',

  good: '#122e22',
  onGood: '#7fe0ab',
  info: '#15264a',
  onInfo: '#9dc1ff',
  warning: '#33270d',
  onWarning: '#fbcb62',
  danger: '#3b181d',
  onDanger: '#ffa6a6',

  thermal: '#d4500b',
  sanitary: '#0c8a7f',
  ventilation: '#7449f5',
  water: '#2a72d8',
  electrical: '#b87100',
  renewable: '#149053',
  post_install_repair: '#c9246d',
  onCategory: '#ffffff',
};

export interface Theme {
  dark: boolean;
  colors: Palette;
}

export const themes = {
  light: { dark: false, colors: light },
  dark: { dark: true, colors: dark },
} satisfies Record<string, Theme>;

export const isDark = (colors: Palette): boolean => colors === dark;

export type ColorRole = keyof Palette;

export interface Look {
  text: ColorRole;
  fill: ColorRole;
}

/** Each pair has a contrast of at least 4.5. */
export const tones = {
  brand: { text: 'brandStrong', fill: 'brandTint' },
  neutral: { text: 'secondary', fill: 'sunken' },
  good: { text: 'onGood', fill: 'good' },
  info: { text: 'onInfo', fill: 'info' },
  warning: { text: 'onWarning', fill: 'warning' },
  danger: { text: 'onDanger', fill: 'danger' },
} satisfies Record<string, Look>;
export type Tone = keyof typeof tones;
