import { Platform } from 'react-native';
import { colors, serifFont } from '.';

export interface Paper {
  ground: string;
  ink: string;
  /** For what stands in the margins. */
  faintInk: string;
}

export const papers = {
  dark: { ground: colors.page, ink: colors.body, faintInk: colors.secondary },
  light: { ground: '#FBFBF9', ink: '#1F2328', faintInk: '#646B75' },
  sepia: { ground: colors.paper, ink: colors.ink, faintInk: '#6E6250' },
} as const satisfies Record<string, Paper>;

/** Japanese faces, in which kana, kanji and their punctuation are all one em wide. */
export const faces = {
  serif: serifFont,
  sans: Platform.select({
    ios: 'Hiragino Sans',
    android: 'sans-serif',
    default: '"Noto Sans CJK JP", "Hiragino Sans", "Yu Gothic", sans-serif',
  }),
};
