import { z } from 'zod';
import { ruleSchema } from '../timetables/rules.dto.js';
import { idSchema } from '../validation/fields.js';
import { integerField, uuidField } from '../validation/response-fields.js';

const MAX_CHURCH_COUNT = 30_000;

const selectionSchema = z.object({
  churchIds: z.array(idSchema).min(1).max(MAX_CHURCH_COUNT),
});

export const groupingAssignmentSchema = selectionSchema
  .extend({ groupingId: idSchema })
  .meta({ id: 'GroupingAssignment' });
export type GroupingAssignment = z.infer<typeof groupingAssignmentSchema>;

export const publicationSchema = selectionSchema
  .extend({ published: z.boolean() })
  .meta({ id: 'Publication' });
export type Publication = z.infer<typeof publicationSchema>;

export const timetableCopySchema = selectionSchema
  .extend({ sourceChurchId: idSchema, mode: z.enum(['add', 'replace']) })
  .meta({ id: 'TimetableCopy' });
export type TimetableCopy = z.infer<typeof timetableCopySchema>;

export const confirmedCopySchema = timetableCopySchema
  .extend({
    digest: z
      .string()
      .describe(
        'From the preview. The copy gets 409 if its effect is no longer the previewed one.',
      ),
  })
  .meta({ id: 'ConfirmedTimetableCopy' });
export type ConfirmedCopy = z.infer<typeof confirmedCopySchema>;

export const copyPreviewSchema = z
  .object({
    digest: z.string(),
    changedChurchCount: integerField,
    addedRuleCount: integerField,
    deletedRuleCount: integerField,
    deletedExceptionCount: integerField,
    deletionChurchCount: integerField,
    deletions: z
      .array(z.object({ churchId: uuidField, rules: z.array(ruleSchema) }))
      .describe('The first 100 churches that lose a rule.'),
  })
  .meta({ id: 'TimetableCopyPreview' });
export type CopyPreview = z.infer<typeof copyPreviewSchema>;

export const bulkResultSchema = z
  .object({ changedChurchCount: integerField })
  .meta({ id: 'BulkResult' });
export type BulkResult = z.infer<typeof bulkResultSchema>;
