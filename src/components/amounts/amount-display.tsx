import type { ReactElement } from 'react';
import type { LazyText } from '../../core/foundation/i18n/translator';
import { getTypedText, hasOperator, type AmountInput } from '../../core/foundation/money/amount-input';
import type { AmountEvaluation, ExpressionError } from '../../core/foundation/money/evaluate-amount-expression';
import { formatMoney, HIDDEN_AMOUNT_TEXT, type MoneyFormat } from '../../core/foundation/money/format-money';
import { getInputMoneyFormat } from '../../core/foundation/money/get-input-money-format';
import { NUMBER_FORMAT_SEPARATORS } from '../../core/foundation/money/number-format';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { Text, type TextProps } from '../../ui/elements/text';
import { createStyles } from '../../ui/theme/create-styles';
import { MAX_BAR_FONT_SCALE } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';

const ERROR_TEXTS: Record<ExpressionError, LazyText> = {
  malformed: (t) => t('Enter a number.'),
  divisionByZero: (t) => t('Can’t divide by zero.'),
  tooLarge: (t) => t('That’s too large.'),
};

interface AmountDisplayProps extends Pick<TextProps, 'variant' | 'color'> {
  input: AmountInput;
  evaluation: AmountEvaluation;
}

/** The content of a keypad field: the result and the expression behind it, or an invalid expression and its error. */
export function AmountDisplay({
  input,
  evaluation,
  variant = 'amountInput',
  color = 'text',
}: AmountDisplayProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const { moneyFormat } = useDisplayPreferences();
  const { describeAmount } = useMoneyFormatter();
  const expression = formatExpression(input, moneyFormat);
  const textProps = {
    variant,
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
    maxFontSizeMultiplier: variant === 'headline' ? 2 : MAX_BAR_FONT_SCALE,
    style: styles.digits,
  };

  if (!evaluation.isOk) {
    return (
      <>
        <Text {...textProps} color="negative">
          {expression}
        </Text>
        <Text variant="secondary" color="textSecondary" numberOfLines={1} adjustsFontSizeToFit>
          {ERROR_TEXTS[evaluation.rejection](t)}
        </Text>
      </>
    );
  }
  const inputFormat = getInputMoneyFormat(moneyFormat, input, evaluation.value);
  const isNeutral = input.expression === '' || inputFormat.isHidden;
  const isRounded = /\.\d{3}/.test(input.expression);
  return (
    <>
      <Text
        {...textProps}
        color={isNeutral ? 'textSecondary' : color}
        aria-label={inputFormat.isHidden ? describeAmount(evaluation.value) : undefined}
      >
        {formatMoney(evaluation.value, inputFormat, { showSymbol: true })}
      </Text>
      {(hasOperator(input) || isRounded) && (
        <Text variant="secondary" color="textSecondary" numberOfLines={1} ellipsizeMode="head" style={styles.digits}>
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

const useStyles = createStyles(() => ({ digits: { fontVariant: ['tabular-nums'] } }));
