import type { Month } from '../../foundation/dates/month';
import type { Amount } from '../../foundation/money/amount';
import { foldText } from '../../foundation/text/fold-text';
import type { Database } from '../../storage/database/database';
import { getBudgetMonth } from './get-budget-month';

export interface CategoryMatch {
  id: string;
  name: string;
  groupName: string;
  isIncome: boolean;
  /** The balance or, for income, the amount received. */
  amount: Amount;
}

/**
 * Lists the categories whose name contains `searchText`, those that start with it first. It includes a hidden category
 * only while that has an amount.
 */
export function searchCategories(database: Database, searchText: string, currentMonth: Month): CategoryMatch[] {
  const query = foldText(searchText.trim());
  if (query === '') {
    return [];
  }
  const matches = getBudgetMonth(database, currentMonth, currentMonth).groups.flatMap((group) =>
    group.categories.flatMap(({ id, name, isIncome, isHidden, spent, balance }) => {
      const amount = isIncome ? spent : balance;
      const isListed = amount !== 0 || !(isHidden || group.isHidden);
      return isListed && foldText(name).includes(query) ? { id, name, groupName: group.name, isIncome, amount } : [];
    }),
  );
  const isPrefixMatch = ({ name }: CategoryMatch): boolean => foldText(name).startsWith(query);
  return [...matches.filter(isPrefixMatch), ...matches.filter((match) => !isPrefixMatch(match))];
}
