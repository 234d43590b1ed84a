import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AmountText } from '../../components/amounts/amount-text';
import { ChartCard } from '../../components/charts/chart-card';
import { MonthChart } from '../../components/charts/month-chart';
import { describeFilter, useFilterFormat } from '../../components/filters/describe-filter';
import { getFilterDateRange } from '../../core/domain/filters/comparison-conditions';
import type { Filter } from '../../core/domain/filters/filter';
import type { RegisterFilter, RegisterItem } from '../../core/domain/registers/list-register-transactions';
import { getMonth } from '../../core/foundation/dates/month';
import { negateAmount, sumAmounts, type Amount } from '../../core/foundation/money/amount';
import { sumByMonth } from '../../core/reports/sum-by-month';
import { useToday } from '../../hooks/runtime/use-today';
import { Button } from '../../ui/controls/button';
import { Text } from '../../ui/elements/text';
import { createStyles } from '../../ui/theme/create-styles';
import { SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';
import type { ListSearch } from './use-list-search';

/** A list that is filtered by one of these fields has monthly bars. Tags are conditions on `notes`. */
const CHARTED_FIELDS = ['category', 'category_group', 'payee', 'notes'];

interface MatchSummaryProps {
  items: RegisterItem[];
  /** The filter that produced `items`. */
  filter: RegisterFilter;
  search: ListSearch;
  /** Whether the total is the main figure of its screen. */
  isHeadline: boolean;
}

/** Shows the count and the total of a filtered list. */
export function MatchSummary({ items, filter, search, isHeadline }: MatchSummaryProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const format = useFilterFormat();
  const { searchText = '', filters = [] } = filter;
  const isSearch = searchText.trim() !== '';
  const isCharted = filters.some(({ conditions }) => conditions.some(({ field }) => CHARTED_FIELDS.includes(field)));
  const count = items.length;
  return (
    <View style={styles.summary}>
      <View style={styles.row}>
        <View accessible aria-live="polite">
          <AmountText
            amount={sumAmounts(items, ({ amount }) => amount)}
            variant={isHeadline ? 'display' : 'title'}
            showSymbol
          />
          <Text variant="secondary" color="textSecondary">
            {isSearch
              ? t('{{count}} matches', { count, defaultValue_one: '{{count}} match' })
              : t('{{count}} transactions', { count, defaultValue_one: '{{count}} transaction' })}
          </Text>
        </View>
        {search.hasChangedChips && (
          <Button variant="plain" label={t('Reset')} onPress={search.resetChips} style={styles.reset} />
        )}
      </View>
      {search.savedFilter?.filter && (
        <Text variant="caption" color="textSecondary">
          {t('Where {{conditions}}', { conditions: describeFilter(t, search.savedFilter.filter, format) })}
        </Text>
      )}
      {isCharted && !isSearch && <MonthlyBars items={items} filters={filters} />}
    </View>
  );
}

function MonthlyBars({ items, filters }: { items: RegisterItem[]; filters: Filter[] }): ReactElement | null {
  const t = useTranslator();
  const currentMonth = getMonth(useToday());
  const { months, amounts, average } = sumByMonth(items, getFilterDateRange(filters), currentMonth);
  if (months.length < 2) {
    return null;
  }
  const isSpending = average <= 0;
  const toBarAmount = (amount: Amount): Amount => (isSpending ? negateAmount(amount) : amount);
  const averageName = t('Average of {{count}} months', {
    count: months.length,
    defaultValue_one: 'Average of {{count}} month',
  });
  return (
    <ChartCard>
      <MonthChart
        label={t('Totals by month')}
        data={{
          type: 'bar',
          months,
          series: [
            {
              name: isSpending ? t('Spent') : t('Received'),
              color: isSpending ? 'accent' : 'positive',
              amounts: amounts.map(toBarAmount),
            },
            {
              name: averageName,
              color: 'textSecondary',
              isDashed: true,
              amounts: months.map(() => toBarAmount(average)),
            },
          ],
        }}
      />
    </ChartCard>
  );
}

const useStyles = createStyles(() => ({
  summary: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  // Aligns the label, not the button's padding, with the margin.
  reset: { marginEnd: -SPACING.lg },
}));
