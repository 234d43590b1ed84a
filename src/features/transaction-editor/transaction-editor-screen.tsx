import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { AmountDisplay } from '../../components/amount-display';
import { AmountKeypad } from '../../components/amount-keypad';
import { listAccounts } from '../../core/accounts/list-accounts';
import { useBudgetCommand } from '../../hooks/use-budget-command';
import { useBudgetQuery } from '../../hooks/use-budget-query';
import { useDiscardConfirmation } from '../../hooks/use-discard-confirmation';
import { useServices } from '../../hooks/use-services';
import { useToday } from '../../hooks/use-today';
import { BottomPanel } from '../../ui/bottom-panel';
import { Button } from '../../ui/button';
import { createStyles } from '../../ui/create-styles';
import { ScrollScreen } from '../../ui/scroll-screen';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { TransactionFields } from './transaction-fields';
import { applyFormAmountKey, createTransactionForm, evaluateFormAmount, saveTransactionForm } from './transaction-form';

export function TransactionEditorScreen({ accountId: initialAccountId }: { accountId?: string }): ReactElement {
  const styles = useStyles();
  const { haptics } = useServices();
  const runCommand = useBudgetCommand();
  const today = useToday();
  const defaultAccount = useBudgetQuery(listAccounts).find((account) => !account.isClosed && !account.isOffBudget);
  const [initialForm] = useState(() => createTransactionForm(initialAccountId ?? defaultAccount?.id ?? null, today));
  const [form, setForm] = useState(initialForm);
  const [isKeypadVisible, setIsKeypadVisible] = useState(true);
  const closeEditor = useDiscardConfirmation(form !== initialForm);
  const evaluation = evaluateFormAmount(form);
  const { accountId } = form;
  const canSave = evaluation.status === 'valid' && accountId !== null && form.amountInput.expression !== '';

  function saveTransaction(): void {
    if (
      canSave &&
      runCommand('Added transaction', (change) => saveTransactionForm(change, form, accountId, evaluation.amount))
    ) {
      haptics.playFeedback('success');
      closeEditor();
    }
  }

  function showKeypad(): void {
    Keyboard.dismiss();
    setIsKeypadVisible(true);
  }

  const saveButton = <Button label="Save" isDisabled={!canSave} onPress={saveTransaction} />;
  return (
    <>
      <ScrollScreen>
        <Touchable accessibilityHint="Edits the amount" onPress={showKeypad} style={styles.amount}>
          <Text variant="caption" color="textSecondary">
            {form.isOutflow ? 'Outflow' : 'Inflow'}
          </Text>
          <AmountDisplay
            input={form.amountInput}
            evaluation={evaluation}
            color={form.isOutflow ? 'text' : 'positive'}
          />
        </Touchable>
        <TransactionFields
          form={form}
          onChange={(fields) => setForm({ ...form, ...fields })}
          onFocus={() => setIsKeypadVisible(false)}
        />
      </ScrollScreen>
      <KeyboardStickyView>
        <BottomPanel>
          {isKeypadVisible ? (
            <AmountKeypad onKeyPress={(key) => setForm((current) => applyFormAmountKey(current, key))}>
              {saveButton}
            </AmountKeypad>
          ) : (
            saveButton
          )}
        </BottomPanel>
      </KeyboardStickyView>
    </>
  );
}

const useStyles = createStyles(() => ({ amount: { minHeight: 90, alignItems: 'center' } }));
