import { Stack } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { foldText } from '../../core/foundation/text/fold-text';
import { formatCount } from '../../core/foundation/i18n/format-count';
import { formatList } from '../../core/foundation/i18n/format-list';
import { countPayeeTransactions } from '../../core/domain/payees/count-payee-transactions';
import { deletePayees } from '../../core/domain/payees/edit-payees';
import { listOrdinaryPayees, type Payee } from '../../core/domain/payees/payee-queries';
import { listReferringSchedules } from '../../core/domain/schedules/list-schedules';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useBudgetScan } from '../../hooks/data/use-budget-scan';
import { useBudgetSession } from '../../hooks/runtime/use-budget-session';
import { useSelection } from '../../hooks/input/use-selection';
import { useServices } from '../../hooks/runtime/use-services';
import { useUndoableCommand } from '../../hooks/data/use-undoable-command';
import type { MenuAction } from '../../ui/controls/controls';
import { EmptyState } from '../../ui/feedback/empty-state';
import { HeaderButton } from '../../ui/controls/header-button';
import { ICONS } from '../../ui/elements/icons';
import { SearchField } from '../../ui/controls/search-field';
import { Separator } from '../../ui/elements/separator';
import { VirtualList } from '../../ui/lists/virtual-list';
import { describePayees } from './describe-payees';
import { MergePayeesSheet } from './merge-payees-sheet';
import { PayeeRow, SelectablePayeeRow } from './payee-row';
import { PayeeSelectionBar } from './payee-selection-bar';
import { RenamePayeeSheet } from './rename-payee-sheet';

export function PayeeListScreen(): ReactElement {
  const runCommand = useUndoableCommand();
  const { database } = useBudgetSession().budget;
  const { confirmAction } = useServices().controls;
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
    const scheduleTitles = listReferringSchedules(database, payeeIds).map(({ title }) => title);
    const isConfirmed =
      scheduleTitles.length === 0 ||
      (await confirmAction({
        title: `Delete ${describePayees(removedPayees)}?`,
        message: `${formatCount(scheduleTitles.length, 'schedule')} will continue without a payee: ${formatList(scheduleTitles)}.`,
        confirmLabel: 'Delete',
        isDestructive: true,
      }));
    if (
      isConfirmed &&
      runCommand(`Deleted ${describePayees(removedPayees)}`, (change) => deletePayees(change, payeeIds))
    ) {
      endSelection();
    }
  }

  function listActions(payee: Payee): MenuAction[] {
    return [
      { title: 'Rename', icon: ICONS.edit, onSelect: () => setPayeeToRename(payee) },
      { title: 'Merge Into…', icon: ICONS.merge, onSelect: () => setPayeesToMerge([payee]) },
      { title: 'Delete', icon: ICONS.delete, isDestructive: true, onSelect: () => removePayees([payee]) },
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
      <HeaderButton label="Select" isDisabled={payees.length === 0} onPress={() => setSelectedIds([])} />
    ) : (
      <HeaderButton label="Done" onPress={endSelection} />
    );
  }

  return (
    <>
      <Stack.Screen options={{ headerRight: renderHeaderButton }} />
      <SearchField label="Search payees" value={searchText} onChangeText={setSearchText} />
      <VirtualList
        data={searchTerm === '' ? payees : payees.filter((payee) => foldText(payee.name).includes(searchTerm))}
        keyExtractor={(payee) => payee.id}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => renderRow(item)}
        ItemSeparatorComponent={Separator}
        ListEmptyComponent={
          searchTerm === '' ? (
            <EmptyState title="No payees yet" message="A payee appears here once you name it in a transaction." />
          ) : (
            <EmptyState title={`No match for “${searchText.trim()}”`} />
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
