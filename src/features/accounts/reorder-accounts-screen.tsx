import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ReorderList, type ReorderItem, type ReorderMove } from '../../components/pickers/reorder-list';
import { moveAccountGroup, type AccountGroup } from '../../core/domain/accounts/account-groups';
import { groupAccounts, type AccountSection } from '../../core/domain/accounts/group-accounts';
import { listAccounts } from '../../core/domain/accounts/list-accounts';
import { moveAccount, updateAccount } from '../../core/domain/accounts/update-account';
import { useAccountGroups } from '../../hooks/domain/use-account-groups';
import { useBudgetCommand } from '../../hooks/data/use-budget-command';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { showErrorToast } from '../../ui/feedback/show-toast';
import { SPACING } from '../../ui/theme/theme';
import { useReadableWidth } from '../../ui/theme/use-readable-width';

const LIST_OPTIONS = [
  { id: 'accounts', title: 'Accounts' },
  { id: 'groups', title: 'Groups' },
];

export function ReorderAccountsScreen(): ReactElement {
  const readableWidth = useReadableWidth();
  const groups = useAccountGroups() ?? [];
  const [listId, setListId] = useState('accounts');
  const canReorderGroups = groups.length > 1;
  return (
    <>
      {canReorderGroups && (
        <View style={[readableWidth, { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm }]}>
          <SegmentedControl label="List to reorder" options={LIST_OPTIONS} selectedId={listId} onSelect={setListId} />
        </View>
      )}
      {canReorderGroups && listId === 'groups' ? (
        <GroupOrderList groups={groups} />
      ) : (
        <AccountOrderList groups={groups} />
      )}
    </>
  );
}

function GroupOrderList({ groups }: { groups: AccountGroup[] }): ReactElement {
  const runCommand = useBudgetCommand();
  return (
    <ReorderList
      items={groups.map(({ id, name }) => ({ id, title: name }))}
      onMove={({ item, beforeId }) =>
        runCommand(`Moved ${item.title}`, (change) => moveAccountGroup(change, item.id, beforeId))
      }
    />
  );
}

interface AccountItem extends ReorderItem {
  isOffBudget: boolean;
  groupId: string | null;
}

function AccountOrderList({ groups }: { groups: AccountGroup[] }): ReactElement {
  const runCommand = useBudgetCommand();
  const items = groupAccounts(useBudgetQuery(listAccounts), groups).flatMap(toAccountItems);

  function saveMove({ item, heading, beforeId }: ReorderMove<AccountItem>): void {
    if (heading?.isOffBudget !== item.isOffBudget) {
      showErrorToast('An account can’t move between On Budget and Off Budget.');
      return;
    }
    runCommand(`Moved ${item.title}`, (change) => {
      if (heading.groupId !== item.groupId) {
        updateAccount(change, item.id, { groupId: heading.groupId });
      }
      moveAccount(change, item.id, beforeId);
    });
  }

  return <ReorderList items={items} onMove={saveMove} />;
}

function toAccountItems({ title, isOffBudget, subsections }: AccountSection): AccountItem[] {
  return subsections.flatMap(({ id, group, accounts }) => {
    const placement = { isOffBudget, groupId: group?.id ?? null };
    return [
      { ...placement, id, title: group?.name ?? title, isHeading: true, isProminent: group === null },
      ...accounts.map((account) => ({ ...placement, id: account.id, title: account.name })),
    ];
  });
}
