import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { formatMonth } from '../../core/dates/format-date';
import { negateAmount } from '../../core/money/amount';
import { ScrollScreen } from '../../ui/scroll-screen';
import { Section } from '../../ui/section';
import { EnvelopeBreakdown } from './envelope-breakdown';
import { FigureRow } from './figure-row';
import { SavingsBreakdown } from './savings-breakdown';
import { useBudgetView } from './use-budget-view';

export function MonthSummaryScreen({ month }: { month?: string }): ReactElement {
  const view = useBudgetView(month);
  const { envelope, expenseTotals, displayedSpent } = view;
  return (
    <ScrollScreen>
      <Stack.Screen options={{ title: formatMonth(view.month) }} />
      {envelope === null ? (
        <SavingsBreakdown view={view} />
      ) : (
        <EnvelopeBreakdown month={view.month} envelope={envelope} />
      )}
      {displayedSpent !== expenseTotals.spent && (
        <Section title="Spent" footer="Excluded categories are left out of the Spent totals only.">
          <FigureRow label="All Categories" amount={negateAmount(expenseTotals.spent)} />
          <FigureRow label="Excluded Categories" amount={expenseTotals.spent - displayedSpent} />
          <FigureRow label="Shown as Spent" amount={negateAmount(displayedSpent)} isTotal />
        </Section>
      )}
    </ScrollScreen>
  );
}
