import { negateAmount, sumAmounts, type Amount } from '../foundation/money/amount';
import type { TransactionListFilter } from '../domain/registers/list-filtered-transactions';
import type { Period } from './period';
import type { CategorySum } from './sum-categories';

/** An amount, and the filter that lists its transactions. */
export interface LinkedAmount {
  amount: Amount;
  filter: TransactionListFilter;
}

/** The amounts by which a figure differs from the one that another screen shows for the same thing. */
export interface AmountNotes {
  includedUncategorized?: Amount;
  /** In the categories that the user has excluded from Spent on the Budget tab. */
  includedExcludedCategories?: Amount;
  /** Dated after today. */
  includedLater?: Amount;
  /** Dated after the figure's period. */
  omittedLater?: Amount;
  omittedTransfers?: Amount;
}

/** An amount of a report. Spending is positive, so the transactions of its `filter` add up to the opposite amount. */
export interface ReportAmount extends LinkedAmount {
  filter: TransactionListFilter & Period;
}

/**
 * Returns the spending of `sums`. As in Actual, it includes transfers within the budget, which add up to 0 unless one
 * side is dated outside `period`.
 */
export function getTotalSpending(sums: CategorySum[], period: Period): ReportAmount {
  const transferAmount = sumFlow(sums, 'transfer');
  return {
    amount: negateAmount(sumFlow(sums, 'spending') + transferAmount),
    filter: { ...period, flow: transferAmount === 0 ? 'spending' : 'nonIncome' },
  };
}

export function getTotalIncome(sums: CategorySum[], period: Period): ReportAmount {
  return { amount: sumFlow(sums, 'income'), filter: { ...period, flow: 'income' } };
}

export function getUncategorizedDeposits(sums: CategorySum[], period: Period): ReportAmount {
  const uncategorizedSums = sums.filter(({ categoryId }) => categoryId === null);
  return {
    amount: sumFlow(uncategorizedSums, 'income'),
    filter: { ...period, flow: 'income', missingField: 'category' },
  };
}

export function getTransfersInTransit(sums: CategorySum[], period: Period): ReportAmount {
  return { amount: negateAmount(sumFlow(sums, 'transfer')), filter: { ...period, flow: 'transfer' } };
}

function sumFlow(sums: CategorySum[], flow: CategorySum['flow']): Amount {
  return sumAmounts(sums, (sum) => (sum.flow === flow ? sum.amount : 0));
}
