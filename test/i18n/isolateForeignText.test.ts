import { isolateForeignText } from '../../src/i18n/isolateForeignText';

test('a Latin address in Arabic is isolated', () => {
  expect(isolateForeignText('12 Main St.', 'ar')).toBe(
    '\u206812 Main St.\u2069',
  );
});

test('text in the script of the language is unchanged', () => {
  expect(isolateForeignText('12 Main St.', 'en')).toBe('12 Main St.');
});
