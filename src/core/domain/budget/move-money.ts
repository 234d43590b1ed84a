import { format } from 'date-fns/format';
import { toLocalDate } from '../../foundation/dates/calendar-date';
import { getMonth, type Month } from '../../foundation/dates/month';
import { AppError } from '../../foundation/errors/app-error';
import { AMOUNT_SCALE, type Amount } from '../../foundation/money/amount';
import { formatMoney } from '../../foundation/money/format-money';
import type { Change } from '../../storage/changes/change';
import type { Database } from '../../storage/database/database';
import { getCategory } from '../categories/list-category-groups';
import { getDisplayPreferences } from '../preferences/get-display-preferences';
import { getNote } from '../preferences/notes';
import { getMonthNoteId } from './budget-notes';
import { getBudgetMonth } from './get-budget-month';
import { listMoveEndpoints, listOverspentCategories } from './move-endpoints';
import { adjustAmount, writeBudgetRows } from './write-budget-rows';

/** A null category id stands for To Budget. */
interface MoneyMove {
  month: Month;
  sourceCategoryId: string | null;
  targetCategoryId: string | null;
  amount: Amount;
  /** Replaces the target's name in the month note. */
  targetName?: string;
  /** The move covers the target's deficit, so it applies once when two clients cover the same deficit. */
  isCover?: boolean;
}

/**
 * Lowers the source's budgeted amount, raises the target's, and records the move in the month note as Actual does.
 * The source's balance can become negative.
 */
export function moveMoney(
  change: Change,
  { month, sourceCategoryId, targetCategoryId, amount, targetName, isCover }: MoneyMove,
): void {
  if (amount < 0) {
    throw new AppError('invalidAmount', `amount must not be negative, received ${amount}`);
  }
  if (amount === 0 || sourceCategoryId === targetCategoryId) {
    return;
  }
  const { database } = change;
  const route = `${getCategoryName(database, sourceCategoryId)} → ${targetName ?? getCategoryName(database, targetCategoryId)}`;
  if (sourceCategoryId !== null) {
    adjustAmount(
      change,
      { month, categoryId: sourceCategoryId, difference: -amount },
      { isIdempotent: isCover && targetCategoryId === null },
    );
  }
  if (targetCategoryId !== null) {
    adjustAmount(change, { month, categoryId: targetCategoryId, difference: amount }, { isIdempotent: isCover });
  }
  // The line is stored in the budget and parsed during conflict detection, so it is English in every language.
  const day = format(toLocalDate(change.today), 'MMMM dd');
  appendMonthNote(change, month, `- Reassigned ${formatNoteAmount(database, amount)} from ${route} on ${day}`);
}

function getCategoryName(database: Database, categoryId: string | null): string {
  return categoryId === null ? 'To Budget' : getCategory(database, categoryId).name;
}

/** Formats `amount` for the month note. The note syncs, so neither Hide Balances nor hidden decimals may alter it. */
function formatNoteAmount(database: Database, amount: Amount): string {
  const { moneyFormat } = getDisplayPreferences(database, false);
  const isFractionHidden = moneyFormat.isFractionHidden && amount % AMOUNT_SCALE === 0;
  return formatMoney(amount, { ...moneyFormat, isFractionHidden });
}

function appendMonthNote(change: Change, month: Month, line: string): void {
  const noteId = getMonthNoteId(month);
  const note = getNote(change.database, noteId);
  change.writeRows('notes', [{ id: noteId, note: note === '' ? line : `${note}\n${line}` }], { isRelative: true });
}

/**
 * Moves as much of the target's negative balance as the source has, and returns the remaining deficit. A null
 * `targetCategoryId` stands for an overbudgeted month. A deleted category has the balance 0.
 */
export function coverDeficit(
  change: Change,
  cover: Pick<MoneyMove, 'month' | 'sourceCategoryId' | 'targetCategoryId'>,
): Amount {
  const endpoints = listMoveEndpoints(getBudgetMonth(change.database, cover.month, getMonth(change.today)));
  const getBalance = (categoryId: string | null): Amount => endpoints.find(({ id }) => id === categoryId)?.balance ?? 0;

  const deficit = Math.max(0, -getBalance(cover.targetCategoryId));
  const amount = Math.min(deficit, Math.max(0, getBalance(cover.sourceCategoryId)));
  const targetName = cover.targetCategoryId === null ? 'Overbudgeted' : undefined;
  moveMoney(change, { ...cover, amount, targetName, isCover: true });
  return deficit - amount;
}

/**
 * Budgets the deficit of every overspent category in `month`, which lowers To Budget by their sum. It assigns the
 * amounts instead of adjusting them, so a category that another client also covers is covered once.
 */
export function coverAllOverspending(change: Change, month: Month): void {
  const categories = listOverspentCategories(getBudgetMonth(change.database, month, getMonth(change.today)));
  writeBudgetRows(
    change,
    categories.map(({ id, budgeted, balance }) => ({ month, categoryId: id, amount: budgeted - balance })),
  );
}
