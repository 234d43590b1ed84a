import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Amount } from '../../core/foundation/money/amount';
import { Icon } from '../../ui/elements/icon';
import { ICONS } from '../../ui/elements/icons';
import { Text } from '../../ui/elements/text';
import { Section } from '../../ui/lists/section';
import { createStyles } from '../../ui/theme/create-styles';
import { RADIUS, SPACING } from '../../ui/theme/theme';
import { useIsLargeText } from '../../ui/theme/use-is-large-text';
import { useTranslator } from '../../ui/use-translator';
import { AmountText } from '../amounts/amount-text';

export const CHART_CARD_STYLE = { padding: SPACING.lg, gap: SPACING.md };

export function ChartCard({ title, children }: { title?: string; children: ReactNode }): ReactElement {
  return (
    <Section title={title}>
      <View style={CHART_CARD_STYLE}>{children}</View>
    </Section>
  );
}

/** Replaces a chart while Hide Balances is on, because a shape reveals signs and proportions. */
export function HiddenChart(): ReactElement {
  const t = useTranslator();
  return (
    <View style={useStyles().placeholder}>
      <Icon source={ICONS.hidden} size={18} />
      <Text variant="secondary" color="textSecondary">
        {t('Chart hidden')}
      </Text>
    </View>
  );
}

interface LegendRowProps {
  name: string;
  amount: Amount;
  /** Absent for an amount that the chart does not draw. */
  color?: string;
  /** Present when `amount` is not money. */
  formatValue?: (value: number) => string;
}

export function LegendRow({ name, amount, color, formatValue }: LegendRowProps): ReactElement {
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
      {formatValue ? (
        <Text variant="secondary">{formatValue(amount)}</Text>
      ) : (
        <AmountText amount={amount} variant="secondary" />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  placeholder: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
    borderRadius: RADIUS.control,
    backgroundColor: colors.background,
  },
  inlineRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.sm },
  label: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  swatch: { width: 10, height: 10, borderRadius: RADIUS.pill },
  name: { flexShrink: 1 },
}));
