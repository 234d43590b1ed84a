import type { BankRecord } from '../../src/core/imports/raw-synced-data';
import { subDays } from 'date-fns/subDays';
import { toCalendarDate } from '../../src/core/foundation/dates/calendar-date';
import type {
  BankAccount,
  BankDownload,
  BankDownloadRequest,
  BankFailure,
  BankProvider,
  BankSyncClient,
  BankSyncServer,
} from '../../src/core/imports/sources/bank/bank-sync-client';

const BANK = { bankId: 'bank.example', bankName: 'Example Bank', currencyCode: 'USD' };

export const FAKE_BANK_CHECKING: BankAccount = {
  ...BANK,
  externalId: 'ACT-1',
  name: 'Everyday Checking',
  balance: 284_512,
};
const FAKE_BANK_SAVINGS: BankAccount = { ...BANK, externalId: 'ACT-2', name: 'High Yield Savings', balance: 1_250_000 };

function createRecord(transactionId: string, ageDays: number, amount: string, payeeName: string): BankRecord {
  const date = toCalendarDate(subDays(Date.now(), ageDays).getTime());
  return {
    transactionId,
    date,
    booked: true,
    payeeName,
    notes: payeeName.toUpperCase(),
    transactionAmount: { amount },
  };
}

/** The fuel charge is pending at 40.00 in the first download, and settled at 48.00 in every later one. */
function createCheckingResponses(): BankRecord[][] {
  const bookedRecords = [
    createRecord('TRN-7702', 2, '-18.73', 'Maple Hardware'),
    createRecord('TRN-7688', 4, '-9.41', 'City Parking'),
  ];
  return [
    [{ ...createRecord('TRN-7731', 1, '-40.00', 'Fuel Stop 22'), booked: false }, ...bookedRecords],
    [createRecord('TRN-7731', 0, '-48.00', 'Fuel Stop 22'), ...bookedRecords],
  ];
}

export class FakeBankSyncClient implements BankSyncClient {
  isConfigured = true;
  accounts = [FAKE_BANK_CHECKING, FAKE_BANK_SAVINGS];
  /** By `externalId`. Each download takes the next response, and the last response repeats. */
  responses: Record<string, (BankRecord[] | BankFailure)[]> = {
    [FAKE_BANK_CHECKING.externalId]: createCheckingResponses(),
    [FAKE_BANK_SAVINGS.externalId]: [[createRecord('TRN-9120', 3, '41.07', 'Interest Payment')]],
  };
  removedRequisitionIds: string[] = [];

  async getSimpleFinConnection(): ReturnType<BankSyncClient['getSimpleFinConnection']> {
    return this.isConfigured ? 'own' : 'none';
  }

  async saveSimpleFinToken(_server: BankSyncServer, setupToken: string | null): Promise<void> {
    this.isConfigured = setupToken !== null;
  }

  async isSimpleFinTokenClaimed(): Promise<boolean> {
    return this.isConfigured;
  }

  async listSimpleFinAccounts(): ReturnType<BankSyncClient['listSimpleFinAccounts']> {
    return this.isConfigured ? { status: 'ok', accounts: this.accounts } : { status: 'reauth-required' };
  }

  async removeRequisition(_server: BankSyncServer, requisitionId: string): Promise<void> {
    this.removedRequisitionIds.push(requisitionId);
  }

  async downloadTransactions(
    _server: BankSyncServer,
    _provider: BankProvider,
    requests: BankDownloadRequest[],
  ): Promise<(BankDownload | BankFailure)[]> {
    return requests.map(({ externalId, startDate }) => {
      const responses = this.responses[externalId] ?? [];
      const response = (responses.length > 1 ? responses.shift() : responses[0]) ?? { status: 'account-missing' };
      if (!Array.isArray(response)) {
        return response;
      }
      const balance = this.accounts.find((account) => account.externalId === externalId)?.balance ?? null;
      return { status: 'ok', records: response.filter((record) => record.date >= startDate), balance };
    });
  }
}
