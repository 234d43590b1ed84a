import { useEffect, useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View, type DimensionValue } from 'react-native';
import { toast } from 'sonner-native';
import type { AmountKey } from '../core/money/amount-input';
import { isZeroDecimalCurrency } from '../core/money/currencies';
import { NUMBER_FORMAT_SEPARATORS } from '../core/money/number-format';
import { useDisplayPreferences } from '../hooks/use-display-preferences';
import { useServices } from '../hooks/use-services';
import { createStyles } from '../ui/create-styles';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { RADIUS, SPACING } from '../ui/theme';
import { Touchable } from '../ui/touchable';

/** In a shorter window, such as a phone's in landscape, five rows of keys would leave no room for the form. */
const MIN_TALL_WINDOW_HEIGHT = 500;

const OPERATOR_LABELS: Partial<Record<AmountKey, string>> = {
  '÷': 'Divide',
  '×': 'Multiply',
  '−': 'Minus',
  '+': 'Plus',
  sign: 'Change sign',
};
const KEY_LABELS: Partial<Record<AmountKey, string>> = {
  ...OPERATOR_LABELS,
  '.': 'Decimal point',
  '00': 'Double zero',
  '000': 'Triple zero',
  backspace: 'Backspace',
};

interface AmountKeypadProps {
  onKeyPress: (key: AmountKey) => void;
  /** Replaces the decimal point, for cents-first entry. */
  hasDoubleZeroKey?: boolean;
  /** A currency without decimals has 000 instead of the decimal point, except in a quantity such as × 1.5. */
  isQuantity?: boolean;
  /** Fills the last row beside the sign key, usually with Save. */
  children: ReactNode;
}

export function AmountKeypad({
  onKeyPress,
  hasDoubleZeroKey = false,
  isQuantity = false,
  children,
}: AmountKeypadProps): ReactElement {
  const styles = useStyles();
  const { currencyCode } = useDisplayPreferences();
  const scaleKey = isZeroDecimalCurrency(currencyCode) && !isQuantity ? '000' : '.';
  const { width, height } = useWindowDimensions();
  const isLandscapePhone = height < MIN_TALL_WINDOW_HEIGHT && width > height;
  const keyRows = listKeyRows(hasDoubleZeroKey ? '00' : scaleKey, isLandscapePhone);
  const keyWidth = isLandscapePhone ? '10%' : '25%';

  // `onKeyPress` changes with each typed digit. The keys get a stable function, so that they do not render again.
  const onKeyPressRef = useRef(onKeyPress);
  const handleKeyPress = (key: AmountKey): void => onKeyPressRef.current(key);
  useLayoutEffect(() => {
    onKeyPressRef.current = onKeyPress;
  }, [onKeyPress]);

  // The toast of an earlier action would cover the keys.
  useEffect(() => void toast.dismiss(), []);

  return (
    <View>
      {keyRows.map((keys, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {keys.map((key) => (
            <KeypadKey key={key} amountKey={key} width={keyWidth} onKeyPress={handleKeyPress} />
          ))}
          {rowIndex === keyRows.length - 1 && <View style={styles.actions}>{children}</View>}
        </View>
      ))}
    </View>
  );
}

function listKeyRows(scaleKey: AmountKey, isLandscapePhone: boolean): AmountKey[][] {
  if (isLandscapePhone) {
    return [
      ['1', '2', '3', '4', '5', '6', '7', '8', '9', '0'],
      ['sign', '÷', '×', '−', '+', scaleKey, 'backspace'],
    ];
  }
  return [
    ['7', '8', '9', '÷'],
    ['4', '5', '6', '×'],
    ['1', '2', '3', '−'],
    [scaleKey, '0', 'backspace', '+'],
    ['sign'],
  ];
}

interface KeypadKeyProps {
  amountKey: AmountKey;
  width: DimensionValue;
  onKeyPress: (key: AmountKey) => void;
}

function KeypadKey({ amountKey, width, onKeyPress }: KeypadKeyProps): ReactElement {
  const styles = useStyles();
  const { haptics } = useServices();
  const { decimalSeparator } = NUMBER_FORMAT_SEPARATORS[useDisplayPreferences().moneyFormat.numberFormat];
  const captions: Partial<Record<AmountKey, string>> = { '.': decimalSeparator, sign: '+/−' };
  const isOperator = amountKey in OPERATOR_LABELS;

  function handlePress(): void {
    if (amountKey === 'sign') {
      haptics.playFeedback('selection');
    }
    onKeyPress(amountKey);
  }

  return (
    <Touchable
      aria-label={KEY_LABELS[amountKey] ?? amountKey}
      onPress={handlePress}
      style={[styles.keyTarget, { width }]}
    >
      <View style={[styles.key, isOperator && styles.operatorKey]}>
        {amountKey === 'backspace' ? (
          <Icon source={{ ios: 'delete.backward', material: 'backspace' }} color="text" />
        ) : (
          <Text variant="title" color={isOperator ? 'accent' : 'text'} maxFontSizeMultiplier={1.5}>
            {captions[amountKey] ?? amountKey}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const KEY_PADDING = SPACING.xs / 2;

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row' },
  keyTarget: { minHeight: 52, padding: KEY_PADDING },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.background,
  },
  operatorKey: { backgroundColor: colors.accentFill },
  actions: { flex: 1, padding: KEY_PADDING },
}));
