import { useState, type ReactElement } from 'react';
import { AmountForm } from '../../components/amounts/amount-sheet';
import { AccountPicker } from '../../components/pickers/account-picker';
import { CategoryPicker } from '../../components/pickers/category-picker';
import { DateRow } from '../../components/pickers/date-row';
import { getDisplayNames } from '../../core/domain/accounts/get-display-names';
import { listAccounts } from '../../core/domain/accounts/list-accounts';
import { getOwedCategoryId } from '../../core/domain/categories/owed-category';
import { recordRepayment, writeOffDebt } from '../../core/domain/debts/debt-commands';
import { getDebtorLabel, type Debt } from '../../core/domain/debts/list-debts';
import type { Amount } from '../../core/foundation/money/amount';
import { createAmountInput, hasUserInput } from '../../core/foundation/money/amount-input';
import { useBudgetCommands } from '../../hooks/data/use-budget-commands';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useForm } from '../../hooks/input/use-form';
import { useToday } from '../../hooks/runtime/use-today';
import { Sheet } from '../../ui/layout/sheet';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';

interface DebtSheetProps {
  debt: Debt;
  onClose: () => void;
}

/** Adds a deposit for the balance of `debt`, or for a part of it. */
export function RepaymentSheet({ debt, onClose }: DebtSheetProps): ReactElement {
  const t = useTranslator();
  const { runUndoableCommand } = useBudgetCommands();
  const accounts = useBudgetQuery(listAccounts).filter(({ isClosed, isOffBudget }) => !isClosed && !isOffBudget);
  const [accountId, setAccountId] = useState(
    (accounts.find(({ kind }) => kind === 'checking') ?? accounts[0])?.id ?? '',
  );
  const [date, setDate] = useState(useToday());
  const [input, setInput] = useState(() => createAmountInput(debt.balance));
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { submitForm, cancelForm } = useForm(hasUserInput(input), onClose);
  const account = accounts.find(({ id }) => id === accountId);
  const name = getDebtorLabel(t, debt);

  function validateAmount(amount: Amount): string | null {
    if (account === undefined) {
      return t('Choose an account.');
    }
    if (amount <= 0) {
      return t('Enter an amount above zero.');
    }
    return amount > debt.balance ? t('That’s more than {{name}} owes.', { name }) : null;
  }

  function saveRepayment(amount: Amount): void {
    submitForm(() =>
      runUndoableCommand({ type: 'recordRepayment', name: debt.debtorName }, (change) =>
        recordRepayment(change, { debtorId: debt.debtorId, accountId, date, amount }),
      ),
    );
  }

  return (
    <Sheet title={t('Record Repayment')} onClose={cancelForm}>
      <AmountForm
        input={input}
        submitLabel={t('Save')}
        validateAmount={validateAmount}
        onInputChange={setInput}
        onSubmit={saveRepayment}
      >
        <Section
          footer={t('Saving adds a deposit from {{name}}. Type a smaller amount for a partial repayment.', { name })}
        >
          <ListRow title={t('Account')} value={account?.name ?? t('Choose')} onPress={() => setIsPickerOpen(true)} />
          <DateRow title={t('Date')} date={date} onChange={setDate} />
        </Section>
      </AmountForm>
      {isPickerOpen && (
        <AccountPicker
          selectedId={accountId}
          allowsOffBudget={false}
          onSelect={setAccountId}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Sheet>
  );
}

/** Asks for the category that takes the balance of `debt`. */
export function WriteOffPicker({ debt, onClose }: DebtSheetProps): ReactElement {
  const t = useTranslator();
  const { runUndoableCommand } = useBudgetCommands();
  const { submitForm } = useForm(false, onClose);
  const { categories } = useBudgetQuery(getDisplayNames);
  const owedCategoryId = useBudgetQuery(getOwedCategoryId);

  function saveWriteOff(categoryId: string): void {
    const categoryName = categories[categoryId]?.name ?? '';
    submitForm(() =>
      runUndoableCommand({ type: 'writeOffDebt', categoryName }, (change) => writeOffDebt(change, debt, categoryId)),
    );
  }

  return (
    <CategoryPicker
      title={debt.balance > 0 ? t('Write Off To') : undefined}
      isInflow={debt.balance < 0}
      filterCategory={({ id }) => id !== owedCategoryId}
      onSelect={(categoryId) => categoryId !== null && saveWriteOff(categoryId)}
      onClose={onClose}
    />
  );
}
