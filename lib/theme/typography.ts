import type { TextStyle } from 'react-native';

export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  numeric: 'BarlowSemiCondensed_600SemiBold',
} as const;

const NUMERIC_STYLE: TextStyle = { fontFamily: FONTS.numeric, fontVariant: ['tabular-nums'] };

export const TEXT_STYLES = {
  title: { fontFamily: FONTS.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.6 },
  sheetTitle: { fontFamily: FONTS.semiBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  heading: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 22 },
  button: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 20 },
  value: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 20 },
  control: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 18 },
  label: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: FONTS.semiBold, fontSize: 11, lineHeight: 14 },
  timer: { ...NUMERIC_STYLE, fontSize: 88, lineHeight: 100 },
  result: { ...NUMERIC_STYLE, fontSize: 64, lineHeight: 68 },
  input: { ...NUMERIC_STYLE, fontSize: 28, lineHeight: 34 },
  statistic: { ...NUMERIC_STYLE, fontSize: 20, lineHeight: 24 },
  /** A word in the position of a statistic; the numeric font has Latin letters only. */
  statisticWord: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 24 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Text that is already large, or that sits in the tab bar, grows less with the system text size. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  title: 1.3,
  sheetTitle: 1.5,
  small: 1.2,
  timer: 1,
  result: 1.2,
  input: 1.4,
  statistic: 1.6,
  statisticWord: 1.6,
};

export const DEFAULT_MAX_FONT_SCALE = 2;
