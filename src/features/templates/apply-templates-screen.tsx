import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { formatMonth } from '../../core/foundation/dates/format-date';
import { describeError } from '../../core/foundation/errors/describe-error';
import { applyTemplates } from '../../core/planning/templates/apply-templates';
import { previewTemplates, type TemplateMode, type TemplateRun } from '../../core/planning/templates/plan-templates';
import { useBudgetScan } from '../../hooks/data/use-budget-scan';
import { useFormSubmission } from '../../hooks/input/use-form-submission';
import { useRequestedMonth } from '../../hooks/domain/use-requested-month';
import { useToday } from '../../hooks/runtime/use-today';
import { useUndoableCommand } from '../../hooks/data/use-undoable-command';
import { BottomPanel } from '../../ui/layout/bottom-panel';
import { Button } from '../../ui/controls/button';
import { createStyles } from '../../ui/theme/create-styles';
import { EmptyState } from '../../ui/feedback/empty-state';
import { ListHeading } from '../../ui/elements/list-heading';
import { SectionRow } from '../../ui/lists/section-row';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { SPACING } from '../../ui/theme/theme';
import { VirtualList } from '../../ui/lists/virtual-list';
import { AssignmentRow } from './assignment-row';
import { NoTemplatesState } from './no-templates-state';
import { PlanIssues } from './plan-issues';
import { PlanSummary } from './plan-summary';

const MODE_OPTIONS: { id: TemplateMode; title: string }[] = [
  { id: 'fillEmpty', title: 'Fill Empty' },
  { id: 'overwrite', title: 'Overwrite' },
];

interface ApplyTemplatesScreenProps {
  month?: string;
  /** Without it, the templates of all visible categories apply. */
  categoryId?: string;
}

export function ApplyTemplatesScreen({
  month: requestedMonth,
  categoryId,
}: ApplyTemplatesScreenProps): ReactElement | null {
  const styles = useStyles();
  const router = useRouter();
  const runCommand = useUndoableCommand();
  const submitForm = useFormSubmission(false);
  const month = useRequestedMonth(requestedMonth);
  const [mode, setMode] = useState<TemplateMode>('fillEmpty');
  const run: TemplateRun = categoryId === undefined ? { month, mode } : { month, categoryId };
  const { data: plan, error, isPlaceholderData: isPlanOutdated } = useBudgetScan(previewTemplates, run, useToday());
  if (plan === undefined) {
    return error && <EmptyState title="Can’t show the preview" message={describeError(error)} />;
  }
  const { assignments, errors, skippedCategoryCount } = plan;
  const ignoredCount = plan.ignoredTemplates.length + plan.ignoredNoteTemplates.length;

  function editTemplate(editedCategoryId: string): void {
    router.navigate({ pathname: '/edit-template', params: { categoryId: editedCategoryId } });
  }

  function applyPlan(): void {
    const subject = categoryId === undefined ? formatMonth(month) : assignments[0]?.categoryName;
    submitForm(() => runCommand(`Applied templates to ${subject}`, (change) => applyTemplates(change, run, plan)));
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
                label="Categories to budget"
                options={MODE_OPTIONS}
                selectedId={mode}
                onSelect={setMode}
              />
            )}
            {assignments.length > 0 && <PlanSummary plan={plan} month={month} />}
            <PlanIssues plan={plan} onSelectCategory={editTemplate} />
            {assignments.length > 0 && <ListHeading title={`Budgeted for ${formatMonth(month)}`} />}
          </View>
        }
        ListEmptyComponent={
          errors.length === 0 && skippedCategoryCount > 0 ? (
            <EmptyState
              title="Nothing to fill"
              message={`Every category with a template already has an amount in ${formatMonth(month)}.`}
              action={{ label: 'Preview Overwrite', onPress: () => setMode('overwrite') }}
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
          label={assignments.length > 1 ? `Apply to ${assignments.length} Categories` : 'Apply'}
          isDisabled={assignments.length === 0 || isPlanOutdated}
          onPress={applyPlan}
        />
      </BottomPanel>
    </>
  );
}

const useStyles = createStyles(() => ({
  header: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
}));
