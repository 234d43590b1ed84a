import { subDays } from 'date-fns/subDays';
import {
  walletRecordSchema,
  type WalletAccount,
  type WalletRecord,
  type WalletSource,
} from '../../src/core/imports/sources/wallet/wallet-source';
import { FakePermission } from './fake-permission';
import bundledAccounts from './wallet-records.json';

export class FakeWalletSource extends FakePermission implements WalletSource {
  hasEntitlement = true;
  accounts: (WalletAccount & { records: WalletRecord[] })[] = bundledAccounts.map((account) => ({
    ...account,
    records: account.records.map(({ ageDays, amount, ...record }) =>
      walletRecordSchema.assert({
        ...record,
        time: subDays(Date.now(), ageDays).getTime(),
        amountText: amount.replace('-', ''),
        isCredit: !amount.startsWith('-'),
        currencyCode: account.currencyCode,
      }),
    ),
  }));
  private readonly confirmAccess: () => boolean;

  /** `confirmAccess` stands in for the system prompt. */
  constructor(confirmAccess: () => boolean = () => true) {
    super();
    this.confirmAccess = confirmAccess;
  }

  isAvailable(): boolean {
    return this.hasEntitlement;
  }

  override async requestPermission(): Promise<boolean> {
    if (this.permissionStatus === 'undetermined' && !this.confirmAccess()) {
      this.permissionStatus = 'denied';
    }
    return super.requestPermission();
  }

  async listAccounts(): Promise<WalletAccount[]> {
    return this.accounts;
  }

  async listRecords(walletAccountId: string, startTime: number): Promise<WalletRecord[]> {
    const records = this.accounts.find((account) => account.id === walletAccountId)?.records ?? [];
    return records.filter((record) => record.time >= startTime);
  }
}
