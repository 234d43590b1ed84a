/** The tags under which iOS and Android list the app's languages. */
export const LANGUAGES = ['en', 'de', 'es', 'fr', 'it', 'nl', 'pt-BR', 'vi', 'zh-Hans'] as const;

export type Language = (typeof LANGUAGES)[number];

const TRADITIONAL_CHINESE_PATTERN = /^zh-(Hant|TW|HK|MO)/;

/** Returns the app's language for the BCP 47 tag `languageTag`, whatever its region, or undefined when it has none. */
export function findLanguage(languageTag: string): Language | undefined {
  const getLanguageCode = (tag: string): string | undefined => tag.split('-')[0];
  return TRADITIONAL_CHINESE_PATTERN.test(languageTag)
    ? undefined
    : LANGUAGES.find((language) => getLanguageCode(language) === getLanguageCode(languageTag));
}
