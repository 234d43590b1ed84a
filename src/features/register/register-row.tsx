import { useRouter } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { TransactionRow } from '../../components/transactions/transaction-row';
import type { DisplayNames } from '../../core/domain/accounts/get-display-names';
import type { Transaction } from '../../core/domain/transactions/transaction';
import { findTransaction } from '../../core/domain/transactions/transaction-queries';
import { getTransactionStatus } from '../../core/domain/transactions/transaction-status';
import type { Amount } from '../../core/foundation/money/amount';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useServices } from '../../hooks/runtime/use-services';
import { useTranslator } from '../../ui/use-translator';
import { SelectionMark, STATUS_DISPLAYS, StatusMark } from './status-mark';
import { SwipeActions } from './swipe-actions';
import { useTransactionActions } from './use-transaction-actions';

interface RowProps {
  names: DisplayNames;
  showsAccount: boolean;
  runningBalance?: Amount;
  /** Undefined while the list is not in selection mode. */
  isSelected?: boolean;
  onToggleSelection?: (transactionId: string) => void;
}

/** Reads its own transaction, so that a commit re-renders only the rows that it changed. */
export function RegisterRow({ transactionId, ...rowProps }: RowProps & { transactionId: string }): ReactElement | null {
  const transaction = useBudgetQuery(findTransaction, transactionId);
  return transaction === null ? null : <InteractiveRow transaction={transaction} {...rowProps} />;
}

const InteractiveRow = memo(function InteractiveRow({
  transaction,
  isSelected,
  onToggleSelection,
  ...rowProps
}: RowProps & { transaction: Transaction }): ReactElement {
  const t = useTranslator();
  const router = useRouter();
  const { haptics } = useServices();
  const { toggleCleared, unlockAll, deleteAll } = useTransactionActions([transaction]);
  const status = getTransactionStatus(transaction);
  const actionLabel = STATUS_DISPLAYS[status].getActionLabel(t);
  const isSelecting = isSelected !== undefined;
  const toggleSelection = onToggleSelection && ((): void => onToggleSelection(transaction.id));

  function openEditor(): void {
    router.navigate({
      pathname: '/edit-transaction',
      params: { transactionId: transaction.parentId ?? transaction.id },
    });
  }

  function toggleStatus(): void {
    haptics.playFeedback('selection');
    void (status === 'reconciled' ? unlockAll() : toggleCleared());
  }

  const gestureActions = [
    { name: 'toggleStatus', label: actionLabel, run: toggleStatus },
    { name: 'delete', label: t('Delete'), run: deleteAll },
    { name: 'longpress', label: t('Select'), run: toggleSelection },
  ].filter((action) => action.run !== undefined && !isSelecting);

  return (
    <SwipeActions
      transactionId={transaction.id}
      isEnabled={!isSelecting}
      statusActionLabel={actionLabel}
      onToggleStatus={toggleStatus}
      onDelete={deleteAll}
    >
      {(isSwiping) => (
        <TransactionRow
          {...rowProps}
          transaction={transaction}
          isSelected={isSelected}
          onPress={isSelecting ? toggleSelection : () => !isSwiping && openEditor()}
          onLongPress={toggleSelection}
          accessibilityActions={gestureActions.map(({ name, label }) => ({ name, label }))}
          onAccessibilityAction={({ nativeEvent }) =>
            gestureActions.find((action) => action.name === nativeEvent.actionName)?.run?.()
          }
          accessory={
            isSelecting ? (
              <SelectionMark isSelected={isSelected} onPress={toggleSelection} />
            ) : (
              <StatusMark status={status} onPress={toggleStatus} />
            )
          }
        />
      )}
    </SwipeActions>
  );
});
