import { listAccounts } from '../../src/core/domain/accounts/list-accounts';
import { getBudgetMonth, type BudgetMonth } from '../../src/core/domain/budget/get-budget-month';
import { getMonthRange } from '../../src/core/domain/budget/month-range';
import type { Budget } from '../../src/core/storage/changes/budget';
import { getToday } from '../../src/core/foundation/dates/calendar-date';
import { getMonth, listMonths } from '../../src/core/foundation/dates/month';
import { toTransaction, type Transaction, type TransactionRow } from '../../src/core/domain/transactions/transaction';

interface MonthDump {
  month: string;
  /** Null in a tracking budget. */
  toBudget: number | null;
  /** An income category of an envelope budget has no `budgeted` or `balance`. */
  categories: { id: string; budgeted: number | null; spent: number; balance: number | null }[];
}

type TransactionDump = Pick<
  Transaction,
  'id' | 'accountId' | 'date' | 'amount' | 'payeeId' | 'categoryId' | 'parentId' | 'transferId' | 'notes'
> & { cleared: boolean };

interface BudgetDump {
  accounts: { id: string; balance: number }[];
  months: MonthDump[];
  transactions: TransactionDump[];
}

export function createBudgetDump({ database, clock }: Budget): BudgetDump {
  const currentMonth = getMonth(getToday(clock));
  const { firstMonth, lastMonth } = getMonthRange(database, currentMonth);
  const transactionRows = database.selectRows<TransactionRow>('SELECT * FROM client_live_transactions ORDER BY id');
  return {
    accounts: listAccounts(database).map(({ id, balance }) => ({ id, balance })),
    months: listMonths(firstMonth, lastMonth).map((month) =>
      toMonthDump(getBudgetMonth(database, month, currentMonth)),
    ),
    transactions: transactionRows.map((row) => toTransactionDump(toTransaction(row))),
  };
}

function toMonthDump({ month, envelope, groups }: BudgetMonth): MonthDump {
  const categories = groups
    .flatMap((group) => group.categories)
    .map(({ id, isIncome, budgeted, spent, balance }) =>
      envelope !== null && isIncome ? { id, budgeted: null, spent, balance: null } : { id, budgeted, spent, balance },
    );
  return { month, toBudget: envelope?.toBudget ?? null, categories };
}

function toTransactionDump(transaction: Transaction): TransactionDump {
  const { id, accountId, date, amount, payeeId, categoryId, parentId, transferId, notes, isCleared } = transaction;
  return { id, accountId, date, amount, payeeId, categoryId, parentId, transferId, notes, cleared: isCleared };
}
