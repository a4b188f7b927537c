export {
  findNextRuleDate,
  findOrphanedExceptions,
  LAST_WEEK_OF_MONTH,
  ruleOccursOn,
} from './recurrence.ts';
export * from './resolveDay.ts';
export * from './specialTimes.ts';
export type * from './types.ts';
