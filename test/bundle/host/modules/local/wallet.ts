import { createNoOps, type NativeHost } from '../../native-host';

/** Defines the Wallet modules of a build without the FinanceKit entitlement, where any other call ends the app. */
export function installWallet(host: NativeHost): void {
  host.defineExpoModule('WalletReader', { isAvailable: () => false }, 'ios');
  host.defineExpoModule('WalletDelivery', createNoOps('enableDelivery'), 'ios');
}
