import { findNextRuleDate, type Schedule } from '@naqous/domain';
import { getBeirutDate } from '../schedule/beirutTime';
import { findOccurrence, type PlanContext } from './planSlots';
import type { Reminder } from './reminder';

function hasDatesLeft(ruleId: string, schedule: Schedule, now: Date): boolean {
  const rule = schedule.rules.find(({ id }) => id === ruleId);
  const calendar = schedule.easterCalendar ?? 'western';
  return Boolean(rule && findNextRuleDate(rule, getBeirutDate(now), calendar));
}

/**
 * Staff often end or delete a rule and enter another for the same time. Returns
 * `reminder` attached to that rule, or `reminder` itself when nothing changes.
 */
export function followSuccessorRule(
  reminder: Reminder,
  schedule: Schedule,
  { previousSlots, now }: PlanContext,
): Reminder {
  const nextSlot = previousSlots.find(
    slot => slot.reminderId === reminder.id && slot.startMs > now.getTime(),
  );
  if (
    reminder.repeat === 'once' ||
    !nextSlot ||
    hasDatesLeft(reminder.entryId, schedule, now)
  ) {
    return reminder;
  }
  const occurrence = findOccurrence(
    reminder,
    schedule,
    nextSlot.date,
    nextSlot.startMs,
  );
  const successor = schedule.rules.find(
    rule => rule.id === occurrence?.ruleId && rule.overrideLevel !== 'feast',
  );
  return successor ? { ...reminder, entryId: successor.id } : reminder;
}
