import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AmountText } from '../../../components/amounts/amount-text';
import type { Amount } from '../../../core/foundation/money/amount';
import { Text } from '../../../ui/elements/text';
import { SPACING, type ColorRole } from '../../../ui/theme/theme';

export interface HeadlineValues {
  amount: Amount;
  color?: ColorRole;
  showPlusSign?: boolean;
  /** A difference that precedes `caption`. */
  difference?: Amount;
  caption?: string;
}

/** Renders the main figure of a card or a report. */
export function CardHeadline({ difference, caption, ...amountProps }: HeadlineValues): ReactElement {
  return (
    <View>
      <AmountText {...amountProps} variant="display" showSymbol />
      <View style={{ flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs }}>
        {difference !== undefined && <AmountText amount={difference} variant="secondary" showPlusSign />}
        {caption !== undefined && (
          <Text variant="secondary" color="textSecondary">
            {caption}
          </Text>
        )}
      </View>
    </View>
  );
}
