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
export function getDateLocale(languageTag: string): Locale {
  const [language = ''] = languageTag.split('-');
  return LOCALES_BY_LANGUAGE[language]?.() ?? enUS;
}
