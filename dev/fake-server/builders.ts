import type { Church, Rule } from '../../src/api/types';
import { POSITIONS } from '../stand-ins/location';

type RuleInput = Partial<Rule>;

export type ChurchInput = Partial<Omit<Church, 'rules'>> & {
  id: string;
  rules?: RuleInput[];
};

/** Defaults to a Sunday 10:00 mass. */
export function buildRule(input: RuleInput): Rule {
  return {
    id: 'rule',
    churchId: 'church',
    eventType: 'mass',
    titleEn: null,
    titleAr: null,
    weekdays: [7],
    startTime: '10:00',
    durationMin: 60,
    serviceLanguage: 'arabic',
    validFrom: null,
    validUntil: null,
    weeksOfMonth: null,
    dayOfMonth: null,
    season: null,
    noteEn: null,
    noteAr: null,
    overrideLevel: 'none',
    version: 1,
    ...input,
  };
}

/**
 * Defaults to a church at Jounieh with no schedule and no contacts. Its rules
 * get the ids `<id>-rule-1`, `<id>-rule-2` and so on.
 */
export function buildChurch({ rules = [], ...input }: ChurchInput): Church {
  return {
    nameEn: input.id,
    nameAr: null,
    groupingId: 'jounieh',
    ...POSITIONS.jounieh,
    positionAccuracy: 'exact',
    addressText: '',
    town: 'Jounieh',
    townAr: 'جونية',
    phone: null,
    whatsapp: null,
    email: null,
    website: null,
    timesConfirmedAt: rules.length > 0 ? '2027-05-30T09:00:00.000Z' : null,
    updatedAt: '2027-05-30T09:00:00.000Z',
    events: [],
    exceptions: [],
    closures: [],
    ...input,
    rules: rules.map((rule, index) =>
      buildRule({
        id: `${input.id}-rule-${index + 1}`,
        churchId: input.id,
        ...rule,
      }),
    ),
  };
}
