import { useState, type ReactElement } from 'react';
import { AmountRow } from '../../components/amounts/amount-row';
import { isDebtKind } from '../../core/domain/accounts/account-kind';
import { createAccount } from '../../core/domain/accounts/create-account';
import { negateAmount } from '../../core/foundation/money/amount';
import { useForm } from '../../hooks/input/use-form';
import { useBudgetCommands } from '../../hooks/data/use-budget-commands';
import { Section } from '../../ui/lists/section';
import { SwitchRow } from '../../ui/lists/switch-row';
import { useTranslator } from '../../ui/use-translator';
import { AccountForm } from './account-form';
import { useAccountForm } from './use-account-form';

export function NewAccountScreen(): ReactElement {
  const t = useTranslator();
  const { runUndoableCommand } = useBudgetCommands();
  const form = useAccountForm({ name: '', kind: 'checking', groupId: null, notes: '' });
  const [enteredAmount, setEnteredAmount] = useState(0);
  const [isOffBudget, setIsOffBudget] = useState(false);
  const { submitForm } = useForm(form.hasEdits || enteredAmount !== 0);
  const isDebt = isDebtKind(form.values.kind);

  function saveAccount(): void {
    const startingBalance = isDebt ? negateAmount(enteredAmount) : enteredAmount;
    const accountDraft = { ...form.values, isOffBudget, startingBalance };
    if (form.validateName()) {
      submitForm(() =>
        runUndoableCommand({ type: 'createAccount', name: accountDraft.name.trim() }, (change) =>
          createAccount(change, accountDraft),
        ),
      );
    }
  }

  return (
    <AccountForm
      form={form}
      onSave={saveAccount}
      balanceSection={
        <Section
          footer={t(
            'An off-budget account, such as a loan or an investment, doesn’t count toward your budget. This can’t be changed later.',
          )}
        >
          <AmountRow
            title={isDebt ? t('Amount Owed') : t('Starting Balance')}
            amount={enteredAmount}
            onChange={setEnteredAmount}
            allowsNegative
          />
          <SwitchRow title={t('Off Budget')} value={isOffBudget} onValueChange={setIsOffBudget} />
        </Section>
      }
    />
  );
}
