import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { getDisplayNames } from '../../core/domain/accounts/get-display-names';
import { acceptRepaymentOffer, type RepaymentOffer } from '../../core/domain/debts/repayment-offers';
import { saveTransactionPatch } from '../../core/domain/transactions/save-transaction';
import {
  countUncategorizedTransactions,
  findNextUncategorizedTransaction,
  formatUncategorizedCount,
} from '../../core/domain/registers/uncategorized-transactions';
import type { Change } from '../../core/storage/changes/change';
import { describeChange, type ChangeDescription } from '../../core/storage/changes/change-description';
import { useBudgetCommands } from '../../hooks/data/use-budget-commands';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useServices } from '../../hooks/runtime/use-services';
import { Button } from '../../ui/controls/button';
import { ErrorText } from '../../ui/elements/error-text';
import { ProgressBar } from '../../ui/elements/progress-bar';
import { Text } from '../../ui/elements/text';
import { EmptyState } from '../../ui/feedback/empty-state';
import { BottomPanel } from '../../ui/layout/bottom-panel';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { createStyles } from '../../ui/theme/create-styles';
import { SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';
import { ReviewCard } from './review-card';

interface Decision {
  transactionId: string;
  historyEntryId: number;
  description: ChangeDescription;
}

/** Shows one uncategorized transaction at a time. Undo is a row, because a toast would cover the suggestions. */
export function ReviewUncategorizedScreen(): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const router = useRouter();
  const { haptics } = useServices();
  const { runCommand, undoEntry } = useBudgetCommands();
  const names = useBudgetQuery(getDisplayNames);
  const [decisions, setDecisions] = useState<Decision[]>([]);
  const [skippedIds, setSkippedIds] = useState<string[]>([]);
  const [currentId, setCurrentId] = useState<string | null>(null);
  const [undoFailure, setUndoFailure] = useState<string | null>(null);
  const remainingCount = useBudgetQuery(countUncategorizedTransactions);
  const transaction = useBudgetQuery(findNextUncategorizedTransaction, currentId, skippedIds);
  const lastDecision = decisions.at(-1);

  // A newer transaction that arrives by sync must not replace the one that the user is about to categorize.
  if (transaction !== null && transaction.id !== currentId) {
    setCurrentId(transaction.id);
  }

  function categorizeTransaction(transactionId: string, categoryId: string): void {
    const name = names.categories[categoryId]?.name ?? '';
    commitDecision(transactionId, { type: 'categorizeTransaction', name }, (change) =>
      saveTransactionPatch(change, transactionId, { categoryId }),
    );
  }

  function acceptOffer(offer: RepaymentOffer): void {
    commitDecision(offer.deposit.id, { type: 'recordRepayment', name: offer.debtorName }, (change) =>
      acceptRepaymentOffer(change, offer),
    );
  }

  function commitDecision(
    transactionId: string,
    description: ChangeDescription,
    command: (change: Change) => void,
  ): void {
    const historyEntryId = runCommand(description, command)?.historyEntryId;
    if (historyEntryId) {
      haptics.playFeedback('selection');
      AccessibilityInfo.announceForAccessibility(describeChange(t, description));
      setDecisions([...decisions, { transactionId, historyEntryId, description }]);
      setUndoFailure(null);
    }
  }

  function undoLastDecision({ transactionId, historyEntryId }: Decision): void {
    setCurrentId(transactionId);
    setDecisions(decisions.slice(0, -1));
    void undoEntry(historyEntryId).then((result) => setUndoFailure(result.isOk ? null : result.rejection));
  }

  return (
    <>
      <ScrollScreen>
        {remainingCount > 0 && (
          <View style={styles.progress}>
            <Text variant="secondary" color="textSecondary">
              {t('{{countText}} left to categorize', {
                count: remainingCount,
                countText: formatUncategorizedCount(remainingCount),
                defaultValue_one: '{{countText}} left to categorize',
              })}
            </Text>
            <ProgressBar fraction={decisions.length / (decisions.length + remainingCount)} />
          </View>
        )}
        {undoFailure !== null && <ErrorText message={undoFailure} />}
        {transaction !== null && (
          <ReviewCard
            key={transaction.id}
            transaction={transaction}
            onCategorize={(categoryId) => categorizeTransaction(transaction.id, categoryId)}
            onAcceptOffer={acceptOffer}
            onSkip={() => setSkippedIds([...skippedIds, transaction.id])}
          />
        )}
        {transaction === null && remainingCount > 0 && (
          <EmptyState
            title={t('You skipped the rest')}
            message={t('They stay uncategorized until you come back to them.')}
            action={{ label: t('Review Skipped'), onPress: () => setSkippedIds([]) }}
          />
        )}
        {remainingCount === 0 && (
          <EmptyState
            title={t('All caught up')}
            message={t('Every transaction has a category.')}
            action={{ label: t('Done'), onPress: () => router.back() }}
          />
        )}
      </ScrollScreen>
      {lastDecision !== undefined && (
        <BottomPanel>
          <View style={styles.decision}>
            <Text variant="secondary" numberOfLines={2} style={styles.description}>
              {describeChange(t, lastDecision.description)}
            </Text>
            <Button variant="plain" label={t('Undo')} onPress={() => undoLastDecision(lastDecision)} />
          </View>
        </BottomPanel>
      )}
    </>
  );
}

const useStyles = createStyles(() => ({
  progress: { gap: SPACING.sm },
  decision: { flexDirection: 'row', alignItems: 'center', paddingStart: SPACING.sm },
  description: { flex: 1 },
}));
