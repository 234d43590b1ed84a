import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useImperativeHandle, useState, type ReactElement, type Ref } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { AmountDisplay } from '../../components/amounts/amount-display';
import { AmountKeypad } from '../../components/amounts/amount-keypad';
import type { BudgetView, CategoryView } from '../../core/domain/budget/get-budget-view';
import { adjustAmount, assignAmount } from '../../core/domain/budget/write-budget-rows';
import {
  applyAmountKey,
  createAmountInput,
  evaluateAmountInput,
  type AmountInput,
} from '../../core/foundation/money/amount-input';
import { useBackButton } from '../../hooks/input/use-back-button';
import { useBudgetCommand, type RunCommand } from '../../hooks/data/use-budget-command';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { useServices } from '../../hooks/runtime/use-services';
import { useUndoableCommand } from '../../hooks/data/use-undoable-command';
import { BottomPanel } from '../../ui/layout/bottom-panel';
import { Button } from '../../ui/controls/button';
import { createStyles } from '../../ui/theme/create-styles';
import { IconButton } from '../../ui/controls/icon-button';
import { ICONS } from '../../ui/elements/icons';
import { Text } from '../../ui/elements/text';
import { MAX_BAR_FONT_SCALE, SPACING } from '../../ui/theme/theme';
import { AssignShortcuts } from './assign-shortcuts';
import { isAdjustment, rebaseDraft, type AssignmentDraft } from './assignment-draft';
import { getUnassignedFigure } from './budget-figures';
import type { BudgetRowActions } from './budget-rows';

export interface AssignPanelHandle {
  /** Saves the typed amount. Resolves to false when it was neither saved nor discarded by the user. */
  finishInput: () => Promise<boolean>;
}

interface AssignPanelProps {
  ref: Ref<AssignPanelHandle>;
  view: BudgetView;
  category: CategoryView;
  nextCategoryId: string | null;
  actions: BudgetRowActions;
  onClose: () => void;
}

/** The docked keypad. It holds the typed input itself, so that a key press does not render the list. */
export function AssignPanel({ ref, view, category, nextCategoryId, actions, onClose }: AssignPanelProps): ReactElement {
  const styles = useStyles();
  const { confirmAction } = useServices().controls;
  const { formatAmount, isHidden } = useMoneyFormatter();
  const runCommand = useBudgetCommand();
  const runUndoableCommand = useUndoableCommand();
  const navigation = useNavigation();
  const [typedDraft, setTypedDraft] = useState<AssignmentDraft | null>(null);

  const draft = rebaseDraft(typedDraft, category.budgeted);
  const { input } = draft;
  const evaluation = evaluateAmountInput(input);
  const isInvalid = evaluation.status === 'invalid';
  const assignment = { categoryId: category.id, amount: isInvalid ? category.budgeted : evaluation.amount };
  const unassigned = getUnassignedFigure(view, [assignment]);

  function editInput(getNewInput: (input: AmountInput) => AmountInput): void {
    setTypedDraft((current) => {
      const currentDraft = rebaseDraft(current, category.budgeted);
      return { ...currentDraft, input: getNewInput(currentDraft.input) };
    });
  }

  async function discardInput(): Promise<boolean> {
    const isDiscarded =
      typedDraft === null ||
      (await confirmAction({ title: 'Discard this amount?', confirmLabel: 'Discard', isDestructive: true }));
    if (isDiscarded) {
      setTypedDraft(null);
    }
    return isDiscarded;
  }

  async function saveInput(commit: RunCommand): Promise<boolean> {
    if (isInvalid) {
      return discardInput();
    }
    const difference = assignment.amount - category.budgeted;
    if (difference !== 0 && draft.initialAmount !== category.budgeted && !(await confirmReplacement())) {
      return false;
    }
    const { month } = view;
    const isSaved =
      difference === 0 ||
      commit(`Budgeted ${category.name}`, (change) =>
        isAdjustment(draft)
          ? adjustAmount(change, { month, categoryId: category.id, difference })
          : assignAmount(change, { ...assignment, month }),
      ) !== null;
    if (isSaved) {
      setTypedDraft(null);
    }
    return isSaved;
  }

  function confirmReplacement(): Promise<boolean> {
    return confirmAction({
      title: `${category.name} changed while you were typing`,
      message: `It now has ${formatAmount(category.budgeted)} budgeted. Replace that with your amount?`,
      confirmLabel: 'Replace',
    });
  }

  async function closeAfter(isFinished: Promise<boolean>): Promise<void> {
    if (await isFinished) {
      onClose();
    }
  }

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`Keypad for ${category.name}, at the bottom of the screen`);
  }, [category.name]);
  // An amount that needs a question stays on the keypad, because the question would appear above another screen.
  const saveOnBlur = useEffectEvent(() => {
    if (!isInvalid && draft.initialAmount === category.budgeted) {
      void saveInput(runUndoableCommand);
    }
  });
  useEffect(() => navigation.addListener('blur', () => saveOnBlur()), [navigation]);
  useImperativeHandle(ref, () => ({ finishInput: () => saveInput(runCommand) }));
  useBackButton(() => closeAfter(saveInput(runUndoableCommand)));

  return (
    <BottomPanel>
      <View>
        <View style={styles.header}>
          <IconButton
            label="Close keypad"
            icon={ICONS.close}
            color="textSecondary"
            onPress={() => closeAfter(discardInput())}
          />
          <View style={styles.fill}>
            <Text variant="headline" numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {category.name}
            </Text>
            <Text
              variant="caption"
              color={unassigned.amount < 0 && !isHidden ? 'negative' : 'textSecondary'}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {unassigned.label} {formatAmount(unassigned.amount)}
            </Text>
          </View>
          <View aria-live="polite" style={styles.amount}>
            <AmountDisplay input={input} evaluation={evaluation} variant="title" color="accent" />
          </View>
        </View>
        <AssignShortcuts
          month={view.month}
          category={category}
          actions={actions}
          onSelectAmount={(amount) => editInput(() => createAmountInput(amount))}
        />
        <AmountKeypad
          input={input}
          onKeyPress={(key, mode) => editInput((current) => applyAmountKey(current, key, mode))}
        >
          <View style={styles.buttons}>
            {nextCategoryId !== null && (
              <Button
                variant="secondary"
                label="Next"
                isRepeatable
                maxFontScale={MAX_BAR_FONT_SCALE}
                isDisabled={isInvalid}
                onPress={() => actions.openKeypad(nextCategoryId)}
                style={styles.fill}
              />
            )}
            <Button
              label="Done"
              maxFontScale={MAX_BAR_FONT_SCALE}
              isDisabled={isInvalid}
              onPress={() => closeAfter(saveInput(runUndoableCommand))}
              style={styles.fill}
            />
          </View>
        </AmountKeypad>
      </View>
    </BottomPanel>
  );
}

const useStyles = createStyles(() => ({
  header: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  amount: { maxWidth: '55%', alignItems: 'flex-end', paddingHorizontal: SPACING.sm },
  buttons: { flexDirection: 'row', gap: SPACING.xs },
}));
