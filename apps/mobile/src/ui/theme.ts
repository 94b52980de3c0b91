import { createContext, use } from 'react';
import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import { fonts } from '@/device/fonts';

const paper = {
  background: '#FAF6EE',
  card: '#F1EADC',
  rule: '#E2D9C8',
  ink: '#231F1A',
  muted: '#6B6257',
  accent: '#8C2F25',
  scrim: 'rgba(35, 31, 26, 0.32)',
};

export type Colors = typeof paper;

const night: Colors = {
  background: '#16181C',
  card: '#20232A',
  rule: '#2E3138',
  ink: '#E9E3D7',
  muted: '#A39C8F',
  accent: '#E3A857',
  scrim: 'rgba(0, 0, 0, 0.55)',
};

export const themes = { paper, night };
export type ThemeName = keyof typeof themes;

/** For words over a picture, in either theme. */
export const onPicture = {
  ink: '#FFFFFF',
  shade: ['rgba(12, 16, 24, 0)', 'rgba(12, 16, 24, 0.72)', 'rgba(12, 16, 24, 0.88)'],
} as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { small: 8, large: 16, round: 999 } as const;
export const touchTarget = 44;
export const margin = space.xl;
export const columnWidth = 640;

export const serif = {
  regular: fonts.family('Literata_400Regular'),
  italic: fonts.family('Literata_400Regular_Italic'),
  medium: fonts.family('Literata_500Medium'),
};

export const typography = {
  title: { fontFamily: serif.medium, fontSize: 30, lineHeight: 38 },
  heading: { fontFamily: serif.medium, fontSize: 22, lineHeight: 30 },
  cardTitle: { fontFamily: serif.medium, fontSize: 18, lineHeight: 25 },
  byline: { fontFamily: serif.italic, fontSize: 17, lineHeight: 25 },
  prose: { fontFamily: serif.regular, fontSize: 17, lineHeight: 26 },
  body: { fontSize: 16, lineHeight: 23 },
  action: { fontSize: 15, lineHeight: 21, fontWeight: '500' },
  note: { fontSize: 13, lineHeight: 19 },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '500',
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  tab: { fontSize: 11, lineHeight: 15 },
} as const satisfies Record<string, TextStyle>;

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  column: { width: '100%', maxWidth: columnWidth, alignSelf: 'center', paddingHorizontal: margin },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  spread: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.md,
  },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  stack: { gap: space.lg },
  start: { alignSelf: 'flex-start' },
});

export const ThemeContext = createContext<ThemeName>('paper');

export function useColors(): Colors {
  return themes[use(ThemeContext)];
}

/** Builds a style sheet once for each theme, and returns the hook that picks the current one. */
export function themedStyles<Styles extends Record<string, ViewStyle | TextStyle>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const sheets = { paper: StyleSheet.create(build(paper)), night: StyleSheet.create(build(night)) };
  return function useStyles() {
    return sheets[use(ThemeContext)];
  };
}
