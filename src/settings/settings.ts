import { EVENT_TYPES, type Coordinates, type EventType } from '@naqous/domain';
import { LANGUAGES, type Language } from '../i18n/language';
import { isRecord } from '../storage/isRecord';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
type Appearance = (typeof APPEARANCES)[number];

export const REMINDER_LEAD_MINUTES = [10, 15, 30, 45, 60, 120] as const;

interface AreaOverride extends Coordinates {
  name: string;
  nameAr: string | null;
}

export interface Settings {
  /** Null follows the phone's language. */
  language: Language | null;
  appearance: Appearance;
  /** Empty means every type. */
  defaultTypes: EventType[];
  areaOverride: AreaOverride | null;
  reminderLeadMin: number;
  /** The user has answered the explanation that precedes the system's location dialog. */
  hasAnsweredLocationPrompt: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  language: null,
  appearance: 'system',
  defaultTypes: [],
  areaOverride: null,
  reminderLeadMin: 30,
  hasAnsweredLocationPrompt: false,
};

/** Replaces each invalid field with its default and keeps the others. */
export function parseSettings(stored: unknown): Settings {
  if (!isRecord(stored)) {
    return DEFAULT_SETTINGS;
  }
  const storedTypes = Array.isArray(stored.defaultTypes)
    ? stored.defaultTypes
    : [];
  return {
    language: LANGUAGES.find(value => value === stored.language) ?? null,
    appearance:
      APPEARANCES.find(value => value === stored.appearance) ??
      DEFAULT_SETTINGS.appearance,
    defaultTypes: EVENT_TYPES.filter(type => storedTypes.includes(type)),
    areaOverride: parseAreaOverride(stored.areaOverride),
    reminderLeadMin:
      REMINDER_LEAD_MINUTES.find(value => value === stored.reminderLeadMin) ??
      DEFAULT_SETTINGS.reminderLeadMin,
    hasAnsweredLocationPrompt: stored.hasAnsweredLocationPrompt === true,
  };
}

function parseAreaOverride(stored: unknown): AreaOverride | null {
  if (
    !isRecord(stored) ||
    typeof stored.name !== 'string' ||
    typeof stored.lat !== 'number' ||
    typeof stored.lon !== 'number'
  ) {
    return null;
  }
  return {
    name: stored.name,
    nameAr: typeof stored.nameAr === 'string' ? stored.nameAr : null,
    lat: stored.lat,
    lon: stored.lon,
  };
}
