const ARABIC_INDIC_ZERO = 0x0660;
const PERSIAN_ZERO = 0x06f0;

/** Replaces Arabic-Indic and Persian digits with 0 to 9. */
export function toWesternDigits(text: string): string {
  return text.replace(/[\u0660-\u0669\u06f0-\u06f9]/g, digit => {
    const code = digit.charCodeAt(0);
    const zeroCode = code >= PERSIAN_ZERO ? PERSIAN_ZERO : ARABIC_INDIC_ZERO;
    return String(code - zeroCode);
  });
}

/**
 * Parses one decimal number in any digits, with a point, a comma or an Arabic
 * separator before the fraction. Returns null for any other text.
 */
export function parseDecimal(text: string): number | null {
  const numeral = toWesternDigits(text)
    .replace(/[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[,\u060c\u066b]/, '.')
    .replace('\u2212', '-')
    .trim();
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(numeral) ? Number(numeral) : null;
}
