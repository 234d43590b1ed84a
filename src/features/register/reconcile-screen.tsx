import { useMutation } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { AmountKeypad } from '../../components/amount-keypad';
import { listAccounts, type Account } from '../../core/accounts/list-accounts';
import {
  createReconcileAdjustment,
  findLastReconciledDate,
  reconcileAccount,
} from '../../core/accounts/reconcile-account';
import { formatDate } from '../../core/dates/format-date';
import { describeError } from '../../core/errors/describe-error';
import type { Amount } from '../../core/money/amount';
import { createAmountInput, evaluateAmountInput, hasUserInput } from '../../core/money/amount-input';
import { listRegisterTransactions } from '../../core/transactions/list-register-transactions';
import { useBankSyncStates } from '../../hooks/use-bank-sync-states';
import { useBudgetQuery } from '../../hooks/use-budget-query';
import { useBudgetScan } from '../../hooks/use-budget-scan';
import { useBudgetSession } from '../../hooks/use-budget-session';
import { useDisplayPreferences } from '../../hooks/use-display-preferences';
import { useFormSubmission } from '../../hooks/use-form-submission';
import { useUndoToast } from '../../hooks/use-undo-toast';
import { useUndoableCommand } from '../../hooks/use-undoable-command';
import { BottomPanel } from '../../ui/bottom-panel';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ErrorText } from '../../ui/error-text';
import { MAX_BAR_FONT_SCALE } from '../../ui/theme';
import { applyStatementKey } from './apply-statement-key';
import { MissingAccount } from './missing-account';
import { ReconcileHint } from './reconcile-hint';
import { ReconcileSummary } from './reconcile-summary';
import { showRefusal } from './show-refusal';
import { TransactionList } from './transaction-list';

export function ReconcileScreen({ accountId }: { accountId: string | undefined }): ReactElement {
  const account = useBudgetQuery(listAccounts).find(({ id }) => id === accountId);
  return account === undefined ? <MissingAccount /> : <ReconcileForm key={account.id} account={account} />;
}

function ReconcileForm({ account }: { account: Account }): ReactElement {
  const { id: accountId, name, clearedBalance } = account;
  const { budget } = useBudgetSession();
  const { dateFormat } = useDisplayPreferences();
  const runCommand = useUndoableCommand();
  const showUndoToast = useUndoToast();
  const { bankBalance, balanceDifference } = useBankSyncStates().find((link) => link.accountId === accountId) ?? {};
  const [input, setInput] = useState(() => createAmountInput(clearedBalance + (balanceDifference ?? 0)));
  const [isKeypadOpen, setIsKeypadOpen] = useState(!balanceDifference);
  const hasTypedBalance = hasUserInput(input);
  const submitForm = useFormSubmission(hasTypedBalance);
  const lastReconciledDate = useBudgetQuery(findLastReconciledDate, accountId);
  const scan = useBudgetScan(listRegisterTransactions, { accountId, status: 'unreconciled' });
  const description = `Reconciled ${name}`;
  const reconciliation = useMutation({
    mutationFn: () => reconcileAccount(budget, description, { accountId, balance: clearedBalance }),
  });
  const evaluation = evaluateAmountInput(input);
  const difference = evaluation.status === 'valid' ? evaluation.amount - clearedBalance : null;

  function selectBalance(balance: Amount): void {
    setInput(createAmountInput(balance));
    setIsKeypadOpen(false);
  }

  function lockTransactions(): void {
    reconciliation.mutate(undefined, {
      onSuccess({ result, historyEntryId }) {
        if (result !== 'reconciled') {
          return showRefusal(result);
        }
        submitForm(() => result);
        if (historyEntryId !== null) {
          showUndoToast(description, historyEntryId);
        }
      },
    });
  }

  function addAdjustment(amount: Amount): void {
    const outcome = runCommand('Added a balance adjustment', (change) =>
      createReconcileAdjustment(change, accountId, amount),
    );
    if (outcome?.result === null) {
      showRefusal('deletedByRule');
    }
  }

  function getGuidance(): string {
    if (difference !== 0) {
      return 'Clear each transaction that is on your statement.';
    }
    if (hasTypedBalance) {
      return 'The cleared balance matches your statement.';
    }
    if (clearedBalance === bankBalance) {
      return 'The cleared balance matches the last bank sync.';
    }
    const lastTime = lastReconciledDate && ` Last reconciled ${formatDate(lastReconciledDate, dateFormat)}.`;
    return `Enter the balance that your bank shows.${lastTime ?? ''}`;
  }

  function renderMainButton(): ReactElement {
    if (difference === 0) {
      return (
        <Button
          label="Lock Transactions"
          maxFontScale={MAX_BAR_FONT_SCALE}
          isLoading={reconciliation.isPending}
          onPress={lockTransactions}
        />
      );
    }
    return isKeypadOpen || difference === null ? (
      <Button label="Done" isDisabled={difference === null} onPress={() => setIsKeypadOpen(false)} />
    ) : (
      <Button variant="secondary" label="Add Adjustment" onPress={() => addAdjustment(difference)} />
    );
  }

  return (
    <>
      <Stack.Screen options={{ title: `Reconcile ${name}` }} />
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
        entries={scan.data}
        error={scan.error}
        header={<ReconcileHint accountId={accountId} difference={difference ?? 0} fallbackText={getGuidance()} />}
        emptyState={<EmptyState title="No transactions to check" />}
        showsAccount={false}
        onScrollBeginDrag={() => setIsKeypadOpen(false)}
      />
      <BottomPanel>
        {reconciliation.isError && <ErrorText message={describeError(reconciliation.error)} />}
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
