import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radii = { tile: 12, input: 16, card: 22, sheet: 30, pill: 999 } as const;

export const shadows = {
  card: '0 2px 6px rgba(0, 0, 0, 0.06)',
  floating: '0 8px 24px rgba(0, 0, 0, 0.14)',
} as const;

/** In milliseconds. */
export const durations = { fast: 120, normal: 160, slow: 220 } as const;

export const MIN_TOUCH_SIZE = 44;

/** PostScript names of the embedded fonts; each weight is its own family. */
export const fonts = {
  regular: 'BricolageGrotesque-Regular',
  medium: 'BricolageGrotesque-Medium',
  semiBold: 'BricolageGrotesque-SemiBold',
  bold: 'BricolageGrotesque-Bold',
  mono: 'JetBrainsMono-Regular',
  monoMedium: 'JetBrainsMono-Medium',
} as const;

export const typography = {
  title: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 36, letterSpacing: -0.9 },
  heading: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 26, letterSpacing: -0.4 },
  section: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  secondaryStrong: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  metadata: { fontFamily: fonts.mono, fontSize: 12.5, lineHeight: 18, letterSpacing: -0.3 },
  label: { fontFamily: fonts.monoMedium, fontSize: 12, lineHeight: 16 },
  time: { fontFamily: fonts.monoMedium, fontSize: 16, lineHeight: 22 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
