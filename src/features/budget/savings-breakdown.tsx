import type { ReactElement } from 'react';
import type { BudgetView } from '../../core/domain/budget/get-budget-view';
import { calculateActualSavings } from '../../core/domain/budget/unassigned-amount';
import { negateAmount } from '../../core/foundation/money/amount';
import { Section } from '../../ui/lists/section';
import { getUnassignedFigure } from './budget-figures';
import { FigureRow } from './figure-row';

export function SavingsBreakdown({ view }: { view: BudgetView }): ReactElement {
  const { incomeTotals, expenseTotals } = view;
  return (
    <>
      <Section title="Projected">
        <FigureRow label="Budgeted Income" amount={incomeTotals.budgeted} />
        <FigureRow label="Budgeted Expenses" amount={negateAmount(expenseTotals.budgeted)} />
        <FigureRow {...getUnassignedFigure(view)} isTotal />
      </Section>
      <Section title="Actual" footer="A tracking budget leaves hidden categories out of its totals.">
        <FigureRow label="Income" amount={incomeTotals.spent} />
        <FigureRow label="Expenses" amount={expenseTotals.spent} />
        <FigureRow label="Actual Savings" amount={calculateActualSavings(view)} isTotal />
      </Section>
    </>
  );
}
