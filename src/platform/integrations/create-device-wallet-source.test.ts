import { createDeviceWalletSource } from './create-device-wallet-source';

describe('createDeviceWalletSource', () => {
  it('is unavailable without the native module', () => {
    expect(createDeviceWalletSource(null).isAvailable()).toBe(false);
  });

  it('never calls FinanceKit in a build without the entitlement', async () => {
    const nativeModule = { isAvailable: () => false, requestPermission: jest.fn() };

    await expect(createDeviceWalletSource(nativeModule).requestPermission()).rejects.toThrow('not available');
    expect(nativeModule.requestPermission).not.toHaveBeenCalled();
  });

  it('rejects a native record of another shape', async () => {
    const nativeModule = { isAvailable: () => true, listRecords: async () => [{ id: 'w1' }] };

    await expect(createDeviceWalletSource(nativeModule).listRecords('account', 0)).rejects.toThrow('amountText');
  });
});
