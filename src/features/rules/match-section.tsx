import { useState, type ReactElement, useRef } from 'react';
import { useMutation } from '@tanstack/react-query';
import { AmountText } from '../../components/amounts/amount-text';
import { getDisplayNames } from '../../core/domain/accounts/get-display-names';
import { getTransactionLabels } from '../../core/domain/accounts/get-transaction-labels';
import { listSplitIndexes } from '../../core/domain/rules/edit-actions';
import type { RuleDraft, RuleAction } from '../../core/domain/rules/rule';
import { unescapeNotes } from '../../core/domain/tags/unescape-notes';
import { applyRuleToExisting, type ApplyProgress } from '../../core/domain/transactions/apply-rule-to-existing';
import { listTransactionsById } from '../../core/domain/transactions/list-transactions-by-id';
import { scanRuleMatches } from '../../core/domain/transactions/scan-rule-matches';
import type { Transaction } from '../../core/domain/transactions/transaction';
import { formatDate } from '../../core/foundation/dates/format-date';
import { describeError } from '../../core/foundation/errors/describe-error';
import type { Translator } from '../../core/foundation/i18n/translator';
import { useBudgetCommands } from '../../hooks/data/use-budget-commands';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useBudgetScan } from '../../hooks/data/use-budget-scan';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { useConfirmAction } from '../../hooks/input/use-confirm-action';
import { useBudgetSession } from '../../hooks/runtime/use-budget-session';
import { Button } from '../../ui/controls/button';
import { ICONS } from '../../ui/elements/icons';
import { showErrorToast, showToast } from '../../ui/feedback/show-toast';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';

const INITIAL_ROW_COUNT = 5;
const PAGE_ROW_COUNT = 20;

/** The saved transactions that meet the rule's conditions, and Apply to Existing. */
export function MatchSection({ rule }: { rule: RuleDraft }): ReactElement {
  const t = useTranslator();
  const confirmAction = useConfirmAction();
  const { progress, applyRule, stopApplying } = useApplyRule();

  async function confirmApply(transactionIds: string[]): Promise<void> {
    const count = transactionIds.length;
    const confirmation = rule.actions.some((action) => action.op === 'delete-transaction')
      ? {
          title: t('Delete {{count}} transactions?', { count, defaultValue_one: 'Delete {{count}} transaction?' }),
          confirmLabel: t('Delete'),
          isDestructive: true,
        }
      : {
          title: t('Apply to {{count}} transactions?', { count, defaultValue_one: 'Apply to {{count}} transaction?' }),
          message: t('The rule’s values replace the ones they have now.'),
          confirmLabel: t('Apply'),
        };
    if (await confirmAction(confirmation)) {
      applyRule({ actions: rule.actions, transactionIds });
    }
  }

  // The preview is unmounted meanwhile, because each committed chunk would restart its scan.
  return progress === null ? (
    <MatchPreview rule={rule} onApply={confirmApply} />
  ) : (
    <Section title={t('Matching Transactions')}>
      <ListRow
        title={t('Applying… {{percent}}%', { percent: Math.floor(progress * 100) })}
        accessory={<Button variant="plain" label={t('Stop')} onPress={stopApplying} />}
      />
    </Section>
  );
}

interface MatchPreviewProps {
  rule: RuleDraft;
  onApply: (transactionIds: string[]) => void;
}

