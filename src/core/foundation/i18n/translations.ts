// Hermes has no Intl.PluralRules, without which i18next applies the English rule to every language.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/de.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';
import '@formatjs/intl-pluralrules/locale-data/fr.js';
import '@formatjs/intl-pluralrules/locale-data/it.js';
import '@formatjs/intl-pluralrules/locale-data/nl.js';
import '@formatjs/intl-pluralrules/locale-data/pt.js';
import '@formatjs/intl-pluralrules/locale-data/vi.js';
import '@formatjs/intl-pluralrules/locale-data/zh.js';
import type { Locale } from 'date-fns';
import { de } from 'date-fns/locale/de';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { it } from 'date-fns/locale/it';
import { nl } from 'date-fns/locale/nl';
import { ptBR } from 'date-fns/locale/pt-BR';
import { vi } from 'date-fns/locale/vi';
import { zhCN } from 'date-fns/locale/zh-CN';
import type { Language } from './languages';

export interface Translation {
  catalog: Record<string, string>;
  dateLocale: Locale;
}

/**
 * Each value is a function, so that only the language in use is evaluated. The catalogs use `require`, because
 * `inlineRequires` does not defer a default import.
 */
export const TRANSLATIONS: Record<Exclude<Language, 'en'>, () => Translation> = {
  de: () => ({ catalog: require('./catalogs/de.json'), dateLocale: de }),
  es: () => ({ catalog: require('./catalogs/es.json'), dateLocale: es }),
  fr: () => ({ catalog: require('./catalogs/fr.json'), dateLocale: fr }),
  it: () => ({ catalog: require('./catalogs/it.json'), dateLocale: it }),
  nl: () => ({ catalog: require('./catalogs/nl.json'), dateLocale: nl }),
  'pt-BR': () => ({ catalog: require('./catalogs/pt-BR.json'), dateLocale: ptBR }),
  vi: () => ({ catalog: require('./catalogs/vi.json'), dateLocale: vi }),
  'zh-Hans': () => ({ catalog: require('./catalogs/zh-Hans.json'), dateLocale: zhCN }),
};
