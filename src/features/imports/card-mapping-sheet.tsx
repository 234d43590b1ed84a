import { useState, type ReactElement } from 'react';
import { AccountPicker } from '../../components/pickers/account-picker';
import { listAccounts } from '../../core/domain/accounts/list-accounts';
import type { LazyText } from '../../core/foundation/i18n/translator';
import {
  deleteCardMapping,
  MAX_CARD_NAME_LENGTH,
  saveCardMapping,
  validateCard,
  type CardMapping,
  type CardRejection,
} from '../../core/imports/card-mappings';
import type { Change } from '../../core/storage/changes/change';
import type { ChangeDescription } from '../../core/storage/changes/change-description';
import { useBudgetCommands } from '../../hooks/data/use-budget-commands';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useForm } from '../../hooks/input/use-form';
import { useBudgetSession } from '../../hooks/runtime/use-budget-session';
import { Button } from '../../ui/controls/button';
import { TextField } from '../../ui/controls/text-field';
import { SavePanel } from '../../ui/layout/save-panel';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Sheet } from '../../ui/layout/sheet';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';

interface CardMappingSheetProps {
  /** A new mapping has an empty `accountId`. */
  initialMapping: CardMapping;
  onClose: () => void;
}

const REJECTION_TEXTS: Record<CardRejection, LazyText> = {
  invalidDigits: (t) => t('Enter only the last 3 or 4 digits.'),
  invalidName: (t) =>
    t('Enter a name of up to {{count}} characters.', {
      count: MAX_CARD_NAME_LENGTH,
      defaultValue_one: 'Enter a name of up to {{count}} character.',
    }),
  alreadyMapped: (t) => t('This card is already mapped.'),
};

export function CardMappingSheet({ initialMapping, onClose }: CardMappingSheetProps): ReactElement {
  const t = useTranslator();
  const { budget } = useBudgetSession();
  const { runUndoableCommand } = useBudgetCommands();
  const [mapping, setMapping] = useState(initialMapping);
  const [error, setError] = useState<string | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { cancelForm } = useForm(mapping !== initialMapping, onClose);
  const account = useBudgetQuery(listAccounts).find(({ id, isClosed }) => id === mapping.accountId && !isClosed);
  const fieldProps =
    mapping.source === 'tap'
      ? { label: t('Card name'), placeholder: t('As Wallet shows it') }
      : { label: t('Last digits'), placeholder: '1234', keyboardType: 'number-pad' as const };

  function commitAndClose(description: ChangeDescription, command: (change: Change) => void): void {
    if (runUndoableCommand(description, command) !== null) {
      onClose();
    }
  }

  function saveMapping(): void {
    const result = validateCard(budget.database, mapping, initialMapping);
    setError(result.isOk ? null : REJECTION_TEXTS[result.rejection](t));
    if (result.isOk) {
      commitAndClose({ type: 'saveCardMapping' }, (change) => saveCardMapping(change, mapping, initialMapping));
    }
  }

  return (
    <Sheet title={t('Map Card')} onClose={cancelForm}>
      <ScrollScreen>
        <TextField
          {...fieldProps}
          value={mapping.card}
          onChangeText={(card) => setMapping({ ...mapping, card })}
          error={error}
          autoCorrect={false}
        />
        <Section>
          <ListRow title={t('Account')} value={account?.name ?? t('Choose')} onPress={() => setIsPickerOpen(true)} />
        </Section>
        {initialMapping.accountId !== '' && (
          <Button
            variant="destructive"
            label={t('Remove Mapping')}
            onPress={() =>
              commitAndClose({ type: 'deleteCardMapping' }, (change) => deleteCardMapping(change, initialMapping))
            }
          />
        )}
      </ScrollScreen>
      <SavePanel isDisabled={account === undefined} onSave={saveMapping} />
      {isPickerOpen && (
        <AccountPicker
          selectedId={mapping.accountId}
          onSelect={(accountId) => setMapping({ ...mapping, accountId })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Sheet>
  );
}
