import { listAccounts } from '../../../domain/accounts/list-accounts';
import type { Database } from '../../../storage/database/database';
import { RECORD_COLUMNS } from './formats/record-table';
import { getCell } from './formats/table-row';
import { detectTextColumns } from './mapping/detect-other-columns';
import { hasFixedColumns, type StatementTable } from './mapping/statement-table';
import { listRememberedAccountIds } from './settings/statement-settings';

export interface AccountAnswers {
  /** The account from which the file was chosen. */
  openedAccountId?: string;
  assignments?: AccountAssignment[];
}

export interface AccountAssignment {
  /** See `StatementTransaction.account`. */
  fileAccount: string;
  /** Null leaves the file's account out. It is undefined until the user has chosen. */
  accountId: string | null | undefined;
}

/** Relates the accounts of one file to the budget's open accounts. */
interface AccountResolver {
  /** The account whose stored settings apply to the file. */
  settingsAccountId: string | undefined;
  /** The file names no account, and nothing else tells which one it belongs to. */
  isAccountUnknown: boolean;
  assignAccounts(fileAccounts: string[]): AccountAssignment[];
  /** Returns the account that has received `fileAccount` before, unless `accountId` has. */
  findEarlierAccountId(fileAccount: string, accountId: string): string | undefined;
}

export function createAccountResolver(
  database: Database,
  table: StatementTable,
  answers: AccountAnswers,
): AccountResolver {
  const openIds = listAccounts(database).flatMap(({ id, isClosed }) => (isClosed ? [] : id));
  const openedAccountId = openIds.find((id) => id === answers.openedAccountId);
  const chosenAssignments = (answers.assignments ?? []).filter(
    ({ accountId }) => accountId === null || openIds.includes(accountId ?? ''),
  );
  const listRememberedIds = (fileAccount: string): string[] =>
    listRememberedAccountIds(database, table, fileAccount).filter((id) => openIds.includes(id));

  function findRememberedId(fileAccount: string): string | undefined {
    const [accountId, otherAccountId] = listRememberedIds(fileAccount);
    return otherAccountId === undefined ? accountId : undefined;
  }

  const accountIndex = hasFixedColumns(table) ? RECORD_COLUMNS.account : detectTextColumns(table, {}).account;
  const sampleAccounts = [...new Set(table.sampleRows.map((row) => getCell(row, accountIndex)))];
  const settingsAccountId =
    chosenAssignments.find(({ accountId }) => accountId)?.accountId ??
    openedAccountId ??
    sampleAccounts.map(findRememberedId).find(Boolean);
  return {
    settingsAccountId,
    isAccountUnknown: settingsAccountId === undefined && sampleAccounts.length === 1 && sampleAccounts[0] === '',
    assignAccounts: (fileAccounts) =>
      fileAccounts.map(
        (fileAccount) =>
          chosenAssignments.find((assignment) => assignment.fileAccount === fileAccount) ?? {
            fileAccount,
            accountId: (fileAccounts.length === 1 ? openedAccountId : undefined) ?? findRememberedId(fileAccount),
          },
      ),
    findEarlierAccountId(fileAccount, accountId) {
      const accountIds = fileAccount === '' ? [] : listRememberedIds(fileAccount);
      return accountIds.includes(accountId) ? undefined : accountIds[0];
    },
  };
}
