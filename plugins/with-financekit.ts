import type { ConfigPlugin } from 'expo/config-plugins';

/** Apple grants the entitlement for one bundle id, and signing fails without the grant, so it needs FINANCEKIT=1. */
const withFinanceKit: ConfigPlugin = (config) => {
  if (process.env.FINANCEKIT !== '1') {
    return config;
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
