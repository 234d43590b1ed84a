import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Amount } from '../../core/foundation/money/amount';
import {
  applyAmountKey,
  createAmountInput,
  evaluateAmountInput,
  hasUserInput,
} from '../../core/foundation/money/amount-input';
import { useForm } from '../../hooks/input/use-form';
import { Button } from '../../ui/controls/button';
import { ErrorText } from '../../ui/elements/error-text';
import { BottomPanel } from '../../ui/layout/bottom-panel';
import { Sheet } from '../../ui/layout/sheet';
import { createStyles } from '../../ui/theme/create-styles';
import { SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';
import { AmountDisplay } from './amount-display';
import { AmountKeypad } from './amount-keypad';

export interface AmountSheetProps {
  title: string;
  amount: Amount;
  allowsNegative?: boolean;
  onChange: (amount: Amount) => void;
  onClose: () => void;
}

/** Edits one amount with the keypad. It closes itself after Done. */
export function AmountSheet({
  title,
  amount,
  allowsNegative = false,
  onChange,
  onClose,
}: AmountSheetProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const [input, setInput] = useState(() => createAmountInput(amount));
  const { cancelForm } = useForm(hasUserInput(input), onClose);
  const evaluation = evaluateAmountInput(input);
  const isRejectedNegative = evaluation.isOk && evaluation.value < 0 && !allowsNegative;

  function submitAmount(): void {
    if (evaluation.isOk) {
      onChange(evaluation.value);
      onClose();
    }
  }

  return (
    <Sheet title={title} onClose={cancelForm}>
      <View style={styles.display}>
        <AmountDisplay input={input} evaluation={evaluation} />
        {isRejectedNegative && <ErrorText message={t('This amount can’t be negative.')} />}
      </View>
      <BottomPanel>
        <AmountKeypad
          input={input}
          onKeyPress={(key, mode) => setInput((current) => applyAmountKey(current, key, mode))}
        >
          <Button label={t('Done')} isDisabled={!evaluation.isOk || isRejectedNegative} onPress={submitAmount} />
        </AmountKeypad>
      </BottomPanel>
    </Sheet>
  );
}

const useStyles = createStyles(() => ({
  display: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.lg },
}));
