import { addTransactionBatch } from '../../domain/transactions/add-transaction';
import { createTransaction } from '../../domain/transactions/create-transaction';
import type { TransactionDraft } from '../../domain/transactions/transaction-draft';
import { setTransactionStatus } from '../../domain/transactions/transaction-status';
import { addCalendarDays, toLocalDate, toStoredDate } from '../../foundation/dates/calendar-date';
import { getFirstUnclearedDate, type SampleTransaction } from './generate-household-transactions';
import { resolvePayeeId, type CommitStep, type SampleContext } from './sample-context';

type OrderedTransaction = SampleTransaction & { sortOrder: number };

const CHUNK_TRANSACTION_COUNT = 75;
/** The schedules are as old as this. */
const LINKED_DAY_COUNT = 92;
const STATEMENT_AGE_DAYS = 10;
const RECONCILED_ACCOUNT_NAMES = ['Checking', 'Credit Card', 'Savings'];

export async function addSampleTransactions(
  commitStep: CommitStep,
  transactions: OrderedTransaction[],
  scheduleIdsByPayeeId: Map<string, string>,
): Promise<void> {
  for (let index = 0; index < transactions.length; index += CHUNK_TRANSACTION_COUNT) {
    const chunk = transactions.slice(index, index + CHUNK_TRANSACTION_COUNT);
    await commitStep((context) => addTransactionChunk(context, chunk, scheduleIdsByPayeeId));
  }
}

function addTransactionChunk(
  context: SampleContext,
  transactions: OrderedTransaction[],
  scheduleIdsByPayeeId: Map<string, string>,
): void {
  const { change, getAccountId, getCategoryId } = context;
  const firstUnclearedDate = getFirstUnclearedDate(change.today);
  const firstLinkedDate = addCalendarDays(change.today, -LINKED_DAY_COUNT);
  const simpleDrafts: (TransactionDraft & { id: string })[] = [];
  for (const transaction of transactions) {
    const { account, date, amount, notes, payee, category, lines = [], transferTo } = transaction;
    const payeeId = resolvePayeeId(context, transaction);
    const draft = {
      id: change.createId(),
      accountId: getAccountId(account),
      date,
      amount,
      notes,
      payeeId,
      importedPayee: payee,
      categoryId: category && getCategoryId(category),
      scheduleId: date >= firstLinkedDate ? scheduleIdsByPayeeId.get(payeeId) : undefined,
      isCleared: date < firstUnclearedDate,
      sortOrder: transaction.sortOrder,
      children: lines.map((line) => ({ amount: line.amount, categoryId: getCategoryId(line.category) })),
    };
    if (lines.length === 0 && transferTo === undefined) {
      simpleDrafts.push(draft);
    } else {
      createTransaction(change, draft);
    }
  }
  addTransactionBatch(change, simpleDrafts);
}

/** Reconciles the bank accounts with recent statements. */
export async function reconcileSampleAccounts(commitStep: CommitStep): Promise<void> {
  for (const accountName of RECONCILED_ACCOUNT_NAMES) {
    await commitStep((context) => reconcileSampleAccount(context, accountName));
  }
}

function reconcileSampleAccount({ change, getAccountId }: SampleContext, accountName: string): void {
  const accountId = getAccountId(accountName);
  const statementDate = addCalendarDays(change.today, -STATEMENT_AGE_DAYS);
  const rows = change.database.selectRows<{ id: string }>(
    'SELECT id FROM client_live_transactions WHERE accountId = ? AND date <= ?',
    [accountId, toStoredDate(statementDate)],
  );
  const transactionIds = rows.map(({ id }) => id);
  setTransactionStatus(change, transactionIds, 'reconciled');
  change.updateRow('accounts', accountId, { last_reconciled: String(toLocalDate(statementDate).getTime()) });
}
