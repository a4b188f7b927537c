import { parseDecimal, toWesternDigits } from '../../src/index.ts';

describe('toWesternDigits', () => {
  it.each([
    ['٠١٢٣٤٥٦٧٨٩', '0123456789'],
    ['۰۱۲۳۴۵۶۷۸۹', '0123456789'],
    ['الساعة ٦:٣٠', 'الساعة 6:30'],
  ])('converts %s', (text, expected) => {
    expect(toWesternDigits(text)).toBe(expected);
  });
});

describe('parseDecimal', () => {
  it.each([
    ['33.85', 33.85],
    [' 33,85 ', 33.85],
    ['٣٣٫٨٥', 33.85],
    ['\u200f٣٣،٨٥', 33.85],
    ['-1.5', -1.5],
    ['45', 45],
  ])('parses %j', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  it.each(['', '.', '1,2,3', '1,200.5', '1e3', '0x10', '33 85', 'Infinity'])(
    'rejects %j',
    text => {
      expect(parseDecimal(text)).toBeNull();
    },
  );
});
