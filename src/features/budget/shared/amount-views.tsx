import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AmountText } from '../../../components/amounts/amount-text';
import type { Amount } from '../../../core/foundation/money/amount';
import { useMoneyFormatter } from '../../../hooks/data/use-money-formatter';
import { Icon } from '../../../ui/elements/icon';
import { ICONS } from '../../../ui/elements/icons';
import { Text } from '../../../ui/elements/text';
import { ListRow } from '../../../ui/lists/list-row';
import { createStyles } from '../../../ui/theme/create-styles';
import { SPACING } from '../../../ui/theme/theme';
import { useTranslator } from '../../../ui/use-translator';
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

/** An amount before and after an action, or the amount alone when it stays the same. */
export function AmountTransition({ before, after }: { before: Amount; after: Amount }): ReactElement {
  const t = useTranslator();
  const { describeAmount } = useMoneyFormatter();
  const result = (
    <AmountText
      amount={after}
      variant="secondary"
      color={after < 0 ? 'negative' : 'text'}
      style={{ fontWeight: '600' }}
    />
  );
  if (before === after) {
    return result;
  }
  return (
    <View
      aria-label={t('from {{before}} to {{after}}', { before: describeAmount(before), after: describeAmount(after) })}
      style={{ flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, alignItems: 'center', columnGap: SPACING.xs }}
    >
      <AmountText amount={before} variant="secondary" color="textSecondary" />
      <Icon source={ICONS.arrowForward} size={14} />
      {result}
    </View>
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
