import type { GroupingKind } from '@naqous/domain';
import type { DenominationCode } from './denominations.js';

interface StarterGrouping {
  code: string;
  denominationCode: DenominationCode;
  kind: GroupingKind;
  nameEn: string;
  nameAr: string;
}

type GroupingNames = [code: string, nameEn: string, nameAr: string];

function createGroupings(
  denominationCode: DenominationCode,
  kind: GroupingKind,
  rows: GroupingNames[],
): StarterGrouping[] {
  return rows.map(([code, nameEn, nameAr]) => ({
    code,
    denominationCode,
    kind,
    nameEn,
    nameAr,
  }));
}

/** A diocese's `nameEn` is the bare name, which the app prefixes. */
export const STARTER_GROUPINGS: readonly StarterGrouping[] = [
  ...createGroupings('maronite', 'diocese', [
    ['antelias', 'Antelias', 'أبرشية أنطلياس'],
    [
      'baalbeck-deir-el-ahmar',
      'Baalbeck & Deir El Ahmar',
      'أبرشية بعلبك - دير الأحمر',
    ],
    ['zahle', 'Zahle', 'أبرشية زحلة'],
    ['saida', 'Saida', 'أبرشية صيدا'],
    ['tyre', 'Tyre', 'أبرشية صور'],
    ['beirut', 'Beirut', 'أبرشية بيروت'],
    ['jounieh', 'Jounieh', 'نيابة جونية'],
    ['sarba', 'Sarba', 'نيابة صربا'],
    ['jebbeh', 'Jebbeh', 'نيابة جبة بشري'],
    ['ehden-zgharta', 'Ehden & Zgharta', 'نيابة إهدن - زغرتا'],
    ['jbeil', 'Jbeil', 'أبرشية جبيل'],
    ['batroun', 'Batroun', 'أبرشية البترون'],
    ['tripoli', 'Tripoli', 'أبرشية طرابلس'],
  ]),
  ...createGroupings('maronite', 'other', [
    ['maronite-patriarchate', 'Maronite Patriarchate', 'البطريركية المارونية'],
  ]),
  ...createGroupings('latin', 'order', [
    ['capuchins', 'Capuchin Friars Minor', 'الرهبنة الكبوشية'],
    ['carmelites', 'Discalced Carmelites', 'الكرمليون الحفاة'],
    ['jesuits', 'Jesuits', 'الرهبانية اليسوعية'],
  ]),
  ...createGroupings('greek-orthodox', 'diocese', [
    ['greek-orthodox-beirut', 'Beirut', 'أبرشية بيروت'],
    ['greek-orthodox-mount-lebanon', 'Jbeil & Batroun', 'أبرشية جبيل والبترون'],
    ['greek-orthodox-zahle', 'Zahle & Baalbeck', 'أبرشية زحلة وبعلبك'],
  ]),
  ...createGroupings('melkite', 'diocese', [
    ['melkite-beirut', 'Beirut & Jbeil', 'أبرشية بيروت وجبيل'],
    ['melkite-saida', 'Saida & Deir El Qamar', 'أبرشية صيدا ودير القمر'],
    [
      'melkite-zahle',
      'Fourzol, Zahle & the Beqaa',
      'أبرشية الفرزل وزحلة والبقاع',
    ],
  ]),
  ...createGroupings('armenian-orthodox', 'other', [
    [
      'armenian-orthodox-cilicia',
      'Catholicosate of Cilicia',
      'كاثوليكوسية بيت كيليكيا',
    ],
  ]),
  ...createGroupings('armenian-catholic', 'other', [
    [
      'armenian-catholic-patriarchate',
      'Armenian Catholic Patriarchate',
      'بطريركية الأرمن الكاثوليك',
    ],
  ]),
  ...createGroupings('syriac-orthodox', 'diocese', [
    ['syriac-orthodox-beirut', 'Beirut', 'أبرشية بيروت'],
  ]),
  ...createGroupings('syriac-catholic', 'other', [
    [
      'syriac-catholic-patriarchate',
      'Syriac Catholic Patriarchate',
      'بطريركية السريان الكاثوليك',
    ],
  ]),
  ...createGroupings('chaldean', 'diocese', [
    ['chaldean-beirut', 'Beirut', 'أبرشية بيروت'],
  ]),
];
