import { installDocumentPicker } from './modules/community/document-picker';
import { installGestureHandler } from './modules/community/gesture-handler';
import { installKeyboardController } from './modules/community/keyboard-controller';
import { installNetInfo } from './modules/community/netinfo';
import { installQuickCrypto } from './modules/community/quick-crypto';
import { installReanimated } from './modules/community/reanimated';
import { installSafeAreaContext } from './modules/community/safe-area-context';
import { installWorklets } from './modules/community/worklets';
import { installZipArchive } from './modules/community/zip-archive';
import { installAppIntents } from './modules/expo/app-intents';
import { installBackgroundTask } from './modules/expo/background-task';
import { installClipboard } from './modules/expo/clipboard';
import { installConstants } from './modules/expo/constants';
import { installFetch } from './modules/expo/fetch';
import { installFileSystem } from './modules/expo/file-system';
import { installFont } from './modules/expo/font';
import { installGlassEffect } from './modules/expo/glass-effect';
import { installHaptics } from './modules/expo/haptics';
import { installKeepAwake } from './modules/expo/keep-awake';
import { installLocalAuthentication } from './modules/expo/local-authentication';
import { installLocalization } from './modules/expo/localization';
import { installLocation } from './modules/expo/location';
import { installMaterialColors } from './modules/expo/material-colors';
import { installModulesCore } from './modules/expo/modules-core';
import { installNotifications } from './modules/expo/notifications';
import { installScreenCapture } from './modules/expo/screen-capture';
import { installSecureStore } from './modules/expo/secure-store';
import { installSharing } from './modules/expo/sharing';
import { installSplashScreen } from './modules/expo/splash-screen';
import { installSqlite } from './modules/expo/sqlite';
import { installWebBrowser } from './modules/expo/web-browser';
import { installWidgets } from './modules/expo/widgets';
import { installBackgroundTime } from './modules/local/background-time';
import { installBackupStorage } from './modules/local/backup-storage';
import { installHomeWidgets } from './modules/local/home-widgets';
import { installNotificationCapture } from './modules/local/notification-capture';
import { installPinnedHttp } from './modules/local/pinned-http';
import { installWallet } from './modules/local/wallet';
import { installAccessibilityInfo } from './modules/react-native/accessibility-info';
import { installAlert, type Alert } from './modules/react-native/alert';
import { installAnimated } from './modules/react-native/animated';
import { installAppState } from './modules/react-native/app-state';
import { installAppearance } from './modules/react-native/appearance';
import { installBlob } from './modules/react-native/blob';
import { installFabric, type ViewTree } from './modules/react-native/fabric';
import { installFeatureFlags } from './modules/react-native/feature-flags';
import { installHeadlessTask } from './modules/react-native/headless-task';
import { installHermes } from './modules/react-native/hermes';
import { installLinking } from './modules/react-native/linking';
import { installModal } from './modules/react-native/modal';
import { installPlatformConstants } from './modules/react-native/platform-constants';
import { installRuntimeScheduler } from './modules/react-native/runtime-scheduler';
import { installShare } from './modules/react-native/share';
import { installSound } from './modules/react-native/sound';
import { installStatusBar } from './modules/react-native/status-bar';
import { installTimers } from './modules/react-native/timers';
import type { NativeHost } from './native-host';

const MODULE_INSTALLERS: ((host: NativeHost, viewTree: ViewTree) => void)[] = [
  installAccessibilityInfo,
  installAnimated,
  installAppIntents,
  installAppState,
  installAppearance,
  installBackgroundTask,
  installBackgroundTime,
  installBackupStorage,
  installBlob,
  installClipboard,
  installConstants,
  installDocumentPicker,
  installFabric,
  installFeatureFlags,
  installFetch,
  installFileSystem,
  installFont,
  installGestureHandler,
  installGlassEffect,
  installHaptics,
  installHeadlessTask,
  installHermes,
  installHomeWidgets,
  installKeepAwake,
  installKeyboardController,
  installLinking,
  installLocalAuthentication,
  installLocalization,
  installLocation,
  installMaterialColors,
  installModal,
  installModulesCore,
  installNetInfo,
  installNotificationCapture,
  installNotifications,
  installPinnedHttp,
  installPlatformConstants,
  installQuickCrypto,
  installReanimated,
  installRuntimeScheduler,
  installSafeAreaContext,
  installScreenCapture,
  installSecureStore,
  installShare,
  installSharing,
  installSound,
  installSplashScreen,
  installSqlite,
  installStatusBar,
  installTimers,
  installWallet,
  installWebBrowser,
  installWidgets,
  installWorklets,
  installZipArchive,
];

export function installModules(host: NativeHost, viewTree: ViewTree, openAlerts: Alert[]): void {
  MODULE_INSTALLERS.forEach((installModule) => installModule(host, viewTree));
  installAlert(host, openAlerts);
}
