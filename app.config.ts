import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = process.env.APPLICATION_ID ?? 'org.budgetclient.app';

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
    ],
  },
  plugins: [
    'expo-router',
    'expo-secure-store',
    'react-native-quick-crypto',
    './plugins/with-network-security.ts',
    './plugins/with-financekit.ts',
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
  experiments: { reactCompiler: true },
};

export default config;
