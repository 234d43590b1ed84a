// A debt is not stored. It is the sum of one payee's transactions and split lines in the owed category, so the official
// app shows the same figures and can edit them.
import { fromStoredDate, type CalendarDate } from '../../foundation/dates/calendar-date';
import type { Translator } from '../../foundation/i18n/translator';
import type { Amount } from '../../foundation/money/amount';
import type { Database } from '../../storage/database/database';
import { IS_ON_BUDGET_SQL } from '../../storage/database/sql-condition';
import { getOwedCategoryId } from '../categories/owed-category';
import { findPayee } from '../payees/payee-queries';

/** A transaction or split line in the owed category. */
export interface DebtItem {
  id: string;
  accountId: string;
  date: CalendarDate;
  /** Positive when it adds to the debt. */
  amount: Amount;
  /** The payee of the split that the item is a line of. */
  merchantName: string | null;
  notes: string | null;
  isWriteOff: boolean;
}

export interface Debt {
  /** Null for the items without a payee, and for transfers. */
  debtorId: string | null;
  debtorName: string | null;
  /** Negative when the debtor has overpaid. */
  balance: Amount;
  /** The items since the balance was last 0, oldest first. */
  items: DebtItem[];
}

type ItemRow = Omit<DebtItem, 'date' | 'isWriteOff'> & {
  debtorId: string | null;
  date: number;
  parentAmount: Amount | null;
};

const MAX_RECENT_DEBTOR_COUNT = 5;

const ITEMS_SQL = `
  SELECT item.id, item.accountId, item.date, -item.amount AS amount, parent.amount AS parentAmount,
    IIF(item.transferId IS NULL, item.payeeId, NULL) AS debtorId,
    IFNULL(NULLIF(item.notes, ''), parent.notes) AS notes,
    (SELECT p.name FROM payee_mapping m JOIN payees p ON p.id = m.targetId
      WHERE m.id = parent.description AND p.tombstone = 0 AND p.id IS NOT item.payeeId) AS merchantName
  FROM client_live_transactions item LEFT JOIN transactions parent ON parent.id = item.parentId AND item.isChild = 1
  WHERE unmappedCategoryId IN (SELECT id FROM category_mapping WHERE transferId = ?)
    AND item.isParent = 0 AND ${IS_ON_BUDGET_SQL}
  ORDER BY +item.date, IFNULL(parent.sort_order, item.sortOrder), item.id`;

/** Returns the debts whose balance is not 0, by the debtor's name. */
export function listDebts(database: Database): Debt[] {
  return [...Map.groupBy(listItemRows(database), ({ debtorId }) => debtorId)]
    .map(([debtorId, rows]) => ({ debtorId, ...sumOpenItems(rows) }))
    .filter(({ balance }) => balance !== 0)
    .map((debt) => ({ ...debt, debtorName: findPayee(database, debt.debtorId)?.name ?? null }))
    .sort((first, second) => (first.debtorName ?? '').localeCompare(second.debtorName ?? ''));
}

/** Returns the payees of the newest items, newest first, including those who have repaid everything. */
export function listRecentDebtorIds(database: Database): string[] {
  const debtorIds = listItemRows(database).flatMap(({ debtorId }) => debtorId ?? []);
  return [...new Set(debtorIds.reverse())].slice(0, MAX_RECENT_DEBTOR_COUNT);
}

export function getDebtorLabel(t: Translator, { debtorName }: Pick<Debt, 'debtorName'>): string {
  return debtorName ?? t('No payee');
}

export function getDebtItemTitle(t: Translator, { isWriteOff, merchantName, amount }: DebtItem): string {
  if (isWriteOff) {
    return t('Written off');
  }
  return merchantName ?? (amount > 0 ? t('Payment') : t('Repayment'));
}

function listItemRows(database: Database): ItemRow[] {
  return database.selectRows<ItemRow>(ITEMS_SQL, [getOwedCategoryId(database)]);
}

function sumOpenItems(rows: ItemRow[]): Pick<Debt, 'balance' | 'items'> {
  let balance = 0;
  let settledRowCount = 0;
  rows.forEach(({ amount }, index) => {
    balance += amount;
    settledRowCount = balance === 0 ? index + 1 : settledRowCount;
  });
  return { balance, items: rows.slice(settledRowCount).map(toDebtItem) };
}

function toDebtItem({ id, accountId, date, amount, merchantName, notes, parentAmount }: ItemRow): DebtItem {
  return { id, accountId, date: fromStoredDate(date), amount, merchantName, notes, isWriteOff: parentAmount === 0 };
}
