export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;
export const RADIUS = { tile: 10, control: 12, iconButton: 14, card: 20, pill: 999 } as const;

/** The smallest side of anything that can be tapped. */
export const TOUCH_SIZE = 44;
/** Content stays this narrow on tablets and in wide browser windows. */
export const CONTENT_WIDTH = 640;
export const TAB_BAR_HEIGHT = 68;
export const CRISIS_BUTTON = { size: 60, margin: 12 } as const;

export const DYSLEXIC_FONT = { regular: 'OpenDyslexic', bold: 'OpenDyslexic-Bold' } as const;

export type ColorSet = {
  /** Top and bottom of the screen's gradient. */
  screen: readonly [string, string];
  card: string;
  inset: string;
  border: string;
  /** The edge of a field or switch, which must be seen to be used. */
  outline: string;
  text: string;
  muted: string;
  /** Links and icons; readable on the screen's gradient as well as on cards. */
  accent: string;
  primary: string;
  primaryGradient: readonly [string, string];
  onPrimary: string;
  /** Readable on cards and insets. */
  danger: string;
  crisis: string;
  onCrisis: string;
  scrim: string;
};

const LIGHT: ColorSet = {
  screen: ['#C4B5FD', '#F5F3FF'],
  card: '#FAF9FF',
  inset: '#EDE9FE',
  border: '#DDD6FE',
  outline: '#8B7BD8',
  text: '#1E1B4B',
  muted: '#3730A3',
  accent: '#5B21B6',
  primary: '#7C3AED',
  primaryGradient: ['#7C3AED', '#6D28D9'],
  onPrimary: '#FFFFFF',
  danger: '#B91C1C',
  crisis: '#BE185D',
  onCrisis: '#FFFFFF',
  scrim: '#0F172A99',
};

const DARK: ColorSet = {
  ...LIGHT,
  screen: ['#1E1B4B', '#0F172A'],
  card: '#1E1B4B',
  inset: '#2E1065',
  border: '#A78BFA40',
  outline: '#8673D0',
  text: '#F9FAFB',
  muted: '#D1D5DB',
  accent: '#C4B5FD',
  primary: '#A78BFA',
  primaryGradient: ['#B9A4FC', '#A78BFA'],
  onPrimary: '#0F172A',
  danger: '#F87171',
  scrim: '#020617B3',
};

const LIGHT_HIGH_CONTRAST: ColorSet = {
  ...LIGHT,
  screen: ['#FFFFFF', '#FFFFFF'],
  card: '#FFFFFF',
  border: '#1E1B4B',
  outline: '#1E1B4B',
  text: '#000000',
  muted: '#1E1B4B',
  accent: '#4C1D95',
  primary: '#4C1D95',
  primaryGradient: ['#4C1D95', '#4C1D95'],
  danger: '#7F1D1D',
  crisis: '#9D174D',
};

const DARK_HIGH_CONTRAST: ColorSet = {
  ...DARK,
  screen: ['#000000', '#000000'],
  card: '#000000',
  inset: '#1E1B4B',
  border: '#EDE9FE',
  outline: '#EDE9FE',
  text: '#FFFFFF',
  muted: '#F3F4F6',
  accent: '#DDD6FE',
  primary: '#DDD6FE',
  primaryGradient: ['#DDD6FE', '#DDD6FE'],
  onPrimary: '#000000',
  danger: '#FCA5A5',
  crisis: '#9D174D',
};

export const COLOR_SETS = {
  light: { normal: LIGHT, highContrast: LIGHT_HIGH_CONTRAST },
  dark: { normal: DARK, highContrast: DARK_HIGH_CONTRAST },
} as const;

export const CARD_SHADOW = '0 4px 14px rgba(30, 27, 75, 0.07)';
export const FLOATING_SHADOW = '0 6px 18px rgba(15, 23, 42, 0.3)';
