import withFinanceKit from '../../plugins/with-financekit';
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

describe('withFinanceKit', () => {
  afterEach(() => jest.restoreAllMocks());

  it('adds nothing by default', () => {
    jest.replaceProperty(process, 'env', {});

    expect(withFinanceKit({ ios: {} })).toEqual({ ios: {} });
  });

  it('adds the entitlement and its usage description with FINANCEKIT=1', () => {
    jest.replaceProperty(process, 'env', { FINANCEKIT: '1' });

    expect(withFinanceKit({}).ios).toEqual({
      entitlements: { 'com.apple.developer.financekit': ['financial-data'] },
      infoPlist: { NSFinancialDataUsageDescription: expect.any(String) },
    });
  });
});
