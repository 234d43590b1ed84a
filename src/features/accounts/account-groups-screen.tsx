import { useState, type ReactElement } from 'react';
import { MenuButton } from '../../components/pickers/menu-button';
import { TextPromptSheet } from '../../components/forms/text-prompt-sheet';
import {
  createAccountGroup,
  deleteAccountGroup,
  findAccountGroupNameError,
  renameAccountGroup,
  type AccountGroup,
} from '../../core/domain/accounts/account-groups';
import { listAccounts } from '../../core/domain/accounts/list-accounts';
import { describeError } from '../../core/foundation/errors/describe-error';
import { useAccountGroups } from '../../hooks/domain/use-account-groups';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useBudgetSession } from '../../hooks/runtime/use-budget-session';
import { useUndoableCommand } from '../../hooks/data/use-undoable-command';
import { EmptyState } from '../../ui/feedback/empty-state';
import { ICONS } from '../../ui/elements/icons';
import { ListRow } from '../../ui/lists/list-row';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Section } from '../../ui/lists/section';

export function AccountGroupsScreen(): ReactElement {
  const groups = useAccountGroups();
  const [prompt, setPrompt] = useState<{ group?: AccountGroup } | null>(null);
  if (groups === null) {
    return <EmptyState title="Groups need a newer server" message="Update Actual to version 26.9 or later." />;
  }
  return (
    <>
      <ScrollScreen>
        <Section footer="A group has its own subtotal on the Accounts tab. Choose an account’s group when you edit or reorder it. Deleting a group keeps its accounts.">
          {groups.map((group) => (
            <GroupRow key={group.id} group={group} onRename={() => setPrompt({ group })} />
          ))}
          <ListRow
            title="New Group"
            titleColor="accent"
            icon={ICONS.add}
            accessory={null}
            onPress={() => setPrompt({})}
          />
        </Section>
      </ScrollScreen>
      {prompt && <GroupNamePrompt group={prompt.group} onClose={() => setPrompt(null)} />}
    </>
  );
}

function GroupRow({ group, onRename }: { group: AccountGroup; onRename: () => void }): ReactElement {
  const runCommand = useUndoableCommand();
  const members = useBudgetQuery(listAccounts).filter((account) => account.groupId === group.id && !account.isClosed);

  function deleteGroup(): void {
    runCommand(`Deleted group ${group.name}`, (change) => deleteAccountGroup(change, group.id));
  }

  const actions = [
    { title: 'Rename', icon: ICONS.edit, onSelect: onRename },
    { title: 'Delete', icon: ICONS.delete, isDestructive: true, onSelect: deleteGroup },
  ];
  return (
    <ListRow
      title={group.name}
      subtitle={members.map((account) => account.name).join(', ') || 'No accounts'}
      accessory={<MenuButton label={`Actions for ${group.name}`} sections={[actions]} />}
    />
  );
}

/** Without `group`, it creates one. */
function GroupNamePrompt({ group, onClose }: { group?: AccountGroup; onClose: () => void }): ReactElement {
  const { database } = useBudgetSession().budget;
  const runCommand = useUndoableCommand();

  function validateName(name: string): string | null {
    const error = findAccountGroupNameError(database, name, group?.id);
    return error && describeError(error);
  }

  function saveName(name: string): boolean {
    const committedChange = group
      ? runCommand(`Renamed ${group.name} to ${name.trim()}`, (change) => renameAccountGroup(change, group.id, name))
      : runCommand(`Added group ${name.trim()}`, (change) => createAccountGroup(change, name));
    return committedChange !== null;
  }

  return (
    <TextPromptSheet
      title={group ? 'Rename Group' : 'New Group'}
      label="Name"
      initialText={group?.name}
      validateText={validateName}
      onSave={saveName}
      onClose={onClose}
    />
  );
}
