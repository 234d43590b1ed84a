import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { AmountText } from '../../components/amounts/amount-text';
import { isDebtKind } from '../../core/domain/accounts/account-kind';
import type { AccountForecast } from '../../core/planning/calendar/forecast-balances';
import { toDayNumber } from '../../core/foundation/dates/day-number';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';

export function ForecastSection({ forecasts }: { forecasts: AccountForecast[] }): ReactElement | null {
  const t = useTranslator();
  const router = useRouter();
  const { formatAmount, describeAmount } = useMoneyFormatter();
  const [firstForecast] = forecasts;
  if (firstForecast === undefined) {
    return null;
  }
  const dayCount = toDayNumber(firstForecast.endDate) - toDayNumber(firstForecast.startDate);
  return (
    <Section
      title={t('Balances in {{count}} Days', { count: dayCount, defaultValue_one: 'Balances in {{count}} Day' })}
      footer={t('From schedules and future transactions. Everyday spending isn’t included.')}
    >
      {forecasts.map(({ account, startBalance, endBalance }) => (
        <ListRow
          key={account.id}
          aria-label={t('{{name}}, {{endBalance}} in {{count}} days, {{startBalance}} today', {
            count: dayCount,
            name: account.name,
            endBalance: describeAmount(endBalance),
            startBalance: describeAmount(startBalance),
            defaultValue_one: '{{name}}, {{endBalance}} in {{count}} day, {{startBalance}} today',
          })}
          title={account.name}
          subtitle={t('{{amount}} today', { amount: formatAmount(startBalance) })}
          value={
            <AmountText amount={endBalance} color={endBalance < 0 && !isDebtKind(account.kind) ? 'negative' : 'text'} />
          }
          onPress={() => router.navigate({ pathname: '/forecast', params: { accountId: account.id } })}
        />
      ))}
    </Section>
  );
}
