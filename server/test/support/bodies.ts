import { randomUUID } from 'node:crypto';

type Body = Record<string, unknown> & { id: string };

/** A Sunday, on which the default rule occurs. */
export const SUNDAY = '2027-01-17';

export function buildChurchBody(
  groupingId: string,
  overrides: object = {},
): Body {
  return {
    id: randomUUID(),
    groupingId,
    nameEn: 'Saint Elias',
    town: 'Saida',
    lat: 33.56,
    lon: 35.37,
    published: true,
    ...overrides,
  };
}

export function buildRuleBody(churchId: string, overrides: object = {}): Body {
  return {
    id: randomUUID(),
    churchId,
    eventType: 'mass',
    weekdays: [7],
    startTime: '10:00',
    durationMin: 60,
    serviceLanguage: 'arabic',
    ...overrides,
  };
}

export function buildEventBody(churchId: string, overrides: object = {}): Body {
  return {
    id: randomUUID(),
    churchId,
    eventType: 'mass',
    date: '2027-02-09',
    startTime: '18:00',
    durationMin: 60,
    ...overrides,
  };
}

export function buildExceptionBody(
  ruleId: string,
  overrides: object = {},
): Body {
  return {
    id: randomUUID(),
    ruleId,
    date: SUNDAY,
    action: 'cancel',
    ...overrides,
  };
}

export function buildClosureBody(
  churchId: string,
  overrides: object = {},
): Body {
  return {
    id: randomUUID(),
    churchId,
    startDate: '2027-08-01',
    endDate: '2027-08-31',
    ...overrides,
  };
}

export function buildReportBody(
  churchId: string,
  overrides: object = {},
): Body {
  return {
    id: randomUUID(),
    churchId,
    topic: 'time',
    message: 'Sunday mass is at 11.',
    ...overrides,
  };
}

export function buildDenominationBody(overrides: object = {}): Body {
  return {
    id: randomUUID(),
    nameEn: 'Latin',
    nameAr: 'اللاتين',
    easterCalendar: 'western',
    christmas: { month: 12, day: 25 },
    ...overrides,
  };
}

export function buildGroupingBody(
  denominationId: string,
  overrides: object = {},
): Body {
  return {
    id: randomUUID(),
    denominationId,
    kind: 'diocese',
    nameEn: 'Tyre',
    nameAr: 'أبرشية صور',
    ...overrides,
  };
}

export function buildInvitationBody(
  overrides: object = {},
): Body & { email: string } {
  return {
    id: randomUUID(),
    email: `${randomUUID()}@example.org`,
    role: 'editor',
    groupingIds: [],
    ...overrides,
  };
}
