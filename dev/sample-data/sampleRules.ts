import type {
  EventType,
  ScheduleRule,
  Season,
  ServiceLanguage,
} from '@naqous/domain';
import { chooseOption, hasTrait, type SampleChurch } from './sampleChurch';

export type SampleRule = Omit<ScheduleRule, 'id'>;

/** The others keep "Times not yet published". */
const TIMETABLE_SHARE = 0.92;
const SUNDAY = [7];
const SATURDAY = [6];
const MONDAY_TO_SATURDAY = [1, 2, 3, 4, 5, 6];
const EVERY_DAY = [...MONDAY_TO_SATURDAY, ...SUNDAY];
const SUMMER: Season = {
  start: { month: 7, day: 1 },
  end: { month: 8, day: 31 },
};
const MAY: Season = { start: { month: 5, day: 1 }, end: { month: 5, day: 31 } };
const LENT: Season = {
  start: { easterOffsetDays: -48 },
  end: { easterOffsetDays: -9 },
};

const SUNDAY_MASS_TIMES = [
  ['08:00', '10:00', '18:00'],
  ['07:30', '09:30', '11:00', '17:00'],
  ['09:00', '11:00'],
  ['08:30', '10:30', '19:00'],
  ['10:00'],
];
const EVENING_TIMES = [
  { rosary: '16:30', mass: '17:00' },
  { rosary: '17:00', mass: '17:30' },
  { rosary: '17:30', mass: '18:00' },
  { rosary: '18:00', mass: '18:30' },
  { rosary: '18:30', mass: '19:00' },
];

function getServiceLanguage({
  denominationCode,
}: SampleChurch): ServiceLanguage {
  if (denominationCode?.startsWith('armenian')) {
    return 'armenian';
  }
  return denominationCode?.startsWith('syriac') ? 'syriac' : 'arabic';
}

function createRule(
  church: SampleChurch,
  eventType: EventType,
  weekdays: number[],
  startTime: string,
  fields: Partial<SampleRule> = {},
): SampleRule {
  return {
    churchId: church.id,
    eventType,
    weekdays,
    startTime,
    durationMin: eventType === 'mass' ? 60 : 30,
    serviceLanguage: getServiceLanguage(church),
    overrideLevel: 'none',
    ...fields,
  };
}

function createOrthodoxRules(church: SampleChurch): SampleRule[] {
  return [
    createRule(church, 'other', SUNDAY, '08:30', {
      titleEn: 'Matins',
      titleAr: 'صلاة السحر',
      durationMin: 60,
    }),
    createRule(
      church,
      'mass',
      SUNDAY,
      chooseOption(church, 'sunday', ['09:30', '10:00']),
      {
        titleEn: 'Divine Liturgy',
        titleAr: 'القدّاس الإلهي',
        durationMin: 90,
      },
    ),
    createRule(
      church,
      'vespers',
      [3, 6],
      chooseOption(church, 'evening', ['17:00', '18:00']),
    ),
  ];
}

function createEvangelicalRules(church: SampleChurch): SampleRule[] {
  return [
    createRule(church, 'other', SUNDAY, '10:30', {
      titleEn: 'Sunday worship',
      titleAr: 'خدمة الأحد',
      durationMin: 75,
    }),
    createRule(church, 'other', [3], '19:00', {
      titleEn: 'Prayer meeting',
      titleAr: 'اجتماع صلاة',
      durationMin: 60,
    }),
  ];
}

function createCatholicRules(church: SampleChurch): SampleRule[] {
  const evening = chooseOption(church, 'evening', EVENING_TIMES);
  const morningTime = chooseOption(church, 'morning', [
    '06:30',
    '07:00',
    '07:30',
    '08:00',
  ]);
  const optionalRules: [topic: string, share: number, rule: SampleRule][] = [
    [
      'morning mass',
      0.6,
      createRule(church, 'mass', MONDAY_TO_SATURDAY, morningTime, {
        durationMin: 40,
      }),
    ],
    [
      'noon mass',
      0.15,
      createRule(church, 'mass', MONDAY_TO_SATURDAY, '12:00', {
        durationMin: 40,
      }),
    ],
    [
      'rosary',
      0.55,
      createRule(church, 'rosary', MONDAY_TO_SATURDAY, evening.rosary),
    ],
    [
      'adoration',
      0.35,
      createRule(church, 'adoration', [4], '20:00', { durationMin: 60 }),
    ],
    [
      'confession',
      0.4,
      createRule(church, 'confession', SATURDAY, '15:30', { durationMin: 60 }),
    ],
    ['vespers', 0.15, createRule(church, 'vespers', [2, 5], '20:00')],
    [
      'first friday',
      0.25,
      createRule(church, 'adoration', [5], '15:00', {
        weeksOfMonth: [1],
        titleEn: 'First Friday adoration',
        titleAr: 'سجود أول جمعة من الشهر',
      }),
    ],
    [
      'saint charbel',
      0.15,
      createRule(church, 'mass', EVERY_DAY, '13:00', {
        dayOfMonth: 22,
        titleEn: 'Mass of Saint Charbel',
        titleAr: 'قدّاس مار شربل',
      }),
    ],
    [
      'lent',
      0.5,
      createRule(church, 'other', [5], '21:00', {
        season: LENT,
        titleEn: 'Way of the Cross',
        titleAr: 'درب الصليب',
      }),
    ],
    [
      'may',
      0.3,
      createRule(church, 'rosary', EVERY_DAY, '21:30', {
        season: MAY,
        titleEn: 'Month of Mary',
        titleAr: 'الشهر المريمي',
      }),
    ],
    [
      'summer',
      0.25,
      createRule(church, 'mass', SUNDAY, '09:00', {
        season: SUMMER,
        overrideLevel: 'season',
        noteEn: 'Summer timetable',
        noteAr: 'الدوام الصيفي',
      }),
    ],
    [
      'french',
      church.groupingKind === 'order' ? 1 : 0.1,
      createRule(church, 'mass', SUNDAY, '12:15', {
        serviceLanguage: 'french',
      }),
    ],
    [
      'english',
      church.groupingKind === 'order' ? 0.6 : 0.05,
      createRule(church, 'mass', SUNDAY, '16:00', {
        serviceLanguage: 'english',
      }),
    ],
  ];
  return [
    ...chooseOption(church, 'sunday', SUNDAY_MASS_TIMES).map(startTime =>
      createRule(church, 'mass', SUNDAY, startTime),
    ),
    createRule(church, 'mass', MONDAY_TO_SATURDAY, evening.mass, {
      durationMin: 45,
    }),
    ...optionalRules
      .filter(([topic, share]) => hasTrait(church, topic, share))
      .map(([, , rule]) => rule),
  ];
}

/** Returns an invented timetable in the style of the church's denomination. */
export function createSampleRules(church: SampleChurch): SampleRule[] {
  if (!hasTrait(church, 'timetable', TIMETABLE_SHARE)) {
    return [];
  }
  if (church.denominationCode?.endsWith('orthodox')) {
    return createOrthodoxRules(church);
  }
  return church.denominationCode === 'evangelical'
    ? createEvangelicalRules(church)
    : createCatholicRules(church);
}
