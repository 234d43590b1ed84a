import { useMutation } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { AmountKeypad } from '../../components/amounts/amount-keypad';
import { listAccounts, type Account } from '../../core/domain/accounts/list-accounts';
import {
  createReconcileAdjustment,
  findLastReconciledDate,
  reconcileAccount,
} from '../../core/domain/accounts/reconcile-account';
import { formatDate } from '../../core/foundation/dates/format-date';
import { describeError } from '../../core/foundation/errors/describe-error';
import type { Amount } from '../../core/foundation/money/amount';
import { createAmountInput, evaluateAmountInput, hasUserInput } from '../../core/foundation/money/amount-input';
import { listRegisterTransactions } from '../../core/domain/transactions/list-register-transactions';
import { useBankSyncStates } from '../../hooks/domain/use-bank-sync-states';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useBudgetScan } from '../../hooks/data/use-budget-scan';
import { useBudgetSession } from '../../hooks/runtime/use-budget-session';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useFormSubmission } from '../../hooks/input/use-form-submission';
import { useUndoToast } from '../../hooks/data/use-undo-toast';
import { useUndoableCommand } from '../../hooks/data/use-undoable-command';
import { BottomPanel } from '../../ui/layout/bottom-panel';
import { Button } from '../../ui/controls/button';
import { EmptyState } from '../../ui/feedback/empty-state';
import { ErrorText } from '../../ui/elements/error-text';
import { MAX_BAR_FONT_SCALE } from '../../ui/theme/theme';
import { applyStatementKey } from './apply-statement-key';
import { MissingAccount } from './missing-account';
import { ReconcileHint } from './reconcile-hint';
import { ReconcileSummary } from './reconcile-summary';
import { showRejection } from './show-rejection';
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
          return showRejection(result);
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
      showRejection('deletedByRule');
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
