import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AmountText } from '../../../components/amounts/amount-text';
import { Text } from '../../../ui/elements/text';
import { ListRow } from '../../../ui/lists/list-row';
import { createStyles } from '../../../ui/theme/create-styles';
import { SPACING } from '../../../ui/theme/theme';
import type { LabeledAmount } from './labeled-amounts';

/** One term of a sum or, with `isTotal`, the sum. */
export function LabeledAmountRow({
  label,
  amount,
  isTotal = false,
}: LabeledAmount & { isTotal?: boolean }): ReactElement {
  return (
    <ListRow title={label} value={<AmountText amount={amount} variant={isTotal ? 'headline' : 'body'} showSymbol />} />
  );
}

/** The main amount of a screen, with an optional explanation under it. */
export function HeadlineAmount({ label, amount, children }: LabeledAmount & { children?: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible aria-live="polite" style={styles.headline}>
      <Text variant="secondary" color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <AmountText amount={amount} variant="display" color={amount < 0 ? 'negative' : 'positive'} showSymbol />
      {children !== undefined && (
        <Text variant="secondary" color="textSecondary" style={styles.explanation}>
          {children}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(() => ({
  headline: { alignItems: 'center', gap: SPACING.xs, paddingHorizontal: SPACING.lg },
  label: { fontWeight: '600', textAlign: 'center' },
  explanation: { textAlign: 'center' },
}));
