import { z } from 'zod';
import {
  integerField,
  nullableTextField,
} from '../validation/response-fields.js';
import { SHEET_LANGUAGES } from './columns.js';
import { ISSUE_MESSAGES, type IssueCode } from './issues.js';

const languageSchema = z.enum(SHEET_LANGUAGES).default('en');

export const fileQuerySchema = z.object({
  format: z.enum(['xlsx', 'csv']).default('xlsx'),
  language: languageSchema,
});
export type FileQuery = z.infer<typeof fileQuerySchema>;

export const spreadsheetFileSchema = z
  .object({ name: z.string(), mimeType: z.string(), base64: z.string() })
  .meta({ id: 'SpreadsheetFile' });
export type SpreadsheetFile = z.infer<typeof spreadsheetFileSchema>;

export const importRequestSchema = z
  .object({
    base64: z.string().describe('A UTF-8 CSV file or an .xlsx file.'),
    dryRun: z.boolean(),
    language: languageSchema.describe(
      'Of the report; the file can be in either.',
    ),
  })
  .meta({ id: 'ImportRequest' });
export type ImportRequest = z.infer<typeof importRequestSchema>;

const issueSchema = z
  .object({
    code: z.enum(Object.keys(ISSUE_MESSAGES) as IssueCode[]),
    row: integerField.nullable(),
    column: nullableTextField,
    columnLetter: nullableTextField,
    value: nullableTextField,
    detail: nullableTextField.describe("A parameter of the code's message."),
  })
  .meta({ id: 'ImportIssue' });

const actionField = z.enum(['create', 'update']);
const fieldChangeSchema = z
  .object({ column: z.string(), before: z.string(), after: z.string() })
  .meta({ id: 'ImportFieldChange' });
export type FieldChange = z.infer<typeof fieldChangeSchema>;

const churchChangeSchema = z
  .object({
    action: actionField,
    row: integerField,
    nameEn: nullableTextField,
    nameAr: nullableTextField,
    town: z.string(),
    townAr: nullableTextField,
    changes: z.array(fieldChangeSchema),
    rules: z.array(
      z.object({
        action: actionField,
        row: integerField,
        description: z.string(),
        changes: z.array(fieldChangeSchema),
      }),
    ),
  })
  .meta({ id: 'ImportChurchChange' });
export type ChurchChange = z.infer<typeof churchChangeSchema>;

export const importReportSchema = z
  .object({
    isApplied: z
      .boolean()
      .describe('False for a dry run and for a file with errors.'),
    createdChurchCount: integerField,
    createdDraftCount: integerField,
    updatedChurchCount: integerField,
    unchangedChurchCount: integerField,
    createdRuleCount: integerField,
    updatedRuleCount: integerField,
    churches: z
      .array(churchChangeSchema)
      .describe('What would be created or changed; empty once applied.'),
    errorCount: integerField,
    errors: z.array(issueSchema),
    warningCount: integerField,
    warnings: z.array(issueSchema),
  })
  .meta({
    id: 'ImportReport',
    description: 'Each list holds at most its first 500 entries.',
  });
export type ImportReport = z.infer<typeof importReportSchema>;
