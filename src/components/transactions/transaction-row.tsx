import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { DisplayNames } from '../../core/domain/accounts/get-display-names';
import { getDisplayedPayeeId, getTransactionLabels } from '../../core/domain/accounts/get-transaction-labels';
import { unescapeNotes } from '../../core/domain/tags/unescape-notes';
import type { Transaction } from '../../core/domain/transactions/transaction';
import type { Amount } from '../../core/foundation/money/amount';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { Touchable, type TouchableProps } from '../../ui/controls/touchable';
import { Text } from '../../ui/elements/text';
import { createStyles } from '../../ui/theme/create-styles';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme/theme';
import { useIsLargeText } from '../../ui/theme/use-is-large-text';
import { useTranslator } from '../../ui/use-translator';
import { AmountText } from '../amounts/amount-text';
import { TransactionDetails } from './transaction-details';

interface TransactionRowProps extends Pick<TouchableProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  transaction: Transaction;
  names: DisplayNames;
  showsAccount?: boolean;
  runningBalance?: Amount;
  isSelected?: boolean;
  /** A separate control at the end of the row, `MIN_TOUCH_SIZE` wide. */
  accessory?: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
}

export const TRANSACTION_ROW_HEIGHT = 60;

/** A transaction and its split lines, as one accessibility element. */
export function TransactionRow({
  transaction,
  names,
  showsAccount,
  runningBalance,
  isSelected,
  accessory,
  onPress,
  ...touchableProps
}: TransactionRowProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const { describeAmount, maskText } = useMoneyFormatter();
  const lineStyle = useIsLargeText() ? styles.stackedLine : styles.line;
  const { amount, notes } = transaction;
  const labels = getTransactionLabels(t, { ...transaction, payeeId: getDisplayedPayeeId(transaction) }, names);
  const context = [transaction.parentId !== null && t('Split'), showsAccount === true && labels.account].filter(
    (text) => text !== false,
  );
  const splitLines = transaction.children.map((line) => {
    const { payee, category, isUncategorized } = getTransactionLabels(t, line, names);
    const isPlainTransfer = line.transferId !== null && line.categoryId === null;
    return { ...line, isUncategorized, title: isPlainTransfer ? payee : category };
  });
  const label = [
    labels.payee,
    describeAmount(amount),
    labels.category,
    ...context,
    maskText(unescapeNotes(notes)),
    ...splitLines.flatMap((line) => [
      `${line.title} ${describeAmount(line.amount)}`,
      maskText(unescapeNotes(line.notes)),
    ]),
    runningBalance !== undefined && t('balance {{amount}}', { amount: describeAmount(runningBalance) }),
  ]
    .filter(Boolean)
    .join(', ');

  const content = (
    <>
      <View style={styles.summary}>
        <View style={lineStyle}>
          <Text numberOfLines={1} style={styles.payee}>
            {labels.payee}
          </Text>
          <AmountText amount={amount} color={amount > 0 ? 'positive' : 'text'} showPlusSign />
        </View>
        <View style={lineStyle}>
          <TransactionDetails
            title={labels.category}
            isUncategorized={labels.isUncategorized}
            context={context}
            notes={notes}
          />
          {runningBalance !== undefined && (
            <AmountText amount={runningBalance} variant="caption" color="textSecondary" />
          )}
        </View>
      </View>
      {splitLines.length > 0 && (
        <View style={styles.splitLines}>
          {splitLines.map((line) => (
            <View key={line.id} style={lineStyle}>
              <TransactionDetails title={line.title} isUncategorized={line.isUncategorized} notes={line.notes} />
              <AmountText amount={line.amount} variant="caption" color="textSecondary" showPlusSign />
            </View>
          ))}
        </View>
      )}
    </>
  );

  return (
    <View style={[styles.row, isSelected && styles.selectedRow]}>
      {onPress ? (
        <Touchable
          {...touchableProps}
          aria-label={label}
          aria-selected={isSelected}
          onPress={() => onPress()}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible aria-label={label} style={styles.content}>
          {content}
        </View>
      )}
      <View style={accessory ? styles.accessory : styles.endMargin}>{accessory}</View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', backgroundColor: colors.surface },
  selectedRow: { backgroundColor: colors.accentFill },
  content: { flex: 1, paddingStart: SPACING.lg },
  summary: { minHeight: TRANSACTION_ROW_HEIGHT, justifyContent: 'center', gap: 2, paddingVertical: SPACING.sm },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.md },
  stackedLine: { flexDirection: 'column' },
  payee: { flexShrink: 1 },
  splitLines: {
    gap: SPACING.sm,
    marginBottom: SPACING.md,
    marginStart: SPACING.xs,
    paddingStart: SPACING.md,
    borderStartWidth: 2,
    borderColor: colors.separator,
  },
  accessory: { width: MIN_TOUCH_SIZE },
  endMargin: { width: SPACING.lg },
}));
