import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AmountText } from '../../../components/amounts/amount-text';
import { ChartCard } from '../../../components/charts/chart-card';
import { describeFormulaRejection } from '../../../core/foundation/formulas/describe-formula-rejection';
import {
  DEFAULT_FORMULA,
  type FormulaData,
  type FormulaMeta,
  type FormulaOutput,
} from '../../../core/reports/advanced-cards/formula-card';
import { formatPeriod } from '../../../core/reports/period';
import { useDisplayPreferences } from '../../../hooks/data/use-display-preferences';
import { useMoneyFormatter } from '../../../hooks/data/use-money-formatter';
import { Text } from '../../../ui/elements/text';
import { ScrollScreen } from '../../../ui/layout/scroll-screen';
import { Section } from '../../../ui/lists/section';
import { useTranslator } from '../../../ui/use-translator';
import type { CardBodyProps, CardFullViewProps, CardView } from '../cards/card-view';
import { ReportAmountRow } from '../cards/report-amount-link';
import { FormulaSettings } from './formula-settings';

export const FORMULA_VIEW: CardView<FormulaMeta, FormulaData> = {
  icon: { ios: 'function', material: 'function' },
  isCompact: true,
  Body: FormulaBody,
  FullView: FormulaFullView,
  Settings: FormulaSettings,
};

function FormulaResult({ output, variant }: { output: FormulaOutput; variant: 'title' | 'display' }): ReactElement {
  const t = useTranslator();
  const { maskText } = useMoneyFormatter();
  switch (output.kind) {
    case 'amount':
      return <AmountText amount={output.amount} variant={variant} showSymbol shrinksToFit />;
    case 'text':
      return (
        <Text variant="title" numberOfLines={variant === 'title' ? 4 : undefined}>
          {maskText(output.text)}
        </Text>
      );
    case 'rejection':
      return (
        <View>
          <Text variant="secondary" color="textSecondary">
            {describeFormulaRejection(t, output.rejection)}
          </Text>
          {(output.rejection.code === 'unsupported' || output.rejection.code === 'tooComplex') && (
            <Text variant="secondary" color="textSecondary">
              {t('Open this card in Actual.')}
            </Text>
          )}
        </View>
      );
  }
}

function FormulaBody({ data }: CardBodyProps<FormulaMeta, FormulaData>): ReactElement {
  return <FormulaResult output={data.output} variant="title" />;
}

function FormulaFullView({ meta, data }: CardFullViewProps<FormulaMeta, FormulaData>): ReactElement {
  const t = useTranslator();
  const { dateFormat } = useDisplayPreferences();
  const { maskText } = useMoneyFormatter();
  return (
    <ScrollScreen>
      <ChartCard>
        <FormulaResult output={data.output} variant="display" />
        <Text selectable variant="secondary" color="textSecondary">
          {maskText(meta.formula || DEFAULT_FORMULA)}
        </Text>
      </ChartCard>
      {data.queries.length > 0 && (
        <Section title={t('Queries')}>
          {data.queries.map((query) => (
            <ReportAmountRow
              key={query.name}
              title={query.name}
              subtitle={query.period ? formatPeriod(t, query.period, dateFormat) : t('All Time')}
              reportAmount={query}
            />
          ))}
        </Section>
      )}
    </ScrollScreen>
  );
}
