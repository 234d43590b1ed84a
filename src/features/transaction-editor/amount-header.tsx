import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AmountDisplay } from '../../components/amounts/amount-display';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useServices } from '../../hooks/runtime/use-services';
import { createStyles } from '../../ui/theme/create-styles';
import { ErrorText } from '../../ui/elements/error-text';
import { IconButton } from '../../ui/controls/icon-button';
import { ICONS } from '../../ui/elements/icons';
import { Text } from '../../ui/elements/text';
import { MIN_TOUCH_SIZE } from '../../ui/theme/theme';
import { Touchable } from '../../ui/controls/touchable';
import { createTypedAmountField, evaluateAmountField, isOutflowResult, type AmountField } from './amount-field';
import { readPastedAmount } from './read-pasted-amount';

interface AmountHeaderProps {
  field: AmountField;
  isActive: boolean;
  onPress: () => void;
  onPaste: (field: AmountField) => void;
}

export function AmountHeader({ field, isActive, onPress, onPaste }: AmountHeaderProps): ReactElement {
  const styles = useStyles();
  const { clipboard } = useServices();
  const { currencyCode, moneyFormat } = useDisplayPreferences();
  // The error stays until the expression changes.
  const [pasteError, setPasteError] = useState<{ message: string; expression: string } | null>(null);
  const isMasked = moneyFormat.isHidden && field.input.prefilledAmount !== null && !isActive;
  const isOutflow = isOutflowResult(field);
  const direction = isOutflow ? 'Outflow' : 'Inflow';

  async function pasteAmount(): Promise<void> {
    // The system asks before an app may read the clipboard, and the user can refuse.
    const text = await clipboard.readText().catch(() => '');
    const result = readPastedAmount(text, { currencyCode, numberFormat: moneyFormat.numberFormat });
    if ('error' in result) {
      setPasteError({ message: result.error, expression: field.input.expression });
    } else {
      setPasteError(null);
      onPaste({ ...createTypedAmountField(result.amount), isOutflow: field.isOutflow || result.amount < 0 });
    }
  }

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <Touchable
          accessibilityHint="Edits the amount"
          aria-selected={isActive}
          onPress={onPress}
          style={styles.amount}
        >
          <Text variant="caption" color={isActive ? 'accent' : 'textSecondary'} style={styles.direction}>
            {isMasked ? 'Amount' : direction}
          </Text>
          <AmountDisplay
            input={field.input}
            evaluation={evaluateAmountField(field)}
            color={isOutflow ? 'text' : 'positive'}
          />
        </Touchable>
        <IconButton label="Paste amount" icon={ICONS.paste} onPress={pasteAmount} />
      </View>
      {pasteError?.expression === field.input.expression && <ErrorText message={pasteError.message} />}
    </View>
  );
}

const useStyles = createStyles(() => ({
  header: { alignItems: 'center' },
  row: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', paddingStart: MIN_TOUCH_SIZE },
  amount: { flex: 1, alignItems: 'center' },
  direction: { fontWeight: '600' },
}));
