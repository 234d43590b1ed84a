import { memo, useEffect, useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View, type DimensionValue } from 'react-native';
import { CENTS_FIRST_INPUT } from '../../core/domain/transactions/transaction-settings';
import type { LazyText } from '../../core/foundation/i18n/translator';
import { AMOUNT_SCALE } from '../../core/foundation/money/amount';
import {
  isEnteringQuantity,
  type AmountInput,
  type AmountKey,
  type AmountInputMode,
} from '../../core/foundation/money/amount-input';
import { getMinorUnit, isZeroDecimalCurrency } from '../../core/foundation/money/currencies';
import { NUMBER_FORMAT_SEPARATORS } from '../../core/foundation/money/number-format';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useServices } from '../../hooks/runtime/use-services';
import { useSetting } from '../../hooks/runtime/use-setting';
import { Touchable } from '../../ui/controls/touchable';
import { Icon } from '../../ui/elements/icon';
import { Text } from '../../ui/elements/text';
import { dismissToast } from '../../ui/feedback/show-toast';
import { createStyles } from '../../ui/theme/create-styles';
import { RADIUS, SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';

/** In a shorter window, such as a phone's in landscape, five rows of keys would leave no room for the form. */
const MIN_TALL_WINDOW_HEIGHT = 500;

const OPERATOR_LABELS: Partial<Record<AmountKey, LazyText>> = {
  '÷': (t) => t('Divide'),
  '×': (t) => t('Multiply'),
  '−': (t) => t('Minus'),
  '+': (t) => t('Plus'),
  sign: (t) => t('Change sign'),
};
const KEY_LABELS: Partial<Record<AmountKey, LazyText>> = {
  ...OPERATOR_LABELS,
  '.': (t) => t('Decimal point'),
  '00': (t) => t('Double zero'),
  '000': (t) => t('Triple zero'),
  backspace: (t) => t('Backspace'),
};

type ColumnCount = 4 | 5 | 10;

interface AmountKeypadProps {
  input: AmountInput;
  /** Receives the arguments for `applyAmountKey`. */
  onKeyPress: (key: AmountKey, mode: AmountInputMode) => void;
  /** Fills the last row beside the sign key, usually with Save. */
  children: ReactNode;
}

export function AmountKeypad({ input, onKeyPress, children }: AmountKeypadProps): ReactElement {
  const styles = useStyles();
  const mode = useInputMode();
  const columnCount = useColumnCount();
  const keyRows = listKeyRows(getScaleKey(input, mode), columnCount);
  const keyWidth: DimensionValue = `${100 / columnCount}%`;

  // `onKeyPress` changes with each typed digit. The keys get a stable function, so that they do not render again.
  const onKeyPressRef = useRef((key: AmountKey) => onKeyPress(key, mode));
  const handleKeyPress = (key: AmountKey): void => onKeyPressRef.current(key);
  useLayoutEffect(() => {
    onKeyPressRef.current = (key) => onKeyPress(key, mode);
  }, [onKeyPress, mode]);

  // The toast of an earlier action would cover the keys.
  useEffect(() => dismissToast(), []);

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

function useInputMode(): AmountInputMode {
  const { currencyCode, moneyFormat } = useDisplayPreferences();
  const [prefersCentsFirst] = useSetting(CENTS_FIRST_INPUT);
  return {
    isCentsFirst: prefersCentsFirst && !isZeroDecimalCurrency(currencyCode),
    minorUnit: getMinorUnit(currencyCode),
    isHidden: moneyFormat.isHidden,
  };
}

/** Returns the key beside 0. A quantity, such as the one in × 1.5, has the decimal point in every `mode`. */
function getScaleKey(input: AmountInput, mode: AmountInputMode): AmountKey {
  if (isEnteringQuantity(input)) {
    return '.';
  }
  if (mode.minorUnit === AMOUNT_SCALE) {
    return '000';
  }
  return mode.isCentsFirst ? '00' : '.';
}

/** Returns more columns, and so fewer rows, for a window that is short for its text size. */
function useColumnCount(): ColumnCount {
  const { width, height, fontScale } = useWindowDimensions();
  if (height < MIN_TALL_WINDOW_HEIGHT && width > height) {
    return 10;
  }
  return height / fontScale < MIN_TALL_WINDOW_HEIGHT ? 5 : 4;
}

function listKeyRows(scaleKey: AmountKey, columnCount: ColumnCount): AmountKey[][] {
  if (columnCount === 5) {
    return [
      ['7', '8', '9', '÷', '×'],
      ['4', '5', '6', '−', '+'],
      ['1', '2', '3', 'sign', 'backspace'],
      [scaleKey, '0'],
    ];
  }
  if (columnCount === 10) {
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

const KeypadKey = memo(function KeypadKey({ amountKey, width, onKeyPress }: KeypadKeyProps): ReactElement {
  const t = useTranslator();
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
      aria-label={KEY_LABELS[amountKey]?.(t) ?? amountKey}
      isRepeatable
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
});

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
