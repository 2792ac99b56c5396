import { LANGUAGES } from '@config/languages';
import { createI18n } from '@i18n/createI18n';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenEntries(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenEntries(value, `${prefix}${key}.`)
  );
}

function readTranslations(language) {
  const bundle = createI18n(language).getResourceBundle(language, 'translation');
  return Object.fromEntries(flattenEntries(bundle));
}

function listBaseKeys(translations) {
  return [...new Set(Object.keys(translations).map(key => key.replace(PLURAL_SUFFIX, '')))].sort();
}

function listPlaceholders(text) {
  return [...text.matchAll(/{{(\w+)/g)].map(([, name]) => name).sort();
}

const english = readTranslations('en');

describe.each(LANGUAGES)('%s', language => {
  const translations = readTranslations(language);

  it('has exactly the English keys', () => {
    expect(listBaseKeys(translations)).toEqual(listBaseKeys(english));
  });

  it('has no empty text', () => {
    expect(Object.keys(translations).filter(key => translations[key].trim() === '')).toEqual([]);
  });

  it('uses the English placeholders', () => {
    const mismatchedKeys = Object.keys(translations).filter(
      key =>
        key in english &&
        listPlaceholders(translations[key]).join() !== listPlaceholders(english[key]).join()
    );

    expect(mismatchedKeys).toEqual([]);
  });

  it('has a plural form for every count that the app shows', () => {
    const rules = new Intl.PluralRules(language);
    const expectedKeys = Object.keys(english)
      .filter(key => key.endsWith('_other'))
      .flatMap(key =>
        [0, 1, 2, 40_000].map(count => key.replace(PLURAL_SUFFIX, `_${rules.select(count)}`))
      );

    expect(expectedKeys.filter(key => !(key in translations))).toEqual([]);
  });
});
