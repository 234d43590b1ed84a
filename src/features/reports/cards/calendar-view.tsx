import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AmountText } from '../../../components/amounts/amount-text';
import { formatMonth } from '../../../core/foundation/dates/format-date';
import { getMonth } from '../../../core/foundation/dates/month';
import { negateAmount } from '../../../core/foundation/money/amount';
import type { CalendarCardMonth, CalendarData, CalendarMeta } from '../../../core/reports/cards/calendar-card';
import { useToday } from '../../../hooks/runtime/use-today';
import { ICONS } from '../../../ui/elements/icons';
import { Text } from '../../../ui/elements/text';
import { createStyles } from '../../../ui/theme/create-styles';
import { SPACING } from '../../../ui/theme/theme';
import { useTranslator } from '../../../ui/use-translator';
import { AmountNoteList } from './amount-notes';
import type { CardBodyProps, CardFullViewProps, CardView } from './card-view';
import { DaySumGrid } from './day-sum-grid';
import { NetAmountRow } from './net-amount-row';
import { ReportList } from './report-list';

const EARLIER_MONTH_COUNT = 3;

export const CALENDAR_VIEW: CardView<CalendarMeta, CalendarData> = {
  icon: ICONS.calendar,
  hasFilter: true,
  Body: CalendarBody,
  FullView: CalendarFullView,
};

/** Renders the days of the month that is nearest to today, and the totals of the months before it. */
function CalendarBody({ data: { months } }: CardBodyProps<CalendarMeta, CalendarData>): ReactElement | null {
  const currentMonth = getMonth(useToday());
  const [latestMonth, ...earlierMonths] = months.filter(({ month }) => month <= currentMonth).reverse();
  const nearestMonth = latestMonth ?? months[0];
  if (nearestMonth === undefined) {
    return null;
  }
  return (
    <View style={{ gap: SPACING.xs }}>
      <MonthTotals {...nearestMonth} />
      <AmountNoteList notes={nearestMonth.notes} />
      <View aria-hidden>
        <DaySumGrid month={nearestMonth.month} days={nearestMonth.days} />
      </View>
      {earlierMonths.slice(0, EARLIER_MONTH_COUNT).map((item) => (
        <MonthTotals key={item.month} {...item} />
      ))}
    </View>
  );
}

function MonthTotals({ month, income, expenses }: CalendarCardMonth): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  return (
    <View style={styles.totals}>
      <Text variant="secondary" color="textSecondary" style={styles.month}>
        {formatMonth(t, month, 'shortMonthYear')}
      </Text>
      <AmountText amount={income.amount} variant="secondary" color="positive" showPlusSign />
      <AmountText amount={negateAmount(expenses.amount)} variant="secondary" color="accent" style={styles.expenses} />
    </View>
  );
}

function CalendarFullView({ data: { months, filter } }: CardFullViewProps<CalendarMeta, CalendarData>): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  return (
    <ReportList
      rows={[...months].reverse()}
      getRowKey={({ month }) => month}
      renderRow={({ month, net, income, expenses, days, notes }) => (
        <>
          <NetAmountRow
            title={formatMonth(t, month)}
            net={net}
            parts={[
              { title: t('Income'), reportAmount: income },
              { title: t('Expenses'), reportAmount: expenses },
            ]}
          />
          <View style={styles.notes}>
            <AmountNoteList notes={notes} />
          </View>
          <DaySumGrid month={month} days={days} filter={filter} />
        </>
      )}
      headings={[t('Month'), t('Net')]}
      footer={t('A day’s upper bar is its deposits, and the lower one its payments. Tap a day for its transactions.')}
    />
  );
}

const useStyles = createStyles(() => ({
  totals: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: SPACING.md },
  month: { flexGrow: 1 },
  expenses: { minWidth: 84, textAlign: 'right' },
  notes: { paddingHorizontal: SPACING.lg },
}));
