import type { ReactElement } from 'react';
import { View } from 'react-native';
import { explainDifference } from '../../core/domain/accounts/explain-difference';
import { getDisplayNames } from '../../core/domain/accounts/get-display-names';
import { getDisplayedPayeeId, getTransactionLabels } from '../../core/domain/accounts/get-transaction-labels';
import { listRegisterTransactions } from '../../core/domain/registers/list-register-transactions';
import { listTransactionsById } from '../../core/domain/transactions/list-transactions-by-id';
import { formatList } from '../../core/foundation/i18n/format-list';
import type { Amount } from '../../core/foundation/money/amount';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useBudgetScan } from '../../hooks/data/use-budget-scan';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { Button } from '../../ui/controls/button';
import { Text } from '../../ui/elements/text';
import { createStyles } from '../../ui/theme/create-styles';
import { RADIUS, SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';
import { useTransactionActions } from './use-transaction-actions';

interface ReconcileHintProps {
  accountId: string;
  difference: Amount;
  /** Shown when no transaction explains the difference. */
  fallbackText: string;
}

/** Offers to clear the one or two transactions that add up to the difference. */
export function ReconcileHint({ accountId, difference, fallbackText }: ReconcileHintProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const { formatAmount } = useMoneyFormatter();
  const names = useBudgetQuery(getDisplayNames);
  const { data = [], isPlaceholderData } = useBudgetScan(listRegisterTransactions, { accountId, status: 'uncleared' });
  // The previous scan can list a transaction that has just been cleared.
  const transactions = useBudgetQuery(
    listTransactionsById,
    isPlaceholderData ? [] : explainDifference(data, difference),
  );
  const { toggleCleared } = useTransactionActions(transactions);

  if (transactions.length === 0) {
    return (
      <Text variant="secondary" color="textSecondary" style={styles.fallback}>
        {fallbackText}
      </Text>
    );
  }
  const descriptions = transactions.map((transaction) => {
    const { payee } = getTransactionLabels(t, { ...transaction, payeeId: getDisplayedPayeeId(transaction) }, names);
    return `${payee} (${formatAmount(transaction.amount)})`;
  });
  return (
    <View style={styles.hint}>
      <Text variant="secondary" aria-live="polite" style={styles.message}>
        {t('{{transactions}} would explain the difference.', { transactions: formatList(t, descriptions) })}
      </Text>
      <Button label={transactions.length === 1 ? t('Clear It') : t('Clear Both')} onPress={toggleCleared} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  fallback: { paddingHorizontal: SPACING.xl, textAlign: 'center' },
  hint: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SPACING.lg,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.accentFill,
  },
  message: { flexGrow: 1, flexBasis: '50%' },
}));
