import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Amount } from '../../core/foundation/money/amount';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { Icon } from '../../ui/elements/icon';
import { ICONS } from '../../ui/elements/icons';
import { SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';
import { AmountText } from './amount-text';

interface AmountTransitionProps {
  before: Amount;
  after: Amount;
  variant?: 'secondary' | 'caption';
}

/** An amount before and after an action, or the amount alone when it stays the same and is not hidden. */
export function AmountTransition({ before, after, variant = 'secondary' }: AmountTransitionProps): ReactElement {
  const t = useTranslator();
  const { describeAmount, isHidden } = useMoneyFormatter();
  const result = (
    <AmountText
      amount={after}
      variant={variant}
      color={after < 0 ? 'negative' : 'text'}
      style={{ fontWeight: '600' }}
    />
  );
  if (before === after && !isHidden) {
    return result;
  }
  return (
    <View
      aria-label={t('from {{before}} to {{after}}', { before: describeAmount(before), after: describeAmount(after) })}
      style={{ flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, alignItems: 'center', columnGap: SPACING.xs }}
    >
      <AmountText amount={before} variant={variant} color="textSecondary" />
      <Icon source={ICONS.arrowForward} size={14} />
      {result}
    </View>
  );
}
