import { extractCode } from '../../src/auth/extractCode';

test.each([
  ['a partial code', '123', '123'],
  ['Arabic-Indic digits', '١٢٣٤٥٦', '123456'],
  ['a code with a space', '123 456', '123456'],
  ['a sentence with another number first', 'For 10 minutes: 012345', '012345'],
  ['a seventh digit', '1234567', '123456'],
])('extracts the code from %s', (_name, text, expected) => {
  expect(extractCode(text)).toBe(expected);
});
