import {
  DEFAULT_DURATIONS_MIN,
  toWesternDigits,
  type EventType,
  type OverrideLevel,
  type ServiceLanguage,
} from '@naqous/domain';

/** The values that the rule form and the event form share. */
export interface ServiceValues {
  eventType: EventType;
  titleEn: string;
  titleAr: string;
  serviceLanguage: ServiceLanguage | null;
  /** Empty until chosen: a prefilled time could be saved by mistake. */
  startTime: string;
  durationMin: string;
  overrideLevel: OverrideLevel;
}

export function toOptionalText(text: string): string | null {
  return text.trim() || null;
}

export function parseDurationMin(text: string): number {
  return Number(toWesternDigits(text));
}

interface ServiceRecord extends Pick<
  ServiceValues,
  'eventType' | 'serviceLanguage' | 'startTime' | 'overrideLevel'
> {
  titleEn: string | null;
  titleAr: string | null;
  durationMin: number;
}

export function toServiceValues(record?: ServiceRecord): ServiceValues {
  return {
    eventType: record?.eventType ?? 'mass',
    titleEn: record?.titleEn ?? '',
    titleAr: record?.titleAr ?? '',
    serviceLanguage: record ? record.serviceLanguage : 'arabic',
    startTime: record?.startTime ?? '',
    durationMin: String(record?.durationMin ?? DEFAULT_DURATIONS_MIN.mass),
    overrideLevel: record?.overrideLevel ?? 'none',
  };
}

export function toServiceFields(values: ServiceValues): ServiceRecord {
  return {
    eventType: values.eventType,
    titleEn: toOptionalText(values.titleEn),
    titleAr: toOptionalText(values.titleAr),
    serviceLanguage: values.serviceLanguage,
    startTime: values.startTime,
    durationMin: parseDurationMin(values.durationMin),
    overrideLevel: values.overrideLevel,
  };
}
