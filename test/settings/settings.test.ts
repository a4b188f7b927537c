import { chooseLanguage } from '../../src/i18n/language';
import { DEFAULT_SETTINGS, parseSettings } from '../../src/settings/settings';

test('parseSettings keeps every valid field', () => {
  const settings = {
    language: 'ar',
    appearance: 'dark',
    defaultTypes: ['mass'],
    areaOverride: { name: 'Zahle', nameAr: 'زحلة', lat: 33.85, lon: 35.9 },
    reminderLeadMin: 60,
    hasAnsweredLocationPrompt: true,
  };

  expect(parseSettings(settings)).toEqual(settings);
});

test('parseSettings replaces only the invalid fields', () => {
  const stored = { language: 'ar', appearance: 7, areaOverride: { lat: 'x' } };

  expect(parseSettings(stored)).toEqual({
    ...DEFAULT_SETTINGS,
    language: 'ar',
  });
});

test.each([
  [['ar-LB', 'en'], 'ar'],
  [['fr', 'ar'], 'ar'],
  [['fr'], 'en'],
])('the phone languages %j give %s', (languageCodes, expected) => {
  expect(chooseLanguage(languageCodes)).toBe(expected);
});
