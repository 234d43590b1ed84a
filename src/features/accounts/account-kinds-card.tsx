import { type } from 'arktype';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ChoiceRow } from '../../components/pickers/choice-row';
import type { AccountKind } from '../../core/domain/accounts/account-kind';
import { guessAccountKinds } from '../../core/domain/accounts/guess-account-kinds';
import type { Account } from '../../core/domain/accounts/list-accounts';
import { updateAccount } from '../../core/domain/accounts/update-account';
import type { Setting } from '../../core/storage/settings/settings-store';
import { useBudgetCommands } from '../../hooks/data/use-budget-commands';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useForm } from '../../hooks/input/use-form';
import { useBudgetSetting } from '../../hooks/runtime/use-setting';
import { IconButton } from '../../ui/controls/icon-button';
import { ICONS } from '../../ui/elements/icons';
import { SavePanel } from '../../ui/layout/save-panel';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Sheet } from '../../ui/layout/sheet';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';
import { ACCOUNT_KIND_ICONS } from './account-card';
import { listAccountKindOptions } from '../../components/accounts/list-account-kind-options';

const DISMISSED_ACCOUNT_IDS: Setting<string[]> = {
  key: 'dismissedKindAccountIds',
  schema: type('string[]'),
  defaultValue: [],
};

/** Asks once for the kind of each account that has none. Renders nothing when there is no such account. */
export function AccountKindsCard(): ReactElement | null {
  const t = useTranslator();
  const [dismissedIds, setDismissedIds] = useBudgetSetting(DISMISSED_ACCOUNT_IDS);
  const accounts = useBudgetQuery(guessAccountKinds).filter(({ id }) => !dismissedIds.includes(id));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (accounts.length === 0) {
    return null;
  }
  return (
    <>
      <Section>
        <View style={{ flexDirection: 'row', alignItems: 'center' }}>
          <View style={{ flex: 1 }}>
            <ListRow
              title={t('Set Account Kinds')}
              titleColor="accent"
              subtitle={t('A credit card then shows its statements, and a loan its payoff date.')}
              icon={ICONS.creditCard}
              accessory={null}
              onPress={() => setIsSheetOpen(true)}
            />
          </View>
          <IconButton
            label={t('Don’t ask again')}
            icon={ICONS.close}
            color="textSecondary"
            onPress={() => setDismissedIds([...dismissedIds, ...accounts.map(({ id }) => id)])}
          />
        </View>
      </Section>
      {isSheetOpen && <AccountKindsSheet accounts={accounts} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

function AccountKindsSheet({ accounts, onClose }: { accounts: Account[]; onClose: () => void }): ReactElement {
  const t = useTranslator();
  const { runUndoableCommand } = useBudgetCommands();
  const [chosenKinds, setChosenKinds] = useState<Record<string, AccountKind>>({});
  const { submitForm, cancelForm } = useForm(Object.keys(chosenKinds).length > 0, onClose);
  const rows = accounts.map(({ id, name, kind }) => ({ id, name, kind: chosenKinds[id] ?? kind }));

  function saveKinds(): void {
    submitForm(() =>
      runUndoableCommand({ type: 'setAccountKinds' }, (change) =>
        rows.forEach(({ id, kind }) => updateAccount(change, id, { kind })),
      ),
    );
  }

  return (
    <Sheet title={t('Account Kinds')} onClose={cancelForm}>
      <ScrollScreen>
        <Section footer={t('These are guesses from each account’s name and balance. A kind changes no amount.')}>
          {rows.map(({ id, name, kind }) => (
            <ChoiceRow
              key={id}
              title={name}
              icon={ACCOUNT_KIND_ICONS[kind]}
              options={listAccountKindOptions(t)}
              selectedId={kind}
              onSelect={(chosenKind) => setChosenKinds({ ...chosenKinds, [id]: chosenKind })}
            />
          ))}
        </Section>
      </ScrollScreen>
      <SavePanel onSave={saveKinds} />
    </Sheet>
  );
}
