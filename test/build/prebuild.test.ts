import { AndroidConfig, IOSConfig } from 'expo/config-plugins';
import { execFile } from 'node:child_process';
import { cpSync, globSync, readFileSync, symlinkSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';
import { EXPO_OFFLINE_ENV } from '../../dev/node/child-processes';
import { dependencies } from '../../package.json';
import { PRIVATE_DOMAINS } from '../../src/core/server/is-private-host';
import { APP_RETURN_ORIGIN, RETURN_PATH_PREFIX } from '../../src/core/server/log-in-with-openid';
import { WIDGET_NAMES } from '../../src/core/integrations/widgets/widget-content';
import { createTestDirectory } from '../support/test-paths';

/** The property list parser that Expo's config plugins use. */
const plist = createRequire(require.resolve('expo/config-plugins'))('@expo/plist').default;

const PREBUILD_INPUTS = [
  'app.config.ts',
  'package.json',
  'app-intents',
  'assets',
  'modules',
  'plugins',
  'src/core/foundation/i18n/catalogs',
];
const APP_GROUP_ENTITLEMENT = { 'com.apple.security.application-groups': ['group.org.budgetclient.app'] };
const FINANCEKIT_ENTITLEMENT = { 'com.apple.developer.financekit': ['financial-data'] };
const USAGE_KEYS = [
  'NSFaceIDUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
];

const projectRoot = createTestDirectory();
const builds = {};

const unquote = (text) => text.replaceAll('"', '');
const readProjectFile = (filePath) => readFileSync(path.join(projectRoot, filePath), 'utf8');
const readIosPlist = (filePath) => plist.parse(readProjectFile(`ios/${unquote(filePath)}`));
const getAndroidName = (element) => element.$['android:name'];
const listUsageKeys = ({ targets }) =>
  Object.keys(targets.Budget.infoPlist)
    .filter((key) => key.includes('UsageDescription'))
    .sort();

function readXcodeTargets() {
  const { objects: sections } = IOSConfig.XcodeUtils.getPbxproj(projectRoot).hash.project;
  const objectsById = Object.assign({}, ...Object.values(sections));
  const resolveReferences = (references = []) => references.map(({ value }) => objectsById[value]);
  const listFilePaths = (phase) =>
    resolveReferences(phase.files).map(({ fileRef }) => unquote(objectsById[fileRef].path));
  const targets = Object.values(sections.PBXNativeTarget).filter(({ isa }) => isa === 'PBXNativeTarget');
  const entries = targets.map((target) => {
    const [{ buildSettings }] = resolveReferences(objectsById[target.buildConfigurationList].buildConfigurations);
    const listPhases = (phaseType) => resolveReferences(target.buildPhases).filter(({ isa }) => isa === phaseType);
    const details = {
      productType: unquote(target.productType),
      infoPlist: readIosPlist(buildSettings.INFOPLIST_FILE),
      entitlements: readIosPlist(buildSettings.CODE_SIGN_ENTITLEMENTS),
      sourcePaths: listPhases('PBXSourcesBuildPhase').flatMap(listFilePaths),
      sourceDirectories: resolveReferences(target.fileSystemSynchronizedGroups).map((group) => group.path),
      dependencyNames: resolveReferences(target.dependencies).map((entry) => unquote(objectsById[entry.target].name)),
      embeddedProducts: listPhases('PBXCopyFilesBuildPhase').map((phase) => ({
        destination: unquote(phase.dstPath),
        paths: listFilePaths(phase),
      })),
    };
    return [unquote(target.name), details];
  });
  return Object.fromEntries(entries);
}

async function runPrebuild(variables) {
  const args = [require.resolve('expo/bin/cli'), 'prebuild', '--no-install', '--clean'];
  const env = { ...process.env, ...EXPO_OFFLINE_ENV, CI: '1', APPLICATION_ID: undefined, FINANCEKIT: '', ...variables };
  await promisify(execFile)(process.execPath, args, { cwd: projectRoot, env });
  const manifestPath = path.join(projectRoot, 'android/app/src/main/AndroidManifest.xml');
  return {
    targets: readXcodeTargets(),
    appDelegate: readProjectFile('ios/Budget/AppDelegate.swift'),
    manifest: (await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath)).manifest,
    podfile: readProjectFile('ios/Podfile'),
    privacyManifest: readIosPlist('Budget/PrivacyInfo.xcprivacy'),
    mainActivity: readProjectFile('android/app/src/main/java/org/budgetclient/app/MainActivity.kt'),
    buildGradle: readProjectFile('android/app/build.gradle'),
    gradleProperties: readProjectFile('android/gradle.properties'),
    proguardRules: readProjectFile('android/app/proguard-rules.pro'),
    stylesXml: readProjectFile('android/app/src/main/res/values/styles.xml'),
    shortcutsXml: readProjectFile('android/app/src/main/res/xml/shortcuts.xml'),
    networkSecurityXml: readProjectFile('android/app/src/main/res/xml/network_security_config.xml'),
  };
}

