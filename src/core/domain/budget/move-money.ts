import type { Change } from '../../storage/changes/change';
import type { Database } from '../../storage/database/database';
import { formatDate } from '../../foundation/dates/format-date';
import type { Month } from '../../foundation/dates/month';
import { AppError } from '../../foundation/errors/app-error';
import { AMOUNT_SCALE, type Amount } from '../../foundation/money/amount';
import { formatMoney } from '../../foundation/money/format-money';
import { getDisplayPreferences } from '../preferences/get-display-preferences';
import { getNote } from '../preferences/notes';
import { getMonthNoteId } from './budget-notes';
import { getCategory } from '../categories/list-category-groups';
import { adjustAmount } from './write-budget-rows';

/** A null category id stands for To Budget. */
export interface MoneyMove {
  month: Month;
  sourceCategoryId: string | null;
  targetCategoryId: string | null;
  amount: Amount;
  /** Replaces the target's name in the month note. */
  targetName?: string;
  /** The move covers the target's deficit, so it applies once when two devices cover the same deficit. */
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
  const day = formatDate(change.today, 'MMMM dd');
  appendMonthNote(change, month, `- Reassigned ${formatNoteAmount(database, amount)} from ${route} on ${day}`);
}

function getCategoryName(database: Database, categoryId: string | null): string {
  return categoryId === null ? 'To Budget' : getCategory(database, categoryId).name;
}

/** The note is shared with the household, so neither Hide Balances nor hidden decimals may alter the amount. */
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
