import { normalizeText } from '@naqous/domain';

export const SHEET_LANGUAGES = ['en', 'ar'] as const;
export type SheetLanguage = (typeof SHEET_LANGUAGES)[number];

/** The English and Arabic words that exports use, then others that imports accept. */
export type Labels = readonly [en: string, ar: string, ...aliases: string[]];

export function getLabel([en, ar]: Labels, language: SheetLanguage): string {
  return language === 'ar' ? ar : en;
}

/** In the order of an export. */
const HEADERS = {
  nameEn: [
    'Name (English)',
    'الاسم (إنكليزي)',
    'English name',
    'Name',
    'Church',
    'Church name',
    'الاسم بالإنكليزية',
  ],
  nameAr: [
    'Name (Arabic)',
    'الاسم (عربي)',
    'Arabic name',
    'الاسم',
    'الكنيسة',
    'اسم الكنيسة',
    'الاسم بالعربية',
  ],
  town: ['Town (English)', 'البلدة (إنكليزي)', 'City', 'Village'],
  townAr: ['Town (Arabic)', 'البلدة (عربي)', 'البلدة', 'المدينة', 'القرية'],
  grouping: ['Grouping', 'المجموعة', 'Diocese', 'الأبرشية', 'الرهبانية'],
  denomination: ['Denomination', 'الطائفة'],
  eventType: ['Service', 'الصلاة', 'Type', 'النوع', 'نوع الصلاة'],
  weekdays: ['Days', 'الأيام', 'Day', 'Weekday', 'اليوم'],
  startTime: ['Time', 'الوقت', 'Start', 'الساعة'],
  durationMin: [
    'Duration (minutes)',
    'المدة (دقائق)',
    'Duration',
    'Minutes',
    'المدة',
  ],
  serviceLanguage: ['Language', 'اللغة'],
  lat: ['Latitude', 'خط العرض'],
  lon: ['Longitude', 'خط الطول', 'Lng', 'Long'],
  positionAccuracy: ['Position accuracy', 'دقة الموقع'],
  addressText: ['Address', 'العنوان'],
  phone: [
    'Phone',
    'الهاتف',
    'Telephone',
    'Tel',
    'Phone number',
    'رقم الهاتف',
    'هاتف',
  ],
  whatsapp: ['WhatsApp', 'واتساب'],
  email: ['E-mail', 'البريد الإلكتروني'],
  website: ['Website', 'الموقع الإلكتروني'],
  published: ['Published', 'منشورة'],
  weeksOfMonth: ['Week of month', 'أسبوع الشهر'],
  dayOfMonth: ['Day of month', 'يوم الشهر'],
  seasonStart: ['Every year from', 'كل سنة من', 'Season from'],
  seasonEnd: ['Every year until', 'كل سنة حتى', 'Season until'],
  overrideLevel: ['Replaces', 'يحل محل', 'Override'],
  validFrom: ['Valid from', 'يسري من'],
  validUntil: ['Valid until', 'يسري حتى', 'Valid to'],
  titleEn: ['Title (English)', 'اسم الصلاة (إنكليزي)', 'Title'],
  titleAr: ['Title (Arabic)', 'اسم الصلاة (عربي)', 'اسم الصلاة'],
  noteEn: ['Note (English)', 'ملاحظة (إنكليزي)', 'Note', 'Notes'],
  noteAr: ['Note (Arabic)', 'ملاحظة (عربي)', 'ملاحظة', 'ملاحظات'],
  churchId: ['Church ID', 'معرّف الكنيسة'],
  ruleId: ['Time ID', 'معرّف الوقت'],
} as const satisfies Record<string, Labels>;

export type Column = keyof typeof HEADERS;
export const COLUMNS = Object.keys(HEADERS) as Column[];

/** The columns that each hold the church field of the same name. */
export const CHURCH_VALUE_COLUMNS = [
  'nameEn',
  'nameAr',
  'town',
  'townAr',
  'lat',
  'lon',
  'positionAccuracy',
  'addressText',
  'phone',
  'whatsapp',
  'email',
  'website',
  'published',
] as const;
export const CHURCH_COLUMNS = [
  ...CHURCH_VALUE_COLUMNS,
  'grouping',
  'denomination',
  'churchId',
] as const;

export const RULE_VALUE_COLUMNS = [
  'eventType',
  'weekdays',
  'startTime',
  'durationMin',
  'serviceLanguage',
  'weeksOfMonth',
  'dayOfMonth',
  'seasonStart',
  'seasonEnd',
  'overrideLevel',
  'validFrom',
  'validUntil',
  'titleEn',
  'titleAr',
  'noteEn',
  'noteAr',
] as const;

export type ValueColumn =
  (typeof CHURCH_VALUE_COLUMNS)[number] | (typeof RULE_VALUE_COLUMNS)[number];

/** Omits the empty cells. */
export type Cells = Partial<Record<Column, string>>;

function toHeaderKey(header: string): string {
  return normalizeText(header).replaceAll(' ', '');
}

const COLUMNS_BY_HEADER_KEY = new Map(
  COLUMNS.flatMap(column =>
    [column, ...HEADERS[column]].map(
      header => [toHeaderKey(header), column] as const,
    ),
  ),
);

/** Accepts either language or the API's field name, in any case and spacing. */
export function findColumn(header: string): Column | undefined {
  return COLUMNS_BY_HEADER_KEY.get(toHeaderKey(header));
}

export function getHeader(column: Column, language: SheetLanguage): string {
  return getLabel(HEADERS[column], language);
}
