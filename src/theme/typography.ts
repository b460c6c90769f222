import type { TextStyle } from 'react-native';

/** Each weight is its own family, because Android ignores `fontWeight` on a runtime-loaded font. */
export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export type FontWeight = keyof typeof fonts;

function createTextStyle(
  fontSize: number,
  lineHeight: number,
  weight: FontWeight,
  letterSpacing = 0,
) {
  return { fontSize, lineHeight, fontFamily: fonts[weight], letterSpacing };
}

export const typography = {
  timer: { ...createTextStyle(48, 56, 'bold', -1.2), fontVariant: ['tabular-nums'] },
  display: createTextStyle(34, 40, 'bold', -0.9),
  stat: { ...createTextStyle(28, 34, 'bold', -0.6), fontVariant: ['tabular-nums'] },
  title: createTextStyle(26, 32, 'bold', -0.6),
  cardTitle: createTextStyle(20, 26, 'semibold', -0.3),
  subhead: createTextStyle(18, 24, 'semibold', -0.2),
  bodyStrong: createTextStyle(16, 22, 'semibold', -0.15),
  body: createTextStyle(16, 24, 'regular', -0.1),
  small: createTextStyle(15, 21, 'regular', -0.1),
  label: createTextStyle(14, 20, 'medium'),
  caption: createTextStyle(13, 18, 'regular'),
  chip: createTextStyle(12, 16, 'semibold'),
  overline: { ...createTextStyle(12, 16, 'semibold', 0.7), textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
