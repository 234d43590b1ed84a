import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { formatMonth } from '../../core/foundation/dates/format-date';
import { getMonth, type Month } from '../../core/foundation/dates/month';
import type { Amount } from '../../core/foundation/money/amount';
import {
  calculateProjection,
  getBalanceMonth,
  toPrincipal,
} from '../../core/planning/calculators/calculate-projection';
import {
  hasProjection,
  listAccountsWithTerms,
  type AccountWithTerms,
} from '../../core/planning/calculators/saved-terms';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { useToday } from '../../hooks/runtime/use-today';
import { ListRow } from '../../ui/lists/list-row';
import { CALCULATORS, PROJECTION_STATUS_TITLES } from './projection-displays';

interface AccountProjectionRowProps {
  accountId: string;
  showsAccountName?: boolean;
}

/** An account's estimate, or an invitation to add terms to a loan. It opens the calculator. Other accounts have no row. */
export function AccountProjectionRow({ accountId, showsAccountName }: AccountProjectionRowProps): ReactElement | null {
  const router = useRouter();
  const balanceMonth = useBudgetQuery(getBalanceMonth, accountId, getMonth(useToday()));
  const { formatAmount, describeAmount } = useMoneyFormatter();
  const account = useBudgetQuery(listAccountsWithTerms).find(({ id }) => id === accountId);
  if (account === undefined || !hasProjection(account)) {
    return null;
  }
  const { icon, pathname } = CALCULATORS[account.terms?.kind ?? 'loan'];
  const [summary, detail] = describeProjection(account, balanceMonth, (amount) =>
    formatAmount(amount, { showSymbol: true }),
  );
  const label = describeProjection(account, balanceMonth, describeAmount).join(', ');
  return (
    <ListRow
      icon={icon}
      title={showsAccountName ? account.name : summary}
      subtitle={showsAccountName ? summary : detail}
      aria-label={showsAccountName ? `${account.name}, ${label}` : label}
      onPress={() => router.navigate({ pathname, params: { accountId } })}
    />
  );
}

function describeProjection(
  { terms, balance }: AccountWithTerms,
  balanceMonth: Month,
  formatAmount: (amount: Amount) => string,
): [summary: string, detail: string] {
  if (terms === null) {
    return ['Estimate the payoff date', 'Add the interest rate and monthly payment'];
  }
  const projection = calculateProjection(toPrincipal(balance, terms.kind), terms, balanceMonth);
  if (projection.status !== 'scheduled') {
    return [PROJECTION_STATUS_TITLES[projection.status], 'Review the terms'];
  }
  return 'payoffMonth' in projection
    ? [`Paid off in ${formatMonth(projection.payoffMonth)}`, `${formatAmount(projection.totalInterest)} interest to go`]
    : [
        `${formatAmount(projection.finalBalance)} by ${formatMonth(projection.endMonth)}`,
        `Includes ${formatAmount(projection.totalInterest)} interest`,
      ];
}
