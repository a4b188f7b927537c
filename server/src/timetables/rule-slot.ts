import type { SeasonBound } from '@naqous/domain';
import type { z } from 'zod';
import type { ruleFieldsSchema } from './rules.dto.js';

export type RuleFields = z.infer<typeof ruleFieldsSchema>;

function getBoundKey(
  bound: SeasonBound | undefined,
): string | number | undefined {
  return (
    bound &&
    ('month' in bound ? `${bound.month}-${bound.day}` : bound.easterOffsetDays)
  );
}

/** Rules with equal keys put the same type of service on the same dates at the same time. */
export function getRuleSlotKey(rule: RuleFields): string {
  return [
    rule.eventType,
    rule.weekdays,
    rule.startTime,
    rule.weeksOfMonth,
    rule.dayOfMonth,
    getBoundKey(rule.season?.start),
    getBoundKey(rule.season?.end),
    rule.validFrom,
    rule.validUntil,
  ].join('|');
}
