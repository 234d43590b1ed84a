import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import type { CalendarDate } from '../../core/foundation/dates/calendar-date';
import type { Month } from '../../core/foundation/dates/month';
import { findFundableShortfalls } from '../../core/planning/needs/fund-needs';
import type { Database } from '../../core/storage/database/database';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { Button } from '../../ui/controls/button';
import { SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';

interface FundingOfferProps {
  /** A toast is outside the budget's providers, so it cannot use `useBudgetScan`. */
  database: Database;
  month: Month;
  today: CalendarDate;
}

/** The part of the toast after income that opens the funding preview, if To Budget can fund a category. */
export function FundingOffer({ database, month, today }: FundingOfferProps): ReactElement | null {
  const t = useTranslator();
  const { formatAmount, isHidden } = useMoneyFormatter();
  const { data: shortfalls } = useQuery({
    queryKey: ['fundingOffer', useId()],
    queryFn: ({ signal }) => findFundableShortfalls(database, signal, month, today),
  });
  if (!shortfalls || isHidden) {
    return null;
  }
  return (
    <View style={{ paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md }}>
      <Button
        variant="secondary"
        label={t('Fund {{count}} Underfunded, {{amount}}', {
          count: shortfalls.count,
          amount: formatAmount(shortfalls.amount),
          defaultValue_one: 'Fund {{count}} Underfunded, {{amount}}',
        })}
        onPress={() => router.navigate({ pathname: '/fund-month', params: { month } })}
      />
    </View>
  );
}
