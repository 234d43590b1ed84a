import { useMutation } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { AmountKeypad } from '../../components/amounts/amount-keypad';
import { isDebtKind } from '../../core/domain/accounts/account-kind';
import { listAccounts, type Account } from '../../core/domain/accounts/list-accounts';
import {
  createReconcileAdjustment,
  findLastReconciledDate,
  reconcileAccount,
} from '../../core/domain/accounts/reconcile-account';
import { listRegisterTransactions } from '../../core/domain/registers/list-register-transactions';
import { formatDate } from '../../core/foundation/dates/format-date';
import { describeError } from '../../core/foundation/errors/describe-error';
import type { Amount } from '../../core/foundation/money/amount';
import {
  applyAmountKey,
  createAmountInput,
  evaluateAmountInput,
  hasUserInput,
  type AmountInput,
  type AmountKey,
  type AmountInputMode,
} from '../../core/foundation/money/amount-input';
import { describeChange, type ChangeDescription } from '../../core/storage/changes/change-description';
import { useBudgetCommands } from '../../hooks/data/use-budget-commands';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useBudgetScan } from '../../hooks/data/use-budget-scan';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useBankSyncStates } from '../../hooks/domain/use-bank-sync-states';
import { useForm } from '../../hooks/input/use-form';
import { useBudgetSession } from '../../hooks/runtime/use-budget-session';
import { Button } from '../../ui/controls/button';
import { ErrorText } from '../../ui/elements/error-text';
import { EmptyState } from '../../ui/feedback/empty-state';
import { showErrorToast } from '../../ui/feedback/show-toast';
import { BottomPanel } from '../../ui/layout/bottom-panel';
import { MAX_BAR_FONT_SCALE } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';
import { MissingAccount } from './missing-account';
import { ReconcileHint } from './reconcile-hint';
import { ReconcileSummary } from './reconcile-summary';
import { TransactionList } from './transaction-list';

interface ReconcileScreenProps {
  accountId: string | undefined;
  /** The closing balance of an imported file. */
  statementBalance: Amount | undefined;
}

export function ReconcileScreen({ accountId, statementBalance }: ReconcileScreenProps): ReactElement {
  const account = useBudgetQuery(listAccounts).find(({ id }) => id === accountId);
  return account === undefined ? (
    <MissingAccount />
  ) : (
    <ReconcileForm key={account.id} account={account} statementBalance={statementBalance} />
  );
}

function ReconcileForm({ account, statementBalance }: { account: Account; statementBalance?: Amount }): ReactElement {
  const t = useTranslator();
  const { id: accountId, name, clearedBalance } = account;
  const { budget } = useBudgetSession();
  const { dateFormat } = useDisplayPreferences();
  const { runUndoableCommand, showUndoToast } = useBudgetCommands();
  const { bankBalance, balanceDifference } = useBankSyncStates().find((link) => link.accountId === accountId) ?? {};
  const [input, setInput] = useState(() =>
    createAmountInput(statementBalance ?? clearedBalance + (balanceDifference ?? 0)),
  );
  const [isKeypadOpen, setIsKeypadOpen] = useState(!balanceDifference && statementBalance === undefined);
  const hasTypedBalance = hasUserInput(input);
  const { submitForm } = useForm(hasTypedBalance);
  const lastReconciledDate = useBudgetQuery(findLastReconciledDate, accountId);
  const scan = useBudgetScan(listRegisterTransactions, { accountId, status: 'unreconciled' });
  const description: ChangeDescription = { type: 'reconcileAccount', name };
  const reconciliation = useMutation({
    mutationFn: () => reconcileAccount(budget, description, { accountId, balance: clearedBalance }),
  });
  const evaluation = evaluateAmountInput(input);
  const difference = evaluation.isOk ? evaluation.value - clearedBalance : null;

  function selectBalance(balance: Amount): void {
    setInput(createAmountInput(balance));
    setIsKeypadOpen(false);
  }

  function lockTransactions(): void {
    reconciliation.mutate(undefined, {
      onSuccess({ result, historyEntryId }) {
        if (!result.isOk) {
          return showErrorToast(t('The cleared balance changed and no longer matches your statement.'));
        }
        submitForm(() => result);
        if (historyEntryId !== null) {
          showUndoToast(describeChange(t, description), historyEntryId);
        }
      },
    });
  }

  function addAdjustment(amount: Amount): void {
    const committedChange = runUndoableCommand({ type: 'addBalanceAdjustment' }, (change) =>
      createReconcileAdjustment(change, accountId, amount),
    );
    if (committedChange?.result === null) {
      showErrorToast(t('Not added. One of your rules deletes this adjustment.'));
    }
  }

  function getHelpText(): string {
    if (difference !== 0) {
      return t('Clear each transaction that is on your statement.');
    }
    if (hasTypedBalance || clearedBalance === statementBalance) {
      return t('The cleared balance matches your statement.');
    }
    if (clearedBalance === bankBalance) {
      return t('The cleared balance matches the last bank sync.');
    }
    return lastReconciledDate === null
      ? t('Enter the balance that your bank shows.')
      : t('Enter the balance that your bank shows. Last reconciled {{date}}.', {
          date: formatDate(t, lastReconciledDate, dateFormat),
        });
  }

  function renderMainButton(): ReactElement {
    if (difference === 0) {
      return (
        <Button
          label={t('Lock Transactions')}
          maxFontScale={MAX_BAR_FONT_SCALE}
          isLoading={reconciliation.isPending}
          onPress={lockTransactions}
        />
      );
    }
    return isKeypadOpen || difference === null ? (
      <Button label={t('Done')} isDisabled={difference === null} onPress={() => setIsKeypadOpen(false)} />
    ) : (
      <Button variant="secondary" label={t('Add Adjustment')} onPress={() => addAdjustment(difference)} />
    );
  }

  return (
    <>
      <Stack.Screen options={{ title: t('Reconcile {{name}}', { name }) }} />
      <ReconcileSummary
        statementInput={input}
        isEditing={isKeypadOpen}
        clearedBalance={clearedBalance}
        difference={difference}
        bankBalance={bankBalance ?? null}
        onEdit={() => setIsKeypadOpen(true)}
        onSelectBalance={selectBalance}
      />
      <TransactionList
        items={scan.data}
        error={scan.error}
        header={<ReconcileHint accountId={accountId} difference={difference ?? 0} fallbackText={getHelpText()} />}
        emptyState={<EmptyState title={t('No transactions to check')} />}
        showsAccount={false}
        onScrollBeginDrag={() => setIsKeypadOpen(false)}
      />
      <BottomPanel>
        {reconciliation.isError && <ErrorText message={describeError(t, reconciliation.error)} />}
        {isKeypadOpen ? (
          <AmountKeypad
            input={input}
            onKeyPress={(key, mode) => setInput((current) => applyStatementKey(current, key, mode, account))}
          >
            {renderMainButton()}
          </AmountKeypad>
        ) : (
          renderMainButton()
        )}
      </BottomPanel>
    </>
  );
}

/** Applies `key` to a statement balance. A typed debt is negative, because a card statement prints it without a sign. */
export function applyStatementKey(
  input: AmountInput,
  key: AmountKey,
  mode: AmountInputMode,
  { kind, balance, clearedBalance }: Account,
): AmountInput {
  const isDebt = clearedBalance === 0 ? balance < 0 || isDebtKind(kind) : clearedBalance < 0;
  return applyAmountKey(input, key, { ...mode, isNegativeByDefault: isDebt });
}
