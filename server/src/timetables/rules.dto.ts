import {
  EASTER_OFFSET_DAYS_RANGE,
  EVENT_TYPES,
  LAST_WEEK_OF_MONTH,
  MAX_LENGTHS,
  OVERRIDE_LEVELS,
  SERVICE_LANGUAGES,
} from '@naqous/domain';
import { z } from 'zod';
import {
  createOptionalTextSchema,
  dateSchema,
  durationMinSchema,
  idSchema,
  monthDaySchema,
  timeSchema,
  versionSchema,
} from '../validation/fields.js';
import {
  dateField,
  integerField,
  nullableTextField,
  timeField,
  uuidField,
} from '../validation/response-fields.js';

const WEEKS_OF_MONTH = [LAST_WEEK_OF_MONTH, 1, 2, 3, 4, 5];

const seasonBoundSchema = z.union([
  monthDaySchema,
  z.object({
    easterOffsetDays: z
      .int()
      .min(EASTER_OFFSET_DAYS_RANGE.min)
      .max(EASTER_OFFSET_DAYS_RANGE.max),
  }),
]);
const seasonSchema = z.object({
  start: seasonBoundSchema,
  end: seasonBoundSchema,
});

function toSortedSet(values: number[]): number[] {
  return [...new Set(values)].sort((first, second) => first - second);
}

export const ruleFieldsSchema = z
  .object({
    eventType: z.enum(EVENT_TYPES),
    titleEn: createOptionalTextSchema(MAX_LENGTHS.title),
    titleAr: createOptionalTextSchema(MAX_LENGTHS.title),
    weekdays: z
      .array(z.int().min(1).max(7))
      .min(1, 'weekdays_required')
      .transform(toSortedSet),
    startTime: timeSchema,
    durationMin: durationMinSchema,
    serviceLanguage: z.enum(SERVICE_LANGUAGES),
    validFrom: dateSchema.nullable().default(null),
    validUntil: dateSchema.nullable().default(null),
    weeksOfMonth: z
      .array(
        z
          .number()
          .refine(week => WEEKS_OF_MONTH.includes(week), 'out_of_range'),
      )
      .nullish()
      .transform(weeks => (weeks?.length ? toSortedSet(weeks) : null)),
    dayOfMonth: z.int().min(1).max(31).nullable().default(null),
    season: seasonSchema.nullable().default(null),
    noteEn: createOptionalTextSchema(MAX_LENGTHS.note),
    noteAr: createOptionalTextSchema(MAX_LENGTHS.note),
    overrideLevel: z.enum(OVERRIDE_LEVELS).default('none'),
  })
  .refine(
    ({ validFrom, validUntil }) =>
      !validFrom || !validUntil || validUntil >= validFrom,
    {
      path: ['validUntil'],
      message: 'end_before_start',
    },
  );

export const ruleCreateSchema = ruleFieldsSchema
  .safeExtend({ id: idSchema, churchId: idSchema })
  .meta({ id: 'RuleCreate' });
export type RuleCreate = z.infer<typeof ruleCreateSchema>;

export const ruleUpdateSchema = ruleFieldsSchema
  .safeExtend({
    version: versionSchema,
    deleteOrphanedExceptions: z
      .boolean()
      .default(false)
      .describe(
        'Confirms the deletion of exceptions whose date the edited rule no longer has.',
      ),
  })
  .meta({ id: 'RuleUpdate' });
export type RuleUpdate = z.infer<typeof ruleUpdateSchema>;

export const ruleSchema = z
  .object({
    id: uuidField,
    churchId: uuidField,
    eventType: z.enum(EVENT_TYPES),
    titleEn: nullableTextField,
    titleAr: nullableTextField,
    weekdays: z.array(integerField).describe('ISO weekdays; 1 is Monday.'),
    startTime: timeField,
    durationMin: integerField,
    serviceLanguage: z.enum(SERVICE_LANGUAGES),
    validFrom: dateField.nullable(),
    validUntil: dateField.nullable(),
    weeksOfMonth: z
      .array(integerField)
      .nullable()
      .describe('1 to 5, or -1 for the last.'),
    dayOfMonth: integerField.nullable(),
    season: seasonSchema.nullable(),
    noteEn: nullableTextField,
    noteAr: nullableTextField,
    overrideLevel: z.enum(OVERRIDE_LEVELS),
    version: integerField,
  })
  .meta({ id: 'Rule' });
