import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { AmountSheet } from '../../../components/amounts/amount-sheet';
import type { EnvelopeSummary } from '../../../core/domain/budget/calculate-month-state';
import { getHoldableAmount, holdForNextMonth, releaseHold } from '../../../core/domain/budget/hold-money';
import { formatMonth } from '../../../core/foundation/dates/format-date';
import { addMonths, getMonth, type Month } from '../../../core/foundation/dates/month';
import { negateAmount, type Amount } from '../../../core/foundation/money/amount';
import type { ChangeDescription } from '../../../core/storage/changes/change-description';
import { useBudgetCommands } from '../../../hooks/data/use-budget-commands';
import { useBudgetQuery } from '../../../hooks/data/use-budget-query';
import { useMoneyFormatter } from '../../../hooks/data/use-money-formatter';
import { useServices } from '../../../hooks/runtime/use-services';
import { useToday } from '../../../hooks/runtime/use-today';
import { ICONS } from '../../../ui/elements/icons';
import { ListRow } from '../../../ui/lists/list-row';
import { Section } from '../../../ui/lists/section';
import { useTranslator } from '../../../ui/use-translator';
import { HeadlineAmount, LabeledAmountRow } from '../shared/amount-views';
import { BUDGET_ICONS } from '../shared/budget-icons';

/** The terms of To Budget, and the actions that change it. */
export function EnvelopeBreakdown({ month, envelope }: { month: Month; envelope: EnvelopeSummary }): ReactElement {
  const t = useTranslator();
  const router = useRouter();
  const { runUndoableCommand } = useBudgetCommands();
  const { isHidden } = useMoneyFormatter();
  const holdableAmount = useBudgetQuery(getHoldableAmount, month, getMonth(useToday()));
  const [isHoldSheetOpen, setIsHoldSheetOpen] = useState(false);
  const getMonthName = (offset: number): string => formatMonth(t, addMonths(month, offset), 'month');

  return (
    <>
      <HeadlineAmount label={t('To Budget')} amount={envelope.toBudget} />
      <Section title={t('Where It Comes From')}>
        <LabeledAmountRow
          label={t('Left from {{month}}', { month: getMonthName(-1) })}
          amount={envelope.fromLastMonth}
        />
        <LabeledAmountRow
          label={t('Overspent in {{month}}', { month: getMonthName(-1) })}
          amount={envelope.lastMonthOverspent}
        />
        <LabeledAmountRow label={t('Income in {{month}}', { month: getMonthName(0) })} amount={envelope.income} />
        <LabeledAmountRow
          label={t('Budgeted in {{month}}', { month: getMonthName(0) })}
          amount={negateAmount(envelope.budgeted)}
        />
        <LabeledAmountRow
          label={t('Held for {{month}}', { month: getMonthName(1) })}
          amount={negateAmount(envelope.heldForNextMonth)}
        />
      </Section>
      <Section>
        <ListRow
          title={t('Move Money')}
          icon={ICONS.transfer}
          onPress={() => router.navigate({ pathname: '/move-money', params: { month } })}
        />
        {!isHidden && envelope.toBudget < 0 && (
          <ListRow
            title={t('Cover from a Category')}
            icon={ICONS.error}
            onPress={() => router.navigate({ pathname: '/cover-overbudgeted', params: { month } })}
          />
        )}
        {holdableAmount > 0 && (
          <ListRow
            title={t('Hold for {{month}}', { month: getMonthName(1) })}
            icon={BUDGET_ICONS.rollover}
            onPress={() => setIsHoldSheetOpen(true)}
          />
        )}
        {envelope.heldForNextMonth !== 0 && (
          <ListRow
            title={t('Release Held Money')}
            icon={{ ios: 'arrow.uturn.backward', material: 'undo' }}
            accessory={null}
            onPress={() => runUndoableCommand({ type: 'releaseHold' }, (change) => releaseHold(change, month))}
          />
        )}
      </Section>
      {isHoldSheetOpen && (
        <HoldMoneySheet month={month} holdableAmount={holdableAmount} onClose={() => setIsHoldSheetOpen(false)} />
      )}
    </>
  );
}

interface HoldMoneySheetProps {
  month: Month;
  holdableAmount: Amount;
  onClose: () => void;
}

function HoldMoneySheet({ month, holdableAmount, onClose }: HoldMoneySheetProps): ReactElement {
  const t = useTranslator();
  const { haptics } = useServices();
  const { runUndoableCommand } = useBudgetCommands();
  const nextMonth = addMonths(month, 1);

  function holdAmount(amount: Amount): void {
    const description: ChangeDescription = { type: amount < holdableAmount ? 'holdMoney' : 'holdAllMoney', nextMonth };
    if (runUndoableCommand(description, (change) => holdForNextMonth(change, { month, amount })) !== null) {
      haptics.playFeedback('success');
    }
  }

  return (
    <AmountSheet
      title={t('Hold for {{month}}', { month: formatMonth(t, nextMonth, 'month') })}
      amount={holdableAmount}
      onChange={holdAmount}
      onClose={onClose}
    />
  );
}
