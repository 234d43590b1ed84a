import { getBudgetMonth, listCountedCategories, type CategoryMonth } from '../../domain/budget/get-budget-month';
import type { Assignment } from '../../domain/budget/unassigned-amount';
import { getBudgetMinorUnit } from '../../domain/preferences/format-preferences';
import { addCalendarDays, type CalendarDate } from '../../foundation/dates/calendar-date';
import { getMonth, type Month } from '../../foundation/dates/month';
import { sumAmounts, type Amount } from '../../foundation/money/amount';
import type { Database } from '../../storage/database/database';
import { listCleanupCategories } from './list-cleanup-categories';
import type { CleanupRule } from './parse-cleanup-line';

/** A cleanup is due on this many last days of a month. */
const DUE_DAY_COUNT = 3;

export type CleanupWarning = { categoryId: string; categoryName: string } & (
  | { reason: 'unreadableRule'; text: string }
  | { reason: 'groupWithoutRecipient'; group: string }
  | { reason: 'overspentSource' }
);

interface CleanupPlan {
  /** False when no category has a valid rule, and in a tracking budget. There are then no assignments. */
  hasRules: boolean;
  /** The budgeted amounts that change, from the largest decrease to the largest increase. */
  assignments: Assignment[];
  /** The goal of each category that returns its balance to To Budget: its budgeted amount without that balance. */
  goals: Assignment[];
  warnings: CleanupWarning[];
}

/** An expense category during a cleanup. */
interface Member {
  category: CategoryMonth;
  rules: CleanupRule[];
  /** What the cleanup has added to the budgeted amount so far. */
  difference: Amount;
}

/**
 * Calculates Actual's end-of-month cleanup of `month`. Each group redistributes the balances of its sources. The other
 * sources then return theirs to To Budget, all of which covers overspending and goes to the other sinks.
 */
export function planCleanup(database: Database, month: Month, currentMonth: Month): CleanupPlan {
  const budgetMonth = getBudgetMonth(database, month, currentMonth);
  const { members, warnings } = loadMembers(database, listCountedCategories(budgetMonth).expenseCategories);
  if (budgetMonth.envelope === null || members.every(({ rules }) => rules.length === 0)) {
    return { hasRules: false, assignments: [], goals: [], warnings };
  }

  const minorUnit = getBudgetMinorUnit(database);
  for (const group of listSourceGroups(members)) {
    warnings.push(...cleanUpGroup(members, group, minorUnit));
  }
  const sources = filterMembers(members, 'source', null);
  warnings.push(...listOverspentSources(sources));
  emptySources(sources);
  const goals = sources.filter((source) => getBalance(source) === 0).map(toAssignment);
  const toBudget = budgetMonth.envelope.toBudget - sumAmounts(members, ({ difference }) => difference);
  // Actual counts only the first of a category's sink rules here, and all of them in a group.
  const sinks = members.flatMap((member) => listSinks(member, null).slice(0, 1));
  distributeByWeight(sinks, coverOverspending(members, toBudget), minorUnit);

  const assignments = members
    .filter(({ difference }) => difference !== 0)
    .sort((first, second) => first.difference - second.difference)
    .map(toAssignment);
  return { hasRules: true, assignments, goals, warnings };
}

/** Returns whether `today` is one of the last days of `month`, and a cleanup would change an amount. */
export function isCleanupDue(database: Database, month: Month, today: CalendarDate): boolean {
  const isMonthEnd = getMonth(today) === month && getMonth(addCalendarDays(today, DUE_DAY_COUNT)) > month;
  return isMonthEnd && planCleanup(database, month, month).assignments.length > 0;
}

function loadMembers(
  database: Database,
  categories: CategoryMonth[],
): { members: Member[]; warnings: CleanupWarning[] } {
  const categoriesById = new Map(categories.map((category) => [category.id, category]));
  const members = listCleanupCategories(database).flatMap(({ id, rules, unreadableTexts }) => {
    const category = categoriesById.get(id);
    return category === undefined ? [] : { category, rules, unreadableTexts, difference: 0 };
  });
  const warnings = members.flatMap((member) =>
    member.unreadableTexts.map((text): CleanupWarning => ({ ...toReference(member), reason: 'unreadableRule', text })),
  );
  return { members, warnings };
}

