/** Colours by role. `onX` is the text that stands on `x`. Screens get them from `useTheme`. */

export const lightPalette = {
  brand: '#6c3bff',
  onBrand: '#ffffff',
  brandStrong: '#4621c0',
  brandTint: '#f3eeff',
  brandMuted: '#e4d6ff',
  canvas: '#f9f9fb',
  surface: '#ffffff',
  sunken: '#f2f2f7',
  track: '#eff0f3',
  border: '#e0e0ea',
  inverse: '#111122',
  onInverse: '#ffffff',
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

export type Palette = typeof lightPalette;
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
