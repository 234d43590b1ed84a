import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import type { Amount } from '../../core/foundation/money/amount';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { Text, type TextProps } from '../../ui/elements/text';
import { AmountText } from './amount-text';

interface AmountWithLabelProps extends Pick<TextProps, 'variant' | 'color'> {
  label: string;
  amount: Amount;
  style?: ViewStyle;
}

export function AmountWithLabel({
  label,
  amount,
  variant = 'secondary',
  color,
  style,
}: AmountWithLabelProps): ReactElement {
  const { describeAmount } = useMoneyFormatter();
  return (
    <View accessible aria-label={`${label}, ${describeAmount(amount)}`} style={style}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <AmountText amount={amount} variant={variant} color={color} showSymbol />
    </View>
  );
}
