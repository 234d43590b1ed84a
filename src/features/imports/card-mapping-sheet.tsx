import { useState, type ReactElement } from 'react';
import { AccountPicker } from '../../components/pickers/account-picker';
import { listAccounts } from '../../core/domain/accounts/list-accounts';
import type { Change } from '../../core/storage/changes/change';
import { deleteCardMapping, findCardError, saveCardMapping, type CardMapping } from '../../core/imports/card-mappings';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useBudgetSession } from '../../hooks/runtime/use-budget-session';
import { useSheetCancellation } from '../../hooks/input/use-sheet-cancellation';
import { useUndoableCommand } from '../../hooks/data/use-undoable-command';
import { Button } from '../../ui/controls/button';
import { ListRow } from '../../ui/lists/list-row';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Section } from '../../ui/lists/section';
import { Sheet } from '../../ui/layout/sheet';
import { TextField } from '../../ui/controls/text-field';

interface CardMappingSheetProps {
  /** A new mapping has an empty `accountId`. */
  initialMapping: CardMapping;
  onClose: () => void;
}

const FIELD_PROPS = {
  tap: { label: 'Card name', placeholder: 'As Wallet shows it' },
  message: { label: 'Last digits', placeholder: '1234', keyboardType: 'number-pad' },
} as const;

export function CardMappingSheet({ initialMapping, onClose }: CardMappingSheetProps): ReactElement {
  const { budget } = useBudgetSession();
  const runCommand = useUndoableCommand();
  const [mapping, setMapping] = useState(initialMapping);
  const [error, setError] = useState<string | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const cancelEditing = useSheetCancellation(mapping !== initialMapping, onClose);
  const account = useBudgetQuery(listAccounts).find(({ id, isClosed }) => id === mapping.accountId && !isClosed);

  function commitAndClose(description: string, command: (change: Change) => void): void {
    if (runCommand(description, command) !== null) {
      onClose();
    }
  }

  function saveMapping(): void {
    const cardError = findCardError(budget.database, mapping, initialMapping);
    setError(cardError);
    if (cardError === null) {
      commitAndClose('Mapped a card', (change) => saveCardMapping(change, mapping, initialMapping));
    }
  }

  return (
    <Sheet
      title="Map Card"
      onClose={cancelEditing}
      action={{ label: 'Save', isDisabled: account === undefined, onPress: saveMapping }}
    >
      <ScrollScreen>
        <TextField
          {...FIELD_PROPS[mapping.source]}
          value={mapping.card}
          onChangeText={(card) => setMapping({ ...mapping, card })}
          error={error}
          autoCorrect={false}
        />
        <Section>
          <ListRow title="Account" value={account?.name ?? 'Choose'} onPress={() => setIsPickerOpen(true)} />
        </Section>
        {initialMapping.accountId !== '' && (
          <Button
            variant="destructive"
            label="Remove Mapping"
            onPress={() =>
              commitAndClose('Removed a card mapping', (change) => deleteCardMapping(change, initialMapping))
            }
          />
        )}
      </ScrollScreen>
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
