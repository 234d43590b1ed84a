import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import type { EnvelopeSummary } from '../../core/domain/budget/calculate-month-state';
import { getHoldableAmount, releaseHold } from '../../core/domain/budget/hold-money';
import { formatMonth } from '../../core/foundation/dates/format-date';
import { addMonths, getMonth, type Month } from '../../core/foundation/dates/month';
import { negateAmount } from '../../core/foundation/money/amount';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { useToday } from '../../hooks/runtime/use-today';
import { useUndoableCommand } from '../../hooks/data/use-undoable-command';
import { ICONS } from '../../ui/elements/icons';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { BUDGET_ICONS } from './budget-icons';
import { FigureRow } from './figure-row';
import { HeadlineFigure } from './headline-figure';
import { HoldMoneySheet } from './hold-money-sheet';

/** The terms of To Budget, and the actions that change it. */
export function EnvelopeBreakdown({ month, envelope }: { month: Month; envelope: EnvelopeSummary }): ReactElement {
  const router = useRouter();
  const runCommand = useUndoableCommand();
  const { isHidden } = useMoneyFormatter();
  const holdableAmount = useBudgetQuery(getHoldableAmount, month, getMonth(useToday()));
  const [isHoldSheetOpen, setIsHoldSheetOpen] = useState(false);
  const getMonthName = (offset: number): string => formatMonth(addMonths(month, offset), 'MMMM');

  return (
    <>
      <HeadlineFigure label="To Budget" amount={envelope.toBudget} />
      <Section title="Where It Comes From">
        <FigureRow label={`Left from ${getMonthName(-1)}`} amount={envelope.fromLastMonth} />
        <FigureRow label={`Overspent in ${getMonthName(-1)}`} amount={envelope.lastMonthOverspent} />
        <FigureRow label={`Income in ${getMonthName(0)}`} amount={envelope.income} />
        <FigureRow label={`Budgeted in ${getMonthName(0)}`} amount={negateAmount(envelope.budgeted)} />
        <FigureRow label={`Held for ${getMonthName(1)}`} amount={negateAmount(envelope.heldForNextMonth)} />
      </Section>
      <Section>
        <ListRow
          title="Move Money"
          icon={ICONS.transfer}
          onPress={() => router.navigate({ pathname: '/move-money', params: { month } })}
        />
        {!isHidden && envelope.toBudget < 0 && (
          <ListRow
            title="Cover from a Category"
            icon={ICONS.error}
            onPress={() => router.navigate({ pathname: '/cover-overbudgeted', params: { month } })}
          />
        )}
        {holdableAmount > 0 && (
          <ListRow
            title={`Hold for ${getMonthName(1)}`}
            icon={BUDGET_ICONS.rollover}
            onPress={() => setIsHoldSheetOpen(true)}
          />
        )}
        {envelope.heldForNextMonth !== 0 && (
          <ListRow
            title="Release Held Money"
            icon={{ ios: 'arrow.uturn.backward', material: 'undo' }}
            accessory={null}
            onPress={() => runCommand('Released held money', (change) => releaseHold(change, month))}
          />
        )}
      </Section>
      {isHoldSheetOpen && (
        <HoldMoneySheet month={month} holdableAmount={holdableAmount} onClose={() => setIsHoldSheetOpen(false)} />
      )}
    </>
  );
}
