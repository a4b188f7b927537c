import { SIGN_IN_CODE_LENGTH, toWesternDigits } from '@naqous/domain';

const WHOLE_CODE_PATTERN = new RegExp(`\\d{${SIGN_IN_CODE_LENGTH}}`);

/** Returns the code's Western digits, from typed input or a pasted sentence. */
export function extractCode(text: string): string {
  const westernText = toWesternDigits(text);
  return (
    westernText.match(WHOLE_CODE_PATTERN)?.[0] ??
    westernText.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH)
  );
}
