import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AmountText } from '../../components/amounts/amount-text';
import { createStyles } from '../../ui/theme/create-styles';
import { Text } from '../../ui/elements/text';
import { SPACING } from '../../ui/theme/theme';
import type { Figure } from './budget-figures';

/** The main figure of a screen, with an optional explanation under it. */
export function HeadlineFigure({ label, amount, children }: Figure & { children?: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible aria-live="polite" style={styles.figure}>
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
  figure: { alignItems: 'center', gap: SPACING.xs, paddingHorizontal: SPACING.lg },
  label: { fontWeight: '600', textAlign: 'center' },
  explanation: { textAlign: 'center' },
}));
