import { useState, type ReactElement } from 'react';
import { normalizeDigits } from '../../core/foundation/money/normalize-digits';
import { isFiniteNumber } from '../../core/domain/rules/rule';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { TextField } from '../../ui/controls/text-field';
import { findActionError } from './action-form';
import type { ActionSheetProps } from './action-sheet';
import { PartSheet } from './part-sheet';
import { SignedAmountEditor } from './signed-amount-editor';

const METHODS = [
  { id: 'fixed-amount', title: 'Fixed', hint: 'Fixed amounts are taken first.' },
  { id: 'fixed-percent', title: 'Percent', hint: 'A share of what the fixed amounts leave.' },
  {
    id: 'remainder',
    title: 'Remainder',
    hint: 'Whatever the other lines leave. Several remainder lines share it equally.',
  },
];

/** Edits how much of the transaction one split line takes. */
export function SplitAmountSheet({ initialAction, onDone, onClose }: ActionSheetProps): ReactElement {
  const [action, setAction] = useState(initialAction);
  const method = action.options?.method ?? '';
  const changeValue = (value: number): void => setAction({ ...action, value });

  function changeMethod(newMethod: string): void {
    if (newMethod !== method) {
      setAction({
        ...action,
        value: newMethod === 'fixed-amount' ? 0 : null,
        options: { ...action.options, method: newMethod },
      });
    }
  }

  return (
    <PartSheet
      title="Line Amount"
      hasChanges={action !== initialAction}
      error={findActionError(action)}
      hint={METHODS.find(({ id }) => id === method)?.hint}
      onDone={() => onDone(action)}
      onClose={onClose}
    >
      <SegmentedControl label="Method" options={METHODS} selectedId={method} onSelect={changeMethod} />
      {method === 'fixed-amount' && <SignedAmountEditor value={action.value} onChange={changeValue} />}
      {method === 'fixed-percent' && <PercentField initialValue={action.value} onChange={changeValue} />}
    </PartSheet>
  );
}

/** Reports NaN while the text is not a number. */
function PercentField({
  initialValue,
  onChange,
}: {
  initialValue: unknown;
  onChange: (percent: number) => void;
}): ReactElement {
  const [text, setText] = useState(isFiniteNumber(initialValue) ? String(initialValue) : '');

  function changeText(newText: string): void {
    setText(newText);
    onChange(Number(normalizeDigits(newText).replace(',', '.')));
  }

  return <TextField label="Percentage" inputMode="decimal" value={text} onChangeText={changeText} />;
}
