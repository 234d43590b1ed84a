import type { ReactElement } from 'react';
import { getTypedText, hasOperator, type AmountInput } from '../../core/foundation/money/amount-input';
import type { AmountEvaluation, ExpressionError } from '../../core/foundation/money/evaluate-amount-expression';
import { formatMoney, HIDDEN_AMOUNT_TEXT, type MoneyFormat } from '../../core/foundation/money/format-money';
import { getEntryFormat } from '../../core/foundation/money/get-entry-format';
import { NUMBER_FORMAT_SEPARATORS } from '../../core/foundation/money/number-format';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { createStyles } from '../../ui/theme/create-styles';
import { Text, type TextProps } from '../../ui/elements/text';
import { MAX_BAR_FONT_SCALE } from '../../ui/theme/theme';

const ERROR_MESSAGES: Record<ExpressionError, string> = {
  malformed: 'Enter a number.',
  divisionByZero: 'Can’t divide by zero.',
  tooLarge: 'That’s too large.',
};

interface AmountDisplayProps extends Pick<TextProps, 'variant' | 'color'> {
  input: AmountInput;
  evaluation: AmountEvaluation;
}

/** The content of a keypad field: the result and the expression behind it, or an invalid expression and its error. */
export function AmountDisplay({
  input,
  evaluation,
  variant = 'amountEntry',
  color = 'text',
}: AmountDisplayProps): ReactElement {
  const styles = useStyles();
  const { moneyFormat } = useDisplayPreferences();
  const { describeAmount } = useMoneyFormatter();
  const expression = formatExpression(input, moneyFormat);
  const textProps = {
    variant,
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
    maxFontSizeMultiplier: variant === 'headline' ? 2 : MAX_BAR_FONT_SCALE,
    style: styles.figures,
  };

  if (evaluation.status === 'invalid') {
    return (
      <>
        <Text {...textProps} color="negative">
          {expression}
        </Text>
        <Text variant="secondary" color="textSecondary" numberOfLines={1} adjustsFontSizeToFit>
          {ERROR_MESSAGES[evaluation.error]}
        </Text>
      </>
    );
  }
  const entryFormat = getEntryFormat(moneyFormat, input, evaluation.amount);
  const isNeutral = input.expression === '' || entryFormat.isHidden;
  const isRounded = /\.\d{3}/.test(input.expression);
  return (
    <>
      <Text
        {...textProps}
        color={isNeutral ? 'textSecondary' : color}
        aria-label={entryFormat.isHidden ? describeAmount(evaluation.amount) : undefined}
      >
        {formatMoney(evaluation.amount, entryFormat, { showSymbol: true })}
      </Text>
      {(hasOperator(input) || isRounded) && (
        <Text variant="secondary" color="textSecondary" numberOfLines={1} ellipsizeMode="head" style={styles.figures}>
          {expression}
        </Text>
      )}
    </>
  );
}

function formatExpression(input: AmountInput, { isHidden, numberFormat }: MoneyFormat): string {
  const isMasked = isHidden && input.prefilledAmount !== null;
  const expression = isMasked ? HIDDEN_AMOUNT_TEXT + getTypedText(input) : input.expression;
  return expression.replaceAll('.', NUMBER_FORMAT_SEPARATORS[numberFormat].decimalSeparator);
}

const useStyles = createStyles(() => ({ figures: { fontVariant: ['tabular-nums'] } }));
