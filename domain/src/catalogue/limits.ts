/** Maximum lengths in UTF-16 code units, shared by the forms and the server. */
export const MAX_LENGTHS = {
  name: 160,
  title: 120,
  town: 80,
  address: 300,
  phone: 40,
  email: 254,
  website: 300,
  note: 300,
  reportMessage: 500,
} as const;

export const DURATION_MIN_RANGE = { min: 5, max: 300 } as const;

/** Days from Easter Sunday that a season boundary may name. */
export const EASTER_OFFSET_DAYS_RANGE = { min: -100, max: 100 } as const;

export const YEAR_RANGE = { min: 2000, max: 2099 } as const;

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_RESEND_INTERVAL_S = 60;

export const MAX_SPREADSHEET_SIZE_MB = 20;
export const MAX_SPREADSHEET_BYTES = MAX_SPREADSHEET_SIZE_MB * 1024 * 1024;
