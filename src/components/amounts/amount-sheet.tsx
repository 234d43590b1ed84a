import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { Amount } from '../../core/foundation/money/amount';
import {
  applyAmountKey,
  createAmountInput,
  evaluateAmountInput,
  hasUserInput,
  type AmountInput,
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
  const [input, setInput] = useState(() => createAmountInput(amount));
  const { cancelForm } = useForm(hasUserInput(input), onClose);

  function submitAmount(newAmount: Amount): void {
    onChange(newAmount);
    onClose();
  }

  return (
    <Sheet title={title} onClose={cancelForm}>
      <AmountForm
        input={input}
        submitLabel={t('Done')}
        validateAmount={(value) => (value < 0 && !allowsNegative ? t('This amount can’t be negative.') : null)}
        onInputChange={setInput}
        onSubmit={submitAmount}
      />
    </Sheet>
  );
}

interface AmountFormProps {
  input: AmountInput;
  submitLabel: string;
  /** Returns the reason why `amount` cannot be submitted, or null. It is not shown while `input` is empty. */
  validateAmount: (amount: Amount) => string | null;
  onInputChange: (updateInput: (input: AmountInput) => AmountInput) => void;
  onSubmit: (amount: Amount) => void;
  /** Shown between the amount and the keypad. */
  children?: ReactNode;
}

/** The content of a sheet that edits one amount: the amount, its error and the keypad. */
export function AmountForm({
  input,
  submitLabel,
  validateAmount,
  onInputChange,
  onSubmit,
  children,
}: AmountFormProps): ReactElement {
  const styles = useStyles();
  const evaluation = evaluateAmountInput(input);
  const error = evaluation.isOk ? validateAmount(evaluation.value) : null;
  return (
    <>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.display}>
          <AmountDisplay input={input} evaluation={evaluation} />
          {error !== null && input.expression !== '' && <ErrorText message={error} />}
        </View>
        {children}
      </ScrollView>
      <BottomPanel>
        <AmountKeypad
          input={input}
          onKeyPress={(key, mode) => onInputChange((current) => applyAmountKey(current, key, mode))}
        >
          <Button
            label={submitLabel}
            isDisabled={!evaluation.isOk || error !== null}
            onPress={() => evaluation.isOk && onSubmit(evaluation.value)}
          />
        </AmountKeypad>
      </BottomPanel>
    </>
  );
}

const useStyles = createStyles(() => ({
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg },
  display: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
}));
