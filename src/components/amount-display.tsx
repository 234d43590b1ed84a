import type { ReactElement } from 'react';
import { AMOUNT_SCALE } from '../core/money/amount';
import { hasOperator, type AmountInput } from '../core/money/amount-input';
import type { AmountEvaluation } from '../core/money/evaluate-amount-expression';
import { formatMoney } from '../core/money/format-money';
import { NUMBER_FORMAT_SEPARATORS } from '../core/money/number-format';
import { useDisplayPreferences } from '../hooks/use-display-preferences';
import { createStyles } from '../ui/create-styles';
import { Text, type TextProps } from '../ui/text';

interface AmountDisplayProps extends Pick<TextProps, 'variant' | 'color'> {
  input: AmountInput;
  evaluation: AmountEvaluation;
}

/** The content of a keypad field: the result and the expression behind it, or an invalid expression in red. */
export function AmountDisplay({
  input,
  evaluation,
  variant = 'amountEntry',
  color = 'text',
}: AmountDisplayProps): ReactElement {
  const styles = useStyles();
  const { moneyFormat } = useDisplayPreferences();
  const expression = input.expression.replaceAll(
    '.',
    NUMBER_FORMAT_SEPARATORS[moneyFormat.numberFormat].decimalSeparator,
  );
  const textProps = {
    variant,
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
    maxFontSizeMultiplier: 1.3,
    style: styles.figures,
  };

  if (evaluation.status === 'invalid') {
    return (
      <Text {...textProps} color="negative" aria-label={`${expression}, not a valid amount`}>
        {expression}
      </Text>
    );
  }
  // What the user types is always shown in full, even with Hide Balances on or decimals hidden.
  const entryFormat = {
    ...moneyFormat,
    isHidden: moneyFormat.isHidden && input.isPrefilled,
    isFractionHidden: moneyFormat.isFractionHidden && evaluation.amount % AMOUNT_SCALE === 0,
  };
  return (
    <>
      <Text {...textProps} color={input.expression === '' ? 'textSecondary' : color}>
        {formatMoney(evaluation.amount, entryFormat, { showSymbol: true })}
      </Text>
      {hasOperator(input) && (
        <Text variant="secondary" color="textSecondary" numberOfLines={1} ellipsizeMode="head" style={styles.figures}>
          {expression}
        </Text>
      )}
    </>
  );
}

const useStyles = createStyles(() => ({ figures: { fontVariant: ['tabular-nums'] } }));
