import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AmountText } from '../../components/amounts/amount-text';
import { formatMonth } from '../../core/foundation/dates/format-date';
import { describeError } from '../../core/foundation/errors/describe-error';
import type { Translator } from '../../core/foundation/i18n/translator';
import type { Amount } from '../../core/foundation/money/amount';
import type { TemplateAssignment } from '../../core/planning/templates/allocate-funds';
import { applyTemplates } from '../../core/planning/templates/apply-templates';
import { previewTemplates, type TemplateMode, type TemplateRun } from '../../core/planning/templates/plan-templates';
import type { ChangeDescription } from '../../core/storage/changes/change-description';
import { useBudgetCommands } from '../../hooks/data/use-budget-commands';
import { useBudgetScan } from '../../hooks/data/use-budget-scan';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { useRequestedMonth } from '../../hooks/domain/use-budget-month';
import { useForm } from '../../hooks/input/use-form';
import { useToday } from '../../hooks/runtime/use-today';
import { Button } from '../../ui/controls/button';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { ListHeading } from '../../ui/elements/list-heading';
import { EmptyState } from '../../ui/feedback/empty-state';
import { BottomPanel } from '../../ui/layout/bottom-panel';
import { ListRow } from '../../ui/lists/list-row';
import { SectionRow } from '../../ui/lists/section';
import { VirtualList } from '../../ui/lists/virtual-list';
import { createStyles } from '../../ui/theme/create-styles';
import { SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';
import { NoTemplatesState } from './no-templates-state';
import { PlanIssues } from './plan-issues';
import { PlanSummary } from './plan-summary';

interface ApplyTemplatesScreenProps {
  month?: string;
  /** Without it, the templates of all visible categories apply. */
  categoryId?: string;
}

export function ApplyTemplatesScreen({
  month: requestedMonth,
  categoryId,
}: ApplyTemplatesScreenProps): ReactElement | null {
  const t = useTranslator();
  const styles = useStyles();
  const router = useRouter();
  const { runUndoableCommand } = useBudgetCommands();
  const { submitForm } = useForm(false);
  const month = useRequestedMonth(requestedMonth);
  const [mode, setMode] = useState<TemplateMode>('fillEmpty');
  const run: TemplateRun = categoryId === undefined ? { month, mode } : { month, categoryId };
  const { data: plan, error, isPlaceholderData: isPlanOutdated } = useBudgetScan(previewTemplates, run, useToday());
  if (plan === undefined) {
    return error && <EmptyState title={t('Can’t show the preview')} message={describeError(t, error)} />;
  }
  const { assignments, errors, skippedCategoryCount } = plan;
  const monthText = formatMonth(t, month);
  const ignoredCount = plan.ignoredTemplates.length + plan.ignoredNoteTemplates.length;

  function editTemplate(editedCategoryId: string): void {
    router.navigate({ pathname: '/edit-template', params: { categoryId: editedCategoryId } });
  }

  function applyPlan(): void {
    const description: ChangeDescription =
      categoryId === undefined
        ? { type: 'applyMonthTemplates', month }
        : { type: 'applyCategoryTemplates', name: assignments[0]?.categoryName ?? '' };
    submitForm(() => runUndoableCommand(description, (change) => applyTemplates(change, run, plan)));
  }

  if (assignments.length + errors.length + ignoredCount + skippedCategoryCount === 0) {
    return <NoTemplatesState categoryId={categoryId} onAddTemplate={editTemplate} />;
  }
  return (
    <>
      <VirtualList
        data={assignments}
        keyExtractor={(assignment) => assignment.categoryId}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View style={styles.header}>
            {categoryId === undefined && (
              <SegmentedControl
                label={t('Categories to budget')}
                options={listModeOptions(t)}
                selectedId={mode}
                onSelect={setMode}
              />
            )}
            {assignments.length > 0 && <PlanSummary plan={plan} month={month} />}
            <PlanIssues plan={plan} onSelectCategory={editTemplate} />
            {assignments.length > 0 && <ListHeading title={t('Budgeted for {{month}}', { month: monthText })} />}
          </View>
        }
        ListEmptyComponent={
          errors.length === 0 && skippedCategoryCount > 0 ? (
            <EmptyState
              title={t('Nothing to fill')}
              message={t('Every category with a template already has an amount in {{month}}.', { month: monthText })}
              action={{ label: t('Preview Overwrite'), onPress: () => setMode('overwrite') }}
            />
          ) : null
        }
        renderItem={({ item, index }) => (
          <SectionRow index={index} rowCount={assignments.length}>
            <AssignmentRow assignment={item} onPress={() => editTemplate(item.categoryId)} />
          </SectionRow>
        )}
      />
      <BottomPanel>
        <Button
          label={
            assignments.length > 1
              ? t('Apply to {{count}} Categories', {
                  count: assignments.length,
                  defaultValue_one: 'Apply to {{count}} Category',
                })
              : t('Apply')
          }
          isDisabled={assignments.length === 0 || isPlanOutdated}
          onPress={applyPlan}
        />
      </BottomPanel>
    </>
  );
}

function listModeOptions(t: Translator): { id: TemplateMode; title: string }[] {
  return [
    { id: 'fillEmpty', title: t('Fill Empty') },
    { id: 'overwrite', title: t('Overwrite') },
  ];
}

interface AssignmentRowProps {
  assignment: TemplateAssignment;
  onPress: () => void;
}

function AssignmentRow({ assignment, onPress }: AssignmentRowProps): ReactElement {
  const t = useTranslator();
  const { formatAmount, describeAmount, isHidden } = useMoneyFormatter();
  const { categoryName, amount, previousAmount, shortfall, goal } = assignment;

  function listDetails(format: (value: Amount) => string): string[] {
    return [
      amount === previousAmount && !isHidden ? t('No change') : t('Was {{amount}}', { amount: format(previousAmount) }),
      ...(shortfall > 0 && !isHidden ? [t('{{amount}} short', { amount: format(shortfall) })] : []),
      ...(goal.isLongTerm ? [t('Goal {{amount}}', { amount: format(goal.amount ?? 0) })] : []),
    ];
  }

  return (
    <ListRow
      title={categoryName}
      subtitle={listDetails(formatAmount).join(' · ')}
      value={<AmountText amount={amount} color={amount === previousAmount ? 'textSecondary' : 'text'} />}
      aria-label={[categoryName, describeAmount(amount), ...listDetails(describeAmount)].join(', ')}
      onPress={onPress}
    />
  );
}

const useStyles = createStyles(() => ({
  header: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
}));
