import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ReorderList, type ReorderItem, type ReorderMove } from '../../components/pickers/reorder-list';
import { moveAccountGroup, type AccountGroup } from '../../core/domain/accounts/account-groups';
import { getAccountSectionTitle, groupAccounts, type AccountSection } from '../../core/domain/accounts/group-accounts';
import { listAccounts } from '../../core/domain/accounts/list-accounts';
import { moveAccount, moveAccountToGroup } from '../../core/domain/accounts/update-account';
import type { Translator } from '../../core/foundation/i18n/translator';
import { useAccountGroups } from '../../hooks/domain/use-account-groups';
import { useBudgetCommands } from '../../hooks/data/use-budget-commands';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { showErrorToast } from '../../ui/feedback/show-toast';
import { SPACING } from '../../ui/theme/theme';
import { useReadableWidth } from '../../ui/theme/use-readable-width';
import { useTranslator } from '../../ui/use-translator';

export function ReorderAccountsScreen(): ReactElement {
  const t = useTranslator();
  const readableWidth = useReadableWidth();
  const groups = useAccountGroups() ?? [];
  const [listId, setListId] = useState('accounts');
  const canReorderGroups = groups.length > 1;
  const listOptions = [
    { id: 'accounts', title: t('Accounts') },
    { id: 'groups', title: t('Groups') },
  ];
  return (
    <>
      {canReorderGroups && (
        <View style={[readableWidth, { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm }]}>
          <SegmentedControl
            label={t('List to reorder')}
            options={listOptions}
            selectedId={listId}
            onSelect={setListId}
          />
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
  const { runCommand } = useBudgetCommands();
  return (
    <ReorderList
      items={groups.map(({ id, name }) => ({ id, title: name }))}
      onMove={({ item, beforeId }) =>
        runCommand({ type: 'moveAccountGroup', name: item.title }, (change) =>
          moveAccountGroup(change, item.id, beforeId),
        )
      }
    />
  );
}

interface AccountItem extends ReorderItem {
  isOffBudget: boolean;
  groupId: string | null;
}

function AccountOrderList({ groups }: { groups: AccountGroup[] }): ReactElement {
  const t = useTranslator();
  const { runCommand } = useBudgetCommands();
  const items = groupAccounts(useBudgetQuery(listAccounts), groups).flatMap((section) => toAccountItems(t, section));

  function saveMove({ item, heading, beforeId }: ReorderMove<AccountItem>): void {
    if (heading?.isOffBudget !== item.isOffBudget) {
      showErrorToast(t('An account can’t move between On Budget and Off Budget.'));
      return;
    }
    runCommand({ type: 'moveAccount', name: item.title }, (change) =>
      heading.groupId === item.groupId
        ? moveAccount(change, item.id, beforeId)
        : moveAccountToGroup(change, item.id, heading.groupId, beforeId),
    );
  }

  return <ReorderList items={items} onMove={saveMove} />;
}

function toAccountItems(t: Translator, section: AccountSection): AccountItem[] {
  return section.subsections.flatMap(({ id, group, accounts }) => {
    const placement = { isOffBudget: section.isOffBudget, groupId: group?.id ?? null };
    return [
      {
        ...placement,
        id,
        title: group?.name ?? getAccountSectionTitle(t, section),
        isHeading: true,
        isProminent: group === null,
      },
      ...accounts.map((account) => ({ ...placement, id: account.id, title: account.name })),
    ];
  });
}
