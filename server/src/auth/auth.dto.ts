import { SIGN_IN_CODE_LENGTH, toWesternDigits } from '@naqous/domain';
import { z } from 'zod';
import { staffUserSchema } from '../staff/staff.dto.js';
import { emailSchema } from '../validation/fields.js';
import { instantField } from '../validation/response-fields.js';

const CODE_PATTERN = new RegExp(`^[0-9]{${SIGN_IN_CODE_LENGTH}}$`);

export const codeRequestSchema = z
  .object({ email: emailSchema })
  .meta({ id: 'CodeRequest' });
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const codeVerificationSchema = z
  .object({
    email: emailSchema,
    code: z.string().trim().overwrite(toWesternDigits).regex(CODE_PATTERN),
  })
  .meta({ id: 'CodeVerification' });
export type CodeVerification = z.infer<typeof codeVerificationSchema>;

export const sessionSchema = z
  .object({ token: z.string(), expiresAt: instantField, user: staffUserSchema })
  .meta({ id: 'Session' });
export type Session = z.infer<typeof sessionSchema>;
