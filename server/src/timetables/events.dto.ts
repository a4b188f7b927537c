import {
  EVENT_TYPES,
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
  timeSchema,
  versionSchema,
} from '../validation/fields.js';
import {
  dateField,
  instantField,
  integerField,
  nullableTextField,
  timeField,
  uuidField,
} from '../validation/response-fields.js';

const eventFieldsSchema = z.object({
  eventType: z.enum(EVENT_TYPES),
  titleEn: createOptionalTextSchema(MAX_LENGTHS.title),
  titleAr: createOptionalTextSchema(MAX_LENGTHS.title),
  serviceLanguage: z.enum(SERVICE_LANGUAGES).nullable().default(null),
  date: dateSchema,
  startTime: timeSchema,
  durationMin: durationMinSchema,
  note: createOptionalTextSchema(MAX_LENGTHS.note),
  overrideLevel: z.enum(OVERRIDE_LEVELS).default('none'),
});

export const eventCreateSchema = eventFieldsSchema
  .extend({ id: idSchema, churchId: idSchema })
  .meta({ id: 'EventCreate' });
export type EventCreate = z.infer<typeof eventCreateSchema>;

export const eventUpdateSchema = eventFieldsSchema
  .extend({ version: versionSchema })
  .meta({ id: 'EventUpdate' });
export type EventUpdate = z.infer<typeof eventUpdateSchema>;

export const eventSchema = z
  .object({
    id: uuidField,
    churchId: uuidField,
    eventType: z.enum(EVENT_TYPES),
    titleEn: nullableTextField,
    titleAr: nullableTextField,
    serviceLanguage: z.enum(SERVICE_LANGUAGES).nullable(),
    startAt: instantField.describe('Derived from date and startTime.'),
    date: dateField,
    startTime: timeField,
    durationMin: integerField,
    note: nullableTextField,
    overrideLevel: z.enum(OVERRIDE_LEVELS),
    version: integerField,
  })
  .meta({ id: 'OneOffEvent' });
