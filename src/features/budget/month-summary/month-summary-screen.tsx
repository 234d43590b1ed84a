import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { AmountText } from '../../../components/amounts/amount-text';
import type { BudgetView } from '../../../core/domain/budget/get-budget-view';
import { calculateActualSavings } from '../../../core/domain/budget/unassigned-amount';
import { formatMonth } from '../../../core/foundation/dates/format-date';
import { negateAmount } from '../../../core/foundation/money/amount';
import { ScrollScreen } from '../../../ui/layout/scroll-screen';
import { ListRow } from '../../../ui/lists/list-row';
import { Section } from '../../../ui/lists/section';
import { useTranslator } from '../../../ui/use-translator';
import { LabeledAmountRow } from '../shared/amount-views';
import { getUnassignedAmount } from '../shared/labeled-amounts';
import { useBudgetView } from '../shared/use-budget-view';
import { useSpentDifferences } from '../shared/use-spent-differences';
import { EnvelopeBreakdown } from './envelope-breakdown';

export function MonthSummaryScreen({ month }: { month?: string }): ReactElement {
  const t = useTranslator();
  const view = useBudgetView(month);
  return (
    <>
      <Stack.Screen options={{ title: formatMonth(t, view.month) }} />
      <MonthSummary view={view} />
    </>
  );
}

export function MonthSummary({ view }: { view: BudgetView }): ReactElement {
  const t = useTranslator();
  const { envelope, displayedSpent } = view;
  const spentDifferences = useSpentDifferences(view);
  return (
    <ScrollScreen>
      {envelope === null ? (
        <SavingsBreakdown view={view} />
      ) : (
        <EnvelopeBreakdown month={view.month} envelope={envelope} />
      )}
      {spentDifferences.length > 0 && (
        <Section footer={t('Reports count this month up to today, with uncategorized and excluded spending.')}>
          <ListRow
            title={t('Spent')}
            subtitle={spentDifferences.join('\n')}
            value={<AmountText amount={negateAmount(displayedSpent)} variant="headline" showSymbol />}
          />
        </Section>
      )}
    </ScrollScreen>
  );
}

function SavingsBreakdown({ view }: { view: BudgetView }): ReactElement {
  const t = useTranslator();
  const { incomeTotals, expenseTotals } = view;
  return (
    <>
      <Section title={t('Projected')}>
        <LabeledAmountRow label={t('Budgeted Income')} amount={incomeTotals.budgeted} />
        <LabeledAmountRow label={t('Budgeted Expenses')} amount={negateAmount(expenseTotals.budgeted)} />
        <LabeledAmountRow {...getUnassignedAmount(t, view)} isTotal />
      </Section>
      <Section title={t('Actual')} footer={t('A tracking budget leaves hidden categories out of its totals.')}>
        <LabeledAmountRow label={t('Income')} amount={incomeTotals.spent} />
        <LabeledAmountRow label={t('Expenses')} amount={expenseTotals.spent} />
        <LabeledAmountRow label={t('Actual Savings')} amount={calculateActualSavings(view)} isTotal />
      </Section>
    </>
  );
}
