/** Reasons for which one field is refused. The app translates each code. */
export const FIELD_ERROR_CODES = [
  'required',
  'invalid',
  'too_long',
  'out_of_range',
  'name_required',
  'outside_lebanon',
  'invalid_phone',
  'invalid_email',
  'invalid_website',
  'invalid_date',
  'invalid_time',
  'invalid_duration',
  'weekdays_required',
  'end_before_start',
  'not_an_occurrence',
  'unknown_reference',
] as const;
export type FieldErrorCode = (typeof FIELD_ERROR_CODES)[number];
