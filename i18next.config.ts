import { defineConfig } from 'i18next-cli';
import { LANGUAGES } from './src/core/foundation/i18n/languages';

export default defineConfig({
  locales: [...LANGUAGES],
  extract: {
    input: ['src/**/*.{ts,tsx}', 'plugins/*.ts'],
    ignore: ['**/*.test.*'],
    output: 'src/core/foundation/i18n/catalogs/{{language}}.json',
    defaultNS: false,
    keySeparator: false,
    nsSeparator: false,
    extractFromComments: false,
  },
});
