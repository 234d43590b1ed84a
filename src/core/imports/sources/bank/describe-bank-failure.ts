import type { BankFailure, BankProvider } from './bank-sync-client';

const FAILURE_TEXTS: Record<BankFailure['status'], string> = {
  'reauth-required': 'The bank connection has expired. Link the account again in Actual.',
  'attention-required': 'The bank needs your attention. Sign in at your provider’s website to fix the connection.',
  'rate-limit-exceeded': 'The provider’s request limit was reached. Try again later.',
  'timed-out': 'The bank took too long to answer. Try again.',
  'server-down': 'Your server couldn’t reach the provider. Try again later.',
  'account-missing': 'The provider no longer lists this account. Unlink it and link it again.',
  'not-configured': 'This provider isn’t set up on your server. Set it up in Actual.',
  'access-denied':
    'This phone’s sign-in can’t use the bank connection. Use a password, or an API key that allows shared bank sync.',
  failed: 'The bank’s data couldn’t be read. Try again.',
};

const PROVIDER_FAILURE_TEXTS: Partial<Record<BankProvider, Partial<typeof FAILURE_TEXTS>>> = {
  simpleFin: {
    'reauth-required': 'SimpleFIN no longer accepts this connection. Disconnect it, then enter a new setup token.',
    'not-configured': 'SimpleFIN isn’t connected. Enter a setup token.',
  },
  pluggyai: { 'reauth-required': 'Pluggy.ai refused your server’s credentials. Enter them again in Actual.' },
  akahu: { 'reauth-required': 'Akahu refused your server’s tokens. Enter them again in Actual.' },
};

export function describeBankFailure({ status, providerMessage }: BankFailure, provider: BankProvider | null): string {
  if (status === 'failed' && providerMessage) {
    return `The provider reported an error: “${providerMessage}”`;
  }
  return (provider && PROVIDER_FAILURE_TEXTS[provider]?.[status]) ?? FAILURE_TEXTS[status];
}