/** The pods that autolinking resolves with the exclusions of `podfile`. */
async function listLinkedPods(podfile) {
  const [call] = podfile.match(/use_expo_modules!.*/);
  const excludeArgs = [...call.matchAll(/'(.+?)'/g)].flatMap(([, name]) => ['--exclude', name]);
  const args = [require.resolve('expo/bin/autolinking'), 'resolve', '--platform', 'apple', '--json', ...excludeArgs];
  const { stdout } = await promisify(execFile)(process.execPath, args);
  return JSON.parse(stdout).modules.flatMap(({ pods }) => pods.map(({ podName }) => podName));
}

/** Merges the permissions of the app, of its modules and of its npm dependencies, as Gradle does. */
async function listMergedPermissions(appManifest) {
  const packageDirectories = ['modules/*', ...Object.keys(dependencies).map((name) => `node_modules/${name}`)];
  const manifestPaths = globSync(
    packageDirectories.map((directory) => `${directory}/android/src/main/AndroidManifest.xml`),
  );
  const libraries = await Promise.all(manifestPaths.map(AndroidConfig.Manifest.readAndroidManifestAsync));
  const elements = [appManifest, ...libraries.map(({ manifest }) => manifest)].flatMap(
    (manifest) => manifest['uses-permission'] ?? [],
  );
  const removedNames = elements.filter(({ $ }) => $['tools:node'] === 'remove').map(getAndroidName);
  const names = elements.map(getAndroidName).filter((name) => !removedNames.includes(name));
  return [...new Set(names)].map((name) => name.replace('android.permission.', '')).sort();
}

// Prebuild writes into its project root, so it runs in a copy.
beforeAll(async () => {
  PREBUILD_INPUTS.forEach((input) => cpSync(input, path.join(projectRoot, input), { recursive: true }));
  symlinkSync(path.resolve('node_modules'), path.join(projectRoot, 'node_modules'), 'junction');
  builds.default = await runPrebuild({});
  builds.financeKit = await runPrebuild({ FINANCEKIT: '1', APP_VERSION: '2.3.4', BUILD_NUMBER: '56' });
});

