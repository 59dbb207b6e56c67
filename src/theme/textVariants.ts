const FONTS = {
  serif: 'Bitter-Regular',
  serifBold: 'Bitter-Bold',
  sans: 'SourceSans3-Regular',
  sansBold: 'SourceSans3-SemiBold',
} as const;

interface FontStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

const TEXT_VARIANTS = {
  display: { fontFamily: FONTS.serifBold, fontSize: 32, lineHeight: 38 },
  title: { fontFamily: FONTS.serifBold, fontSize: 26, lineHeight: 32 },
  heading: { fontFamily: FONTS.serifBold, fontSize: 20, lineHeight: 26 },
  itemTitle: { fontFamily: FONTS.serifBold, fontSize: 17, lineHeight: 23 },
  transcript: { fontFamily: FONTS.serif, fontSize: 19, lineHeight: 28 },
  excerpt: { fontFamily: FONTS.serif, fontSize: 17, lineHeight: 24 },
  lead: { fontFamily: FONTS.sans, fontSize: 19, lineHeight: 26 },
  body: { fontFamily: FONTS.sans, fontSize: 17, lineHeight: 24 },
  caption: { fontFamily: FONTS.sans, fontSize: 15, lineHeight: 20 },
  credit: { fontFamily: FONTS.sans, fontSize: 11, lineHeight: 16 },
  buttonLarge: { fontFamily: FONTS.sansBold, fontSize: 21, lineHeight: 28 },
  button: { fontFamily: FONTS.sansBold, fontSize: 18, lineHeight: 24 },
  bodyStrong: { fontFamily: FONTS.sansBold, fontSize: 17, lineHeight: 24 },
  label: { fontFamily: FONTS.sansBold, fontSize: 15, lineHeight: 20 },
  tab: { fontFamily: FONTS.sansBold, fontSize: 13, lineHeight: 16 },
} satisfies Record<string, FontStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/**
 * Above these scales, a heading word such as "Einstellungen" is wider than a
 * 360 pt screen, and a credit covers its photo.
 */
const MAX_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.25,
  title: 1.35,
  heading: 1.7,
  buttonLarge: 1.7,
  credit: 1.2,
};

export function getFontStyle(
  variant: TextVariant,
  textScale: number,
): FontStyle {
  const { fontFamily, fontSize, lineHeight } = TEXT_VARIANTS[variant];
  const scale = Math.min(textScale, MAX_SCALES[variant] ?? textScale);
  return {
    fontFamily,
    fontSize: Math.round(fontSize * scale),
    lineHeight: Math.round(lineHeight * scale),
  };
}
