import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Amount } from '../../core/foundation/money/amount';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { Touchable } from '../../ui/controls/touchable';
import { StatusBadge, type StatusBadgeProps } from '../../ui/elements/status-badge';
import { Text } from '../../ui/elements/text';
import { createStyles } from '../../ui/theme/create-styles';
import { SPACING } from '../../ui/theme/theme';
import { useIsLargeText } from '../../ui/theme/use-is-large-text';
import { useTranslator } from '../../ui/use-translator';
import { AmountText } from '../amounts/amount-text';
import { TRANSACTION_ROW_HEIGHT } from './transaction-row';

interface PaymentRowProps {
  title: string;
  subtitle: string;
  /** Null while it is not known. */
  amount: Amount | null;
  isEstimate?: boolean;
  status: StatusBadgeProps;
  onPress: () => void;
}

/** A schedule, an occurrence or a card statement, as one accessibility element. */
export function PaymentRow({ title, subtitle, amount, isEstimate, status, onPress }: PaymentRowProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const { describeAmount, isHidden } = useMoneyFormatter();
  const isLargeText = useIsLargeText();
  const lineStyle = isLargeText ? styles.stackedLine : styles.line;
  const showsEstimate = isEstimate === true && !isHidden;
  const amountText = amount === null ? null : describeAmount(amount);
  const amountLabel = showsEstimate && amountText !== null ? t('about {{amount}}', { amount: amountText }) : amountText;
  return (
    <Touchable
      aria-label={[title, amountLabel, status.label, subtitle].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={styles.row}
    >
      <View style={lineStyle}>
        <Text numberOfLines={1} style={styles.text}>
          {title}
        </Text>
        {amount !== null && (
          <View style={styles.amount}>
            {showsEstimate && <Text color="textSecondary">≈</Text>}
            <AmountText amount={amount} color={amount > 0 ? 'positive' : 'text'} showPlusSign />
          </View>
        )}
      </View>
      <View style={lineStyle}>
        <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.text}>
          {subtitle}
        </Text>
        <StatusBadge {...status} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    minHeight: TRANSACTION_ROW_HEIGHT,
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.surface,
  },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.md },
  stackedLine: { alignItems: 'flex-start' },
  text: { flexShrink: 1 },
  amount: { flexDirection: 'row', gap: SPACING.xs },
}));
