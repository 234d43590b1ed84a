import type { ReactElement } from 'react';
import { View } from 'react-native';
import { HIDDEN_AMOUNT_TEXT } from '../../../core/foundation/money/format-money';
import { useMoneyFormatter } from '../../../hooks/data/use-money-formatter';
import { Text } from '../../../ui/elements/text';

/** Renders a duration as a card's main figure. Hide Balances masks it, because it reveals the size of the savings. */
export function DurationHeadline({ duration, caption }: { duration: string; caption: string }): ReactElement {
  const { isHidden } = useMoneyFormatter();
  return (
    <View>
      <Text variant="display">{isHidden ? HIDDEN_AMOUNT_TEXT : duration}</Text>
      {!isHidden && (
        <Text variant="secondary" color="textSecondary">
          {caption}
        </Text>
      )}
    </View>
  );
}
