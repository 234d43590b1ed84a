import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { DisplayNames } from '../core/accounts/get-display-names';
import { getTransactionLabels } from '../core/accounts/get-transaction-labels';
import type { Transaction } from '../core/transactions/transaction';
import { useMoneyFormatter } from '../hooks/use-money-formatter';
import { createStyles } from '../ui/create-styles';
import { Text } from '../ui/text';
import { SPACING } from '../ui/theme';
import { AmountText } from './amount-text';

interface TransactionRowProps {
  transaction: Transaction;
  names: DisplayNames;
  showsAccount?: boolean;
}

export function TransactionRow({ transaction, names, showsAccount }: TransactionRowProps): ReactElement {
  const styles = useStyles();
  const { describeAmount } = useMoneyFormatter();
  const labels = getTransactionLabels(transaction, names);
  const details = [labels.category, showsAccount && labels.account, transaction.notes].filter(Boolean);
  return (
    <View
      accessible
      aria-label={[labels.payee, describeAmount(transaction.amount), ...details].join(', ')}
      style={styles.row}
    >
      <View style={styles.labels}>
        <Text numberOfLines={1}>{labels.payee}</Text>
        <Text variant="caption" color={labels.isUncategorized ? 'warning' : 'textSecondary'} numberOfLines={1}>
          {details.join(' · ')}
        </Text>
      </View>
      <AmountText amount={transaction.amount} color={transaction.amount > 0 ? 'positive' : 'text'} showPlusSign />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.surface,
  },
  labels: { flex: 1 },
}));
