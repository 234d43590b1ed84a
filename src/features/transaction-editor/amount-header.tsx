import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AmountDisplay } from '../../components/amounts/amount-display';
import { createRejection, createSuccess, type Result } from '../../core/foundation/errors/result';
import type { Translator } from '../../core/foundation/i18n/translator';
import type { Amount } from '../../core/foundation/money/amount';
import { parseAmountText } from '../../core/foundation/money/parse-amount-text';
import type { AmountTextOptions } from '../../core/foundation/money/parse-number-text';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useServices } from '../../hooks/runtime/use-services';
import { IconButton } from '../../ui/controls/icon-button';
import { Touchable } from '../../ui/controls/touchable';
import { ErrorText } from '../../ui/elements/error-text';
import { ICONS } from '../../ui/elements/icons';
import { Text } from '../../ui/elements/text';
import { createStyles } from '../../ui/theme/create-styles';
import { MIN_TOUCH_SIZE } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';
import { createTypedAmountField, evaluateAmountField, isOutflowResult, type AmountField } from './amount-field';

interface AmountHeaderProps {
  field: AmountField;
  isActive: boolean;
  onPress: () => void;
  onPaste: (field: AmountField) => void;
}

export function AmountHeader({ field, isActive, onPress, onPaste }: AmountHeaderProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const { clipboard } = useServices();
  const { currencyCode, moneyFormat } = useDisplayPreferences();
  // The error stays until the expression changes.
  const [pasteError, setPasteError] = useState<{ message: string; expression: string } | null>(null);
  const isMasked = moneyFormat.isHidden && field.input.prefilledAmount !== null && !isActive;
  const isOutflow = isOutflowResult(field);
  const direction = isOutflow ? t('Outflow') : t('Inflow');

  async function pasteAmount(): Promise<void> {
    // The system asks before an app may read the clipboard, and the user can deny access.
    const text = await clipboard.readText().catch(() => '');
    const result = readPastedAmount(t, text, { currencyCode, numberFormat: moneyFormat.numberFormat });
    if (!result.isOk) {
      setPasteError({ message: result.rejection, expression: field.input.expression });
    } else {
      setPasteError(null);
      onPaste({ ...createTypedAmountField(result.value), isOutflow: field.isOutflow || result.value < 0 });
    }
  }

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <Touchable
          accessibilityHint={t('Edits the amount')}
          aria-selected={isActive}
          onPress={onPress}
          style={styles.amount}
        >
          <Text variant="caption" color={isActive ? 'accent' : 'textSecondary'} style={styles.direction}>
            {isMasked ? t('Amount') : direction}
          </Text>
          <AmountDisplay
            input={field.input}
            evaluation={evaluateAmountField(field)}
            color={isOutflow ? 'text' : 'positive'}
          />
        </Touchable>
        <IconButton label={t('Paste amount')} icon={ICONS.paste} onPress={pasteAmount} />
      </View>
      {pasteError?.expression === field.input.expression && <ErrorText message={pasteError.message} />}
    </View>
  );
}

/** Returns the amount in the clipboard's `text`, or the reason why it cannot be used. */
function readPastedAmount(t: Translator, text: string, options: AmountTextOptions): Result<Amount, string> {
  const result = parseAmountText(text, options);
  if (!result.isOk) {
    return createRejection(
      result.rejection === 'ambiguous'
        ? t('The copied text could be more than one amount.')
        : t('There’s no amount on the clipboard.'),
    );
  }
  const { amount, currencyCode } = result.value;
  if (options.currencyCode !== '' && currencyCode !== options.currencyCode) {
    return createRejection(
      t('The copied amount is in {{currencyCode}}. This budget is in {{budgetCurrencyCode}}.', {
        currencyCode,
        budgetCurrencyCode: options.currencyCode,
      }),
    );
  }
  return createSuccess(amount);
}

const useStyles = createStyles(() => ({
  header: { alignItems: 'center' },
  row: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', paddingStart: MIN_TOUCH_SIZE },
  amount: { flex: 1, alignItems: 'center' },
  direction: { fontWeight: '600' },
}));
