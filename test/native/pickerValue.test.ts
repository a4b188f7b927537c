import {
  formatPickerValue,
  parsePickerValue,
} from '../../src/native/pickerValue';

it.each([
  ['date', '2027-03-28'],
  ['date', '2027-12-31'],
  ['time', '00:00'],
  ['time', '18:05'],
] as const)('returns the %s %s unchanged from the picker', (mode, value) => {
  expect(formatPickerValue(mode, parsePickerValue(mode, value))).toBe(value);
});
