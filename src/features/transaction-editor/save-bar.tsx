import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatMoney } from '../../core/foundation/money/format-money';
import { getInputMoneyFormat } from '../../core/foundation/money/get-input-money-format';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { Button } from '../../ui/controls/button';
import { Touchable } from '../../ui/controls/touchable';
import { Text } from '../../ui/elements/text';
import { createStyles } from '../../ui/theme/create-styles';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';
import { getFieldAmount, type AmountField } from './amount-field';
import { calculateRemainder, canSpreadRemainder } from './split-lines';
import type { TransactionForm } from './transaction-form';

interface SaveBarProps {
  form: TransactionForm;
  formError: string | null;
  onAssignRemainder: () => void;
  onSave: () => void;
}

/** Save, and beside it the reason why it is disabled. A split's remainder is also the button that assigns it. */
export function SaveBar({ form, formError, onAssignRemainder, onSave }: SaveBarProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const { moneyFormat } = useDisplayPreferences();
  const remainder = calculateRemainder(form);
  // The remainder would reveal any hidden amount that it is calculated from.
  const { amount } = [form, ...form.lines].find((row) => row.amount.input.prefilledAmount !== null) ?? form;
  const remainderText = formatMoney(Math.abs(remainder), getInputMoneyFormat(moneyFormat, amount.input, remainder));
  const isOverTotal = Math.sign(remainder) !== Math.sign(getFieldAmount(form.amount));
  const singleLineLabel = isOverTotal ? t('Balance Lines') : t('Use Remainder');
  return (
    <View style={styles.bar}>
      {formError !== null && (
        <View style={styles.reason}>
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.text}>
            {formError}
          </Text>
        </View>
      )}
      {formError === null && remainder !== 0 && (
        <Touchable aria-live="polite" onPress={onAssignRemainder} style={[styles.reason, styles.remainder]}>
          <Text
            variant="secondary"
            color="warning"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.amountText}
          >
            {isOverTotal
              ? t('{{amount}} over', { amount: remainderText })
              : t('{{amount}} left', { amount: remainderText })}
          </Text>
          <Text variant="caption" color="accent" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.text}>
            {canSpreadRemainder(form) ? t('Spread Over Lines') : singleLineLabel}
          </Text>
        </Touchable>
      )}
      <Button
        label={t('Save')}
        maxFontScale={MAX_BAR_FONT_SCALE}
        isDisabled={formError !== null || remainder !== 0}
        onPress={onSave}
        style={styles.button}
      />
    </View>
  );
}

/** Repeats the total of a split above the keypad, because the lines scroll the amount at the top out of view. */
export function SplitTotal({ field }: { field: AmountField }): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const total = getFieldAmount(field);
  const inputFormat = getInputMoneyFormat(useDisplayPreferences().moneyFormat, field.input, total);
  return (
    <Text aria-hidden variant="secondary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.amountText}>
      {t('Total {{amount}}', { amount: formatMoney(total, inputFormat, { showSymbol: true }) })}
    </Text>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { flexDirection: 'row', gap: SPACING.xs },
  reason: {
    flex: 5,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
  },
  text: { textAlign: 'center' },
  remainder: { borderRadius: RADIUS.control, backgroundColor: colors.warningFill },
  amountText: { textAlign: 'center', fontWeight: '600', fontVariant: ['tabular-nums'] },
  button: { flexGrow: 1, paddingHorizontal: SPACING.sm },
}));
