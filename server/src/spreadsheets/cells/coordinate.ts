import { parseDecimal } from '@naqous/domain';

/** Reads decimal degrees, with or without a degree sign or an exponent. */
export function parseCoordinate(text: string): number | null {
  const [, mantissaText, exponent = '0'] =
    /^(.*?)(?:e([+-]?\d{1,2}))?°?$/is.exec(text) ?? [];
  const mantissa = parseDecimal(mantissaText);
  return mantissa === null ? null : Number(`${mantissa}e${exponent}`);
}
