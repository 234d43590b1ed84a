export type AccountKind = 'checking' | 'savings' | 'credit' | 'cash' | 'loan';

/** The values of `accounts.type` that other mobile clients write. The official app passes the column through. */
export const ACCOUNT_TYPES_BY_KIND: Record<AccountKind, string> = {
  checking: 'checking',
  savings: 'savings',
  credit: 'credit',
  cash: 'other',
  loan: 'debt',
};

export function getAccountKind(accountType: string | null): AccountKind {
  switch (accountType) {
    case 'savings':
    case 'investment':
      return 'savings';
    case 'credit':
      return 'credit';
    case 'other':
      return 'cash';
    case 'debt':
    case 'mortgage':
      return 'loan';
    default:
      return 'checking';
  }
}

/** Returns whether the balance of an account of `kind` is normally negative. */
export function isDebtKind(kind: AccountKind): boolean {
  return kind === 'credit' || kind === 'loan';
}
