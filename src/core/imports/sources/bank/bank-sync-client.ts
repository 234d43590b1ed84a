import { type } from 'arktype';
import type { CalendarDate } from '../../../dates/calendar-date';
import type { Amount } from '../../../money/amount';
import type { ServerConnection } from '../../../server/send-server-request';

/** The values of `accounts.account_sync_source`. */
export const BANK_PROVIDERS = ['simpleFin', 'goCardless', 'enableBanking', 'pluggyai', 'akahu'] as const;

export type BankProvider = (typeof BANK_PROVIDERS)[number];

export interface BankFailure {
  /** A value of `accounts.bank_sync_status`. */
  status:
    | 'reauth-required'
    | 'attention-required'
    | 'rate-limit-exceeded'
    | 'timed-out'
    | 'server-down'
    | 'account-missing'
    | 'not-configured'
    | 'failed';
}

/** `fileId` selects the budget's own provider credentials, when the server has any. */
export interface BankSyncServer {
  connection: ServerConnection;
  fileId: string;
}

export interface BankAccount {
  externalId: string;
  name: string;
  bankId: string | null;
  bankName: string | null;
  currencyCode: string;
  balance: Amount | null;
}

/** A transaction as the server reshapes it. Providers add other fields, which a budget's field mapping can name. */
export const bankRecordSchema = type({
  date: 'string',
  transactionAmount: { amount: 'string | number' },
  'amount?': 'string | number | null',
  'booked?': 'boolean | null',
  'transactionId?': 'string | null',
  'internalTransactionId?': 'string | null',
  '[string]': 'unknown',
});

export type BankRecord = typeof bankRecordSchema.infer;

export interface BankDownloadRequest extends Pick<BankAccount, 'externalId' | 'bankId' | 'bankName'> {
  provider: BankProvider;
  startDate: CalendarDate;
  shouldImportPending: boolean;
  isFirstSync: boolean;
}

export interface BankDownload {
  status: 'ok';
  records: BankRecord[];
  /** The server's `startingBalance`: the balance before `records` for GoCardless, and the current one otherwise. */
  balance: Amount | null;
}

/** A provider's refusal is a `BankFailure`. A failure to reach or use the user's server rejects with an `AppError`. */
export interface BankSyncClient {
  isSimpleFinConfigured(server: BankSyncServer): Promise<boolean>;
  /** The next `listSimpleFinAccounts` claims the token. */
  saveSimpleFinToken(server: BankSyncServer, setupToken: string): Promise<void>;
  listSimpleFinAccounts(server: BankSyncServer): Promise<{ status: 'ok'; accounts: BankAccount[] } | BankFailure>;
  /** Returns one result for each request, in the same order. */
  downloadTransactions(
    server: BankSyncServer,
    requests: BankDownloadRequest[],
  ): Promise<(BankDownload | BankFailure)[]>;
}
