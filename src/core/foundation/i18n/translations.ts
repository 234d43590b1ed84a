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
import deCatalog from './catalogs/de.json';
import esCatalog from './catalogs/es.json';
import frCatalog from './catalogs/fr.json';
import itCatalog from './catalogs/it.json';
import nlCatalog from './catalogs/nl.json';
import ptCatalog from './catalogs/pt-BR.json';
import viCatalog from './catalogs/vi.json';
import zhCatalog from './catalogs/zh-Hans.json';
import type { Language } from './languages';

export interface Translation {
  catalog: Record<string, string>;
  dateLocale: Locale;
}

/** Each value is a function, so that `inlineRequires` evaluates only the language in use. */
export const TRANSLATIONS: Record<Exclude<Language, 'en'>, () => Translation> = {
  de: () => ({ catalog: deCatalog, dateLocale: de }),
  es: () => ({ catalog: esCatalog, dateLocale: es }),
  fr: () => ({ catalog: frCatalog, dateLocale: fr }),
  it: () => ({ catalog: itCatalog, dateLocale: it }),
  nl: () => ({ catalog: nlCatalog, dateLocale: nl }),
  'pt-BR': () => ({ catalog: ptCatalog, dateLocale: ptBR }),
  vi: () => ({ catalog: viCatalog, dateLocale: vi }),
  'zh-Hans': () => ({ catalog: zhCatalog, dateLocale: zhCN }),
};
