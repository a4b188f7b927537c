import { EASTER_CALENDARS, GROUPING_KINDS, MAX_LENGTHS } from '@naqous/domain';
import { z } from 'zod';
import {
  createTextSchema,
  idSchema,
  monthDaySchema,
  versionSchema,
} from '../validation/fields.js';
import {
  integerField,
  nullableTextField,
  uuidField,
} from '../validation/response-fields.js';

const nameSchema = createTextSchema(MAX_LENGTHS.name).min(1);

const denominationFieldsSchema = z.object({
  nameEn: nameSchema,
  nameAr: nameSchema,
  easterCalendar: z.enum(EASTER_CALENDARS),
  christmas: monthDaySchema,
});

export const denominationCreateSchema = denominationFieldsSchema
  .extend({ id: idSchema })
  .meta({ id: 'DenominationCreate' });
export type DenominationCreate = z.infer<typeof denominationCreateSchema>;

export const denominationUpdateSchema = denominationFieldsSchema
  .extend({ version: versionSchema })
  .meta({ id: 'DenominationUpdate' });
export type DenominationUpdate = z.infer<typeof denominationUpdateSchema>;

export const denominationSchema = z
  .object({
    id: uuidField,
    code: nullableTextField.describe('Stable key of a seeded denomination.'),
    nameEn: z.string(),
    nameAr: z.string(),
    easterCalendar: z.enum(EASTER_CALENDARS),
    christmas: monthDaySchema,
    version: integerField,
  })
  .meta({ id: 'Denomination' });
export type Denomination = z.infer<typeof denominationSchema>;

const groupingFieldsSchema = z.object({
  kind: z.enum(GROUPING_KINDS),
  nameEn: nameSchema,
  nameAr: nameSchema,
  denominationId: idSchema,
});

export const groupingCreateSchema = groupingFieldsSchema
  .extend({ id: idSchema })
  .meta({ id: 'GroupingCreate' });
export type GroupingCreate = z.infer<typeof groupingCreateSchema>;

export const groupingUpdateSchema = groupingFieldsSchema
  .extend({ version: versionSchema })
  .meta({ id: 'GroupingUpdate' });
export type GroupingUpdate = z.infer<typeof groupingUpdateSchema>;

export const groupingSchema = z
  .object({
    id: uuidField,
    kind: z.enum(GROUPING_KINDS),
    nameEn: z.string(),
    nameAr: z.string(),
    denominationId: uuidField,
    isUnassigned: z
      .boolean()
      .describe('Holds imported churches; never presented as a diocese.'),
    version: integerField,
  })
  .meta({ id: 'Grouping' });
export type Grouping = z.infer<typeof groupingSchema>;
