import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withInfoPlist,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

const TITLE = 'Add Transaction';
/** In modules/quick-action. */
const TARGET_ACTIVITY = 'org.budgetclient.quickaction.QuickActionActivity';
const XML_NAMESPACE = 'xmlns:android="http://schemas.android.com/apk/res/android"';

/** By path under res/. Android requires a literal for the package. with-translations.ts defines the label. */
const createAndroidResources = (packageName: string): Record<string, string> => ({
  'drawable/add_transaction.xml': `<vector ${XML_NAMESPACE}
  android:width="48dp" android:height="48dp" android:viewportWidth="48" android:viewportHeight="48">
  <path android:fillColor="#F1E6FC" android:pathData="M24,2a22,22 0,1 0,0 44a22,22 0,1 0,0 -44z" />
  <path android:fillColor="#7A14CF" android:pathData="M22.5,15h3v7.5h7.5v3h-7.5v7.5h-3v-7.5h-7.5v-3h7.5z" />
</vector>`,
  'xml/shortcuts.xml': `<shortcuts ${XML_NAMESPACE}>
  <shortcut
    android:shortcutId="add-transaction"
    android:icon="@drawable/add_transaction"
    android:shortcutShortLabel="@string/add_transaction">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="budgetclient://add-transaction"
      android:targetPackage="${packageName}"
      android:targetClass="${TARGET_ACTIVITY}" />
  </shortcut>
</shortcuts>`,
});

const withShortcutItem: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.UIApplicationShortcutItems = [
      {
        UIApplicationShortcutItemType: 'add-transaction',
        UIApplicationShortcutItemTitle: TITLE,
        UIApplicationShortcutItemIconSymbolName: 'plus',
      },
    ];
    return mod;
  });

const withShortcutResources: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      if (mod.android?.package === undefined) {
        throw new Error('The quick action requires android.package');
      }
      for (const [resourcePath, xml] of Object.entries(createAndroidResources(mod.android.package))) {
        const outputPath = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res', resourcePath);
        await mkdir(path.dirname(outputPath), { recursive: true });
        await writeFile(outputPath, xml);
      }
      return mod;
    },
  ]);

const withShortcutMetadata: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults), {
      'meta-data': [{ $: { 'android:name': 'android.app.shortcuts', 'android:resource': '@xml/shortcuts' } }],
    });
    return mod;
  });

/** Adds "Add Transaction" to the menu of the app's icon. */
const withQuickAction: ConfigPlugin = (config) =>
  withPlugins(config, [withShortcutItem, withShortcutResources, withShortcutMetadata]);

export default withQuickAction;
