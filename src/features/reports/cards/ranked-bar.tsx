import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AmountText } from '../../../components/amounts/amount-text';
import { getTransactionListHref } from '../../../components/transactions/get-transaction-list-href';
import type { TransactionListFilter } from '../../../core/domain/registers/list-filtered-transactions';
import type { Amount } from '../../../core/foundation/money/amount';
import { useMoneyFormatter } from '../../../hooks/data/use-money-formatter';
import { Touchable } from '../../../ui/controls/touchable';
import { Text } from '../../../ui/elements/text';
import { useChartPalette, type SeriesColor } from '../../../ui/theme/chart-palette';
import { createStyles } from '../../../ui/theme/create-styles';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../ui/theme/theme';
import { useIsLargeText } from '../../../ui/theme/use-is-large-text';
import { useTranslator } from '../../../ui/use-translator';

const BAR_HEIGHT = 6;
const PREVIEW_BAR_COUNT = 4;

export interface RankedAmount {
  name: string;
  amount: Amount;
  color: SeriesColor;
  /** Shown beside the bar. */
  caption?: string;
  /** Indents a category under its group. */
  isNested?: boolean;
}

interface RankedBarProps extends RankedAmount {
  maxMagnitude: Amount;
}

/** Returns the largest magnitude among `items`, which is that of a full bar. */
export function getMaxMagnitude(items: { amount: Amount }[]): Amount {
  return items.reduce((max, { amount }) => Math.max(max, Math.abs(amount)), 1);
}

/** Renders a name and an amount above a bar of the amount's magnitude. */
function RankedBar({ name, amount, color, caption, isNested, maxMagnitude }: RankedBarProps): ReactElement {
  const styles = useStyles();
  const getColor = useChartPalette();
  const isLargeText = useIsLargeText();
  const variant = isNested ? 'secondary' : 'body';
  const barPercent = useMoneyFormatter().isHidden ? 0 : Math.ceil((Math.abs(amount) / maxMagnitude) * 100);
  return (
    <View style={isNested && styles.nested}>
      <View style={!isLargeText && styles.line}>
        <Text variant={variant} numberOfLines={2} style={styles.name}>
          {name}
        </Text>
        <AmountText amount={amount} variant={variant} />
      </View>
      <View style={styles.line}>
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${barPercent}%`, backgroundColor: getColor(color) }]} />
        </View>
        {caption !== undefined && (
          <Text variant="caption" color="textSecondary" style={styles.caption}>
            {caption}
          </Text>
        )}
      </View>
    </View>
  );
}

interface RankedRowProps extends RankedBarProps {
  /** Returns the filter of the transactions that a tap opens. Absent when the amount has none. */
  createFilter?: () => TransactionListFilter;
}

export function RankedRow({ createFilter, ...barProps }: RankedRowProps): ReactElement {
  const t = useTranslator();
  const router = useRouter();
  const styles = useStyles();
  return createFilter === undefined ? (
    <View accessible style={styles.row}>
      <RankedBar {...barProps} />
    </View>
  ) : (
    <Touchable
      accessibilityHint={t('Shows the transactions')}
      onPress={() => router.navigate(getTransactionListHref(barProps.name, createFilter()))}
      style={styles.row}
    >
      <RankedBar {...barProps} />
    </Touchable>
  );
}

/** Renders the first few of `items` for a card, and the number of the others. */
export function RankedBarPreview({ items }: { items: RankedAmount[] }): ReactElement {
  const t = useTranslator();
  const shownItems = items.slice(0, PREVIEW_BAR_COUNT);
  const count = items.length - shownItems.length;
  return (
    <View style={{ gap: SPACING.xs }}>
      {shownItems.map((item, index) => (
        <RankedBar key={index} {...item} maxMagnitude={getMaxMagnitude(shownItems)} />
      ))}
      {count > 0 && (
        <Text variant="caption" color="textSecondary">
          {t('{{count}} others', { count, defaultValue_one: '{{count}} other' })}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(() => ({
  row: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  nested: { paddingStart: SPACING.lg },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.md },
  name: { flexShrink: 1 },
  track: { flex: 1, paddingVertical: SPACING.xs },
  bar: { height: BAR_HEIGHT, borderRadius: RADIUS.pill },
  caption: { minWidth: '42%', textAlign: 'right' },
}));
