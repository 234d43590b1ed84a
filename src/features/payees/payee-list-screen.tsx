import { Stack } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { TextPromptSheet } from '../../components/forms/text-prompt-sheet';
import { OptionPicker } from '../../components/pickers/option-picker';
import { countPayeeTransactions } from '../../core/domain/payees/count-payee-transactions';
import { deletePayees, mergePayees, renamePayee, validatePayeeName } from '../../core/domain/payees/edit-payees';
import { listOrdinaryPayees, type Payee } from '../../core/domain/payees/payee-queries';
import { listReferringSchedules } from '../../core/domain/schedules/list-schedules';
import { describeErrorCode } from '../../core/foundation/errors/describe-error';
import { formatList } from '../../core/foundation/i18n/format-list';
import { foldText } from '../../core/foundation/text/fold-text';
import type { ChangeDescription } from '../../core/storage/changes/change-description';
import { formatScheduleTitle } from '../../core/storage/changes/titles/rule-titles';
import { useBudgetCommands } from '../../hooks/data/use-budget-commands';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useBudgetScan } from '../../hooks/data/use-budget-scan';
import { useConfirmAction } from '../../hooks/input/use-confirm-action';
import { useSelection } from '../../hooks/input/use-selection';
import { useBudgetSession } from '../../hooks/runtime/use-budget-session';
import { Button } from '../../ui/controls/button';
import type { MenuAction } from '../../ui/controls/controls';
import { HeaderButton } from '../../ui/controls/header-button';
import { SearchField } from '../../ui/controls/search-field';
import { ICONS } from '../../ui/elements/icons';
import { Separator } from '../../ui/elements/separator';
import { Text } from '../../ui/elements/text';
import { EmptyState } from '../../ui/feedback/empty-state';
import { BottomPanel } from '../../ui/layout/bottom-panel';
import { VirtualList } from '../../ui/lists/virtual-list';
import { createStyles } from '../../ui/theme/create-styles';
import { SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';
import { PayeeRow, SelectablePayeeRow } from './payee-row';

export function PayeeListScreen(): ReactElement {
  const t = useTranslator();
  const { runUndoableCommand } = useBudgetCommands();
  const { database } = useBudgetSession().budget;
  const confirmAction = useConfirmAction();
  const payees = useBudgetQuery(listOrdinaryPayees);
  const transactionCounts = useBudgetScan(countPayeeTransactions).data;
  const [searchText, setSearchText] = useState('');
  const { selectedIds, setSelectedIds, toggleId } = useSelection();
  const [payeeToRename, setPayeeToRename] = useState<Payee | null>(null);
  const [payeesToMerge, setPayeesToMerge] = useState<Payee[] | null>(null);
  const searchTerm = foldText(searchText.trim());
  const selectedPayees = payees.filter((payee) => selectedIds?.includes(payee.id));
  const endSelection = (): void => setSelectedIds(null);

  async function removePayees(removedPayees: Payee[]): Promise<void> {
    const payeeIds = removedPayees.map((payee) => payee.id);
    const count = removedPayees.length;
    const name = count === 1 ? removedPayees[0]?.name : undefined;
    const description: ChangeDescription =
      name === undefined ? { type: 'deletePayees', count } : { type: 'deletePayee', name };
    const scheduleTitles = listReferringSchedules(database, payeeIds).map(({ title }) => formatScheduleTitle(t, title));
    const isConfirmed =
      scheduleTitles.length === 0 ||
      (await confirmAction({
        title:
          name === undefined
            ? t('Delete {{count}} payees?', { count, defaultValue_one: 'Delete {{count}} payee?' })
            : t('Delete {{name}}?', { name }),
        message: t('{{count}} schedules will continue without a payee: {{names}}.', {
          count: scheduleTitles.length,
          names: formatList(t, scheduleTitles),
          defaultValue_one: '{{count}} schedule will continue without a payee: {{names}}.',
        }),
        confirmLabel: t('Delete'),
        isDestructive: true,
      }));
    if (isConfirmed && runUndoableCommand(description, (change) => deletePayees(change, payeeIds))) {
      endSelection();
    }
  }

  function listActions(payee: Payee): MenuAction[] {
    return [
      { title: t('Rename'), icon: ICONS.edit, onSelect: () => setPayeeToRename(payee) },
      { title: t('Merge Into…'), icon: ICONS.merge, onSelect: () => setPayeesToMerge([payee]) },
      { title: t('Delete'), icon: ICONS.delete, isDestructive: true, onSelect: () => removePayees([payee]) },
    ];
  }

  function renderRow(payee: Payee): ReactElement {
    const rowProps = { payee, transactionCount: transactionCounts && (transactionCounts.get(payee.id) ?? 0) };
    if (selectedIds === null) {
      return <PayeeRow {...rowProps} actions={listActions(payee)} />;
    }
    const isSelected = selectedIds.includes(payee.id);
    return <SelectablePayeeRow {...rowProps} isSelected={isSelected} onToggle={() => toggleId(payee.id)} />;
  }

  function renderHeaderButton(): ReactElement {
    return selectedIds === null ? (
      <HeaderButton label={t('Select')} isDisabled={payees.length === 0} onPress={() => setSelectedIds([])} />
    ) : (
      <HeaderButton label={t('Done')} onPress={endSelection} />
    );
  }

  return (
    <>
      <Stack.Screen options={{ headerRight: renderHeaderButton }} />
      <SearchField label={t('Search payees')} value={searchText} onChangeText={setSearchText} />
      <VirtualList
        data={searchTerm === '' ? payees : payees.filter((payee) => foldText(payee.name).includes(searchTerm))}
        keyExtractor={(payee) => payee.id}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => renderRow(item)}
        ItemSeparatorComponent={Separator}
        ListEmptyComponent={
          searchTerm === '' ? (
            <EmptyState
              title={t('No payees yet')}
              message={t('A payee appears here once you name it in a transaction.')}
            />
          ) : (
            <EmptyState title={t('No match for “{{text}}”', { text: searchText.trim() })} />
          )
        }
      />
      {selectedIds && (
        <PayeeSelectionBar
          selectedCount={selectedPayees.length}
          onMerge={() => setPayeesToMerge(selectedPayees)}
          onDelete={() => removePayees(selectedPayees)}
        />
      )}
      {payeeToRename && <RenamePayeeSheet payee={payeeToRename} onClose={() => setPayeeToRename(null)} />}
      {payeesToMerge && (
        <MergePayeesSheet payees={payeesToMerge} onMerged={endSelection} onClose={() => setPayeesToMerge(null)} />
      )}
    </>
  );
}

