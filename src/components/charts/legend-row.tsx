import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Amount } from '../../core/foundation/money/amount';
import { createStyles } from '../../ui/theme/create-styles';
import { Text } from '../../ui/elements/text';
import { RADIUS, SPACING } from '../../ui/theme/theme';
import { useIsLargeText } from '../../ui/theme/use-is-large-text';
import { AmountText } from '../amounts/amount-text';

interface LegendRowProps {
  name: string;
  amount: Amount;
  /** Absent for an amount that the chart does not draw. */
  color?: string;
}

export function LegendRow({ name, amount, color }: LegendRowProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View style={!isLargeText && styles.inlineRow}>
      <View style={styles.label}>
        <View style={[styles.swatch, { backgroundColor: color }]} />
        <Text variant="secondary" color="textSecondary" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
      </View>
      <AmountText amount={amount} variant="secondary" />
    </View>
  );
}

const useStyles = createStyles(() => ({
  inlineRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.sm },
  label: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  swatch: { width: 10, height: 10, borderRadius: RADIUS.pill },
  name: { flexShrink: 1 },
}));
