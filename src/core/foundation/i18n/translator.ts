import type { Locale } from 'date-fns';
import { enUS } from 'date-fns/locale/en-US';
import { createInstance } from 'i18next';
import { findLanguage } from './languages';
import { TRANSLATIONS, type Translation } from './translations';

export interface DeviceLocale {
  /** A BCP 47 tag, such as `pt-BR`. */
  languageTag: string;
  uses24HourClock: boolean;
}

type Placeholder<Key extends string> = Key extends `${string}{{${infer Name}}}${infer Rest}`
  ? Name | Placeholder<Rest>
  : never;

/** A key with `{{count}}` is the English plural, and `defaultValue_one` is its singular. */
type TextOptions<Name extends string> = Record<Name, string | number> &
  ('count' extends Name ? { count: number; defaultValue_one: string } : { count?: number; defaultValue_one?: string });

/** `context` tells apart two uses of one English text that other languages translate differently. */
type TextArguments<Key extends string> = [Placeholder<Key>] extends [never]
  ? [options?: TextOptions<never> & { context?: string }]
  : [options: TextOptions<Placeholder<Key>> & { context?: string }];

/** Returns the English text `key` in the user's language. Name a value of this type `t`, which the extractor looks for. */
export interface Translator {
  <Key extends string>(key: Key, ...options: TextArguments<Key>): string;
  readonly deviceLocale: DeviceLocale;
  readonly dateLocale: Locale;
}

/** Text that is defined without a translator, such as a value of a module-level table. */
export type LazyText = (t: Translator) => string;

/** The keys are the English texts. */
const ENGLISH: Translation = { catalog: {}, dateLocale: enUS };

export function createTranslator(deviceLocale: DeviceLocale): Translator {
  const language = findLanguage(deviceLocale.languageTag) ?? 'en';
  const { catalog, dateLocale } = language === 'en' ? ENGLISH : TRANSLATIONS[language]();
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { [language]: { translation: catalog } },
    initAsync: false,
    keySeparator: false,
    nsSeparator: false,
    returnEmptyString: false,
    interpolation: { escapeValue: false },
  });
  // Each row of a list requests the same labels.
  const constantTextsByKey = new Map<string, string>();

  function translateText(key: string, options?: object): string {
    if (options !== undefined) {
      return i18n.t(key, { ...options });
    }
    const text = constantTextsByKey.get(key) ?? i18n.t(key);
    constantTextsByKey.set(key, text);
    return text;
  }

  return Object.assign(translateText, { deviceLocale, dateLocale });
}
