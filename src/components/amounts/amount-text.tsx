import type { ReactElement } from 'react';
import type { Amount } from '../../core/foundation/money/amount';
import type { FormatMoneyOptions } from '../../core/foundation/money/format-money';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { Text, type TextProps } from '../../ui/elements/text';
import { useIsLargeText } from '../../ui/theme/use-is-large-text';

interface AmountTextProps extends FormatMoneyOptions, Pick<TextProps, 'variant' | 'color' | 'style'> {
  amount: Amount;
  /** For a narrow container. Large text and the `display` variant always shrink. */
  shrinksToFit?: boolean;
}

export function AmountText({
  amount,
  showSymbol,
  showPlusSign,
  variant,
  color,
  style,
  shrinksToFit,
}: AmountTextProps): ReactElement {
  const { formatAmount, describeAmount, isHidden } = useMoneyFormatter();
  const isLargeText = useIsLargeText();
  return (
    <Text
      variant={variant}
      color={isHidden || amount === 0 ? 'textSecondary' : color}
      aria-label={isHidden ? describeAmount(amount) : undefined}
      numberOfLines={1}
      adjustsFontSizeToFit={shrinksToFit || isLargeText || variant === 'display'}
      style={[{ fontVariant: ['tabular-nums'], flexShrink: 0, maxWidth: '100%' }, style]}
    >
      {formatAmount(amount, { showSymbol, showPlusSign })}
    </Text>
  );
}
