import { createHash } from 'node:crypto';
import type {
  ChurchRow,
  ExceptionRow,
  RuleRow,
} from '../database/schema/index.js';
import { getRuleSlotKey } from '../timetables/rule-slot.js';
import type { Timetable } from '../timetables/timetables.repository.js';
import type { CopyPreview, TimetableCopy } from './bulk.dto.js';

const MAX_PREVIEW_CHURCH_COUNT = 100;

/** What a copy does to one church. */
export interface ChurchCopyPlan {
  church: ChurchRow;
  /** Rules of the source church. */
  addedRules: RuleRow[];
  deletedRules: RuleRow[];
  deletedExceptions: ExceptionRow[];
}

function getRuleContentKey(rule: RuleRow): string {
  const {
    titleEn,
    titleAr,
    durationMin,
    serviceLanguage,
    noteEn,
    noteAr,
    overrideLevel,
  } = rule;
  return JSON.stringify([
    getRuleSlotKey(rule),
    titleEn,
    titleAr,
    durationMin,
    serviceLanguage,
    noteEn,
    noteAr,
    overrideLevel,
  ]);
}

/**
 * Plans only the difference, so a repeated copy does nothing, and a rule that
 * already equals one of the source keeps its exceptions.
 */
export function planCopy(
  sourceRules: RuleRow[],
  targets: (ChurchRow & Timetable)[],
  mode: TimetableCopy['mode'],
): ChurchCopyPlan[] {
  const getKey = mode === 'replace' ? getRuleContentKey : getRuleSlotKey;
  const sourceKeys = sourceRules.map(getKey);
  return targets
    .map(church => {
      const targetKeys = church.rules.map(getKey);
      const deletedRules =
        mode === 'replace'
          ? church.rules.filter(
              (_rule, index) => !sourceKeys.includes(targetKeys[index]),
            )
          : [];
      return {
        church,
        addedRules: sourceRules.filter(
          (_rule, index) => !targetKeys.includes(sourceKeys[index]),
        ),
        deletedRules,
        deletedExceptions: church.exceptions.filter(exception =>
          deletedRules.some(rule => rule.id === exception.ruleId),
        ),
      };
    })
    .filter(plan => plan.addedRules.length + plan.deletedRules.length > 0);
}

/** Changes whenever a record that the copy reads or deletes does. */
export function getPlanDigest(plans: ChurchCopyPlan[]): string {
  const hash = createHash('sha256');
  for (const { church, addedRules, deletedRules, deletedExceptions } of plans) {
    const records = [...addedRules, ...deletedRules, ...deletedExceptions];
    hash.update(
      JSON.stringify([
        church.id,
        records.map(({ id, version }) => [id, version]),
      ]),
    );
  }
  return hash.digest('hex');
}

export function createCopyPreview(plans: ChurchCopyPlan[]): CopyPreview {
  const deletingPlans = plans.filter(plan => plan.deletedRules.length > 0);
  return {
    digest: getPlanDigest(plans),
    changedChurchCount: plans.length,
    addedRuleCount: plans.flatMap(plan => plan.addedRules).length,
    deletedRuleCount: plans.flatMap(plan => plan.deletedRules).length,
    deletedExceptionCount: plans.flatMap(plan => plan.deletedExceptions).length,
    deletionChurchCount: deletingPlans.length,
    deletions: deletingPlans
      .slice(0, MAX_PREVIEW_CHURCH_COUNT)
      .map(plan => ({ churchId: plan.church.id, rules: plan.deletedRules })),
  };
}
