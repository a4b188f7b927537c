import { formatCell, toRuleValues } from '../cells/column-codecs.js';
import type { SheetLanguage } from '../columns.js';
import type { Issue } from '../issues.js';
import type { ChurchChange, ImportReport } from '../spreadsheets.dto.js';
import type { PlannedChurch } from './plan-import.js';
import type { RulePlan } from './plan-rules.js';

interface ReportInput {
  plans: PlannedChurch[];
  errors: Issue[];
  warnings: Issue[];
  isApplied: boolean;
}

export interface ReportOptions {
  language: SheetLanguage;
  /** The length at which each list is cut; the counts stay complete. */
  maxListLength: number;
}

function describeRule({ fields }: RulePlan, language: SheetLanguage): string {
  const values = toRuleValues(fields);
  const joinCells = (columns: (keyof typeof values)[], separator: string) =>
    columns
      .map(column => formatCell(column, values[column], language))
      .filter(Boolean)
      .join(separator);
  return [
    joinCells(
      ['eventType', 'weekdays', 'startTime', 'weeksOfMonth', 'dayOfMonth'],
      ' · ',
    ),
    joinCells(['seasonStart', 'seasonEnd'], ' – '),
    joinCells(['validFrom', 'validUntil'], ' – '),
  ]
    .filter(Boolean)
    .join(' · ');
}

function describeChurch(
  { action, row, fields, changes, rules }: PlannedChurch,
  language: SheetLanguage,
): ChurchChange {
  const { nameEn, nameAr, town, townAr } = fields;
  return {
    action: action === 'create' ? 'create' : 'update',
    row: row.number,
    nameEn,
    nameAr,
    town,
    townAr,
    changes,
    rules: rules.map(rule => ({
      action: rule.action,
      row: rule.row,
      description: describeRule(rule, language),
      changes: rule.changes,
    })),
  };
}

export function createImportReport(
  { plans, errors, warnings, isApplied }: ReportInput,
  { language, maxListLength }: ReportOptions,
): ImportReport {
  const changedPlans = plans.filter(
    plan => plan.action !== 'none' || plan.rules.length > 0,
  );
  const newChurches = plans.filter(plan => plan.action === 'create');
  const rulePlans = plans.flatMap(plan => plan.rules);
  const createdRuleCount = rulePlans.filter(
    rule => rule.action === 'create',
  ).length;
  const listFirstIssues = (issues: Issue[]) =>
    issues
      .toSorted((first, second) => (first.row ?? 0) - (second.row ?? 0))
      .slice(0, maxListLength);
  return {
    isApplied,
    createdChurchCount: newChurches.length,
    createdDraftCount: newChurches.filter(plan => !plan.fields.published)
      .length,
    updatedChurchCount: changedPlans.length - newChurches.length,
    unchangedChurchCount: plans.length - changedPlans.length,
    createdRuleCount,
    updatedRuleCount: rulePlans.length - createdRuleCount,
    churches: (isApplied ? [] : changedPlans)
      .slice(0, maxListLength)
      .map(plan => describeChurch(plan, language)),
    errorCount: errors.length,
    errors: listFirstIssues(errors),
    warningCount: warnings.length,
    warnings: listFirstIssues(warnings),
  };
}

/** The report of a file whose rows could not be read. */
export function createFailureReport(issue: Issue): ImportReport {
  return createImportReport(
    { plans: [], errors: [issue], warnings: [], isApplied: false },
    { language: 'en', maxListLength: 1 },
  );
}
