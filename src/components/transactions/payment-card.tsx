import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Amount } from '../../core/foundation/money/amount';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { createStyles } from '../../ui/theme/create-styles';
import { StatusBadge, type StatusBadgeProps } from '../../ui/elements/status-badge';
import { Text } from '../../ui/elements/text';
import { RADIUS, SPACING } from '../../ui/theme/theme';
import { AmountText } from '../amounts/amount-text';

interface PaymentCardProps {
  title: string;
  amount: Amount;
  caption: string;
  status: StatusBadgeProps;
  /** The actions. */
  children?: ReactNode;
}

/** The summary at the top of a schedule or a credit card. */
export function PaymentCard({ title, amount, caption, status, children }: PaymentCardProps): ReactElement {
  const styles = useStyles();
  const { describeAmount } = useMoneyFormatter();
  return (
    <View style={styles.card}>
      <View
        accessible
        aria-label={`${title}, ${describeAmount(amount)}, ${status.label}, ${caption}`}
        style={styles.summary}
      >
        <View style={styles.titleLine}>
          <Text variant="secondary" color="textSecondary">
            {title}
          </Text>
          <StatusBadge {...status} />
        </View>
        <AmountText amount={amount} variant="display" showSymbol />
        <Text variant="secondary" color="textSecondary">
          {caption}
        </Text>
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: SPACING.lg, padding: SPACING.lg, borderRadius: RADIUS.card, backgroundColor: colors.surface },
  summary: { gap: SPACING.xs },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
}));
