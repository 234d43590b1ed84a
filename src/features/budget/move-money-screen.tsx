import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { AmountDisplay } from '../../components/amounts/amount-display';
import { AmountKeypad } from '../../components/amounts/amount-keypad';
import { findMoveRejection, listMoveEndpoints, type MoveRejection } from '../../core/domain/budget/move-endpoints';
import { moveMoney } from '../../core/domain/budget/move-money';
import { suggestMove, type MoveRoute } from '../../core/domain/budget/suggest-move';
import { formatMonth } from '../../core/foundation/dates/format-date';
import {
  applyAmountKey,
  createAmountInput,
  evaluateAmountInput,
  hasUserInput,
} from '../../core/foundation/money/amount-input';
import { useFormSubmission } from '../../hooks/input/use-form-submission';
import { useUndoableCommand } from '../../hooks/data/use-undoable-command';
import { BottomPanel } from '../../ui/layout/bottom-panel';
import { Button } from '../../ui/controls/button';
import { createStyles } from '../../ui/theme/create-styles';
import { ErrorText } from '../../ui/elements/error-text';
import { IconButton } from '../../ui/controls/icon-button';
import { ICONS } from '../../ui/elements/icons';
import { Section } from '../../ui/lists/section';
import { Text } from '../../ui/elements/text';
import { RADIUS, SPACING } from '../../ui/theme/theme';
import { useReadableWidth } from '../../ui/theme/use-readable-width';
import { MoveEndpointRow } from './move-endpoint-row';
import { useBudgetView } from './use-budget-view';

const REJECTION_TEXTS: Record<MoveRejection, string> = {
  noSource: 'Choose where the money comes from.',
  noTarget: 'Choose where the money goes.',
  amountNotPositive: 'Enter an amount above zero.',
  exceedsToBudget: 'That’s more than is left to budget.',
};

export function MoveMoneyScreen({ month, categoryId }: { month?: string; categoryId?: string }): ReactElement {
  const readableWidth = useReadableWidth();
  const styles = useStyles();
  const runCommand = useUndoableCommand();
  const view = useBudgetView(month);
  const endpoints = listMoveEndpoints(view);
  const suggestion = suggestMove(endpoints, categoryId);
  const [{ sourceId, targetId }, setRoute] = useState<MoveRoute>(suggestion);
  const [input, setInput] = useState(createAmountInput(suggestion.amount));
  const submitForm = useFormSubmission(hasUserInput(input));

  const source = endpoints.find(({ id }) => id === sourceId);
  const target = endpoints.find(({ id }) => id === targetId);
  const evaluation = evaluateAmountInput(input);
  const amount = evaluation.status === 'valid' ? Math.max(0, evaluation.amount) : 0;
  const rejection = findMoveRejection(source, target, amount);

  function saveMove(): void {
    if (source === undefined || target === undefined) {
      return;
    }
    const move = { month: view.month, sourceCategoryId: source.id, targetCategoryId: target.id, amount };
    submitForm(() =>
      runCommand(`Moved money from ${source.name} to ${target.name}`, (change) => moveMoney(change, move)),
    );
  }

  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[readableWidth, styles.content]}>
        <View style={styles.amount}>
          <AmountDisplay input={input} evaluation={evaluation} />
          {rejection === 'exceedsToBudget' && <ErrorText message={REJECTION_TEXTS[rejection]} />}
          {rejection !== 'exceedsToBudget' && evaluation.status === 'valid' && (
            <Text variant="secondary" color="textSecondary" style={styles.hint}>
              {rejection === null ? `in ${formatMonth(view.month)}` : REJECTION_TEXTS[rejection]}
            </Text>
          )}
        </View>
        <View style={styles.card}>
          <View style={styles.endpoints}>
            <Section>
              <MoveEndpointRow
                label="From"
                endpoint={source}
                balanceChange={-amount}
                options={endpoints.filter((endpoint) => endpoint !== target)}
                onSelect={(id) => setRoute({ sourceId: id, targetId })}
              />
              <MoveEndpointRow
                label="To"
                endpoint={target}
                balanceChange={amount}
                options={endpoints.filter((endpoint) => endpoint !== source)}
                onSelect={(id) => setRoute({ sourceId, targetId: id })}
              />
            </Section>
          </View>
          <IconButton
            label="Swap From and To"
            icon={ICONS.reorder}
            onPress={() => setRoute({ sourceId: targetId, targetId: sourceId })}
          />
        </View>
      </ScrollView>
      <BottomPanel>
        <AmountKeypad
          input={input}
          onKeyPress={(key, mode) => setInput((current) => applyAmountKey(current, key, mode))}
        >
          <Button label="Move" isDisabled={rejection !== null} onPress={saveMove} />
        </AmountKeypad>
      </BottomPanel>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg, paddingTop: 0 },
  amount: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  hint: { textAlign: 'center' },
  card: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.card, backgroundColor: colors.surface },
  endpoints: { flex: 1 },
}));
