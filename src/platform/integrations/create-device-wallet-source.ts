import {
  walletAccountSchema,
  walletRecordSchema,
  type WalletSource,
} from '../../core/imports/sources/wallet/wallet-source';

/** The native module in modules/wallet-reader. */
interface WalletReaderModule extends Pick<WalletSource, 'isAvailable' | 'getPermissionStatus' | 'requestPermission'> {
  listAccounts(): Promise<unknown>;
  listRecords(walletAccountId: string, startTime: number): Promise<unknown>;
}

/** `nativeModule` is null on Android. */
export function createDeviceWalletSource(nativeModule: WalletReaderModule | null): WalletSource {
  function getModule(): WalletReaderModule {
    // FinanceKit terminates an app that calls it without the entitlement.
    if (!nativeModule?.isAvailable()) {
      throw new Error('WalletReader is not available in this build or on this device');
    }
    return nativeModule;
  }

  return {
    isAvailable: () => nativeModule?.isAvailable() ?? false,
    getPermissionStatus: async () => getModule().getPermissionStatus(),
    requestPermission: async () => getModule().requestPermission(),
    listAccounts: async () => walletAccountSchema.array().assert(await getModule().listAccounts()),
    listRecords: async (walletAccountId, startTime) =>
      walletRecordSchema.array().assert(await getModule().listRecords(walletAccountId, startTime)),
  };
}
