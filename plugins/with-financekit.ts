import { withPodfile, type ConfigPlugin } from 'expo/config-plugins';

const AUTOLINKING_CALL = /use_expo_modules!.*/;

/** Keeps FinanceKit out of a binary that has neither its entitlement nor its usage description. */
const withoutWalletModules: ConfigPlugin = (config) =>
  withPodfile(config, (mod) => {
    if (!AUTOLINKING_CALL.test(mod.modResults.contents)) {
      throw new Error(`The Podfile has no line that matches ${AUTOLINKING_CALL}`);
    }
    mod.modResults.contents = mod.modResults.contents.replace(
      AUTOLINKING_CALL,
      "use_expo_modules!(exclude: ['wallet-reader', 'wallet-delivery'])",
    );
    return mod;
  });

/** Apple grants the entitlement for one bundle id, and signing fails without the grant, so it needs FINANCEKIT=1. */
const withFinanceKit: ConfigPlugin = (config) => {
  if (process.env.FINANCEKIT !== '1') {
    return withoutWalletModules(config);
  }
  return {
    ...config,
    ios: {
      ...config.ios,
      entitlements: { ...config.ios?.entitlements, 'com.apple.developer.financekit': ['financial-data'] },
      infoPlist: {
        ...config.ios?.infoPlist,
        NSFinancialDataUsageDescription: 'Budget imports transactions from the Wallet accounts that you choose.',
      },
    },
  };
};

export default withFinanceKit;
