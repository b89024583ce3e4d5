import { Platform, type TextStyle } from 'react-native';

export const colors = {
  page: '#1A1A2E',
  card: '#16213E',
  inset: '#0F3460',
  outline: '#3E4C6D',

  accent: '#E94560',
  accentFill: '#D6304D',
  accentText: '#FF6B81',
  accentWash: 'rgba(233, 69, 96, 0.12)',

  title: '#FFFFFF',
  body: '#CBD5E0',
  secondary: '#A0AEC0',

  success: '#68D391',
  error: '#FC8181',
  points: '#F6AD55',

  paper: '#F4ECDC',
  ink: '#2E2820',

  reader: '#000000',
  scrim: 'rgba(0, 0, 0, 0.72)',
  shade: 'rgba(0, 0, 0, 0.58)',
  none: 'transparent',
} as const;
export type ColorName = keyof typeof colors;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radius = { tag: 4, card: 8, dialog: 16, pill: 999 } as const;

export const sizes = {
  touch: 44,
  icon: 22,
  smallIcon: 18,
  topBar: 56,
  tabBar: 60,
  dialog: 420,
  /** Forms and running text stop growing here on a tablet. */
  column: 640,
} as const;

export const COVER_RATIO = 2 / 3;

export const serifFont = Platform.select({
  ios: 'Hiragino Mincho ProN',
  android: 'serif',
  default: '"Noto Serif CJK JP", "Hiragino Mincho ProN", "Yu Mincho", serif',
});

export const typography = {
  pageTitle: { fontSize: 22, lineHeight: 30, fontWeight: '700', color: colors.title },
  title: { fontSize: 18, lineHeight: 26, fontWeight: '700', color: colors.title },
  strong: { fontSize: 15, lineHeight: 22, fontWeight: '600', color: colors.title },
  body: { fontSize: 15, lineHeight: 22, color: colors.body },
  cardTitle: { fontSize: 13, lineHeight: 18, fontWeight: '600', color: colors.title },
  note: { fontSize: 13, lineHeight: 18, color: colors.secondary },
  tag: { fontSize: 11, lineHeight: 16, fontWeight: '600', color: colors.body },
  heading: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 1,
    textTransform: 'uppercase',
    color: colors.secondary,
  },
} as const satisfies Record<string, TextStyle>;
