import type { BankFailure } from './bank-sync-client';

const FAILURE_TEXTS: Record<BankFailure['status'], string> = {
  'reauth-required':
    'The bank connection has expired. Enter a new SimpleFIN token, or link the account again in Actual.',
  'attention-required': 'The bank needs your attention. Sign in at your provider’s website to fix the connection.',
  'rate-limit-exceeded': 'The provider’s request limit was reached. Try again later.',
  'timed-out': 'The bank took too long to answer. Try again.',
  'server-down': 'Your server couldn’t reach the provider. Try again later.',
  'account-missing': 'The provider no longer lists this account. Unlink it and link it again.',
  'not-configured': 'This provider isn’t set up on your server. Set it up in Actual.',
  failed: 'The bank’s data couldn’t be read. Try again.',
};

/** Another client can sync a status that this app does not know. */
export function describeBankStatus(status: string): string {
  return Object.entries(FAILURE_TEXTS).find(([knownStatus]) => knownStatus === status)?.[1] ?? FAILURE_TEXTS.failed;
}
