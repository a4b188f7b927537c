import type { denominations } from '../database/schema/index.js';

type StarterDenomination = typeof denominations.$inferInsert & { code: string };

const WESTERN_CALENDAR = {
  easterCalendar: 'western',
  christmasMonth: 12,
  christmasDay: 25,
} as const;
const JULIAN_EASTER = {
  ...WESTERN_CALENDAR,
  easterCalendar: 'julian',
} as const;

export const STARTER_DENOMINATIONS = [
  {
    code: 'maronite',
    nameEn: 'Maronite',
    nameAr: 'الموارنة',
    ...WESTERN_CALENDAR,
  },
  {
    code: 'greek-orthodox',
    nameEn: 'Greek Orthodox',
    nameAr: 'الروم الأرثوذكس',
    ...JULIAN_EASTER,
  },
  {
    code: 'melkite',
    nameEn: 'Melkite Greek Catholic',
    nameAr: 'الروم الملكيون الكاثوليك',
    ...WESTERN_CALENDAR,
  },
  {
    code: 'armenian-orthodox',
    nameEn: 'Armenian Orthodox',
    nameAr: 'الأرمن الأرثوذكس',
    ...WESTERN_CALENDAR,
    christmasMonth: 1,
    christmasDay: 6,
  },
  {
    code: 'armenian-catholic',
    nameEn: 'Armenian Catholic',
    nameAr: 'الأرمن الكاثوليك',
    ...WESTERN_CALENDAR,
  },
  {
    code: 'syriac-orthodox',
    nameEn: 'Syriac Orthodox',
    nameAr: 'السريان الأرثوذكس',
    ...JULIAN_EASTER,
  },
  {
    code: 'syriac-catholic',
    nameEn: 'Syriac Catholic',
    nameAr: 'السريان الكاثوليك',
    ...WESTERN_CALENDAR,
  },
  {
    code: 'chaldean',
    nameEn: 'Chaldean',
    nameAr: 'الكلدان',
    ...WESTERN_CALENDAR,
  },
  {
    code: 'assyrian',
    nameEn: 'Assyrian',
    nameAr: 'الآشوريون',
    ...WESTERN_CALENDAR,
  },
  { code: 'latin', nameEn: 'Latin', nameAr: 'اللاتين', ...WESTERN_CALENDAR },
  {
    code: 'evangelical',
    nameEn: 'Evangelical',
    nameAr: 'الإنجيليون',
    ...WESTERN_CALENDAR,
  },
  {
    code: 'coptic-orthodox',
    nameEn: 'Coptic Orthodox',
    nameAr: 'الأقباط الأرثوذكس',
    ...JULIAN_EASTER,
    christmasMonth: 1,
    christmasDay: 7,
  },
] as const satisfies readonly StarterDenomination[];

export type DenominationCode = (typeof STARTER_DENOMINATIONS)[number]['code'];
