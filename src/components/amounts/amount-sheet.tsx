import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Amount } from '../../core/foundation/money/amount';
import {
  applyAmountKey,
  createAmountInput,
  evaluateAmountInput,
  hasUserInput,
} from '../../core/foundation/money/amount-input';
import { useSheetCancellation } from '../../hooks/input/use-sheet-cancellation';
import { BottomPanel } from '../../ui/layout/bottom-panel';
import { Button } from '../../ui/controls/button';
import { createStyles } from '../../ui/theme/create-styles';
import { ErrorText } from '../../ui/elements/error-text';
import { Sheet } from '../../ui/layout/sheet';
import { SPACING } from '../../ui/theme/theme';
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
  const styles = useStyles();
  const [input, setInput] = useState(() => createAmountInput(amount));
  const cancelEditing = useSheetCancellation(hasUserInput(input), onClose);
  const evaluation = evaluateAmountInput(input);
  const isRefusedNegative = evaluation.status === 'valid' && evaluation.amount < 0 && !allowsNegative;

  function submitAmount(): void {
    if (evaluation.status === 'valid') {
      onChange(evaluation.amount);
      onClose();
    }
  }

  return (
    <Sheet title={title} onClose={cancelEditing}>
      <View style={styles.display}>
        <AmountDisplay input={input} evaluation={evaluation} />
        {isRefusedNegative && <ErrorText message="This amount can’t be negative." />}
      </View>
      <BottomPanel>
        <AmountKeypad
          input={input}
          onKeyPress={(key, mode) => setInput((current) => applyAmountKey(current, key, mode))}
        >
          <Button
            label="Done"
            isDisabled={evaluation.status === 'invalid' || isRefusedNegative}
            onPress={submitAmount}
          />
        </AmountKeypad>
      </BottomPanel>
    </Sheet>
  );
}

const useStyles = createStyles(() => ({
  display: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.lg },
}));
