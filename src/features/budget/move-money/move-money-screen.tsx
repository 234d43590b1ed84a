import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { AmountDisplay } from '../../../components/amounts/amount-display';
import { AmountKeypad } from '../../../components/amounts/amount-keypad';
import {
  listMoveEndpoints,
  suggestMove,
  validateMove,
  type MoveRejection,
  type MoveRoute,
} from '../../../core/domain/budget/move-endpoints';
import { moveMoney } from '../../../core/domain/budget/move-money';
import { formatMonth } from '../../../core/foundation/dates/format-date';
import type { LazyText } from '../../../core/foundation/i18n/translator';
import {
  applyAmountKey,
  createAmountInput,
  evaluateAmountInput,
  hasUserInput,
} from '../../../core/foundation/money/amount-input';
import { useBudgetCommands } from '../../../hooks/data/use-budget-commands';
import { useForm } from '../../../hooks/input/use-form';
import { Button } from '../../../ui/controls/button';
import { IconButton } from '../../../ui/controls/icon-button';
import { ErrorText } from '../../../ui/elements/error-text';
import { ICONS } from '../../../ui/elements/icons';
import { Text } from '../../../ui/elements/text';
import { BottomPanel } from '../../../ui/layout/bottom-panel';
import { Section } from '../../../ui/lists/section';
import { createStyles } from '../../../ui/theme/create-styles';
import { RADIUS, SPACING } from '../../../ui/theme/theme';
import { useReadableWidth } from '../../../ui/theme/use-readable-width';
import { useTranslator } from '../../../ui/use-translator';
import { useBudgetView } from '../shared/use-budget-view';
import { MoveEndpointRow } from './move-endpoint-row';

const REJECTION_TEXTS: Record<MoveRejection, LazyText> = {
  noSource: (t) => t('Choose where the money comes from.'),
  noTarget: (t) => t('Choose where the money goes.'),
  amountNotPositive: (t) => t('Enter an amount above zero.'),
  exceedsToBudget: (t) => t('That’s more than is left to budget.'),
};

export function MoveMoneyScreen({ month, categoryId }: { month?: string; categoryId?: string }): ReactElement {
  const t = useTranslator();
  const readableWidth = useReadableWidth();
  const styles = useStyles();
  const { runUndoableCommand } = useBudgetCommands();
  const view = useBudgetView(month);
  const endpoints = listMoveEndpoints(view);
  const suggestion = suggestMove(endpoints, categoryId);
  const [{ sourceId, targetId }, setRoute] = useState<MoveRoute>(suggestion);
  const [input, setInput] = useState(createAmountInput(suggestion.amount));
  const { submitForm } = useForm(hasUserInput(input));

  const source = endpoints.find(({ id }) => id === sourceId);
  const target = endpoints.find(({ id }) => id === targetId);
  const evaluation = evaluateAmountInput(input);
  const amount = evaluation.isOk ? Math.max(0, evaluation.value) : 0;
  const validation = validateMove(source, target, amount);
  const rejection = validation.isOk ? null : validation.rejection;

  function saveMove(): void {
    if (!validation.isOk) {
      return;
    }
    const route = validation.value;
    const move = { month: view.month, sourceCategoryId: route.source.id, targetCategoryId: route.target.id, amount };
    const names = { sourceName: route.source.name, targetName: route.target.name };
    submitForm(() => runUndoableCommand({ type: 'moveMoney', ...names }, (change) => moveMoney(change, move)));
  }

  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[readableWidth, styles.content]}>
        <View style={styles.amount}>
          <AmountDisplay input={input} evaluation={evaluation} />
          {rejection === 'exceedsToBudget' && <ErrorText message={REJECTION_TEXTS[rejection](t)} />}
          {rejection !== 'exceedsToBudget' && evaluation.isOk && (
            <Text variant="secondary" color="textSecondary" style={styles.hint}>
              {rejection === null
                ? t('in {{month}}', { month: formatMonth(t, view.month) })
                : REJECTION_TEXTS[rejection](t)}
            </Text>
          )}
        </View>
        <View style={styles.card}>
          <View style={styles.endpoints}>
            <Section>
              <MoveEndpointRow
                label={t('From')}
                pickerTitle={t('Move From')}
                endpoint={source}
                balanceDifference={-amount}
                options={endpoints.filter((endpoint) => endpoint !== target)}
                onSelect={(id) => setRoute({ sourceId: id, targetId })}
              />
              <MoveEndpointRow
                label={t('To')}
                pickerTitle={t('Move To')}
                endpoint={target}
                balanceDifference={amount}
                options={endpoints.filter((endpoint) => endpoint !== source)}
                onSelect={(id) => setRoute({ sourceId, targetId: id })}
              />
            </Section>
          </View>
          <IconButton
            label={t('Swap From and To')}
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
          <Button label={t('Move')} isDisabled={rejection !== null} onPress={saveMove} />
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
