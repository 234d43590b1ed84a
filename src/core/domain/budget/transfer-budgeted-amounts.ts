import { type } from 'arktype';
import { fromStoredMonth, type Month } from '../../foundation/dates/month';
import { sumAmounts } from '../../foundation/money/amount';
import type { Budget } from '../../storage/changes/budget';
import type { Change } from '../../storage/changes/change';
import { commitChange } from '../../storage/changes/commit-change';
import { getMonthInputs } from '../../storage/changes/month-inputs';
import type { Database } from '../../storage/database/database';
import { VALUE_LIST_SQL } from '../../storage/database/sql-condition';
import type { Category } from '../categories/list-category-groups';
import { listSharedEntities, setSharedEntity, type SharedEntityType } from '../preferences/shared-entities';
import { getBudgetTable, getBudgetType, isBudgetable, setBudgetType, type BudgetType } from './budget-type';
import { writeBudgetRows } from './write-budget-rows';

interface PendingTransfer {
  sourceId: string;
  targetId: string;
  budgetType: BudgetType;
}

const BUDGET_TYPES: BudgetType[] = ['envelope', 'tracking'];
const HAS_AMOUNT_SQL = `category IN (${VALUE_LIST_SQL}) AND amount != 0 AND month BETWEEN 190001 AND 999912`;

/** The budget type whose amounts of a deleted category are not transferred to its target yet. */
const PENDING_TRANSFER_ENTITY: SharedEntityType<BudgetType> = {
  name: 'pending_category_transfer',
  schema: type.enumerated(...BUDGET_TYPES),
};

/** Returns whether one of `categories` has an amount of either budget type, or is the target of a pending transfer. */
export function hasBudgetedAmounts(database: Database, categories: Category[]): boolean {
  return (
    BUDGET_TYPES.some((budgetType) => listBudgetedCategoryIds(database, budgetType, categories).length > 0) ||
    listPendingTransfers(database).some(({ targetId }) => categories.some(({ id }) => id === targetId))
  );
}

/**
 * Adds the budgeted amounts of `sources` to those of `targetId`. The amounts of the inactive budget type follow when
 * that type becomes active, because Actual before 27.1 shows a received amount of either type in the active one.
 */
export function transferBudgetedAmounts(change: Change, sources: Category[], targetId: string): void {
  for (const budgetType of BUDGET_TYPES) {
    const sourceIds = listBudgetedCategoryIds(change.database, budgetType, sources);
    if (budgetType === getBudgetType(change.database)) {
      addBudgetedAmounts(change, sourceIds, targetId);
    } else {
      sourceIds.forEach((sourceId) => setSharedEntity(change, PENDING_TRANSFER_ENTITY, sourceId, budgetType));
    }
  }
}

/** Activates `budgetType`, and transfers its amounts of the categories that were deleted while it was inactive. */
export function switchBudgetType(change: Change, budgetType: BudgetType): void {
  setBudgetType(change, budgetType);
  applyPendingTransfers(change);
}

/** Completes the transfers that became due because another client switched the type of `budget`. */
export function completeCategoryTransfers(budget: Budget): void {
  if (listDueTransfers(budget.database).length > 0) {
    commitChange(budget, { type: 'completeCategoryTransfers' }, applyPendingTransfers);
  }
}

function applyPendingTransfers(change: Change): void {
  for (const { sourceId, targetId } of listDueTransfers(change.database)) {
    addBudgetedAmounts(change, [sourceId], targetId);
    setSharedEntity(change, PENDING_TRANSFER_ENTITY, sourceId, null);
  }
}

function addBudgetedAmounts(change: Change, sourceIds: string[], targetId: string): void {
  const { database } = change;
  const budgetType = getBudgetType(database);
  const updates = listBudgetedMonths(database, budgetType, sourceIds).map((month) => {
    const { budgeted } = getMonthInputs(database, getBudgetTable(budgetType), month);
    return { month, categoryId: targetId, amount: sumAmounts([targetId, ...sourceIds], (id) => budgeted[id] ?? 0) };
  });
  writeBudgetRows(change, updates, { isRelative: true });
}

function listDueTransfers(database: Database): PendingTransfer[] {
  return listPendingTransfers(database).filter(({ budgetType }) => budgetType === getBudgetType(database));
}

function listPendingTransfers(database: Database): PendingTransfer[] {
  return listSharedEntities(database, PENDING_TRANSFER_ENTITY).flatMap(({ id: sourceId, value: budgetType }) => {
    const mapping = database.selectRow<{ targetId: string }>(
      'SELECT transferId AS targetId FROM category_mapping WHERE id = ? AND transferId != id',
      [sourceId],
    );
    return mapping === null ? [] : { sourceId, targetId: mapping.targetId, budgetType };
  });
}

function listBudgetedCategoryIds(database: Database, budgetType: BudgetType, categories: Category[]): string[] {
  const categoryIds = categories.filter((category) => isBudgetable(budgetType, category)).map(({ id }) => id);
  const sql = `SELECT DISTINCT category AS id FROM ${getBudgetTable(budgetType)} WHERE ${HAS_AMOUNT_SQL}`;
  return database.selectRows<{ id: string }>(sql, [JSON.stringify(categoryIds)]).map(({ id }) => id);
}

function listBudgetedMonths(database: Database, budgetType: BudgetType, categoryIds: string[]): Month[] {
  const sql = `SELECT DISTINCT month FROM ${getBudgetTable(budgetType)} WHERE ${HAS_AMOUNT_SQL}`;
  const rows = database.selectRows<{ month: number }>(sql, [JSON.stringify(categoryIds)]);
  return rows.map(({ month }) => fromStoredMonth(month));
}
