/** Design tokens. LOOK.md says how they are used. */

export type Tone = 'accent' | 'gold' | 'positive' | 'warning' | 'negative' | 'syncing' | 'muted';

const SHARED_COLORS = {
  primary: '#7c3aed',
  primaryLight: '#8650f0',
  primaryDark: '#6d28d9',
  onPrimary: '#ffffff',
  alert: '#c81e2c',
  camera: '#0a0719',
};

const DARK_COLORS = {
  ...SHARED_COLORS,
  page: '#04020f',
  glow: '#8b5cf6',
  mainCard: '#1b1438',
  card: '#100c22',
  bar: '#0a0719',
  sheet: '#140f2c',
  field: '#0a0719',
  scrim: '#020108b8',
  text: '#f3efff',
  muted: '#a69bcb',
  divider: '#ffffff17',
  border: '#ffffff24',
  accent: '#c4b5fd',
  gold: '#ecc879',
  goldFill: '#ecc879',
  positive: '#86e6dc',
  warning: '#f6cdae',
  negative: '#ffa3c2',
  syncing: '#a9b8ff',
};

export type ColorName = keyof typeof DARK_COLORS;

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  /** The background of a badge, banner or icon tile in each tone. */
  tints: Record<Tone, string>;
  cardShadow: string;
  buttonShadow: string;
}

export const DARK_THEME: Theme = {
  isDark: true,
  colors: DARK_COLORS,
  tints: {
    accent: '#a78bfa29',
    gold: '#ecc87921',
    positive: '#5edcd224',
    warning: '#f0bf9a21',
    negative: '#ff78a526',
    syncing: '#a9b8ff21',
    muted: '#ffffff14',
  },
  cardShadow: '0 18px 40px -18px #000000bf',
  buttonShadow: '0 10px 26px -10px #7c3aed99',
};

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: {
    ...SHARED_COLORS,
    page: '#f5f3fb',
    glow: '#a78bfa',
    mainCard: '#ffffff',
    card: '#fdfcff',
    bar: '#ffffff',
    sheet: '#ffffff',
    field: '#ffffff',
    scrim: '#17132b66',
    text: '#17132b',
    muted: '#635d83',
    divider: '#17132b14',
    border: '#17132b24',
    accent: '#6d28d9',
    gold: '#855d0a',
    goldFill: '#d9a62e',
    positive: '#0b6a74',
    warning: '#9a3412',
    negative: '#a1164f',
    syncing: '#3445a8',
  },
  tints: {
    accent: '#7c3aed1a',
    gold: '#d9a62e29',
    positive: '#17a2a81f',
    warning: '#fb923c26',
    negative: '#d6336c1a',
    syncing: '#3445a81a',
    muted: '#17132b0f',
  },
  cardShadow: '0 18px 36px -18px #321e7847',
  buttonShadow: '0 12px 22px -10px #6d28d9a6',
};

export const FONTS = {
  regular: 'DMSans_400Regular',
  bold: 'DMSans_700Bold',
  extraBold: 'DMSans_800ExtraBold',
  mono: 'DMMono_500Medium',
  serif: 'InstrumentSerif_400Regular',
} as const;

export const TYPOGRAPHY = {
  pageTitle: { fontFamily: FONTS.extraBold, fontSize: 34, lineHeight: 42, letterSpacing: -1.5 },
  stackTitle: { fontFamily: FONTS.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -1.2 },
  heading: { fontFamily: FONTS.extraBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.5 },
  label: {
    fontFamily: FONTS.mono,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.5,
    textTransform: 'uppercase',
  },
  leadFigure: { fontFamily: FONTS.extraBold, fontSize: 36, lineHeight: 44, letterSpacing: -1.2 },
  figure: { fontFamily: FONTS.extraBold, fontSize: 18, lineHeight: 24, letterSpacing: -0.3 },
  title: { fontFamily: FONTS.bold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionBold: { fontFamily: FONTS.bold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16 },
  serif: { fontFamily: FONTS.serif, fontSize: 38, lineHeight: 44 },
} as const;

export const SPACING = { gutter: 16, section: 12, inline: 8 } as const;
export const RADII = { mainCard: 28, card: 22, tile: 20, field: 14, round: 999 } as const;
export const HEIGHTS = { button: 52, field: 48, touchTarget: 44, chip: 36, row: 58 } as const;
export const DURATIONS_MS = { sheet: 280, state: 200 } as const;
export const PRESSED_OPACITY = 0.7;
export const DISABLED_OPACITY = 0.45;
