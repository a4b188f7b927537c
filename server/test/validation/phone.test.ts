import { expect, it } from 'vitest';
import { normalizePhone } from '../../src/validation/phone.js';
import phoneCases from './phone_cases.json' with { type: 'json' };

it.each(phoneCases)('normalizes $id to $expected', ({ input, expected }) => {
  expect(normalizePhone(input)).toBe(expected);
});
