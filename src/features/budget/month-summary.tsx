import type { ReactElement } from 'react';
import type { BudgetView } from '../../core/domain/budget/get-budget-view';
import { negateAmount } from '../../core/foundation/money/amount';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Section } from '../../ui/lists/section';
import { EnvelopeBreakdown } from './envelope-breakdown';
import { FigureRow } from './figure-row';
import { SavingsBreakdown } from './savings-breakdown';

export function MonthSummary({ view }: { view: BudgetView }): ReactElement {
  const { envelope, expenseTotals, displayedSpent } = view;
  return (
    <ScrollScreen>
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
