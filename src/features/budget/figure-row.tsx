import type { ReactElement } from 'react';
import { AmountText } from '../../components/amounts/amount-text';
import { ListRow } from '../../ui/lists/list-row';
import type { Figure } from './budget-figures';

/** One term of a sum or, with `isTotal`, the sum. */
export function FigureRow({ label, amount, isTotal = false }: Figure & { isTotal?: boolean }): ReactElement {
  return (
    <ListRow title={label} value={<AmountText amount={amount} variant={isTotal ? 'headline' : 'body'} showSymbol />} />
  );
}
