import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIntervalAxis } from '../../../components/charts/chart-axis';
import { ChartCard, LegendRow } from '../../../components/charts/chart-card';
import { SeriesChart } from '../../../components/charts/series-chart';
import { negateAmount } from '../../../core/foundation/money/amount';
import type { CashFlowData, CashFlowMeta } from '../../../core/reports/cards/cash-flow-card';
import { formatIntervalKey } from '../../../core/reports/intervals';
import { useDisplayPreferences } from '../../../hooks/data/use-display-preferences';
import { useMoneyFormatter } from '../../../hooks/data/use-money-formatter';
import { ICONS } from '../../../ui/elements/icons';
import { Section } from '../../../ui/lists/section';
import { SwitchRow } from '../../../ui/lists/switch-row';
import { RADIUS, SPACING } from '../../../ui/theme/theme';
import { useTheme } from '../../../ui/theme/use-theme';
import { useTranslator } from '../../../ui/use-translator';
import { AmountNoteList } from './amount-notes';
import { CardHeadline } from './card-headline';
import type { CardBodyProps, CardFullViewProps, CardSettingsProps, CardView } from './card-view';
import { NetAmountRow } from './net-amount-row';
import { ReportAmountRow } from './report-amount-link';
import { ReportList } from './report-list';

const BAR_STYLE = { height: 8, borderRadius: RADIUS.pill };

export const CASH_FLOW_VIEW: CardView<CashFlowMeta, CashFlowData> = {
  icon: ICONS.transfer,
  hasFilter: true,
  Body: CashFlowBody,
  FullView: CashFlowFullView,
  Settings: CashFlowSettings,
};

function CashFlowHeadline({ data: { net, transfers } }: { data: CashFlowData }): ReactElement {
  const t = useTranslator();
  return (
    <View>
      <CardHeadline
        amount={net}
        color={net > 0 ? 'positive' : 'text'}
        showPlusSign
        caption={t('Income minus expenses')}
      />
      <AmountNoteList notes={{ omittedTransfers: transfers.amount }} />
    </View>
  );
}

function CashFlowBody({ data }: CardBodyProps<CashFlowMeta, CashFlowData>): ReactElement {
  const t = useTranslator();
  const { colors } = useTheme();
  const { isHidden } = useMoneyFormatter();
  const maxAmount = Math.max(data.income.amount, data.expenses.amount);
  const bars = [
    { name: t('Income'), amount: data.income.amount, color: colors.positive },
    { name: t('Expenses'), amount: data.expenses.amount, color: colors.accent },
  ];
  return (
    <>
      <CashFlowHeadline data={data} />
      {bars.map((bar, index) => (
        <View key={index} style={{ gap: SPACING.xs }}>
          <LegendRow {...bar} />
          {!isHidden && bar.amount > 0 && (
            <View style={[BAR_STYLE, { width: `${(bar.amount / maxAmount) * 100}%`, backgroundColor: bar.color }]} />
          )}
        </View>
      ))}
    </>
  );
}

function CashFlowFullView({
  meta: { showBalance = true },
  data,
}: CardFullViewProps<CashFlowMeta, CashFlowData>): ReactElement {
  const t = useTranslator();
  const { dateFormat } = useDisplayPreferences();
  const { points, interval } = data;
  const axis = useIntervalAxis(
    points.map(({ key }) => key),
    interval,
  );
  return (
    <ReportList
      rows={points.filter(({ income, expenses }) => income.amount + expenses.amount > 0).reverse()}
      getRowKey={({ key }) => key}
      renderRow={({ key, net, income, expenses }) => (
        <NetAmountRow
          title={formatIntervalKey(t, key, interval, dateFormat)}
          net={net}
          parts={[
            { title: t('Income'), reportAmount: income },
            { title: t('Expenses'), reportAmount: expenses },
          ]}
        />
      )}
      headings={[t('Period'), t('Net')]}
      footer={t(
        'On-budget accounts, up to today. Every deposit is income, also a refund. Transfers are left out, also those to off-budget accounts.',
      )}
    >
      <ChartCard>
        <CashFlowHeadline data={data} />
        {points.length > 0 && (
          <SeriesChart
            label={t('Cash flow chart')}
            data={{
              type: 'stackedBar',
              axis,
              series: [
                { name: t('Income'), color: 'positive', amounts: points.map(({ income }) => income.amount) },
                {
                  name: t('Expenses'),
                  color: 'accent',
                  amounts: points.map(({ expenses }) => negateAmount(expenses.amount)),
                },
                {
                  name: t('Transfers'),
                  color: 'textSecondary',
                  amounts: points.map(({ transfers }) => transfers.amount),
                },
              ],
            }}
          />
        )}
      </ChartCard>
      <Section>
        <ReportAmountRow title={t('Income')} reportAmount={data.income} />
        <ReportAmountRow title={t('Expenses')} reportAmount={data.expenses} />
        <ReportAmountRow title={t('Transfers')} reportAmount={data.transfers} />
      </Section>
      {showBalance && points.length > 0 && (
        <ChartCard>
          <SeriesChart
            label={t('Balance chart')}
            data={{
              type: 'line',
              axis,
              series: [{ name: t('Balance'), color: 'accent', amounts: points.map(({ balance }) => balance) }],
            }}
          />
        </ChartCard>
      )}
    </ReportList>
  );
}

function CashFlowSettings({ meta, onChange }: CardSettingsProps<CashFlowMeta>): ReactElement {
  const t = useTranslator();
  return (
    <Section>
      <SwitchRow
        title={t('Show Balance')}
        subtitle={t('In the full view')}
        value={meta.showBalance ?? true}
        onValueChange={(showBalance) => onChange({ showBalance })}
      />
    </Section>
  );
}
