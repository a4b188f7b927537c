import { FIELD_ERROR_CODES } from '@naqous/domain';
import openApiDocument from '../../server/openapi.json';
import { ar } from '../../src/i18n/locales/ar';
import { en } from '../../src/i18n/locales/en';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenTexts(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenTexts(value, `${prefix}${key}.`),
  );
}

const texts = {
  en: new Map(flattenTexts(en)),
  ar: new Map(flattenTexts(ar)),
};

function listBaseKeys(language) {
  const keys = [...texts[language].keys()].map(key =>
    key.replace(PLURAL_SUFFIX, ''),
  );
  return [...new Set(keys)].sort();
}

function listPlaceholders(text) {
  return [...new Set(text.match(/{{\w+/g))].sort();
}

test('English and Arabic have the same keys', () => {
  expect(listBaseKeys('ar')).toEqual(listBaseKeys('en'));
});

test.each(['en', 'ar'])('%s has every plural form', language => {
  const forms = new Intl.PluralRules(language).resolvedOptions()
    .pluralCategories;
  const pluralKeys = [...texts.en.keys(), ...texts.ar.keys()].filter(key =>
    PLURAL_SUFFIX.test(key),
  );

  const missingKeys = pluralKeys
    .flatMap(key => forms.map(form => key.replace(PLURAL_SUFFIX, `_${form}`)))
    .filter(key => !texts[language].has(key));

  expect(missingKeys).toEqual([]);
});

test('a translation has the placeholders of its English text', () => {
  const mismatchedKeys = [...texts.en]
    .filter(([key]) => !key.endsWith('_one') && texts.ar.has(key))
    .filter(
      ([key, text]) =>
        String(listPlaceholders(text)) !==
        String(listPlaceholders(texts.ar.get(key))),
    )
    .map(([key]) => key);

  expect(mismatchedKeys).toEqual([]);
});

test('Arabic texts use Western digits', () => {
  expect([...texts.ar.values()].filter(text => /[٠-٩]/.test(text))).toEqual([]);
});

test('every API error code has a text', () => {
  const codes = openApiDocument.components.schemas.ErrorCode.enum;

  expect(Object.keys(en.errors.codes)).toEqual(expect.arrayContaining(codes));
});

test('every field error code has a text', () => {
  expect(Object.keys(en.errors.fields)).toEqual(
    expect.arrayContaining([...FIELD_ERROR_CODES]),
  );
});
