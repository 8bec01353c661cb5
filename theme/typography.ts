import type { TextStyle } from 'react-native';

/** The names under which the root layout registers the Figtree files. */
export const FONTS = {
  regular: 'Figtree_400Regular',
  medium: 'Figtree_500Medium',
  semibold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
};

export const TEXT_VARIANTS = {
  temperature: { fontFamily: FONTS.semibold, fontSize: 88, lineHeight: 96, letterSpacing: -3 },
  display: { fontFamily: FONTS.semibold, fontSize: 36, lineHeight: 40, letterSpacing: -0.8 },
  title: { fontFamily: FONTS.bold, fontSize: 29, lineHeight: 35, letterSpacing: -0.4 },
  reading: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 30 },
  subtitle: { fontFamily: FONTS.semibold, fontSize: 19, lineHeight: 24 },
  lead: { fontFamily: FONTS.regular, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 21 },
  bodyBold: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 20 },
  secondary: { fontFamily: FONTS.medium, fontSize: 13.5, lineHeight: 18 },
  secondaryBold: { fontFamily: FONTS.bold, fontSize: 13.5, lineHeight: 18 },
  label: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 16 },
  caption: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
  tiny: { fontFamily: FONTS.semibold, fontSize: 11, lineHeight: 14 },
  smallCaps: {
    fontFamily: FONTS.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
