import { FEAST_CODES } from '@naqous/domain';
import { z } from 'zod';
import {
  churchIdentitySchema,
  staffChurchSchema,
} from '../churches/churches.dto.js';
import { dateSchema, idSchema } from '../validation/fields.js';
import {
  dateField,
  integerField,
  uuidField,
} from '../validation/response-fields.js';

const churchReferenceSchema = staffChurchSchema.pick({
  id: true,
  nameEn: true,
  nameAr: true,
  groupingId: true,
  lat: true,
  lon: true,
  positionAccuracy: true,
  town: true,
  townAr: true,
});
export type ChurchReference = z.infer<typeof churchReferenceSchema>;

export const churchSummarySchema = churchReferenceSchema
  .extend({
    ...staffChurchSchema.pick({
      published: true,
      hidden: true,
      version: true,
      timesConfirmedAt: true,
      updatedAt: true,
    }).shape,
    hasTimes: z
      .boolean()
      .describe('Has a rule that has not ended, or an event today or later.'),
    openReportCount: integerField,
  })
  .meta({ id: 'StaffChurchSummary' });
export type ChurchSummary = z.infer<typeof churchSummarySchema>;

export const duplicateCheckSchema = churchIdentitySchema
  .safeExtend({ id: idSchema.optional().describe('The church being edited.') })
  .meta({ id: 'DuplicateCheck' });
export type DuplicateCheck = z.infer<typeof duplicateCheckSchema>;

export const duplicateSchema = churchReferenceSchema
  .extend({ distanceM: integerField })
  .meta({ id: 'DuplicateChurch' });
export type Duplicate = z.infer<typeof duplicateSchema>;

export const feastGapsQuerySchema = z.object({
  from: dateSchema.optional().describe('The first day; today by default.'),
});
export type FeastGapsQuery = z.infer<typeof feastGapsQuerySchema>;

export const feastGapSchema = z
  .object({
    date: dateField,
    feast: z.enum(FEAST_CODES),
    churchIds: z.array(uuidField),
  })
  .meta({ id: 'FeastGap' });
export type FeastGap = z.infer<typeof feastGapSchema>;
