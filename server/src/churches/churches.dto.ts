import { MAX_LENGTHS, POSITION_ACCURACIES } from '@naqous/domain';
import { z } from 'zod';
import { closureSchema } from '../timetables/closures.dto.js';
import { eventSchema } from '../timetables/events.dto.js';
import { exceptionSchema } from '../timetables/exceptions.dto.js';
import { ruleSchema } from '../timetables/rules.dto.js';
import {
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
  latSchema,
  lonSchema,
  optionalEmailSchema,
  optionalPhoneSchema,
  optionalWebsiteSchema,
  versionSchema,
} from '../validation/fields.js';
import {
  instantField,
  integerField,
  nullableTextField,
  uuidField,
} from '../validation/response-fields.js';

/** The fields by which a church is told from its neighbours. */
export const churchIdentitySchema = z
  .object({
    nameEn: createOptionalTextSchema(MAX_LENGTHS.name),
    nameAr: createOptionalTextSchema(MAX_LENGTHS.name),
    lat: latSchema,
    lon: lonSchema,
    positionAccuracy: z
      .enum(POSITION_ACCURACIES)
      .optional()
      .describe('When omitted, a new or changed position is exact.'),
    town: createTextSchema(MAX_LENGTHS.town).default(''),
    townAr: createOptionalTextSchema(MAX_LENGTHS.town),
  })
  .refine(({ nameEn, nameAr }) => nameEn !== null || nameAr !== null, {
    path: ['nameEn'],
    message: 'name_required',
  });

export const churchFieldsSchema = churchIdentitySchema.safeExtend({
  groupingId: idSchema,
  addressText: createTextSchema(MAX_LENGTHS.address).default(''),
  phone: optionalPhoneSchema,
  whatsapp: optionalPhoneSchema,
  email: optionalEmailSchema,
  website: optionalWebsiteSchema,
  published: z.boolean(),
});

export const churchCreateSchema = churchFieldsSchema
  .safeExtend({ id: idSchema })
  .meta({ id: 'ChurchCreate' });
export type ChurchCreate = z.infer<typeof churchCreateSchema>;

export const churchUpdateSchema = churchFieldsSchema
  .safeExtend({ version: versionSchema })
  .meta({ id: 'ChurchUpdate' });
export type ChurchUpdate = z.infer<typeof churchUpdateSchema>;

export const hiddenUpdateSchema = z
  .object({ hidden: z.boolean() })
  .meta({ id: 'HiddenUpdate' });
export type HiddenUpdate = z.infer<typeof hiddenUpdateSchema>;

export const churchSchema = z
  .object({
    id: uuidField,
    nameEn: nullableTextField,
    nameAr: nullableTextField,
    groupingId: uuidField,
    lat: z.number(),
    lon: z.number(),
    positionAccuracy: z.enum(POSITION_ACCURACIES),
    addressText: z.string(),
    town: z.string(),
    townAr: nullableTextField,
    phone: nullableTextField,
    whatsapp: nullableTextField,
    email: nullableTextField,
    website: nullableTextField,
    timesConfirmedAt: instantField.nullable(),
    updatedAt: instantField,
    rules: z.array(ruleSchema),
    events: z.array(eventSchema),
    exceptions: z.array(exceptionSchema),
    closures: z.array(closureSchema),
  })
  .meta({ id: 'Church' });
export type Church = z.infer<typeof churchSchema>;

export const staffChurchSchema = churchSchema
  .extend({
    published: z.boolean(),
    hidden: z.boolean(),
    version: integerField,
    sourceUrl: nullableTextField,
  })
  .meta({ id: 'StaffChurch' });
export type StaffChurch = z.infer<typeof staffChurchSchema>;
