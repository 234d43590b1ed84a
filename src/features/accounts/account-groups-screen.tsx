import { useState, type ReactElement } from 'react';
import { MenuButton } from '../../components/pickers/menu-button';
import { TextPromptSheet } from '../../components/forms/text-prompt-sheet';
import {
  createAccountGroup,
  deleteAccountGroup,
  renameAccountGroup,
  validateAccountGroupName,
  type AccountGroup,
} from '../../core/domain/accounts/account-groups';
import { listAccounts } from '../../core/domain/accounts/list-accounts';
import { describeErrorCode } from '../../core/foundation/errors/describe-error';
import { useAccountGroups } from '../../hooks/domain/use-account-groups';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useBudgetCommands } from '../../hooks/data/use-budget-commands';
import { useBudgetSession } from '../../hooks/runtime/use-budget-session';
import { EmptyState } from '../../ui/feedback/empty-state';
import { ICONS } from '../../ui/elements/icons';
import { ListRow } from '../../ui/lists/list-row';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';

export function AccountGroupsScreen(): ReactElement {
  const t = useTranslator();
  const groups = useAccountGroups();
  const [prompt, setPrompt] = useState<{ group?: AccountGroup } | null>(null);
  if (groups === null) {
    return (
      <EmptyState title={t('Groups need a newer server')} message={t('Update Actual to version 26.9 or later.')} />
    );
  }
  return (
    <>
      <ScrollScreen>
        <Section
          footer={t(
            'A group has its own subtotal on the Accounts tab. Choose an account’s group when you edit or reorder it. Deleting a group keeps its accounts.',
          )}
        >
          {groups.map((group) => (
            <GroupRow key={group.id} group={group} onRename={() => setPrompt({ group })} />
          ))}
          <ListRow
            title={t('New Group')}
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
  const t = useTranslator();
  const { runUndoableCommand } = useBudgetCommands();
  const members = useBudgetQuery(listAccounts).filter((account) => account.groupId === group.id && !account.isClosed);

  function deleteGroup(): void {
    runUndoableCommand({ type: 'deleteAccountGroup', name: group.name }, (change) =>
      deleteAccountGroup(change, group.id),
    );
  }

  const actions = [
    { title: t('Rename'), icon: ICONS.edit, onSelect: onRename },
    { title: t('Delete'), icon: ICONS.delete, isDestructive: true, onSelect: deleteGroup },
  ];
  return (
    <ListRow
      title={group.name}
      subtitle={members.map((account) => account.name).join(', ') || t('No accounts')}
      accessory={<MenuButton label={t('Actions for {{name}}', { name: group.name })} sections={[actions]} />}
    />
  );
}

/** Prompts for the new name of `group`, or for the name of a new group when it is undefined. */
function GroupNamePrompt({ group, onClose }: { group?: AccountGroup; onClose: () => void }): ReactElement {
  const t = useTranslator();
  const { database } = useBudgetSession().budget;
  const { runUndoableCommand } = useBudgetCommands();

  function validateName(name: string): string | null {
    const result = validateAccountGroupName(database, name, group?.id);
    return result.isOk ? null : describeErrorCode(t, result.rejection);
  }

  function saveName(name: string): boolean {
    const committedChange = group
      ? runUndoableCommand({ type: 'renameAccountGroup', oldName: group.name, newName: name.trim() }, (change) =>
          renameAccountGroup(change, group.id, name),
        )
      : runUndoableCommand({ type: 'createAccountGroup', name: name.trim() }, (change) =>
          createAccountGroup(change, name),
        );
    return committedChange !== null;
  }

  return (
    <TextPromptSheet
      title={group ? t('Rename Group') : t('New Group')}
      label={t('Name')}
      initialText={group?.name}
      validateText={validateName}
      onSave={saveName}
      onClose={onClose}
    />
  );
}
