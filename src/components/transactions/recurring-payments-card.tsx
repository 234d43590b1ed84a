import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { sumYearlyAmounts } from '../../core/planning/recurring/list-suggestions';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { useSeriesSuggestions } from '../../hooks/domain/use-series-suggestions';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';

/** Summarizes the recurring series that have no schedule or an outdated one. Renders nothing when there is none. */
export function RecurringPaymentsCard(): ReactElement | null {
  const t = useTranslator();
  const router = useRouter();
  const { formatAmount } = useMoneyFormatter();
  const { payments, deposits, priceRises } = useSeriesSuggestions();
  const riseCount = [...payments, ...priceRises].filter(({ series }) => series.priceRise !== null).length;
  const [title, ...details] = [
    payments.length > 0 &&
      t('{{count}} recurring payments, {{amount}} a year', {
        count: payments.length,
        amount: formatAmount(sumYearlyAmounts(payments), { showSymbol: true, hideFraction: true }),
        defaultValue_one: '{{count}} recurring payment, {{amount}} a year',
      }),
    riseCount > 0 && t('{{count}} price rises', { count: riseCount, defaultValue_one: '{{count}} price rise' }),
    deposits.length > 0 &&
      t('{{count}} recurring deposits', { count: deposits.length, defaultValue_one: '{{count}} recurring deposit' }),
  ].filter((text) => text !== false);
  if (title === undefined) {
    return null;
  }
  return (
    <Section>
      <ListRow
        title={title}
        titleColor="accent"
        subtitle={details.length > 0 ? details.join(' · ') : t('Found in your transactions')}
        onPress={() => router.navigate('/recurring-payments')}
      />
    </Section>
  );
}
