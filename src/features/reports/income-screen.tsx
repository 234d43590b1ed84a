import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AmountText } from '../../components/amounts/amount-text';
import { ChartCard } from '../../components/charts/chart-card';
import { MonthChart } from '../../components/charts/month-chart';
import { formatMonth } from '../../core/foundation/dates/format-date';
import type { Month } from '../../core/foundation/dates/month';
import { calculateIncomeReport, type IncomeAndSpending } from '../../core/reports/calculate-income-report';
import { useBudgetScan } from '../../hooks/data/use-budget-scan';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { useToday } from '../../hooks/runtime/use-today';
import { Text } from '../../ui/elements/text';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { createStyles } from '../../ui/theme/create-styles';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../ui/theme/theme';
import { useIsLargeText } from '../../ui/theme/use-is-large-text';
import { useTranslator } from '../../ui/use-translator';
import { DEFAULT_INCOME_MONTH_COUNT, MonthCountControl } from './month-count-control';
import { ReportAmountLink, ReportAmountRow } from './cards/report-amount-link';
import { toIncomeChart } from './report-charts';
import { getIncomeHeadline, ReportHeadline } from './report-headline';
import { ReportList } from './cards/report-list';

const MONTH_COUNTS = [6, 12, 24, null];

export function IncomeScreen(): ReactElement {
  const t = useTranslator();
  const [monthCount, setMonthCount] = useState<number | null>(DEFAULT_INCOME_MONTH_COUNT);
  const { data: report, error } = useBudgetScan(calculateIncomeReport, useToday(), monthCount);
  return (
    <ReportList
      rows={report && [...report.months].reverse()}
      error={error}
      getRowKey={({ month }) => month}
      renderRow={(row) => <IncomeMonthRow {...row} />}
      headings={[t('Month'), t('Net')]}
      footer={t('On-budget accounts, up to today. Income includes uncategorized deposits. Refunds reduce spending.')}
    >
      <MonthCountControl monthCounts={MONTH_COUNTS} selectedCount={monthCount} onSelect={setMonthCount} />
      {report && (
        <>
          <ChartCard>
            <ReportHeadline title={t('Net')} values={getIncomeHeadline(t, report)} />
            <MonthChart label={t('Income and spending chart')} data={toIncomeChart(t, report)} />
          </ChartCard>
          <Section>
            <ReportAmountRow title={t('Total Income')} reportAmount={report.income} />
            <ReportAmountRow title={t('Total Spending')} reportAmount={report.spending} />
          </Section>
        </>
      )}
    </ReportList>
  );
}

function IncomeMonthRow({ month, income, spending, net }: IncomeAndSpending & { month: Month }): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { describeAmount } = useMoneyFormatter();
  const monthText = formatMonth(t, month);
  const cells = [
    { title: t('Income'), label: t('Income in {{month}}', { month: monthText }), reportAmount: income },
    { title: t('Spending'), label: t('Spending in {{month}}', { month: monthText }), reportAmount: spending },
  ];
  return (
    <>
      <ListRow
        title={monthText}
        value={<AmountText amount={net} color={net > 0 ? 'positive' : 'text'} showPlusSign />}
      />
      <View style={[styles.cells, !isLargeText && styles.inlineCells]}>
        {cells.map(({ title, label, reportAmount }, index) => (
          <ReportAmountLink
            key={index}
            reportAmount={reportAmount}
            title={title}
            aria-label={`${label}, ${describeAmount(reportAmount.amount)}`}
            style={[styles.cell, !isLargeText && styles.inlineCell]}
          >
            <Text variant="caption" color="textSecondary">
              {title}
            </Text>
            <AmountText amount={reportAmount.amount} variant="secondary" />
          </ReportAmountLink>
        ))}
      </View>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  cells: { gap: SPACING.sm, paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm },
  inlineCells: { flexDirection: 'row' },
  cell: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.card - SPACING.sm,
    backgroundColor: colors.background,
  },
  inlineCell: { flex: 1 },
}));