/** Lists the groups in the order of their first source. */
function listSourceGroups(members: Member[]): Set<string> {
  const rules = members.flatMap((member) => member.rules);
  return new Set(rules.flatMap(({ role, group }) => (role === 'source' && group !== null ? group : [])));
}

/** Moves the balances of the sources of `group` to its other members. Without a sink, the rest goes to To Budget. */
function cleanUpGroup(members: Member[], group: string, minorUnit: Amount): CleanupWarning[] {
  const sources = filterMembers(members, 'source', group);
  const coveredMembers = filterMembers(members, 'overspend', group);
  const sinks = members.flatMap((member) => listSinks(member, group));
  if (sinks.length === 0 && coveredMembers.length === 0) {
    return sources.map((source) => ({ ...toReference(source), reason: 'groupWithoutRecipient', group }));
  }
  const warnings = listOverspentSources(sources);
  const releasedFunds = emptySources(sources);
  distributeByWeight(sinks, coverOverspending(coveredMembers, releasedFunds), minorUnit);
  return warnings;
}

/** Removes each positive balance of `sources`, and returns their sum. */
function emptySources(sources: Member[]): Amount {
  let releasedFunds = 0;
  for (const source of sources) {
    const amount = Math.max(0, getBalance(source));
    source.difference -= amount;
    releasedFunds += amount;
  }
  return releasedFunds;
}

/** Covers the negative balances of `members` that do not roll over while `funds` last, and returns the rest. */
function coverOverspending(members: Member[], funds: Amount): Amount {
  let remainingFunds = funds;
  for (const member of members.filter(({ category }) => !category.hasCarryover)) {
    const amount = Math.max(0, Math.min(-getBalance(member), remainingFunds));
    member.difference += amount;
    remainingFunds -= amount;
  }
  return remainingFunds;
}

/**
 * Adds positive `funds` to `sinks`. Shares are rounded down to multiples of `minorUnit`, and the units left go to the
 * largest fractions.
 */
function distributeByWeight(sinks: { member: Member; weight: number }[], funds: Amount, minorUnit: Amount): void {
  const totalWeight = sumAmounts(sinks, ({ weight }) => weight);
  if (funds <= 0 || totalWeight === 0) {
    return;
  }
  const totalUnitCount = Math.floor(funds / minorUnit);
  const shares = sinks.map(({ member, weight }) => ({ member, unitCount: (weight / totalWeight) * totalUnitCount }));
  const extraUnitCount = totalUnitCount - sumAmounts(shares, ({ unitCount }) => Math.floor(unitCount));
  shares.sort((first, second) => (second.unitCount % 1) - (first.unitCount % 1));
  shares.forEach(({ member, unitCount }, index) => {
    member.difference += (Math.floor(unitCount) + (index < extraUnitCount ? 1 : 0)) * minorUnit;
  });
}

function filterMembers(members: Member[], role: CleanupRule['role'], group: string | null): Member[] {
  return members.filter(({ rules }) => rules.some((rule) => rule.role === role && rule.group === group));
}

function listSinks(member: Member, group: string | null): { member: Member; weight: number }[] {
  return member.rules.flatMap((rule) =>
    rule.role === 'sink' && rule.group === group ? { member, weight: rule.weight } : [],
  );
}

function listOverspentSources(sources: Member[]): CleanupWarning[] {
  return sources
    .filter((source) => getBalance(source) < 0)
    .map((source) => ({ ...toReference(source), reason: 'overspentSource' }));
}

function getBalance({ category, difference }: Member): Amount {
  return category.balance + difference;
}

function toAssignment({ category, difference }: Member): Assignment {
  return { categoryId: category.id, amount: category.budgeted + difference };
}

function toReference({ category }: Member): Pick<CleanupWarning, 'categoryId' | 'categoryName'> {
  return { categoryId: category.id, categoryName: category.name };
}
