import type { TextStyle } from 'react-native';
import type { Language } from '../i18n/language';

/** PostScript names, which iOS requires and Android matches to the file names. */
export const FONT_FAMILIES = {
  regular: 'IBMPlexSansArabic-Regular',
  medium: 'IBMPlexSansArabic-Medium',
  semibold: 'IBMPlexSansArabic-SemiBold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

/** Large sizes grow less with the system's text size, so that they stay on screen. */
export const TEXT_VARIANTS = {
  display: { fontSize: 52, weight: 'semibold', maxScale: 1.1 },
  title: { fontSize: 28, weight: 'semibold', maxScale: 1.4 },
  heading: { fontSize: 22, weight: 'semibold', maxScale: 1.6 },
  subheading: { fontSize: 18, weight: 'semibold', maxScale: 1.8 },
  body: { fontSize: 16, weight: 'regular', maxScale: 2 },
  caption: { fontSize: 13, weight: 'regular', maxScale: 2 },
  micro: { fontSize: 11, weight: 'medium', maxScale: 2 },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Arabic needs taller lines for its dots and marks. */
const LINE_HEIGHT_RATIOS: Record<Language, number> = { en: 1.4, ar: 1.5 };
/** One line of figures, with no marks above the letters. */
const DISPLAY_LINE_HEIGHT_RATIO = 1.3;

export function getTextStyle(
  variant: TextVariant,
  weight: FontWeight,
  language: Language,
  scale: number,
): TextStyle {
  const fontSize = TEXT_VARIANTS[variant].fontSize * scale;
  const lineHeightRatio =
    variant === 'display'
      ? DISPLAY_LINE_HEIGHT_RATIO
      : LINE_HEIGHT_RATIOS[language];
  return {
    fontFamily: FONT_FAMILIES[weight],
    fontSize,
    lineHeight: Math.round(fontSize * lineHeightRatio),
    fontVariant: ['tabular-nums'],
  };
}
