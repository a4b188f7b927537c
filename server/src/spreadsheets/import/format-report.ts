import { type Issue, ISSUE_MESSAGES } from '../issues.js';
import type {
  ChurchChange,
  FieldChange,
  ImportReport,
} from '../spreadsheets.dto.js';

export function formatIssue({
  code,
  row,
  column,
  columnLetter,
  value,
  detail,
}: Issue): string {
  const location = [
    row === null ? 'File' : `Row ${row}`,
    columnLetter ? `column ${columnLetter}` : null,
    column,
    value === null ? null : `value ${JSON.stringify(value)}`,
  ];
  return `${location.filter(Boolean).join(', ')}: ${ISSUE_MESSAGES[code].replace('{detail}', () => detail ?? '')}`;
}

function formatChanges(changes: FieldChange[], indent: string): string[] {
  return changes.map(
    ({ column, before, after }) =>
      `${indent}${column}: ${JSON.stringify(before)} -> ${JSON.stringify(after)}`,
  );
}

function formatChurch({
  action,
  row,
  nameEn,
  nameAr,
  changes,
  rules,
}: ChurchChange): string[] {
  return [
    `Row ${row}: ${action} ${nameEn ?? nameAr}`,
    ...formatChanges(changes, '  '),
    ...rules.flatMap(rule => [
      `  Row ${rule.row}: ${rule.action} ${rule.description}`,
      ...formatChanges(rule.changes, '    '),
    ]),
  ];
}

/** Words a report without errors for the CLI. A dry run also lists each change. */
export function formatReport(report: ImportReport): string {
  return [
    ...report.churches.flatMap(formatChurch),
    ...report.warnings.map(warning => `Warning: ${formatIssue(warning)}`),
    `Churches: ${report.createdChurchCount} new (${report.createdDraftCount} as drafts), ${report.updatedChurchCount} changed, ${report.unchangedChurchCount} unchanged`,
    `Times: ${report.createdRuleCount} new, ${report.updatedRuleCount} changed`,
    ...(report.isApplied ? [] : ['Dry run: nothing was written.']),
  ].join('\n');
}
