import type { Schemas } from '../../src/api/types';
import { buildRule } from './builders';

export function buildImportIssue(
  input: Partial<Schemas['ImportIssue']> = {},
): Schemas['ImportIssue'] {
  return {
    code: 'outside_lebanon',
    row: 58,
    column: 'Latitude',
    columnLetter: 'L',
    value: '40',
    detail: null,
    ...input,
  };
}

/** Defaults to the dry run of a valid file. */
export function buildImportReport(
  input: Partial<Schemas['ImportReport']> = {},
): Schemas['ImportReport'] {
  return {
    isApplied: false,
    createdChurchCount: 1,
    createdDraftCount: 1,
    updatedChurchCount: 1,
    unchangedChurchCount: 12,
    createdRuleCount: 1,
    updatedRuleCount: 0,
    churches: [
      {
        action: 'create',
        row: 2,
        nameEn: 'Saint Rita',
        nameAr: 'القديسة ريتا',
        town: 'Sarba',
        townAr: 'صربا',
        changes: [],
        rules: [
          {
            action: 'create',
            row: 2,
            description: 'Mass · Sun · 10:00 am',
            changes: [],
          },
        ],
      },
      {
        action: 'update',
        row: 3,
        nameEn: 'Saint George',
        nameAr: 'مار جرجس',
        town: 'Sarba',
        townAr: 'صربا',
        changes: [
          { column: 'Phone', before: '+9619000001', after: '+9619000002' },
        ],
        rules: [],
      },
    ],
    errorCount: input.errors?.length ?? 0,
    errors: [],
    warningCount: input.warnings?.length ?? 0,
    warnings: [],
    ...input,
  };
}

/** Defaults to a replacement that deletes one time. */
export function buildCopyPreview(
  input: Partial<Schemas['TimetableCopyPreview']> = {},
): Schemas['TimetableCopyPreview'] {
  return {
    digest: 'first-digest',
    changedChurchCount: 1,
    addedRuleCount: 3,
    deletedRuleCount: 1,
    deletedExceptionCount: 2,
    deletionChurchCount: 1,
    deletions: [
      {
        churchId: 'saint-elias-saida',
        rules: [buildRule({ weekdays: [6], startTime: '17:00' })],
      },
    ],
    ...input,
  };
}
