import { readFileSync } from 'node:fs';
import { findLanguage, LANGUAGES } from './languages';
import { createTranslator } from './translator';

const readCatalog = (language) => JSON.parse(readFileSync(`${__dirname}/catalogs/${language}.json`, 'utf8'));
const createLanguageTranslator = (languageTag) => createTranslator({ languageTag, uses24HourClock: true });

/** A singular may state its number or leave it out, as in "every day". */
function listPlaceholders(key, text) {
  const placeholders = text.match(/\{\{.*?\}\}|\$\{.*?\}/g) ?? [];
  return [...new Set(placeholders)].filter((name) => !(key.endsWith('_one') && name === '{{count}}')).sort();
}

describe.each(LANGUAGES)('the catalog %s', (language) => {
  const entries = Object.entries(readCatalog(language));

  it('has a text for every key', () => {
    expect(entries.filter(([, text]) => text === '')).toEqual([]);
  });

  it('has the placeholders of the English texts', () => {
    const english = readCatalog('en');
    const hasChanged = ([key, text]) =>
      listPlaceholders(key, text).join() !== listPlaceholders(key, english[key.replace(/_many$/, '_other')]).join();

    expect(entries.filter(hasChanged)).toEqual([]);
  });
});

describe('findLanguage', () => {
  it.each([
    ['de-AT', 'de'],
    ['pt-PT', 'pt-BR'],
    ['zh-CN', 'zh-Hans'],
    ['zh-Hans-HK', 'zh-Hans'],
    ['zh-Hant-TW', undefined],
    ['sv-SE', undefined],
  ])('maps %s to %s', (languageTag, expectedLanguage) => {
    expect(findLanguage(languageTag)).toBe(expectedLanguage);
  });
});

describe('createTranslator', () => {
  it.each([
    ['en-GB', 0, '0 devices'],
    ['sv-SE', 1, '1 device'],
    ['de-DE', 2, '2 Geräte'],
    ['fr-FR', 0, '0 appareil'],
    ['vi-VN', 1, '1 thiết bị'],
  ])('uses the plural rule of %s for %i', (languageTag, count, expectedText) => {
    const t = createLanguageTranslator(languageTag);

    expect(t('{{count}} devices', { count, defaultValue_one: '{{count}} device' })).toBe(expectedText);
  });
});
