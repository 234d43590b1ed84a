import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AmountDisplay } from '../../components/amount-display';
import { AmountKeypad } from '../../components/amount-keypad';
import type { CategoryMonth } from '../../core/budget/get-budget-month';
import { assignAmount } from '../../core/budget/write-budget-rows';
import type { Month } from '../../core/dates/month';
import { applyAmountKey, createAmountInput, evaluateAmountInput } from '../../core/money/amount-input';
import { useBudgetCommand } from '../../hooks/use-budget-command';
import { BottomPanel } from '../../ui/bottom-panel';
import { Button } from '../../ui/button';
import { createStyles } from '../../ui/create-styles';
import { IconButton } from '../../ui/icon-button';
import { ICONS } from '../../ui/icons';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';

interface AssignPanelProps {
  month: Month;
  category: CategoryMonth;
  onClose: () => void;
}

export function AssignPanel({ month, category, onClose }: AssignPanelProps): ReactElement {
  const styles = useStyles();
  const runCommand = useBudgetCommand();
  const [input, setInput] = useState(() => createAmountInput(category.budgeted));
  const evaluation = evaluateAmountInput(input);

  function saveAmount(): void {
    if (evaluation.status === 'invalid') {
      return;
    }
    const assignment = { month, categoryId: category.id, amount: evaluation.amount };
    if (runCommand(`Budgeted ${category.name}`, (change) => assignAmount(change, assignment))) {
      onClose();
    }
  }

  return (
    <BottomPanel>
      <View style={styles.header}>
        <IconButton label="Close keypad" icon={ICONS.close} color="textSecondary" onPress={onClose} />
        <Text variant="headline" numberOfLines={1} style={styles.name}>
          {category.name}
        </Text>
        <View style={styles.amount}>
          <AmountDisplay input={input} evaluation={evaluation} variant="title" />
        </View>
      </View>
      <AmountKeypad onKeyPress={(key) => setInput((current) => applyAmountKey(current, key))}>
        <Button label="Done" isDisabled={evaluation.status === 'invalid'} onPress={saveAmount} />
      </AmountKeypad>
    </BottomPanel>
  );
}

const useStyles = createStyles(() => ({
  header: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
  amount: { alignItems: 'flex-end', paddingHorizontal: SPACING.sm },
}));
