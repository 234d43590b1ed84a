import { useState, type ReactElement } from 'react';
import { createAmountRangeConditions, getAmountRange } from '../../core/domain/filters/amount-range';
import type { FilterCondition } from '../../core/domain/filters/filter';
import type { Amount } from '../../core/foundation/money/amount';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { SavePanel } from '../../ui/layout/save-panel';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Sheet } from '../../ui/layout/sheet';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';
import { AmountSheet } from '../amounts/amount-sheet';
import { AmountText } from '../amounts/amount-text';
import type { ConditionSheetProps } from './date-filter-sheet';

/** Edits the direction and the limits of the amount. */
export function AmountFilterSheet({ conditions, onChange, onClose }: ConditionSheetProps): ReactElement {
  const t = useTranslator();
  const [range, setRange] = useState(() => getAmountRange(conditions));
  const isReversed = range.maxAmount !== 0 && range.maxAmount < range.minAmount;

  function applyConditions(newConditions: FilterCondition[]): void {
    onChange(newConditions);
    onClose();
  }

  return (
    <Sheet title={t('Amount')} onClose={onClose}>
      <ScrollScreen>
        <SegmentedControl
          label={t('Direction')}
          options={[
            { id: 'outflow', title: t('Outflow') },
            { id: 'inflow', title: t('Inflow') },
          ]}
          selectedId={range.direction}
          onSelect={(direction) => setRange({ ...range, direction })}
        />
        <Section>
          <LimitRow
            title={t('At Least')}
            amount={range.minAmount}
            onChange={(minAmount) => setRange({ ...range, minAmount })}
          />
          <LimitRow
            title={t('At Most')}
            amount={range.maxAmount}
            onChange={(maxAmount) => setRange({ ...range, maxAmount })}
          />
        </Section>
        {conditions.length > 0 && (
          <Section>
            <ListRow title={t('Any Amount')} titleColor="accent" accessory={null} onPress={() => applyConditions([])} />
          </Section>
        )}
      </ScrollScreen>
      <SavePanel
        label={t('Apply')}
        errorMessage={isReversed ? t('The second amount must not be less than the first.') : undefined}
        isDisabled={isReversed}
        onSave={() => applyConditions(createAmountRangeConditions(range))}
      />
    </Sheet>
  );
}

function LimitRow(props: { title: string; amount: Amount; onChange: (amount: Amount) => void }): ReactElement {
  const t = useTranslator();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        title={props.title}
        value={
          props.amount === 0 ? t('No limit') : <AmountText amount={props.amount} color="textSecondary" showSymbol />
        }
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <AmountSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
