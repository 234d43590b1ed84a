import { type } from 'arktype';
import type { CalendarDate } from '../../../foundation/dates/calendar-date';
import type { Amount } from '../../../foundation/money/amount';
import type { ServerConnection } from '../../../server/send-server-request';

/** The values of `accounts.account_sync_source`. */
export const BANK_PROVIDERS = ['simpleFin', 'goCardless', 'enableBanking', 'pluggyai', 'akahu'] as const;

export type BankProvider = (typeof BANK_PROVIDERS)[number];

export const bankFailureSchema = type({
  /** A value of `accounts.bank_sync_status`, except `access-denied`, which concerns only this phone's sign-in. */
  status: type.enumerated(
    'reauth-required',
    'attention-required',
    'rate-limit-exceeded',
    'timed-out',
    'server-down',
    'account-missing',
    'not-configured',
    'failed',
    'access-denied',
  ),
  'providerMessage?': 'string',
});

export type BankFailure = typeof bankFailureSchema.infer;

/** `fileId` selects the budget's own provider credentials, when the server has any. */
export interface BankSyncServer {
  connection: ServerConnection;
  fileId: string;
  signal?: AbortSignal;
}

export interface BankAccount {
  externalId: string;
  name: string;
  bankId: string | null;
  bankName: string | null;
  currencyCode: string;
  balance: Amount | null;
}

export interface BankDownloadRequest extends Pick<BankAccount, 'externalId' | 'bankId' | 'bankName'> {
  startDate: CalendarDate;
  shouldImportPending: boolean;
  isFirstSync: boolean;
}

export interface BankDownload {
  status: 'ok';
  /** Each is meant to be a `BankRecord`, and is validated by itself so that one bad record does not fail the others. */
  records: Record<string, unknown>[];
  /** The account's current balance. */
  balance: Amount | null;
}

/**
 * A provider's rejection is a `BankFailure`. A failure to reach or use the user's server rejects with an `AppError`.
 */
export interface BankSyncClient {
  /** `shared`: the budget uses the server-wide token, until it gets its own. */
  getSimpleFinConnection(server: BankSyncServer): Promise<'none' | 'shared' | 'own'>;
  /** Ends the budget's own connection. The next `listSimpleFinAccounts` claims `setupToken`, unless it is null. */
  saveSimpleFinToken(server: BankSyncServer, setupToken: string | null): Promise<void>;
  isSimpleFinTokenClaimed(server: BankSyncServer): Promise<boolean>;
  listSimpleFinAccounts(server: BankSyncServer): Promise<{ status: 'ok'; accounts: BankAccount[] } | BankFailure>;
  /** Returns one result for each request, in the same order. */
  downloadTransactions(
    server: BankSyncServer,
    provider: BankProvider,
    requests: BankDownloadRequest[],
  ): Promise<(BankDownload | BankFailure)[]>;
  /** Ends a GoCardless consent. It also resolves when `requisitionId` no longer exists. */
  removeRequisition(server: BankSyncServer, requisitionId: string): Promise<void>;
}
