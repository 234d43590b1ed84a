import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AmountText } from '../../components/amount-text';
import { CategoryPicker } from '../../components/category-picker';
import { sumAmounts } from '../../core/money/amount';
import { limitBulkSelection, MAX_BULK_TRANSACTION_COUNT } from '../../core/transactions/bulk-commands';
import type { RegisterEntry } from '../../core/transactions/list-register-transactions';
import { listTransactionsById } from '../../core/transactions/list-transactions-by-id';
import { useBudgetQuery } from '../../hooks/use-budget-query';
import { BottomPanel } from '../../ui/bottom-panel';
import { Button } from '../../ui/button';
import { createStyles } from '../../ui/create-styles';
import { Icon, type IconSource } from '../../ui/icon';
import { ICONS } from '../../ui/icons';
import { Text } from '../../ui/text';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { TagSheet } from './tag-sheet';
import type { Selection } from './use-selection';
import { useTransactionActions } from './use-transaction-actions';

interface SelectionBarProps {
  selection: Selection;
  /** What Select All selects. Without it, the button is hidden. */
  selectableEntries?: RegisterEntry[];
}

interface BarAction {
  label: string;
  icon: IconSource;
  isDestructive?: boolean;
  onPress: () => void;
}

/** The count and total of the selected transactions, and the commands for them. */
export function SelectionBar({ selection, selectableEntries }: SelectionBarProps): ReactElement {
  const styles = useStyles();
  const [openSheet, setOpenSheet] = useState<'category' | 'tag' | null>(null);
  const transactions = useBudgetQuery(listTransactionsById, selection.selectedIds ?? []);
  const actions = useTransactionActions(transactions);
  const [first, second] = transactions;
  const isTransferCandidate = transactions.length === 2 && first?.accountId !== second?.accountId;
  const areAllCleared = transactions.length > 0 && transactions.every((transaction) => transaction.isCleared);

  async function endSelectionAfter(action: Promise<boolean>): Promise<void> {
    if (await action) {
      selection.setSelectedIds(null);
    }
  }

  const barActions: BarAction[] = [
    { label: 'Categorize', icon: { ios: 'envelope', material: 'mail' }, onPress: () => setOpenSheet('category') },
    { label: 'Tag', icon: { ios: 'number', material: 'tag' }, onPress: () => setOpenSheet('tag') },
    isTransferCandidate
      ? { label: 'Link', icon: ICONS.transfer, onPress: () => endSelectionAfter(actions.linkPair()) }
      : {
          label: 'Merge',
          icon: { ios: 'arrow.triangle.merge', material: 'merge' },
          onPress: () => endSelectionAfter(actions.mergePair()),
        },
    {
      label: areAllCleared ? 'Unclear' : 'Clear',
      icon: { ios: 'checkmark.circle', material: 'check_circle' },
      onPress: () => endSelectionAfter(actions.toggleCleared()),
    },
    { label: 'Delete', icon: ICONS.delete, isDestructive: true, onPress: () => endSelectionAfter(actions.deleteAll()) },
  ];

  return (
    <BottomPanel>
      <View style={styles.row}>
        <View accessible aria-live="polite" style={styles.summary}>
          <Text variant="caption" color="textSecondary">{`${transactions.length} selected`}</Text>
          <AmountText amount={sumAmounts(transactions, ({ amount }) => amount)} variant="headline" showSymbol />
        </View>
        {selectableEntries && <SelectAllButton entries={selectableEntries} onSelect={selection.setSelectedIds} />}
        <Button variant="secondary" label="Done" onPress={() => selection.setSelectedIds(null)} />
      </View>
      <View style={styles.row}>
        {barActions.map(({ label, icon, isDestructive, onPress }) => (
          <Touchable
            key={label}
            aria-label={label}
            disabled={transactions.length === 0}
            onPress={onPress}
            style={styles.action}
          >
            <Icon source={icon} color={isDestructive ? 'negative' : 'accent'} />
            <Text
              variant="caption"
              color={isDestructive ? 'negative' : 'accent'}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
      {openSheet === 'category' && (
        <CategoryPicker
          onSelect={(categoryId) => endSelectionAfter(actions.setCategory(categoryId))}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'tag' && (
        <TagSheet onSelect={(name) => endSelectionAfter(actions.addTag(name))} onClose={() => setOpenSheet(null)} />
      )}
    </BottomPanel>
  );
}

interface SelectAllButtonProps {
  entries: RegisterEntry[];
  onSelect: (transactionIds: string[]) => void;
}

function SelectAllButton({ entries, onSelect }: SelectAllButtonProps): ReactElement {
  const newestIds = entries.slice(0, MAX_BULK_TRANSACTION_COUNT).map(({ id }) => id);
  const ids = useBudgetQuery(limitBulkSelection, newestIds);
  return (
    <Button
      variant="plain"
      label={`Select ${ids.length < entries.length ? ids.length : 'All'}`}
      onPress={() => onSelect(ids)}
    />
  );
}

const useStyles = createStyles(() => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  summary: { flexGrow: 1, paddingStart: SPACING.sm },
  action: { flexGrow: 1, minWidth: 64, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', paddingVertical: SPACING.xs },
}));
