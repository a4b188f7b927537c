export const EVENT_TYPES = [
  'mass',
  'rosary',
  'vespers',
  'adoration',
  'confession',
  'other',
] as const;
export type EventType = (typeof EVENT_TYPES)[number];

export const SERVICE_LANGUAGES = [
  'arabic',
  'syriac',
  'french',
  'english',
  'armenian',
  'mixed',
] as const;
export type ServiceLanguage = (typeof SERVICE_LANGUAGES)[number];

export const OVERRIDE_LEVELS = ['none', 'season', 'feast'] as const;
export type OverrideLevel = (typeof OVERRIDE_LEVELS)[number];

export const EXCEPTION_ACTIONS = ['cancel', 'move'] as const;
export type ExceptionAction = (typeof EXCEPTION_ACTIONS)[number];

export const EASTER_CALENDARS = ['western', 'julian'] as const;
export type EasterCalendar = (typeof EASTER_CALENDARS)[number];

export const GROUPING_KINDS = ['diocese', 'order', 'other'] as const;
export type GroupingKind = (typeof GROUPING_KINDS)[number];

export const POSITION_ACCURACIES = ['exact', 'approximate'] as const;
export type PositionAccuracy = (typeof POSITION_ACCURACIES)[number];

export const REPORT_TOPICS = ['time', 'position', 'contact'] as const;
export type ReportTopic = (typeof REPORT_TOPICS)[number];

/** `Denomination.code` of imported churches whose source names no denomination. */
export const UNSPECIFIED_DENOMINATION_CODE = 'unspecified';
