import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AmountText } from '../../components/amounts/amount-text';
import { CategoryPicker } from '../../components/pickers/category-picker';
import { limitBulkSelection, MAX_BULK_ROW_COUNT } from '../../core/domain/transactions/limit-bulk-selection';
import type { RegisterItem } from '../../core/domain/registers/list-register-transactions';
import { listTransactionsById } from '../../core/domain/transactions/list-transactions-by-id';
import { sumAmounts } from '../../core/foundation/money/amount';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import type { Selection } from '../../hooks/input/use-selection';
import { Button } from '../../ui/controls/button';
import { Touchable } from '../../ui/controls/touchable';
import { ErrorText } from '../../ui/elements/error-text';
import { Icon, type IconSource } from '../../ui/elements/icon';
import { ICONS } from '../../ui/elements/icons';
import { Text } from '../../ui/elements/text';
import { BottomPanel } from '../../ui/layout/bottom-panel';
import { createStyles } from '../../ui/theme/create-styles';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';
import { TagSheet } from './tag-sheet';
import { useTransactionActions } from './use-transaction-actions';

interface SelectionBarProps {
  selection: Selection;
  /** What Select All selects. Without it, the button is hidden. */
  selectableItems?: RegisterItem[];
}

interface BarAction {
  label: string;
  icon: IconSource;
  isDestructive?: boolean;
  onPress: () => void;
}

/** Shows the count and total of the selected transactions, and the commands for them. */
export function SelectionBar({ selection, selectableItems }: SelectionBarProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const [openSheet, setOpenSheet] = useState<'category' | 'tag' | null>(null);
  const selectedIds = selection.selectedIds ?? [];
  const transactions = useBudgetQuery(listTransactionsById, selectedIds);
  const isOverLimit = useBudgetQuery(limitBulkSelection, selectedIds).length < selectedIds.length;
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
    { label: t('Categorize'), icon: ICONS.envelope, onPress: () => setOpenSheet('category') },
    { label: t('Tag', { context: 'verb' }), icon: ICONS.tag, onPress: () => setOpenSheet('tag') },
    isTransferCandidate
      ? {
          label: t('Link', { context: 'verb' }),
          icon: ICONS.transfer,
          onPress: () => endSelectionAfter(actions.linkPair()),
        }
      : {
          label: t('Merge'),
          icon: ICONS.merge,
          onPress: () => endSelectionAfter(actions.mergePair()),
        },
    {
      label: areAllCleared ? t('Unclear') : t('Clear', { context: 'transactionStatus' }),
      icon: ICONS.checkCircle,
      onPress: () => endSelectionAfter(actions.toggleCleared()),
    },
    {
      label: t('Delete'),
      icon: ICONS.delete,
      isDestructive: true,
      onPress: () => endSelectionAfter(actions.deleteAll()),
    },
  ];

  return (
    <BottomPanel>
      <View style={styles.row}>
        <View accessible aria-live="polite" style={styles.summary}>
          <Text variant="caption" color="textSecondary">
            {t('{{count}} selected', { count: transactions.length, defaultValue_one: '{{count}} selected' })}
          </Text>
          <AmountText amount={sumAmounts(transactions, ({ amount }) => amount)} variant="headline" showSymbol />
        </View>
        {selectableItems && (
          <SelectAllButton items={selectableItems} selectedIds={selectedIds} onSelect={selection.setSelectedIds} />
        )}
        <Button variant="secondary" label={t('Done')} onPress={() => selection.setSelectedIds(null)} />
      </View>
      {isOverLimit && (
        <View style={styles.error}>
          <ErrorText
            message={t('Select at most {{maxCount}}, counting split lines and both sides of transfers.', {
              maxCount: MAX_BULK_ROW_COUNT,
            })}
          />
        </View>
      )}
      <View style={styles.row}>
        {barActions.map(({ label, icon, isDestructive, onPress }, index) => (
          <Touchable
            key={index}
            aria-label={label}
            disabled={transactions.length === 0 || isOverLimit}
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
  items: RegisterItem[];
  selectedIds: string[];
  onSelect: (transactionIds: string[]) => void;
}

/** Adds the newest `items` to `selectedIds`, which can contain the matches of an earlier search. */
function SelectAllButton({ items, selectedIds, onSelect }: SelectAllButtonProps): ReactElement {
  const t = useTranslator();
  const newestIds = items.slice(0, MAX_BULK_ROW_COUNT).map(({ id }) => id);
  const requestedIds = [...new Set([...selectedIds, ...newestIds])];
  const ids = useBudgetQuery(limitBulkSelection, requestedIds);
  const selectsAll = newestIds.length === items.length && ids.length === requestedIds.length;
  const label = selectsAll
    ? t('Select All')
    : t('Select {{count}}', { count: ids.length, defaultValue_one: 'Select {{count}}' });
  return <Button variant="plain" label={label} onPress={() => onSelect(ids)} />;
}

const useStyles = createStyles(() => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  summary: { flexGrow: 1, paddingStart: SPACING.sm },
  error: { paddingHorizontal: SPACING.sm },
  action: { flexGrow: 1, minWidth: 64, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', paddingVertical: SPACING.xs },
}));
