import type { Locale } from 'date-fns';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { it } from 'date-fns/locale/it';
import { nl } from 'date-fns/locale/nl';
import { ptBR } from 'date-fns/locale/pt-BR';
import { vi } from 'date-fns/locale/vi';
import { zhCN } from 'date-fns/locale/zh-CN';
import { createInstance } from 'i18next';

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

/** Each value is a function, so that `inlineRequires` evaluates only the locale in use. */
const LOCALES_BY_LANGUAGE: Record<string, () => Locale> = {
  de: () => de,
  es: () => es,
  fr: () => fr,
  it: () => it,
  nl: () => nl,
  pt: () => ptBR,
  vi: () => vi,
  zh: () => zhCN,
};

/** Returns the month and weekday names for `languageTag`, or the English ones for another language. */
function getDateLocale(languageTag: string): Locale {
  const [language = ''] = languageTag.split('-');
  return LOCALES_BY_LANGUAGE[language]?.() ?? enUS;
}

export function createTranslator(deviceLocale: DeviceLocale): Translator {
  const i18n = createInstance();
  void i18n.init({
    lng: 'en',
    resources: {},
    initAsync: false,
    keySeparator: false,
    nsSeparator: false,
    returnEmptyString: false,
    interpolation: { escapeValue: false },
  });
  const translateText = (key: string, options: object = {}): string => i18n.t(key, { ...options });
  return Object.assign(translateText, { deviceLocale, dateLocale: getDateLocale(deviceLocale.languageTag) });
}
