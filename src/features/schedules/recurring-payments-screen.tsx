import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { describeError } from '../../core/foundation/errors/describe-error';
import { sumYearlyAmounts, type SeriesSuggestion } from '../../core/planning/recurring/list-suggestions';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { useSeriesSuggestions } from '../../hooks/domain/use-series-suggestions';
import { ErrorText } from '../../ui/elements/error-text';
import { Text } from '../../ui/elements/text';
import { EmptyState } from '../../ui/feedback/empty-state';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';
import { SuggestionRow } from './suggestion-row';

export function RecurringPaymentsScreen(): ReactElement {
  const t = useTranslator();
  const { priceRises, payments, deposits, ignored, isPending, error } = useSeriesSuggestions();
  const untrackedCount = payments.length + deposits.length;
  return (
    <ScrollScreen>
      {isPending && (
        <Section>
          <ListRow title={t('Checking…')} titleColor="textSecondary" accessory={<ActivityIndicator />} />
        </Section>
      )}
      {error && <ErrorText message={describeError(t, error)} />}
      {!isPending && !error && untrackedCount + priceRises.length === 0 && (
        <EmptyState
          title={t('Nothing new to track')}
          message={t('Bills and income that repeat appear here until they have a schedule.')}
        />
      )}
      {untrackedCount > 0 && (
        <Text variant="secondary" color="textSecondary">
          {t('Track one to see it on the Calendar and in the forecast. Nothing is posted for you.')}
        </Text>
      )}
      <SuggestionSection title={t('Price Rises')} suggestions={priceRises} />
      <SuggestionSection title={t('Bills')} suggestions={payments} showsTotal />
      <SuggestionSection title={t('Income')} suggestions={deposits} showsTotal />
      <SuggestionSection title={t('Ignored on Every Device')} suggestions={ignored} />
    </ScrollScreen>
  );
}

interface SuggestionSectionProps {
  title: string;
  suggestions: SeriesSuggestion[];
  showsTotal?: boolean;
}

function SuggestionSection({ title, suggestions, showsTotal = false }: SuggestionSectionProps): ReactElement | null {
  const t = useTranslator();
  const { formatAmount } = useMoneyFormatter();
  if (suggestions.length === 0) {
    return null;
  }
  const total = showsTotal && (
    <Text variant="secondary" color="textSecondary">
      {t('{{amount}} a year', { amount: formatAmount(sumYearlyAmounts(suggestions)) })}
    </Text>
  );
  return (
    <Section title={title} trailing={total}>
      {suggestions.map((suggestion) => (
        <SuggestionRow key={suggestion.series.id} suggestion={suggestion} />
      ))}
    </Section>
  );
}
