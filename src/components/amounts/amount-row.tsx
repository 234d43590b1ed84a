import { useState, type ReactElement } from 'react';
import { ListRow } from '../../ui/lists/list-row';
import { AmountSheet, type AmountSheetProps } from './amount-sheet';
import { AmountText } from './amount-text';

/** A form row that shows an amount and opens the keypad. */
export function AmountRow(props: Omit<AmountSheetProps, 'onClose'>): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        title={props.title}
        value={<AmountText amount={props.amount} color="textSecondary" showSymbol />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <AmountSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