describe.each(['default', 'financeKit'])('the %s iOS build', (buildName) => {
  it('compiles the App Intents into the app', () => {
    expect(builds[buildName].targets.Budget.sourceDirectories).toEqual(['../app-intents']);
  });

  it.each(WIDGET_NAMES)('compiles the iOS widget %s', (widgetName) => {
    expect(builds[buildName].targets.ExpoWidgetsTarget.sourcePaths).toContain(`${widgetName}.swift`);
  });

  it('gives the iOS widgets only the app group', () => {
    expect(builds[buildName].targets.ExpoWidgetsTarget.entitlements).toEqual(APP_GROUP_ENTITLEMENT);
  });

  it('receives copies of statement files', () => {
    expect(builds[buildName].targets.Budget.infoPlist).toMatchObject({
      LSSupportsOpeningDocumentsInPlace: false,
      CFBundleDocumentTypes: [{ LSItemContentTypes: expect.arrayContaining(['public.comma-separated-values-text']) }],
    });
  });

  it('permits the iOS background task', () => {
    expect(builds[buildName].targets.Budget.infoPlist).toMatchObject({
      UIBackgroundModes: ['processing'],
      BGTaskSchedulerPermittedIdentifiers: ['com.expo.modules.backgroundtask.processing'],
    });
  });

  it.each(['startJavaScriptUnlessSceneConnects()', 'openAddTransaction()', 'URLCache.shared ='])(
    'calls %s in the app delegate',
    (call) => {
      expect(builds[buildName].appDelegate).toContain(call);
    },
  );

  it('declares the iOS quick action', () => {
    expect(builds[buildName].targets.Budget.infoPlist.UIApplicationShortcutItems).toMatchObject([
      { UIApplicationShortcutItemTitle: 'Add Transaction' },
    ]);
  });

  it.each(['NSSupportsLiveActivities', 'NSUserActivityTypes'])('omits the unused key %s', (key) => {
    expect(builds[buildName].targets.Budget.infoPlist).not.toHaveProperty(key);
  });

  it('declares its encryption', () => {
    expect(builds[buildName].targets.Budget.infoPlist.ITSAppUsesNonExemptEncryption).toBe(false);
  });

  it('declares no tracking and no collected data', () => {
    expect(builds[buildName].privacyManifest).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });

  it('keeps transport security on for public hosts', () => {
    expect(builds[buildName].targets.Budget.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });
});

describe('the Android build', () => {
  it('declares the quick action', () => {
    const [activity] = builds.default.manifest.application[0].activity;

    expect(activity['meta-data'].map(getAndroidName)).toEqual(['android.app.shortcuts']);
  });

  it('links the quick action to Add Transaction', () => {
    expect(builds.default.shortcutsXml).toContain('android:data="budgetclient://add-transaction"');
  });

  it('sends the quick action to an activity with its own task, so that an open form stays open', async () => {
    const manifestPath = 'modules/quick-action/android/src/main/AndroidManifest.xml';
    const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
    const [, targetClass] = builds.default.shortcutsXml.match(/android:targetClass="(.*)"/);

    expect(manifest.application[0].activity).toMatchObject([
      { $: { 'android:name': targetClass, 'android:taskAffinity': '' } },
    ]);
  });

  it('delivers a link to the running main activity', () => {
    expect(builds.default.manifest.application[0].activity[0].$['android:launchMode']).toBe('singleTask');
  });

  it('receives the OpenID callback', () => {
    const urlPrefixes = builds.default.manifest.application[0].activity[0]['intent-filter']
      .flatMap(({ data = [] }) => data)
      .map(({ $ }) => `${$['android:scheme']}://${$['android:host']}${$['android:pathPrefix']}`);

    expect(urlPrefixes).toContain(APP_RETURN_ORIGIN + RETURN_PATH_PREFIX);
  });

  it('uses the network security configuration', () => {
    expect(builds.default.manifest.application[0].$['android:networkSecurityConfig']).toBe(
      '@xml/network_security_config',
    );
  });

  it('trusts CAs that the user installed', () => {
    expect(builds.default.networkSecurityXml).toContain('<certificates src="user" />');
  });

  it('allows plain HTTP', () => {
    expect(builds.default.networkSecurityXml).toContain('cleartextTrafficPermitted="true"');
  });

  it.each([
    ['SEND', 'text/plain', true],
    ['SEND', 'text/csv', true],
    ['VIEW', 'text/csv', true],
    ['SEND', '*/*', false],
  ])('has an intent filter for %s of %s: %s', (actionName, mimeType, isAccepted) => {
    const [activity] = builds.default.manifest.application[0].activity;

    const dataElements = activity['intent-filter']
      .filter(({ action }) => action[0].$['android:name'] === `android.intent.action.${actionName}`)
      .flatMap(({ data = [] }) => data);
    expect(dataElements.some(({ $ }) => $['android:mimeType'] === mimeType)).toBe(isAccepted);
  });

  it('ignores the link of a launch from Recents', () => {
    expect(builds.default.mainActivity).toMatch(
      /FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY.*makeMainActivity.*super\.onCreate/s,
    );
  });

  it('keeps a link that arrives while JavaScript starts', () => {
    expect(builds.default.mainActivity).toMatch(/onNewIntent.*setIntent\(intent\)/s);
  });

  it('replaces the debug key of the release build type', () => {
    expect(builds.default.buildGradle.match(/signingConfig[ =]+signingConfigs\.\w+/g).at(-1)).toMatch(/release$/);
  });

  it('keeps the constructor of WorkManager’s database', () => {
    expect(builds.default.proguardRules).toContain('extends androidx.room.RoomDatabase { <init>(); }');
  });

  it('raises Gradle’s Metaspace', () => {
    expect(builds.default.gradleProperties).toMatch(/^org\.gradle\.jvmargs=.*MaxMetaspaceSize=2048m$/m);
  });

  it('gives dialogs the accent color', () => {
    expect(builds.default.stylesXml).toContain('<item name="colorAccent">@color/colorAccent</item>');
  });

  it('gives notifications an icon', () => {
    expect(builds.default.manifest.application[0]['meta-data'].map(getAndroidName)).toContain(
      'expo.modules.notifications.default_notification_icon',
    );
  });

  it('stays out of cloud backups', () => {
    expect(builds.default.manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  it('requests exactly these permissions', async () => {
    expect(await listMergedPermissions(builds.default.manifest)).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'DETECT_SCREEN_CAPTURE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });
});

describe('an iOS build without the FinanceKit flag', () => {
  it('has the app and the widget targets', () => {
    expect(Object.keys(builds.default.targets)).toEqual(['Budget', 'ExpoWidgetsTarget']);
  });

  it('links no wallet module', async () => {
    expect((await listLinkedPods(builds.default.podfile)).join()).not.toContain('Wallet');
  });

  it('has only the app group entitlement', () => {
    expect(builds.default.targets.Budget.entitlements).toEqual(APP_GROUP_ENTITLEMENT);
  });

  it('requests exactly these permissions', () => {
    expect(listUsageKeys(builds.default)).toEqual(USAGE_KEYS);
  });

  it.each([...PRIVATE_DOMAINS, '192.168.0.0/16', '100.64.0.0/10'])('allows plain HTTP to %s', (host) => {
    const { NSExceptionDomains } = builds.default.targets.Budget.infoPlist.NSAppTransportSecurity;

    expect(NSExceptionDomains[host].NSExceptionAllowsInsecureHTTPLoads).toBe(true);
  });
});

describe('APP_VERSION and BUILD_NUMBER', () => {
  it.each(['Budget', 'ExpoWidgetsTarget'])('reach the iOS target %s', (targetName) => {
    expect(builds.financeKit.targets[targetName].infoPlist).toMatchObject({
      CFBundleShortVersionString: '2.3.4',
      CFBundleVersion: '56',
    });
  });

  it('reach the Android build', () => {
    expect(builds.financeKit.buildGradle).toMatch(/versionCode 56\s+versionName "2\.3\.4"/);
  });
});

describe('an iOS build with the FinanceKit flag', () => {
  it('links the wallet reader', async () => {
    expect(await listLinkedPods(builds.financeKit.podfile)).toContain('WalletReader');
  });

  it('builds both extensions with the app', () => {
    expect(builds.financeKit.targets.Budget.dependencyNames).toEqual(['ExpoWidgetsTarget', 'WalletDeliveryExtension']);
  });

  it('adds the FinanceKit entitlement', () => {
    expect(builds.financeKit.targets.Budget.entitlements).toEqual({
      ...APP_GROUP_ENTITLEMENT,
      ...FINANCEKIT_ENTITLEMENT,
    });
  });

  it('adds only the financial data permission', () => {
    expect(listUsageKeys(builds.financeKit)).toEqual([...USAGE_KEYS, 'NSFinancialDataUsageDescription'].sort());
  });

  it('has a background delivery extension that may submit the background task', () => {
    const { Budget, WalletDeliveryExtension } = builds.financeKit.targets;

    expect(WalletDeliveryExtension).toMatchObject({
      productType: 'com.apple.product-type.extensionkit-extension',
      sourcePaths: ['../modules/wallet-delivery/extension/DeliveryExtension.swift'],
      entitlements: FINANCEKIT_ENTITLEMENT,
      infoPlist: {
        EXAppExtensionAttributes: { EXExtensionPointIdentifier: 'com.apple.financekit.background-delivery' },
        BGTaskSchedulerPermittedIdentifiers: Budget.infoPlist.BGTaskSchedulerPermittedIdentifiers,
      },
    });
  });

  it('embeds the background delivery extension in the Extensions directory', () => {
    expect(builds.financeKit.targets.Budget.embeddedProducts).toContainEqual({
      destination: '$(EXTENSIONS_FOLDER_PATH)',
      paths: ['WalletDeliveryExtension.appex'],
    });
  });
});

describe('the German system texts', () => {
  const readTable = (name) => readProjectFile(`ios/Budget/Supporting/de.lproj/${name}.strings`);
  const listMissingKeys = (table, keys) => keys.filter((key) => !table.includes(`"${key}"`));

  it('include each permission text', () => {
    expect(listMissingKeys(readTable('InfoPlist'), listUsageKeys(builds.financeKit))).toEqual([]);
  });

  it('include each sentence, title and Siri phrase of the App Intents', () => {
    const literals = globSync('app-intents/*{Entity,Intents,Shortcuts}.swift')
      .flatMap((filePath) =>
        readFileSync(filePath, 'utf8')
          .replace(/\/\/.*/g, '')
          .match(/(?<=[\s([]")[A-Z][^"]*/g),
      )
      .map((literal) => literal.replace(/\\\([\\.$]+(\w+)\)/g, '${$1}'));

    expect(listMissingKeys(readTable('Localizable') + readTable('AppShortcuts'), literals)).toEqual([]);
  });

  it('include each string of the Android widgets', () => {
    const names = readProjectFile('modules/home-widgets/android/src/main/res/values/strings.xml').match(
      /(?<=name=")\w+/g,
    );

    expect(listMissingKeys(readProjectFile('android/app/src/main/res/values-b+de/strings.xml'), names)).toEqual([]);
  });

  it('can be chosen in the per-app setting of iOS', () => {
    expect(builds.default.targets.Budget.infoPlist.CFBundleLocalizations).toContain('de');
  });

  it('can be chosen in the per-app setting of Android', () => {
    expect(readProjectFile('android/app/src/main/res/xml/locales_config.xml')).toContain('"de"');
  });
});