function MatchPreview({ rule: { conditions, conditionsOp, actions }, onApply }: MatchPreviewProps): ReactElement {
  const t = useTranslator();
  const includesSplitLines = listSplitIndexes(actions).length === 0;
  const scan = useBudgetScan(scanRuleMatches, { conditions, conditionsOp, includesSplitLines });
  const matchIds = scan.data ?? [];
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const transactions = useBudgetQuery(listTransactionsById, matchIds.slice(0, rowCount));
  // During a scan `matchIds` may belong to earlier conditions, so it must not be applied.
  const isCurrent = scan.isSuccess && !scan.isPlaceholderData;
  const noMatchText = includesSplitLines ? t('No saved transaction matches.') : t('No unsplit transaction matches.');

  return (
    <Section
      title={
        isCurrent && matchIds.length > 0
          ? t('{{count}} Matching Transactions', {
              count: matchIds.length,
              defaultValue_one: '{{count}} Matching Transaction',
            })
          : t('Matching Transactions')
      }
    >
      {!isCurrent && (
        <ListRow title={scan.isError ? t('The search failed.') : t('Searching…')} titleColor="textSecondary" />
      )}
      {isCurrent && matchIds.length === 0 && <ListRow title={noMatchText} titleColor="textSecondary" />}
      {isCurrent && matchIds.length > 0 && actions.length > 0 && (
        <ListRow
          title={t('Apply to Existing')}
          titleColor="accent"
          icon={ICONS.automation}
          accessory={null}
          onPress={() => onApply(matchIds)}
        />
      )}
      {transactions.map((transaction) => (
        <MatchRow key={transaction.id} transaction={transaction} />
      ))}
      {matchIds.length > rowCount && (
        <ListRow
          title={t('Show More')}
          titleColor="accent"
          accessory={null}
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </Section>
  );
}

function MatchRow({ transaction }: { transaction: Transaction }): ReactElement {
  const t = useTranslator();
  const { dateFormat } = useDisplayPreferences();
  const labels = getTransactionLabels(t, transaction, useBudgetQuery(getDisplayNames));
  const { maskText } = useMoneyFormatter();
  const { date, amount, notes } = transaction;
  return (
    <ListRow
      title={labels.payee}
      subtitle={[formatDate(t, date, dateFormat), labels.category, maskText(unescapeNotes(notes))]
        .filter(Boolean)
        .join(' · ')}
      value={<AmountText amount={amount} color={amount > 0 ? 'positive' : 'text'} showPlusSign />}
    />
  );
}

interface RuleApplication {
  /** From 0 to 1 while the actions are being applied, and otherwise null. */
  progress: number | null;
  applyRule: (request: { actions: RuleAction[]; transactionIds: string[] }) => void;
  stopApplying: () => void;
}

/** Runs Apply to Existing, and reports the outcome in a toast with Undo. */
function useApplyRule(): RuleApplication {
  const t = useTranslator();
  const { budget } = useBudgetSession();
  const { showUndoToast } = useBudgetCommands();
  const [progress, setProgress] = useState(0);
  const abortController = useRef<AbortController>(null);
  const mutation = useMutation({
    mutationFn: (request: { actions: RuleAction[]; transactionIds: string[] }) => {
      abortController.current = new AbortController();
      setProgress(0);
      return applyRuleToExisting(budget, {
        ...request,
        signal: abortController.current.signal,
        onProgress: ({ processedCount }) => setProgress(processedCount / request.transactionIds.length),
      });
    },
    networkMode: 'always',
    onSuccess: (outcome) =>
      outcome.historyEntryId === null
        ? showToast(describeOutcome(t, outcome))
        : showUndoToast(describeOutcome(t, outcome), outcome.historyEntryId),
    onError: (error) => showErrorToast(t('Stopped before the end. {{reason}}', { reason: describeError(t, error) })),
  });
  return {
    progress: mutation.isPending ? progress : null,
    applyRule: mutation.mutate,
    stopApplying: () => abortController.current?.abort(),
  };
}

function describeOutcome(t: Translator, { changedCount, skippedCount }: ApplyProgress): string {
  if (skippedCount === 0) {
    return changedCount === 0
      ? t('Nothing was changed')
      : t('Changed {{count}} transactions', { count: changedCount, defaultValue_one: 'Changed {{count}} transaction' });
  }
  const changedText =
    changedCount === 0
      ? t('Nothing was changed.')
      : t('Changed {{count}} transactions.', {
          count: changedCount,
          defaultValue_one: 'Changed {{count}} transaction.',
        });
  const skippedText = t('Skipped {{count}} to keep reconciled balances, closed accounts and splits intact.', {
    count: skippedCount,
    defaultValue_one: 'Skipped {{count}} to keep reconciled balances, closed accounts and splits intact.',
  });
  return `${changedText} ${skippedText}`;
}
