import { useState, type ReactElement } from 'react';
import { AmountRow } from '../../components/amounts/amount-row';
import { negateAmount, type Amount } from '../../core/foundation/money/amount';
import { isFiniteNumber } from '../../core/domain/rules/rule';
import { Section } from '../../ui/lists/section';
import { SegmentedControl } from '../../ui/controls/segmented-control';

type Direction = 'outflow' | 'inflow';

const DIRECTION_OPTIONS = [
  { id: 'outflow', title: 'Outflow' },
  { id: 'inflow', title: 'Inflow' },
] as const;

/** Edits a stored amount as a direction and a magnitude. */
export function SignedAmountEditor({
  value,
  onChange,
}: {
  value: unknown;
  onChange: (amount: Amount) => void;
}): ReactElement {
  const amount = isFiniteNumber(value) ? value : 0;
  // Zero has no sign, so the direction cannot be derived from the amount.
  const [direction, setDirection] = useState<Direction>(amount > 0 ? 'inflow' : 'outflow');

  function changeAmount(newDirection: Direction, magnitude: Amount): void {
    setDirection(newDirection);
    onChange(newDirection === 'outflow' ? negateAmount(magnitude) : magnitude);
  }

  return (
    <>
      <SegmentedControl
        label="Direction"
        options={DIRECTION_OPTIONS}
        selectedId={direction}
        onSelect={(newDirection) => changeAmount(newDirection, Math.abs(amount))}
      />
      <Section>
        <AmountRow
          title="Amount"
          amount={Math.abs(amount)}
          onChange={(magnitude) => changeAmount(direction, magnitude)}
        />
      </Section>
    </>
  );
}
