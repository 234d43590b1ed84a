import type { Amount } from '../../foundation/money/amount';
import type { MonthInputs } from '../../storage/database/budget-caches';
import type { CategoryGroup } from '../categories/list-category-groups';
import type { BudgetType } from './budget-type';

/** The terms of To Budget: income + fromLastMonth + lastMonthOverspent − budgeted − heldForNextMonth. */
export interface EnvelopeSummary {
  income: Amount;
  fromLastMonth: Amount;
  /** Zero or negative. */
  lastMonthOverspent: Amount;
  budgeted: Amount;
  heldForNextMonth: Amount;
  toBudget: Amount;
}

/** The part of a month that depends on earlier months. The arrays follow the order of the categories in `groups`. */
export interface MonthState {
  balances: Amount[];
  /** The part of each balance that enters the next month. */
  carriedOut: Amount[];
  /** The negative balances that reduce the next month's To Budget. */
  overspent: Amount;
  /** Null in a tracking budget. */
  envelope: EnvelopeSummary | null;
}

export function calculateMonthState(
  budgetType: BudgetType,
  groups: CategoryGroup[],
  inputs: MonthInputs,
  previous: MonthState | undefined,
): MonthState {
  return budgetType === 'envelope'
    ? calculateEnvelopeState(groups, inputs, previous)
    : calculateTrackingState(groups, inputs, previous);
}

function calculateEnvelopeState(
  groups: CategoryGroup[],
  inputs: MonthInputs,
  previous: MonthState | undefined,
): MonthState {
  const carriedIn = previous?.carriedOut ?? [];
  const incomeGroup = groups.find((group) => group.isIncome);
  const balances: Amount[] = [];
  const carriedOut: Amount[] = [];
  let income = 0;
  let totalBudgeted = 0;
  let overspent = 0;
  let automaticHold = 0;

  for (const group of groups) {
    for (const { id, isIncome } of group.categories) {
      const spent = inputs.spent[id] ?? 0;
      const budgeted = isIncome ? 0 : (inputs.budgeted[id] ?? 0);
      const balance = isIncome ? 0 : budgeted + spent + (carriedIn[balances.length] ?? 0);
      const carried = balance >= 0 || inputs.carryover[id] ? balance : 0;
      balances.push(balance);
      carriedOut.push(carried);
      overspent += balance - carried;
      totalBudgeted += group.isIncome ? 0 : budgeted;
      income += group === incomeGroup ? spent : 0;
      automaticHold += isIncome && inputs.carryover[id] ? spent : 0;
    }
  }

  const fromLastMonth = previous?.envelope ? previous.envelope.toBudget + previous.envelope.heldForNextMonth : 0;
  const lastMonthOverspent = previous?.overspent ?? 0;
  const heldForNextMonth = inputs.buffered === 0 ? automaticHold : inputs.buffered;
  const toBudget = income + fromLastMonth + lastMonthOverspent - totalBudgeted - heldForNextMonth;
  const envelope = { income, fromLastMonth, lastMonthOverspent, budgeted: totalBudgeted, heldForNextMonth, toBudget };
  return { balances, carriedOut, overspent, envelope };
}

function calculateTrackingState(
  groups: CategoryGroup[],
  inputs: MonthInputs,
  previous: MonthState | undefined,
): MonthState {
  const balances: Amount[] = [];
  const carriedOut: Amount[] = [];
  for (const group of groups) {
    for (const { id, isIncome } of group.categories) {
      const spent = inputs.spent[id] ?? 0;
      const balance =
        (inputs.budgeted[id] ?? 0) + (isIncome ? -spent : spent) + (previous?.carriedOut[balances.length] ?? 0);
      balances.push(balance);
      carriedOut.push(inputs.carryover[id] ? balance : 0);
    }
  }
  return { balances, carriedOut, overspent: 0, envelope: null };
}
