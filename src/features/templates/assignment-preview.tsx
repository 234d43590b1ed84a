import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AmountTransition } from '../../components/amounts/amount-transition';
import { ResultPanel } from '../../components/amounts/result-panel';
import type { CategoryMonth } from '../../core/domain/budget/get-budget-month';
import {
  calculateUnassignedAmount,
  getUnassignedLabel,
  type Assignment,
} from '../../core/domain/budget/unassigned-amount';
import { formatMonth } from '../../core/foundation/dates/format-date';
import type { Month } from '../../core/foundation/dates/month';
import type { Change } from '../../core/storage/changes/change';
import type { ChangeDescription } from '../../core/storage/changes/change-description';
import { useBudgetCommands } from '../../hooks/data/use-budget-commands';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { useBudgetMonth } from '../../hooks/domain/use-budget-month';
import { useForm } from '../../hooks/input/use-form';
import { ListHeading } from '../../ui/elements/list-heading';
import { Text } from '../../ui/elements/text';
import { ListRow } from '../../ui/lists/list-row';
import { SectionRow } from '../../ui/lists/section';
import { VirtualList } from '../../ui/lists/virtual-list';
import { createStyles } from '../../ui/theme/create-styles';
import { SPACING, type ColorRole } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';

interface PreviewedAssignment extends Assignment {
  subtitle?: string;
}

interface AssignmentPreviewProps {
  month: Month;
  assignments: PreviewedAssignment[];
  header: ReactNode;
  emptyState: ReactElement | null;
  action: { label: string; isDisabled?: boolean; description: ChangeDescription; command: (change: Change) => unknown };
  onSelectCategory?: (categoryId: string) => void;
}

/** Lists budgeted amounts before and after `action`, above the resulting To Budget and a button that commits it. */
export function AssignmentPreview({
  month,
  assignments,
  header,
  emptyState,
  action,
  onSelectCategory,
}: AssignmentPreviewProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const { submitForm } = useForm(false);
  const { runUndoableCommand } = useBudgetCommands();
  const budgetMonth = useBudgetMonth(month);
  const categories = budgetMonth.groups.flatMap((group) => group.categories);
  const categoriesById = new Map(categories.map((category) => [category.id, category]));
  // A sync can delete a category before the assignments are calculated again.
  const rows = assignments.flatMap((assignment) => {
    const category = categoriesById.get(assignment.categoryId);
    return category === undefined ? [] : { category, assignment };
  });

  return (
    <>
      <VirtualList
        data={rows}
        keyExtractor={({ category }) => category.id}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View style={styles.header}>
            {header}
            {rows.length > 0 && <ListHeading title={t('Budgeted for {{month}}', { month: formatMonth(t, month) })} />}
          </View>
        }
        ListEmptyComponent={emptyState}
        renderItem={({ item, index }) => (
          <SectionRow index={index} rowCount={rows.length}>
            <AssignmentRow {...item} onPress={onSelectCategory && (() => onSelectCategory(item.category.id))} />
          </SectionRow>
        )}
      />
      <ResultPanel
        title={getUnassignedLabel(t, budgetMonth.budgetType)}
        before={calculateUnassignedAmount(budgetMonth)}
        after={calculateUnassignedAmount(budgetMonth, assignments)}
        action={{
          label: action.label,
          isDisabled: action.isDisabled || rows.length === 0,
          onPress: () => submitForm(() => runUndoableCommand(action.description, action.command)),
        }}
      />
    </>
  );
}

/** A sentence for the `header` of a preview. */
export function PreviewNotice({ text, color = 'textSecondary' }: { text: string; color?: ColorRole }): ReactElement {
  return (
    <Text variant="secondary" color={color} style={useStyles().notice}>
      {text}
    </Text>
  );
}

interface AssignmentRowProps {
  category: CategoryMonth;
  assignment: PreviewedAssignment;
  onPress?: () => void;
}

function AssignmentRow({
  category: { name, budgeted },
  assignment: { amount, subtitle },
  onPress,
}: AssignmentRowProps): ReactElement {
  const t = useTranslator();
  const { describeAmount, isHidden } = useMoneyFormatter();
  const previousText =
    amount === budgeted && !isHidden ? t('No change') : t('Was {{amount}}', { amount: describeAmount(budgeted) });
  return (
    <ListRow
      title={name}
      subtitle={subtitle}
      value={<AmountTransition before={budgeted} after={amount} />}
      aria-label={[name, describeAmount(amount), previousText, subtitle].filter(Boolean).join(', ')}
      onPress={onPress}
    />
  );
}

const useStyles = createStyles(() => ({
  header: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  notice: { paddingHorizontal: SPACING.lg },
}));
