import type {
  EventType,
  OverrideLevel,
  PositionAccuracy,
  ServiceLanguage,
} from '@naqous/domain';
import type { Labels } from '../columns.js';
import { type Codec, createChoiceCodec } from './codec.js';

function createEnumCodec<Value extends string>(
  labels: Record<Value, Labels>,
): Codec<Value> {
  return createChoiceCodec(Object.entries(labels) as [Value, Labels][]);
}

export const eventTypeCodec = createEnumCodec<EventType>({
  mass: [
    'Mass',
    'قدّاس',
    'Holy Mass',
    'Liturgy',
    'Divine Liturgy',
    'Messe',
    'قداس إلهي',
  ],
  rosary: ['Rosary', 'المسبحة', 'Chapelet', 'صلاة المسبحة', 'المسبحة الوردية'],
  vespers: ['Vespers', 'صلاة المساء', 'Vêpres', 'صلاة الغروب'],
  adoration: ['Adoration', 'سجود للقربان', 'سجود'],
  confession: ['Confession', 'اعتراف', 'Confessions', 'اعترافات'],
  other: ['Other', 'صلاة أخرى', 'أخرى'],
});

export const serviceLanguageCodec = createEnumCodec<ServiceLanguage>({
  arabic: ['Arabic', 'العربيّة', 'ar', 'Arabe', 'عربي'],
  syriac: ['Syriac', 'السريانيّة', 'Syriaque', 'سرياني'],
  french: ['French', 'الفرنسيّة', 'fr', 'Français', 'فرنسي'],
  english: [
    'English',
    'الإنكليزيّة',
    'en',
    'Anglais',
    'إنكليزي',
    'إنجليزي',
    'الإنجليزية',
  ],
  armenian: ['Armenian', 'الأرمنيّة', 'Arménien', 'أرمني'],
  mixed: ['Mixed', 'لغات عدّة', 'مختلط'],
});

export const overrideLevelCodec = createEnumCodec<OverrideLevel>({
  none: ['Nothing', 'لا شيء', 'No', 'لا'],
  season: ['Same service', 'الصلاة نفسها', 'موسم'],
  feast: ['All services', 'كل الصلوات', 'All', 'عيد'],
});

export const positionAccuracyCodec = createEnumCodec<PositionAccuracy>({
  exact: ['Exact', 'دقيق'],
  approximate: ['Approximate', 'تقريبي'],
});

export const booleanCodec = createChoiceCodec<boolean>([
  [true, ['Yes', 'نعم', 'Y', '1', 'Oui', 'Vrai']],
  [false, ['No', 'لا', 'N', '0', 'Non', 'Faux', 'كلا']],
]);
