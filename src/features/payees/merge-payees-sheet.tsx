import type { ReactElement } from 'react';
import { OptionPicker } from '../../components/pickers/option-picker';
import { mergePayees } from '../../core/domain/payees/edit-payees';
import { listOrdinaryPayees, type Payee } from '../../core/domain/payees/payee-queries';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useUndoableCommand } from '../../hooks/data/use-undoable-command';
import { describePayees } from './describe-payees';

interface MergePayeesSheetProps {
  payees: Payee[];
  onMerged: () => void;
  onClose: () => void;
}

/** Merges one payee into any other, or several payees into one of them. */
export function MergePayeesSheet({ payees, onMerged, onClose }: MergePayeesSheetProps): ReactElement {
  const runCommand = useUndoableCommand();
  const payeeIds = payees.map((payee) => payee.id);
  const allPayees = useBudgetQuery(listOrdinaryPayees);
  const targets = payees.length > 1 ? payees : allPayees.filter((payee) => !payeeIds.includes(payee.id));

  function mergeInto(targetId: string): void {
    const sourceNames = describePayees(payees.filter(({ id }) => id !== targetId));
    const targetName = describePayees(targets.filter(({ id }) => id === targetId));
    if (runCommand(`Merged ${sourceNames} into ${targetName}`, (change) => mergePayees(change, targetId, payeeIds))) {
      onMerged();
    }
  }

  const options = targets.map(({ id, name }) => ({ id, title: name }));
  return <OptionPicker title="Merge Into" options={options} onSelect={mergeInto} onClose={onClose} />;
}
