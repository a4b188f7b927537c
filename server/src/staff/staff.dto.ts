import { z } from 'zod';
import { staffRoleEnum, staffStatusEnum } from '../database/schema/index.js';
import { emailSchema, idSchema, versionSchema } from '../validation/fields.js';
import { integerField, uuidField } from '../validation/response-fields.js';

const assignmentSchema = z.object({
  role: z.enum(staffRoleEnum.enumValues),
  groupingIds: z.array(idSchema).transform(ids => [...new Set(ids)].sort()),
});

export const staffInvitationSchema = assignmentSchema
  .extend({ id: idSchema, email: emailSchema })
  .meta({ id: 'StaffInvitation' });
export type StaffInvitation = z.infer<typeof staffInvitationSchema>;

export const staffUpdateSchema = assignmentSchema
  .extend({ version: versionSchema })
  .meta({ id: 'StaffUpdate' });
export type StaffUpdate = z.infer<typeof staffUpdateSchema>;

export const staffUserSchema = z
  .object({
    id: uuidField,
    email: z.string(),
    role: z.enum(staffRoleEnum.enumValues),
    status: z.enum(staffStatusEnum.enumValues),
    groupingIds: z
      .array(uuidField)
      .describe('An admin has access to every grouping, whatever this holds.'),
    version: integerField,
  })
  .meta({ id: 'StaffUser' });
export type StaffUser = z.infer<typeof staffUserSchema>;
