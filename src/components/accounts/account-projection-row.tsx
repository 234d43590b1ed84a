import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { formatMonth } from '../../core/foundation/dates/format-date';
import { getMonth, type Month } from '../../core/foundation/dates/month';
import type { Amount } from '../../core/foundation/money/amount';
import type { Translator } from '../../core/foundation/i18n/translator';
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
import { useTranslator } from '../../ui/use-translator';
import { CALCULATORS, PROJECTION_STATUS_TITLES } from './projection-displays';

interface AccountProjectionRowProps {
  accountId: string;
  showsAccountName?: boolean;
}

/** Renders the estimate of `accountId` as a link to the calculator, or nothing unless `hasProjection` accepts it. */
export function AccountProjectionRow({ accountId, showsAccountName }: AccountProjectionRowProps): ReactElement | null {
  const t = useTranslator();
  const router = useRouter();
  const balanceMonth = useBudgetQuery(getBalanceMonth, accountId, getMonth(useToday()));
  const { formatAmount, describeAmount } = useMoneyFormatter();
  const account = useBudgetQuery(listAccountsWithTerms).find(({ id }) => id === accountId);
  if (account === undefined || !hasProjection(account)) {
    return null;
  }
  const { icon, pathname } = CALCULATORS[account.terms?.kind ?? 'loan'];
  const [summary, detail] = describeProjection(t, account, balanceMonth, (amount) =>
    formatAmount(amount, { showSymbol: true }),
  );
  const label = describeProjection(t, account, balanceMonth, describeAmount).join(', ');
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
  t: Translator,
  { terms, balance }: AccountWithTerms,
  balanceMonth: Month,
  formatAmount: (amount: Amount) => string,
): [summary: string, detail: string] {
  if (terms === null) {
    return [t('Estimate the payoff date'), t('Add the interest rate and monthly payment')];
  }
  const projection = calculateProjection(toPrincipal(balance, terms.kind), terms, balanceMonth);
  if (projection.status !== 'scheduled') {
    return [PROJECTION_STATUS_TITLES[projection.status](t), t('Review the terms')];
  }
  const interest = formatAmount(projection.totalInterest);
  if ('payoffMonth' in projection) {
    const month = formatMonth(t, projection.payoffMonth);
    return [t('Paid off in {{month}}', { month }), t('{{interest}} interest to go', { interest })];
  }
  const amount = formatAmount(projection.finalBalance);
  const month = formatMonth(t, projection.endMonth);
  return [t('{{amount}} by {{month}}', { amount, month }), t('Includes {{interest}} interest', { interest })];
}
