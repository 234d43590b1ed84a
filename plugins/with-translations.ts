import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  IOSConfig,
  withPlugins,
  withStringsXml,
  withXcodeProject,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

type Translate = (key: string) => string;
type StringTable = Record<string, string>;

const CATALOG_DIRECTORY = path.join(__dirname, '../src/core/foundation/i18n/catalogs');
const keepEnglish: Translate = (key) => key;

/** iOS looks up a permission text by its plist key, and the quick action by its English title. */
const getInfoPlistTexts = (t: Translate): StringTable => ({
  NSFaceIDUsageDescription: t('Budget uses Face ID to unlock your budget.'),
  NSFinancialDataUsageDescription: t('Budget imports transactions from the Wallet accounts that you choose.'),
  NSLocalNetworkUsageDescription: t('Budget connects to your Actual server on your local network.'),
  NSLocationWhenInUseUsageDescription: t('Budget suggests the payees that you have used near here.'),
  'Add Transaction': t('Add Transaction'),
});

/** The string resources of modules/home-widgets and of the quick action. */
const getAndroidTexts = (t: Translate): StringTable => ({
  add_transaction: t('Add Transaction'),
  month_overview_widget_name: t('Month Overview'),
  month_overview_widget_description: t('This month’s budget at a glance.'),
  category_balances_widget_name: t('Category Balances'),
  category_balances_widget_description: t('What is left in the categories that you choose.'),
  account_balances_widget_name: t('Account Balances'),
  account_balances_widget_description: t('The balances of the accounts that you choose.'),
  budget_widget_initial_message: t('Open a budget to see it here.'),
});

/** The texts of the iOS widget gallery, which are those of Android, and the literals in app-intents/. */
const listSwiftTexts = (t: Translate): string[] => [
  ...Object.values(getAndroidTexts(t)),
  t('Account'),
  t('Account Balance'),
  t('Adds a payment to your budget without opening the app.'),
  t('Adds the payment in a bank’s message to Pending Imports.'),
  t('Amount'),
  t('Card'),
  t('Category'),
  t('Category Balance'),
  t('Date'),
  t('Get Account Balance'),
  t('Get Category Balance'),
  t('How much was it?'),
  t('Import Bank Message'),
  t('Log Transaction'),
  t('Message'),
  t('Notes'),
  t('Opens the form for a new transaction.'),
  t('Payee'),
  t('Tells you a category’s balance for this month.'),
  t('Tells you an account’s balance.'),
  t('That balance isn’t available. Check that its budget is open in Budget.'),
  t('Unavailable Account'),
  t('Unavailable Category'),
  t('Which account?'),
  t('Which category?'),
  t('Who did you pay?'),
];

/** The phrases of AppShortcuts.swift, in the syntax of AppShortcuts.strings. */
const listSiriPhrases = (t: Translate): string[] => [
  t('Log a transaction in ${applicationName}'),
  t('Add a transaction in ${applicationName}'),
  t('Check a category in ${applicationName}'),
  t('How much is left for ${category} in ${applicationName}'),
  t('Check an account in ${applicationName}'),
  t('How much is in ${account} in ${applicationName}'),
];

/** Maps each English text of `listTexts` to its translation. */
function createStringTable(listTexts: (t: Translate) => string[], t: Translate): StringTable {
  return Object.fromEntries(listTexts(keepEnglish).map((key) => [key, t(key)]));
}

/** Returns the result of `createValue` for each language that has a catalog. */
function mapLanguages<Value>(createValue: (t: Translate) => Value): Record<string, Value> {
  return Object.fromEntries(
    readdirSync(CATALOG_DIRECTORY)
      .filter((fileName) => fileName.endsWith('.json'))
      .map((fileName) => {
        const catalog: StringTable = JSON.parse(readFileSync(path.join(CATALOG_DIRECTORY, fileName), 'utf8'));
        return [path.basename(fileName, '.json'), createValue((key) => catalog[key] || key)];
      }),
  );
}

const withSiriPhrases: ConfigPlugin = (config) =>
  withXcodeProject(config, async (mod) => {
    const projectName = IOSConfig.XcodeUtils.getProjectName(mod.modRequest.projectRoot);
    mod.modResults = await IOSConfig.Locales.writeStringsFile({
      localesMap: mapLanguages((t) => createStringTable(listSiriPhrases, t)),
      supportingDirectory: path.join(mod.modRequest.platformProjectRoot, projectName, 'Supporting'),
      fileName: 'AppShortcuts.strings',
      projectName,
      project: mod.modResults,
    });
    return mod;
  });

/** Android's lint fails a release build when the app module translates a string that it does not define. */
const withDefaultStrings: ConfigPlugin = (config) =>
  withStringsXml(config, (mod) => {
    const items = Object.entries(getAndroidTexts(keepEnglish)).map(([name, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name, value }),
    );
    mod.modResults = AndroidConfig.Strings.setStringItem(items, mod.modResults);
    return mod;
  });

/** Offers the system's per-app language setting, and translates the texts that the system shows. */
const withTranslations: ConfigPlugin = (config) => {
  const locales: ExpoConfig['locales'] = mapLanguages((t) => ({
    ios: { ...getInfoPlistTexts(t), 'Localizable.strings': createStringTable(listSwiftTexts, t) },
    android: getAndroidTexts(t),
  }));
  return withPlugins({ ...config, locales }, [
    ['expo-localization', { supportedLocales: Object.keys(locales) }],
    withSiriPhrases,
    withDefaultStrings,
  ]);
};

export default withTranslations;
