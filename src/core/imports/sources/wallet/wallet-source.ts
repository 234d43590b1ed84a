import { type } from 'arktype';

export const walletAccountSchema = type({
  id: 'string',
  name: 'string',
  institutionName: 'string',
  currencyCode: 'string',
  isLiability: 'boolean',
});

export const walletRecordSchema = type({
  id: 'string',
  /** Milliseconds since the epoch. */
  time: 'number',
  /** The magnitude in major units, with a decimal point. */
  amountText: 'string',
  isCredit: 'boolean',
  currencyCode: 'string',
  merchant: 'string',
  status: '"pending" | "settled" | "rejected"',
});

export type WalletAccount = typeof walletAccountSchema.infer;
export type WalletRecord = typeof walletRecordSchema.infer;

/** The card, cash and savings accounts in the phone's wallet. */
export interface WalletSource {
  /** False on Android, in a build without the entitlement, and in other regions. Call nothing else when it is false. */
  isAvailable(): boolean;
  getPermissionStatus(): Promise<'granted' | 'denied' | 'undetermined'>;
  /** Shows the system prompt when the user has not answered it yet. Returns whether access is granted. */
  requestPermission(): Promise<boolean>;
  listAccounts(): Promise<WalletAccount[]>;
  listRecords(walletAccountId: string, startTime: number): Promise<WalletRecord[]>;
}
