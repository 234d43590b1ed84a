import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = process.env.APPLICATION_ID ?? 'org.budgetclient.app';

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

const config: ExpoConfig = {
  name: 'Budget',
  slug: 'budget-client',
  version: '1.0.0',
  scheme: 'budgetclient',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    deploymentTarget: '18.0',
    supportsTablet: true,
    infoPlist: { NSLocalNetworkUsageDescription: 'Budget connects to your Actual server on your local network.' },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#7A14CF',
    },
    // The OpenID callback. The server refuses a return URL with the app's own scheme.
    intentFilters: [
      {
        action: 'VIEW',
        category: ['BROWSABLE', 'DEFAULT'],
        data: { scheme: 'actualbudget', host: 'localhost', pathPrefix: '/budgetclient/' },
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
    ['expo-router', { sitemap: false }],
    'expo-secure-store',
    'react-native-quick-crypto',
    './plugins/with-network-security.ts',
    './plugins/with-financekit.ts',
    './plugins/with-wallet-delivery.ts',
    './plugins/with-quick-action.ts',
    './plugins/with-app-delegate-calls.ts',
    'expo-app-intents',
    'expo-background-task',
    [
      'expo-widgets',
      { bundleIdentifier: `${APPLICATION_ID}.widgets`, groupIdentifier: `group.${APPLICATION_ID}`, widgets: WIDGETS },
    ],
    ['expo-sharing', { android: { enabled: true, singleShareMimeTypes: ['text/plain'] } }],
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
    ['expo-notifications', { enableRemoteNotifications: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Budget suggests the payees that you have used near here.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
  ],
  experiments: { reactCompiler: true, inlineModules: { watchedDirectories: ['app-intents'] } },
};

export default config;
