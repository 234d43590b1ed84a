import { getDisplayPreferences } from '../../../domain/preferences/get-display-preferences';
import { forEachInSteps, type SteppedTask } from '../../../foundation/async/stepped-task';
import { getToday } from '../../../foundation/dates/calendar-date';
import type { Amount } from '../../../foundation/money/amount';
import type { Budget } from '../../../storage/changes/budget';
import { addToGroup } from '../../add-to-group';
import { createAccountResolver, type AccountAnswers, type AccountAssignment } from './create-account-resolver';
import type { ColumnMapping } from './mapping/column-mapping';
import { detectMappings } from './mapping/detect-mappings';
import { findMappingQuestion, type MappingQuestion } from './mapping/find-mapping-question';
import type { StatementTable } from './mapping/statement-table';
import { previewStatementDownload, type DownloadPreview } from './preview-statement-download';
import { readStatement, type SkippedRow, type Statement, type StatementTransaction } from './read-statement';
import { findClosingBalance } from './running-balances';
import { listAccountMappings } from './settings/list-account-mappings';
import { getStatementSettings, type StatementReading } from './settings/statement-settings';
import { canBeSameCurrency, listPossibleCurrencies } from './statement-currencies';
import { StatementError } from './statement-error';
import { toStatementDownload, type StatementDownload } from './to-statement-download';

const STEP_ROW_COUNT = 2000;

/** What the user has said about a file so far. */
export interface StatementAnswers extends AccountAnswers {
  mappings?: ColumnMapping[];
  currency?: string;
  shouldRestoreDeleted?: boolean;
}

export interface AccountPlan extends DownloadPreview {
  download: StatementDownload;
  closingBalance: Amount | null;
  /** Another account that has received this account number before. */
  earlierAccountId: string | undefined;
}

export interface StatementPlan extends StatementReading {
  assignments: AccountAssignment[];
  accountPlans: AccountPlan[];
  skippedRows: SkippedRow[];
  /** The revision of the budget before the matching. */
  revision: number;
}

export type StatementStep =
  | { kind: 'accountQuestion'; assignments: AccountAssignment[] }
  | { kind: 'mappingQuestion'; question: MappingQuestion }
  | { kind: 'currencyQuestion'; currencies: string[] }
  | { kind: 'preview'; plan: StatementPlan };

/**
 * Returns the next question about `table` that neither `answers` nor an earlier import settles, or else the plan for its
 * import. It writes nothing. `onProgress` receives the matched fraction of the file.
 */
export function* planStatementImport(
  budget: Budget,
  table: StatementTable,
  answers: StatementAnswers,
  onProgress: (fraction: number) => void = () => undefined,
): SteppedTask<StatementStep> {
  const { database } = budget;
  const accounts = createAccountResolver(database, table, answers);
  const { settingsAccountId } = accounts;
  if (accounts.isAccountUnknown) {
    // The account's stored settings may make further questions unnecessary.
    return { kind: 'accountQuestion', assignments: [{ fileAccount: '', accountId: undefined }] };
  }

  const [mapping, ...otherMappings] = answers.mappings ?? (yield* listMappings(budget, table, settingsAccountId));
  if (mapping === undefined) {
    throw new StatementError('noAmountColumn');
  }
  const question = yield* findMappingQuestion(table, [mapping, ...otherMappings]);
  if (question !== null) {
    return { kind: 'mappingQuestion', question };
  }

  const statement = yield* readStatement(table, mapping);
  const currencies = answers.currency
    ? [answers.currency]
    : yield* listCurrencies(budget, statement, settingsAccountId);
  if (currencies.length > 1) {
    return { kind: 'currencyQuestion', currencies };
  }

  const [currency] = currencies;
  const { transactionsByAccount, skippedRows } = yield* groupByAccount(statement, currency);
  const assignments = accounts.assignAccounts([...transactionsByAccount.keys()]);
  if (assignments.some(({ accountId }) => accountId === undefined)) {
    return { kind: 'accountQuestion', assignments };
  }

  const { revision } = budget.lastCommit.getState();
  const accountPlans: AccountPlan[] = [];
  // Several accounts of a file, such as two cards, can go into one account of the budget.
  const accountIds = [...new Set(assignments.flatMap(({ accountId }) => accountId ?? []))];
  for (const [index, accountId] of accountIds.entries()) {
    const fileAccounts = assignments.flatMap((assignment) =>
      assignment.accountId === accountId ? assignment.fileAccount : [],
    );
    const transactions = fileAccounts.flatMap((fileAccount) => transactionsByAccount.get(fileAccount) ?? []);
    const download = yield* toStatementDownload(database, accountId, table.format, transactions);
    download.shouldRestoreDeleted = answers.shouldRestoreDeleted;
    const reportProgress = (fraction: number): void => onProgress((index + fraction) / accountIds.length);
    accountPlans.push({
      ...(yield* previewStatementDownload(budget, download, reportProgress)),
      download,
      closingBalance: fileAccounts.length === 1 ? findClosingBalance(table, mapping, transactions) : null,
      earlierAccountId: accounts.findEarlierAccountId(fileAccounts[0] ?? '', accountId),
    });
  }
  const plan: StatementPlan = {
    table,
    mappings: [mapping, ...otherMappings],
    currency,
    assignments,
    accountPlans,
    skippedRows,
    revision,
  };
  return { kind: 'preview', plan };
}

function listMappings(
  { database, clock }: Budget,
  table: StatementTable,
  accountId: string | undefined,
): SteppedTask<ColumnMapping[]> {
  const today = getToday(clock);
  return accountId === undefined
    ? detectMappings(table, today)
    : listAccountMappings(database, accountId, table, today);
}

function* listCurrencies(
  { database }: Budget,
  statement: Statement,
  accountId: string | undefined,
): SteppedTask<string[]> {
  const fileCurrencies = new Set<string | null>();
  yield* forEachInSteps(statement.transactions, STEP_ROW_COUNT, ({ currency }) => fileCurrencies.add(currency));
  return listPossibleCurrencies(
    [...fileCurrencies].filter((currency) => currency !== null),
    getDisplayPreferences(database, false).currencyCode,
    accountId === undefined ? undefined : getStatementSettings(database, accountId).currency,
  );
}

/** Groups the transactions in `currency`, and adds the others to the skipped rows. */
function* groupByAccount(
  statement: Statement,
  currency: string | undefined,
): SteppedTask<{ transactionsByAccount: Map<string, StatementTransaction[]>; skippedRows: SkippedRow[] }> {
  const transactionsByAccount = new Map<string, StatementTransaction[]>();
  const skippedRows = [...statement.skippedRows];
  yield* forEachInSteps(statement.transactions, STEP_ROW_COUNT, (transaction) => {
    if (transaction.currency === null || canBeSameCurrency(transaction.currency, currency ?? '')) {
      addToGroup(transactionsByAccount, transaction.account, transaction);
    } else {
      skippedRows.push({ row: transaction.row, reason: 'otherCurrency' });
    }
  });
  return { transactionsByAccount, skippedRows };
}
