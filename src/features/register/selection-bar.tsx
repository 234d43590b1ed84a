import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AmountText } from '../../components/amounts/amount-text';
import { limitBulkSelection, MAX_BULK_ROW_COUNT } from '../../core/domain/transactions/limit-bulk-selection';
import type { RegisterItem } from '../../core/domain/registers/list-register-transactions';
import { listTransactionsById } from '../../core/domain/transactions/list-transactions-by-id';
import { sumAmounts } from '../../core/foundation/money/amount';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import type { Selection } from '../../hooks/input/use-selection';
import { Button } from '../../ui/controls/button';
import type { MenuAction } from '../../ui/controls/controls';
import { Touchable } from '../../ui/controls/touchable';
import { ErrorText } from '../../ui/elements/error-text';
import { Icon, type IconSource } from '../../ui/elements/icon';
import { ICONS } from '../../ui/elements/icons';
import { Text } from '../../ui/elements/text';
import { BottomPanel } from '../../ui/layout/bottom-panel';
import { OverlaySheet } from '../../ui/layout/overlay-sheet';
import { MenuSections } from '../../ui/lists/menu-sections';
import { createStyles } from '../../ui/theme/create-styles';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';
import { SelectionSheet, type SelectionField } from './selection-sheet';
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

/** Shows the count and total of the selected transactions, and the commands for them. Only Delete ends the selection. */
export function SelectionBar({ selection, selectableItems }: SelectionBarProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const [openSheet, setOpenSheet] = useState<SelectionField | 'menu' | null>(null);
  const selectedIds = selection.selectedIds ?? [];
  const transactions = useBudgetQuery(listTransactionsById, selectedIds);
  const isOverLimit = useBudgetQuery(limitBulkSelection, selectedIds).length < selectedIds.length;
  const actions = useTransactionActions(transactions);
  const [first, second] = transactions;
  const isTransferCandidate = transactions.length === 2 && first?.accountId !== second?.accountId;
  const areAllCleared = transactions.length > 0 && transactions.every((transaction) => transaction.isCleared);
  const countText = t('{{count}} selected', { count: transactions.length, defaultValue_one: '{{count}} selected' });
  const closeSheet = (): void => setOpenSheet(null);

  async function deleteSelection(): Promise<void> {
    if (await actions.deleteAll()) {
      selection.setSelectedIds(null);
    }
  }

  const barActions: BarAction[] = [
    { label: t('Categorize'), icon: ICONS.envelope, onPress: () => setOpenSheet('category') },
    { label: t('Tag', { context: 'verb' }), icon: ICONS.tag, onPress: () => setOpenSheet('tag') },
    {
      label: areAllCleared ? t('Mark Uncleared') : t('Mark Cleared'),
      icon: ICONS.checkCircle,
      onPress: actions.toggleCleared,
    },
    { label: t('Delete'), icon: ICONS.delete, isDestructive: true, onPress: deleteSelection },
    { label: t('More…'), icon: ICONS.more, onPress: () => setOpenSheet('menu') },
  ];
  const menuSections: MenuAction[][] = [
    [
      { title: t('Change Payee'), icon: ICONS.edit, onSelect: () => setOpenSheet('payee') },
      { title: t('Change Date'), icon: ICONS.calendar, onSelect: () => setOpenSheet('date') },
      { title: t('Move to Account'), icon: ICONS.bank, onSelect: () => setOpenSheet('account') },
    ],
    [
      isTransferCandidate
        ? { title: t('Link as Transfer'), icon: ICONS.transfer, onSelect: actions.linkPair }
        : { title: t('Merge'), icon: ICONS.merge, onSelect: actions.mergePair },
    ],
  ];

  return (
    <BottomPanel>
      <View style={styles.row}>
        <View accessible aria-live="polite" style={styles.summary}>
          <Text variant="caption" color="textSecondary">
            {countText}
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
      {openSheet === 'menu' && (
        <OverlaySheet title={countText} onClose={closeSheet}>
          <MenuSections sections={menuSections} onClose={closeSheet} />
        </OverlaySheet>
      )}
      {openSheet !== null && openSheet !== 'menu' && (
        <SelectionSheet field={openSheet} actions={actions} onClose={closeSheet} />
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
