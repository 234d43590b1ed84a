import type { ReactElement } from 'react';
import { AmountText } from '../../../components/amounts/amount-text';
import { ChartCard } from '../../../components/charts/chart-card';
import type { LazyText } from '../../../core/foundation/i18n/translator';
import { formatMoney, HIDDEN_AMOUNT_TEXT, type MoneyFormat } from '../../../core/foundation/money/format-money';
import { getCardFilter } from '../../../core/reports/cards/card-filter';
import {
  getSummaryContent,
  SUMMARY_TYPES,
  type SummaryContent,
  type SummaryData,
  type SummaryMeta,
  type SummaryType,
} from '../../../core/reports/cards/summary-card';
import { useDisplayPreferences } from '../../../hooks/data/use-display-preferences';
import { ChoiceRow } from '../../../components/pickers/choice-row';
import { Text } from '../../../ui/elements/text';
import { ScrollScreen } from '../../../ui/layout/scroll-screen';
import { ListRow } from '../../../ui/lists/list-row';
import { Section } from '../../../ui/lists/section';
import { SwitchRow } from '../../../ui/lists/switch-row';
import { useTranslator } from '../../../ui/use-translator';
import { AmountNoteList } from './amount-notes';
import type { CardBodyProps, CardFullViewProps, CardSettingsProps, CardView } from './card-view';
import { FilterSection } from './filter-section';
import { ReportAmountRow } from './report-amount-link';

const TYPE_TITLES: Record<SummaryType, LazyText> = {
  sum: (t) => t('Total'),
  avgPerMonth: (t) => t('Average per Month'),
  avgPerYear: (t) => t('Average per Year'),
  avgPerTransact: (t) => t('Average per Transaction'),
  percentage: (t) => t('Percentage'),
};

const DIVISOR_TITLES: Partial<Record<SummaryType, LazyText>> = {
  avgPerMonth: (t) => t('Months'),
  avgPerYear: (t) => t('Years'),
  avgPerTransact: (t) => t('Transactions'),
};

export const SUMMARY_VIEW: CardView<SummaryMeta, SummaryData> = {
  icon: { ios: 'sum', material: 'functions' },
  isCompact: true,
  hasFilter: true,
  Body: SummaryBody,
  FullView: SummaryFullView,
  Settings: SummarySettings,
};

/** Formats a number of hundredths with the separators of the budget's amounts. */
function formatHundredths(hundredths: number, moneyFormat: MoneyFormat): string {
  return formatMoney(hundredths, { ...moneyFormat, isHidden: false, isFractionHidden: hundredths % 100 === 0 });
}

function SummaryValue({
  data: { value, summaryType },
  variant,
}: {
  data: SummaryData;
  variant: 'title' | 'display';
}): ReactElement {
  const t = useTranslator();
  const { moneyFormat } = useDisplayPreferences();
  if (value === null) {
    return (
      <Text variant={variant} color="textSecondary">
        {t('N/A')}
      </Text>
    );
  }
  return summaryType === 'percentage' ? (
    <Text variant={variant}>
      {moneyFormat.isHidden ? HIDDEN_AMOUNT_TEXT : `${formatHundredths(value, moneyFormat)}%`}
    </Text>
  ) : (
    <AmountText amount={value} variant={variant} color={value > 0 ? 'positive' : 'text'} showSymbol shrinksToFit />
  );
}

function SummaryNotes({ data: { summaryType, divisor, notes } }: { data: SummaryData }): ReactElement {
  const t = useTranslator();
  return summaryType === 'avgPerMonth' && !Number.isInteger(divisor) ? (
    <Text variant="caption" color="textSecondary">
      {t('This month counts only by the share of its days that have passed.')}
    </Text>
  ) : (
    <AmountNoteList notes={notes} />
  );
}

/** The notes come first, so that the figures of two cards in one row stay aligned. */
function SummaryBody({ data }: CardBodyProps<SummaryMeta, SummaryData>): ReactElement {
  return (
    <>
      <SummaryNotes data={data} />
      <SummaryValue data={data} variant="title" />
    </>
  );
}

function SummaryFullView({ name, meta, data }: CardFullViewProps<SummaryMeta, SummaryData>): ReactElement {
  const t = useTranslator();
  const { moneyFormat } = useDisplayPreferences();
  const { summaryType, total, divisor, baseTotal } = data;
  const getDivisorTitle = DIVISOR_TITLES[summaryType];
  return (
    <ScrollScreen>
      <ChartCard>
        <Text variant="secondary" color="textSecondary">
          {TYPE_TITLES[summaryType](t)}
        </Text>
        <SummaryValue data={data} variant="display" />
        <SummaryNotes data={data} />
      </ChartCard>
      <Section>
        <ReportAmountRow
          title={summaryType === 'sum' ? t('Transactions') : t('Total')}
          listTitle={name}
          reportAmount={total}
        />
        {getDivisorTitle && (
          <ListRow title={getDivisorTitle(t)} value={formatHundredths(Math.round(divisor * 100), moneyFormat)} />
        )}
        {baseTotal && (
          <ReportAmountRow
            title={t('Divided By')}
            subtitle={getSummaryContent(meta).divisorAllTimeDateRange ? t('All Time') : undefined}
            listTitle={name}
            reportAmount={baseTotal}
          />
        )}
      </Section>
    </ScrollScreen>
  );
}

function SummarySettings({ meta, onChange }: CardSettingsProps<SummaryMeta>): ReactElement {
  const t = useTranslator();
  const content = getSummaryContent(meta);
  const baseFilter = getCardFilter({
    conditions: content.divisorConditions,
    conditionsOp: content.divisorConditionsOp,
  });

  function changeContent(patch: Partial<SummaryContent>): void {
    // The official app expects both keys of the divisor's filter.
    const divisorKeys = { divisorConditions: baseFilter.conditions, divisorConditionsOp: baseFilter.conditionsOp };
    onChange({ content: JSON.stringify({ ...content, ...divisorKeys, ...patch }) });
  }

  return (
    <>
      <Section>
        <ChoiceRow
          title={t('Show As')}
          options={SUMMARY_TYPES.map((id) => ({ id, title: TYPE_TITLES[id](t) }))}
          selectedId={content.type}
          onSelect={(type) => changeContent({ type })}
        />
        {content.type === 'percentage' && (
          <SwitchRow
            title={t('Divide by All-Time Total')}
            value={content.divisorAllTimeDateRange ?? false}
            onValueChange={(divisorAllTimeDateRange) => changeContent({ divisorAllTimeDateRange })}
          />
        )}
      </Section>
      {content.type === 'percentage' && (
        <FilterSection
          title={t('Divided By')}
          filter={baseFilter}
          onChange={({ conditions, conditionsOp }) =>
            changeContent({ divisorConditions: conditions, divisorConditionsOp: conditionsOp })
          }
        />
      )}
    </>
  );
}
