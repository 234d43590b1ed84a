import { type } from 'arktype';
import { fromStoredMonth, type Month } from '../../foundation/dates/month';
import type { Budget } from '../../storage/changes/budget';
import type { Change } from '../../storage/changes/change';
import { commitChange } from '../../storage/changes/commit-change';
import { getMonthInputs } from '../../storage/changes/month-inputs';
import type { Database } from '../../storage/database/database';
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

/** The budget type whose amounts of a deleted category are not transferred to its target yet. */
const PENDING_TRANSFER_ENTITY: SharedEntityType<BudgetType> = {
  name: 'pending_category_transfer',
  schema: type.enumerated(...BUDGET_TYPES),
};

/** Returns whether `category` has an amount of either budget type, or is the target of a pending transfer. */
export function hasBudgetedAmounts(database: Database, category: Category): boolean {
  return (
    listUsedBudgetTypes(database, category).length > 0 ||
    listPendingTransfers(database).some(({ targetId }) => targetId === category.id)
  );
}

/**
 * Adds the budgeted amounts of `source` to those of `targetId`. The amounts of the inactive budget type follow when
 * that type becomes active, because Actual before 27.1 shows a received amount of either type in the active one.
 */
export function transferBudgetedAmounts(change: Change, source: Category, targetId: string): void {
  for (const budgetType of listUsedBudgetTypes(change.database, source)) {
    if (budgetType === getBudgetType(change.database)) {
      addBudgetedAmounts(change, source.id, targetId);
    } else {
      setSharedEntity(change, PENDING_TRANSFER_ENTITY, source.id, budgetType);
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
    addBudgetedAmounts(change, sourceId, targetId);
    setSharedEntity(change, PENDING_TRANSFER_ENTITY, sourceId, null);
  }
}

function addBudgetedAmounts(change: Change, sourceId: string, targetId: string): void {
  const { database } = change;
  const budgetType = getBudgetType(database);
  const updates = listBudgetedMonths(database, budgetType, sourceId).map((month) => {
    const { budgeted } = getMonthInputs(database, getBudgetTable(budgetType), month);
    return { month, categoryId: targetId, amount: (budgeted[targetId] ?? 0) + (budgeted[sourceId] ?? 0) };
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

function listUsedBudgetTypes(database: Database, category: Category): BudgetType[] {
  return BUDGET_TYPES.filter(
    (budgetType) =>
      isBudgetable(budgetType, category) && listBudgetedMonths(database, budgetType, category.id).length > 0,
  );
}

function listBudgetedMonths(database: Database, budgetType: BudgetType, categoryId: string): Month[] {
  return database
    .selectRows<{ month: number }>(
      `SELECT DISTINCT month FROM ${getBudgetTable(budgetType)}
       WHERE category = ? AND amount != 0 AND month BETWEEN 190001 AND 999912`,
      [categoryId],
    )
    .map(({ month }) => fromStoredMonth(month));
}
