import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useImperativeHandle, useState, type ReactElement, type Ref } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { AmountDisplay } from '../../../components/amounts/amount-display';
import { AmountKeypad } from '../../../components/amounts/amount-keypad';
import {
  rebaseAssignmentInput,
  saveAssignmentInput,
  type AssignmentInput,
} from '../../../core/domain/budget/assignment-input';
import type { BudgetView, CategoryView } from '../../../core/domain/budget/get-budget-view';
import {
  applyAmountKey,
  createAmountInput,
  evaluateAmountInput,
  type AmountInput,
} from '../../../core/foundation/money/amount-input';
import { useBudgetCommands, type RunCommand } from '../../../hooks/data/use-budget-commands';
import { useMoneyFormatter } from '../../../hooks/data/use-money-formatter';
import { useBackButton } from '../../../hooks/input/use-back-button';
import { useConfirmAction } from '../../../hooks/input/use-confirm-action';
import { Button } from '../../../ui/controls/button';
import { IconButton } from '../../../ui/controls/icon-button';
import { ICONS } from '../../../ui/elements/icons';
import { Text } from '../../../ui/elements/text';
import { BottomPanel } from '../../../ui/layout/bottom-panel';
import { createStyles } from '../../../ui/theme/create-styles';
import { MAX_BAR_FONT_SCALE, SPACING } from '../../../ui/theme/theme';
import { useTranslator } from '../../../ui/use-translator';
import type { BudgetRowActions } from '../list/budget-rows';
import { getUnassignedAmount } from '../shared/labeled-amounts';
import { AssignShortcuts } from './assign-shortcuts';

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

/** The docked keypad. It owns the state of the typed input, so that a key press does not render the list. */
export function AssignPanel({ ref, view, category, nextCategoryId, actions, onClose }: AssignPanelProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const confirmAction = useConfirmAction();
  const { formatAmount, isHidden } = useMoneyFormatter();
  const { runCommand, runUndoableCommand } = useBudgetCommands();
  const navigation = useNavigation();
  const [typedInput, setTypedInput] = useState<AssignmentInput | null>(null);
  const assignmentInput = rebaseAssignmentInput(typedInput, category.budgeted);
  const { amountInput, initialAmount } = assignmentInput;
  const hasConcurrentEdit = initialAmount !== category.budgeted;
  const evaluation = evaluateAmountInput(amountInput);
  const isInvalid = !evaluation.isOk;
  const amount = evaluation.isOk ? evaluation.value : category.budgeted;
  const assignment = { month: view.month, categoryId: category.id, amount };
  const unassigned = getUnassignedAmount(t, view, [assignment]);

  function editInput(getNewInput: (input: AmountInput) => AmountInput): void {
    setTypedInput((current) => {
      const rebasedInput = rebaseAssignmentInput(current, category.budgeted);
      return { ...rebasedInput, amountInput: getNewInput(rebasedInput.amountInput) };
    });
  }

  async function discardInput(): Promise<boolean> {
    const isDiscarded =
      typedInput === null ||
      (await confirmAction({ title: t('Discard this amount?'), confirmLabel: t('Discard'), isDestructive: true }));
    if (isDiscarded) {
      setTypedInput(null);
    }
    return isDiscarded;
  }

  async function saveInput(commit: RunCommand): Promise<boolean> {
    if (isInvalid) {
      return discardInput();
    }
    const isUnchanged = amount === category.budgeted;
    if (!isUnchanged && hasConcurrentEdit && !(await confirmReplacement())) {
      return false;
    }
    const isSaved =
      isUnchanged ||
      commit({ type: 'assignAmount', name: category.name }, (change) =>
        saveAssignmentInput(change, assignmentInput, assignment),
      ) !== null;
    if (isSaved) {
      setTypedInput(null);
    }
    return isSaved;
  }

  function confirmReplacement(): Promise<boolean> {
    return confirmAction({
      title: t('{{name}} changed while you were typing', { name: category.name }),
      message: t('It now has {{amount}} budgeted. Replace that with your amount?', {
        amount: formatAmount(category.budgeted),
      }),
      confirmLabel: t('Replace'),
    });
  }

  async function closeAfter(isFinished: Promise<boolean>): Promise<void> {
    if (await isFinished) {
      onClose();
    }
  }

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(
      t('Keypad for {{name}}, at the bottom of the screen', { name: category.name }),
    );
  }, [t, category.name]);
  // An amount that needs a confirmation stays unsaved, because the dialog would appear above another screen.
  const saveOnBlur = useEffectEvent(() => {
    if (!isInvalid && !hasConcurrentEdit) {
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
            label={t('Close keypad')}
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
            <AmountDisplay input={amountInput} evaluation={evaluation} variant="title" color="accent" />
          </View>
        </View>
        <AssignShortcuts
          month={view.month}
          category={category}
          actions={actions}
          onSelectAmount={(suggestedAmount) => editInput(() => createAmountInput(suggestedAmount))}
        />
        <AmountKeypad
          input={amountInput}
          onKeyPress={(key, mode) => editInput((current) => applyAmountKey(current, key, mode))}
        >
          <View style={styles.buttons}>
            {nextCategoryId !== null && (
              <Button
                variant="secondary"
                label={t('Next')}
                isRepeatable
                maxFontScale={MAX_BAR_FONT_SCALE}
                isDisabled={isInvalid}
                onPress={() => actions.openKeypad(nextCategoryId)}
                style={styles.fill}
              />
            )}
            <Button
              label={t('Done')}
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
