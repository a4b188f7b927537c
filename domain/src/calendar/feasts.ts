import {
  UNSPECIFIED_DENOMINATION_CODE,
  type EasterCalendar,
} from '../catalogue/enums.ts';
import { addDays, countDaysBetween, getCalendarDay } from './dates.ts';
import { getEasterDate } from './easter.ts';

export interface MonthDay {
  month: number;
  day: number;
}

/** The fields of a denomination that determine its feasts. */
export interface ChurchCalendar {
  code: string | null;
  easterCalendar: EasterCalendar;
  christmas: MonthDay;
}

export const EASTER_OFFSET_DAYS = {
  ashMonday: -48,
  ashWednesday: -46,
  palmSunday: -7,
  holyMonday: -6,
  holyTuesday: -5,
  holyWednesday: -4,
  holyThursday: -3,
  goodFriday: -2,
  holySaturday: -1,
  easter: 0,
  easterMonday: 1,
  ascension: 39,
  pentecost: 49,
};

const FIXED_DATES = {
  newYear: '01-01',
  epiphany: '01-06',
  presentation: '02-02',
  saintMaron: '02-09',
  saintJoseph: '03-19',
  annunciation: '03-25',
  saintsPeterAndPaul: '06-29',
  transfiguration: '08-06',
  assumption: '08-15',
  dormition: '08-15',
  nativityOfMary: '09-08',
  holyCross: '09-14',
  allSaints: '11-01',
  entranceOfMary: '11-21',
  immaculateConception: '12-08',
};

type MovableFeast = keyof typeof EASTER_OFFSET_DAYS;
type FixedFeast = keyof typeof FIXED_DATES;
export type FeastCode =
  MovableFeast | FixedFeast | 'christmasEve' | 'christmas';

export const MOVABLE_FEASTS = Object.keys(EASTER_OFFSET_DAYS) as MovableFeast[];

export const FEAST_CODES: readonly FeastCode[] = [
  ...MOVABLE_FEASTS,
  ...(Object.keys(FIXED_DATES) as FixedFeast[]),
  'christmasEve',
  'christmas',
];

interface FeastList {
  movable: MovableFeast[];
  fixed: FixedFeast[];
}

const COMMON_FEASTS: MovableFeast[] = [
  'palmSunday',
  'holyMonday',
  'holyTuesday',
  'holyWednesday',
  'holyThursday',
  'goodFriday',
  'holySaturday',
  'easter',
  'easterMonday',
  'pentecost',
];

const BYZANTINE_FEASTS: FeastList = {
  movable: ['ascension'],
  fixed: [
    'epiphany',
    'presentation',
    'annunciation',
    'transfiguration',
    'dormition',
    'nativityOfMary',
    'holyCross',
    'entranceOfMary',
  ],
};

const SYRIAC_FEASTS: FeastList = {
  movable: ['ascension'],
  fixed: ['epiphany', 'transfiguration', 'assumption', 'holyCross'],
};

const ASCENSION_ONLY: FeastList = { movable: ['ascension'], fixed: [] };

/** By `Denomination.code`. A feast whose date varies locally is omitted. */
const OWN_FEASTS: Partial<Record<string, FeastList>> = {
  maronite: {
    movable: ['ashMonday', 'ascension'],
    fixed: [
      'newYear',
      'epiphany',
      'saintMaron',
      'saintJoseph',
      'annunciation',
      'saintsPeterAndPaul',
      'transfiguration',
      'assumption',
      'holyCross',
      'allSaints',
      'immaculateConception',
    ],
  },
  latin: {
    movable: ['ashWednesday'],
    fixed: ['newYear', 'assumption', 'allSaints'],
  },
  'greek-orthodox': BYZANTINE_FEASTS,
  melkite: BYZANTINE_FEASTS,
  'syriac-orthodox': SYRIAC_FEASTS,
  'syriac-catholic': SYRIAC_FEASTS,
  chaldean: SYRIAC_FEASTS,
  'armenian-orthodox': ASCENSION_ONLY,
  'armenian-catholic': ASCENSION_ONLY,
  assyrian: ASCENSION_ONLY,
  'coptic-orthodox': ASCENSION_ONLY,
};

function isOnMonthDay(date: string, monthDay: MonthDay): boolean {
  const { month, day } = getCalendarDay(date);
  return month === monthDay.month && day === monthDay.day;
}

/** When two feasts coincide, the one that depends on Easter is returned. */
export function getFeast(
  date: string,
  calendar: ChurchCalendar,
): FeastCode | null {
  if (calendar.code === UNSPECIFIED_DENOMINATION_CODE) {
    return null;
  }
  if (isOnMonthDay(date, calendar.christmas)) {
    return 'christmas';
  }
  if (isOnMonthDay(addDays(date, 1), calendar.christmas)) {
    return 'christmasEve';
  }
  const own = calendar.code === null ? undefined : OWN_FEASTS[calendar.code];
  const { year } = getCalendarDay(date);
  const easter = getEasterDate(year, calendar.easterCalendar);
  const offsetDays = countDaysBetween(easter, date);
  return (
    [...COMMON_FEASTS, ...(own?.movable ?? [])].find(
      feast => EASTER_OFFSET_DAYS[feast] === offsetDays,
    ) ??
    own?.fixed.find(feast => date.endsWith(FIXED_DATES[feast])) ??
    null
  );
}
