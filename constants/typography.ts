/** One family per face: Android cannot select a loaded font file by weight or style. */
export const FONT_FAMILIES = {
  smallCaps: 'MateSC-Regular',
  regular: 'CrimsonText-Regular',
  italic: 'CrimsonText-Italic',
  semibold: 'CrimsonText-SemiBold',
} as const;

export type FontFace = keyof typeof FONT_FAMILIES;

interface TypeStyle {
  face: FontFace;
  fontSize: number;
  lineHeight: number;
  letterSpacing?: number;
  /** Japanese and Korean glyphs fill their em square, so they are set smaller. */
  cjkFontSize: number;
}

export const TYPE_STYLES = {
  display: { face: 'smallCaps', fontSize: 84, lineHeight: 84, cjkFontSize: 64 },
  title: { face: 'smallCaps', fontSize: 28, lineHeight: 34, cjkFontSize: 24 },
  heading: { face: 'smallCaps', fontSize: 20, lineHeight: 26, cjkFontSize: 17 },
  button: { face: 'smallCaps', fontSize: 18, lineHeight: 22, letterSpacing: 0.4, cjkFontSize: 16 },
  label: { face: 'smallCaps', fontSize: 14, lineHeight: 18, letterSpacing: 0.7, cjkFontSize: 13 },
  tab: { face: 'smallCaps', fontSize: 13, lineHeight: 18, cjkFontSize: 11 },
  statistic: { face: 'regular', fontSize: 40, lineHeight: 44, cjkFontSize: 32 },
  headline: { face: 'regular', fontSize: 28, lineHeight: 34, cjkFontSize: 23 },
  subtitle: { face: 'regular', fontSize: 21, lineHeight: 26, cjkFontSize: 18 },
  input: { face: 'regular', fontSize: 19, lineHeight: 23, cjkFontSize: 17 },
  body: { face: 'regular', fontSize: 17, lineHeight: 23, cjkFontSize: 15 },
  cardTitle: { face: 'regular', fontSize: 17, lineHeight: 21, cjkFontSize: 14 },
  chip: { face: 'regular', fontSize: 16, lineHeight: 20, cjkFontSize: 14 },
  caption: { face: 'regular', fontSize: 15, lineHeight: 19, cjkFontSize: 13 },
  footnote: { face: 'regular', fontSize: 14, lineHeight: 18, cjkFontSize: 12 },
} as const satisfies Record<string, TypeStyle>;

export type TextVariant = keyof typeof TYPE_STYLES;

/** Above this, columns are stacked, and what has to stay in one row stops growing. */
export const MAX_COMPACT_FONT_SCALE = 1.3;