interface MergePayeesSheetProps {
  payees: Payee[];
  onMerged: () => void;
  onClose: () => void;
}

/** Merges one payee into any other, or several payees into one of them. */
function MergePayeesSheet({ payees, onMerged, onClose }: MergePayeesSheetProps): ReactElement {
  const t = useTranslator();
  const { runUndoableCommand } = useBudgetCommands();
  const payeeIds = payees.map((payee) => payee.id);
  const allPayees = useBudgetQuery(listOrdinaryPayees);
  const targets = payees.length > 1 ? payees : allPayees.filter((payee) => !payeeIds.includes(payee.id));

  function mergeIntoTarget(targetId: string): void {
    const [source, ...otherSources] = payees.filter(({ id }) => id !== targetId);
    const targetName = targets.find(({ id }) => id === targetId)?.name ?? '';
    const description: ChangeDescription =
      source !== undefined && otherSources.length === 0
        ? { type: 'mergePayee', name: source.name, targetName }
        : { type: 'mergePayees', count: otherSources.length + 1, targetName };
    if (runUndoableCommand(description, (change) => mergePayees(change, targetId, payeeIds))) {
      onMerged();
    }
  }

  const options = targets.map(({ id, name }) => ({ id, title: name }));
  return <OptionPicker title={t('Merge Into')} options={options} onSelect={mergeIntoTarget} onClose={onClose} />;
}

function RenamePayeeSheet({ payee, onClose }: { payee: Payee; onClose: () => void }): ReactElement {
  const t = useTranslator();
  const { database } = useBudgetSession().budget;
  const { runUndoableCommand } = useBudgetCommands();

  function findNameErrorText(name: string): string | null {
    const result = validatePayeeName(database, name, payee.id);
    if (result.isOk) {
      return null;
    }
    return result.rejection === 'duplicateName'
      ? t('Another payee has this name. Merge the two instead.')
      : describeErrorCode(t, result.rejection);
  }

  function saveName(name: string): boolean {
    const description: ChangeDescription = { type: 'renamePayee', previousName: payee.name, name: name.trim() };
    return runUndoableCommand(description, (change) => renamePayee(change, payee.id, name)) !== null;
  }

  return (
    <TextPromptSheet
      title={t('Rename Payee')}
      label={t('Name')}
      initialText={payee.name}
      validateText={findNameErrorText}
      onSave={saveName}
      onClose={onClose}
    />
  );
}

interface PayeeSelectionBarProps {
  selectedCount: number;
  onMerge: () => void;
  onDelete: () => void;
}

function PayeeSelectionBar({ selectedCount, onMerge, onDelete }: PayeeSelectionBarProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  return (
    <BottomPanel>
      <View style={styles.bar}>
        <Text variant="headline" aria-live="polite" style={styles.count}>
          {t('{{count}} selected', { count: selectedCount, defaultValue_one: '{{count}} selected' })}
        </Text>
        <Button variant="secondary" label={t('Merge')} isDisabled={selectedCount === 0} onPress={onMerge} />
        <Button variant="destructive" label={t('Delete')} isDisabled={selectedCount === 0} onPress={onDelete} />
      </View>
    </BottomPanel>
  );
}

const useStyles = createStyles(() => ({
  bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  count: { flexGrow: 1, paddingHorizontal: SPACING.sm },
}));
