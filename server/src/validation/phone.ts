import { toWesternDigits } from '@naqous/domain';
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

/** White space, bidirectional controls, dashes and common separators. */
const SEPARATOR_PATTERN = /[\s\p{Cf}\p{Pd}()./]/gu;
const CALLABLE_TYPES = ['MOBILE', 'FIXED_LINE', 'FIXED_LINE_OR_MOBILE'];

/** Returns the E.164 form of a typed Lebanese number, or `null` if invalid. */
export function normalizePhone(text: string): string | null {
  const digits = toWesternDigits(text).replace(SEPARATOR_PATTERN, '');
  if (!/^\+?\d+$/.test(digits)) {
    return null;
  }
  const phone = parsePhoneNumberFromString(digits, 'LB');
  const isCallable = CALLABLE_TYPES.includes(phone?.getType() ?? '');
  return phone?.country === 'LB' && isCallable ? phone.number : null;
}
