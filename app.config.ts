import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = process.env.APPLICATION_ID ?? 'org.budgetclient.app';
const APP_VERSION = process.env.APP_VERSION ?? '1.1.0';
const BUILD_NUMBER = process.env.BUILD_NUMBER ?? '2';
/** Apple issues it after reviewing the publisher's encryption documents. See docs/building.md. */
const ENCRYPTION_COMPLIANCE_CODE = process.env.ENCRYPTION_COMPLIANCE_CODE;

if (!/^\d+\.\d+\.\d+$/.test(APP_VERSION)) {
  throw new Error(`APP_VERSION must have the form 1.2.3, received "${APP_VERSION}"`);
}
if (!/^[1-9]\d{0,8}$/.test(BUILD_NUMBER)) {
  throw new Error(`BUILD_NUMBER must be a positive integer of at most 9 digits, received "${BUILD_NUMBER}"`);
}

const ACCENT_COLORS = { light: '#7A14CF', dark: '#C49BFA' };

/** The reasons that the libraries' own manifests give, and 1C8F.1 for the app group that the widgets read. */
const PRIVACY_REASONS_BY_API = {
  UserDefaults: ['CA92.1', '1C8F.1'],
  FileTimestamp: ['C617.1', '3B52.1'],
  DiskSpace: ['E174.1'],
  SystemBootTime: ['35F9.1'],
};

/** The iOS widgets. modules/home-widgets declares the same three for Android. */
const WIDGETS = [
  {
    name: 'MonthOverview',
    displayName: 'Month Overview',
    description: 'This month’s budget at a glance.',
    ios: { supportedFamilies: ['systemSmall', 'systemMedium', 'accessoryRectangular'] },
  },
  {
    name: 'CategoryBalances',
    displayName: 'Category Balances',
    description: 'What is left in the categories that you choose.',
    ios: { supportedFamilies: ['systemSmall', 'systemMedium', 'systemLarge', 'accessoryRectangular'] },
  },
  {
    name: 'AccountBalances',
    displayName: 'Account Balances',
    description: 'The balances of the accounts that you choose.',
    ios: { supportedFamilies: ['systemSmall', 'systemMedium', 'systemLarge'] },
  },
];

/** Android has no type for OFX and QIF, so most apps send them as application/octet-stream. */
const STATEMENT_MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/xml',
  'application/csv',
  'application/xml',
  'application/x-ofx',
  'application/vnd.intu.qfx',
  'application/qif',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'application/octet-stream',
];

/** These Info.plist keys add the app to the share sheet of a statement file. iOS has no type for OFX and QIF. */
const STATEMENT_DOCUMENT_KEYS = {
  LSSupportsOpeningDocumentsInPlace: false,
  CFBundleDocumentTypes: [
    {
      CFBundleTypeName: 'Bank statement',
      CFBundleTypeRole: 'Viewer',
      LSHandlerRank: 'Alternate',
      LSItemContentTypes: [
        'public.comma-separated-values-text',
        'public.tab-separated-values-text',
        'public.xml',
        'org.openxmlformats.spreadsheetml.sheet',
        `${APPLICATION_ID}.statement`,
      ],
    },
  ],
  UTImportedTypeDeclarations: [
    {
      UTTypeIdentifier: `${APPLICATION_ID}.statement`,
      UTTypeDescription: 'Bank statement',
      UTTypeConformsTo: ['public.data', 'public.content'],
      UTTypeTagSpecification: { 'public.filename-extension': ['ofx', 'qfx', 'qif'] },
    },
  ],
};

const config: ExpoConfig = {
  name: 'Budget',
  slug: 'budget-client',
  version: APP_VERSION,
  scheme: 'budgetclient',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: BUILD_NUMBER,
    appleTeamId: process.env.APPLE_TEAM_ID,
    deploymentTarget: '18.0',
    supportsTablet: true,
    infoPlist: {
      NSLocalNetworkUsageDescription: 'Budget connects to your Actual server on your local network.',
      ITSEncryptionExportComplianceCode: ENCRYPTION_COMPLIANCE_CODE,
      ...STATEMENT_DOCUMENT_KEYS,
    },
    config: { usesNonExemptEncryption: ENCRYPTION_COMPLIANCE_CODE !== undefined },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(PRIVACY_REASONS_BY_API).map(([api, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${api}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: Number(BUILD_NUMBER),
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: ACCENT_COLORS.light,
    },
    intentFilters: [
      // The OpenID callback. The server refuses a return URL with the app's own scheme.
      {
        action: 'VIEW',
        category: ['BROWSABLE', 'DEFAULT'],
        data: { scheme: 'actualbudget', host: 'localhost', pathPrefix: '/budgetclient/' },
      },
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: [{ scheme: 'content' }, ...STATEMENT_MIME_TYPES.map((mimeType) => ({ mimeType }))],
      },
    ],
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
    ],
  },
  plugins: [
    './plugins/without-unused-plist-keys.ts',
    ['expo-router', { sitemap: false }],
    'expo-secure-store',
    'react-native-quick-crypto',
    './plugins/with-network-security.ts',
    './plugins/with-financekit.ts',
    './plugins/with-wallet-delivery.ts',
    './plugins/with-quick-action.ts',
    './plugins/with-translations.ts',
    './plugins/with-app-delegate-calls.ts',
    './plugins/with-launch-intent.ts',
    './plugins/with-android-release.ts',
    ['./plugins/with-android-accent-color.ts', ACCENT_COLORS],
    'expo-app-intents',
    'expo-background-task',
    [
      'expo-widgets',
      { bundleIdentifier: `${APPLICATION_ID}.widgets`, groupIdentifier: `group.${APPLICATION_ID}`, widgets: WIDGETS },
    ],
    ['expo-sharing', { android: { enabled: true, singleShareMimeTypes: ['text/plain', ...STATEMENT_MIME_TYPES] } }],
    ['expo-local-authentication', { faceIDPermission: 'Budget uses Face ID to unlock your budget.' }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#F2F3F7',
        dark: { backgroundColor: '#0C0C11' },
      },
    ],
    [
      'expo-notifications',
      { enableRemoteNotifications: false, icon: './assets/notification-icon.png', color: ACCENT_COLORS.light },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Budget suggests the payees that you have used near here.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
  ],
  experiments: { reactCompiler: true, typedRoutes: true, inlineModules: { watchedDirectories: ['app-intents'] } },
};

export default config;
