import { useState, type ReactElement } from 'react';
import { AmountRow } from '../../components/amounts/amount-row';
import type { PickerOption } from '../../components/pickers/option-picker';
import { isFiniteNumber } from '../../core/domain/rules/rule';
import type { Translator } from '../../core/foundation/i18n/translator';
import { negateAmount, type Amount } from '../../core/foundation/money/amount';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';

type Direction = 'outflow' | 'inflow';

function listDirectionOptions(t: Translator): PickerOption<Direction>[] {
  return [
    { id: 'outflow', title: t('Outflow') },
    { id: 'inflow', title: t('Inflow') },
  ];
}

/** Edits a stored amount as a direction and a magnitude. */
export function SignedAmountEditor({
  value,
  onChange,
}: {
  value: unknown;
  onChange: (amount: Amount) => void;
}): ReactElement {
  const t = useTranslator();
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
        label={t('Direction')}
        options={listDirectionOptions(t)}
        selectedId={direction}
        onSelect={(newDirection) => changeAmount(newDirection, Math.abs(amount))}
      />
      <Section>
        <AmountRow
          title={t('Amount')}
          amount={Math.abs(amount)}
          onChange={(magnitude) => changeAmount(direction, magnitude)}
        />
      </Section>
    </>
  );
}
