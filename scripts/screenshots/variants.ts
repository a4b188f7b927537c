import type { Language } from '../../src/i18n/language';

export interface Variant {
  /** Such as `ar-dark-320`; `large` in place of the width means 200% text. */
  name: string;
  language: Language;
  colorScheme: 'light' | 'dark';
  width: number;
  height: number;
  fontScale: number;
}

const SIZES = [
  { sizeName: '390', width: 390, height: 844, fontScale: 1 },
  { sizeName: '320', width: 320, height: 693, fontScale: 1 },
  { sizeName: 'large', width: 390, height: 844, fontScale: 2 },
];

const ALL_VARIANTS: Variant[] = SIZES.flatMap(({ sizeName, ...size }) =>
  (['en', 'ar'] as const).flatMap(language =>
    (['light', 'dark'] as const).map(colorScheme => ({
      ...size,
      name: `${language}-${colorScheme}-${sizeName}`,
      language,
      colorScheme,
    })),
  ),
);

export const QUICK_VARIANT_FILTERS = [
  'en-light-390',
  'ar-dark-390',
  'ar-light-320',
  'en-dark-large',
];

/** Variants whose name contains one of `filters` as whole segments; all for none. */
export function selectVariants(filters: string[]): Variant[] {
  return ALL_VARIANTS.filter(
    ({ name }) =>
      filters.length === 0 ||
      filters.some(filter => `-${name}-`.includes(`-${filter}-`)),
  );
}
