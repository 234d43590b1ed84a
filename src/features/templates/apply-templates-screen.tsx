import { useState, type ReactElement } from 'react';
import { formatMonth } from '../../core/foundation/dates/format-date';
import { describeError } from '../../core/foundation/errors/describe-error';
import type { Translator } from '../../core/foundation/i18n/translator';
import type { TemplateAssignment } from '../../core/planning/templates/allocate-funds';
import { applyTemplates } from '../../core/planning/templates/apply-templates';
import { previewTemplates, type TemplateMode, type TemplateRun } from '../../core/planning/templates/plan-templates';
import { useBudgetScan } from '../../hooks/data/use-budget-scan';
import { useMoneyFormatter, type MoneyFormatter } from '../../hooks/data/use-money-formatter';
import { useRequestedMonth } from '../../hooks/domain/use-budget-month';
import { useToday } from '../../hooks/runtime/use-today';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { EmptyState } from '../../ui/feedback/empty-state';
import { useTranslator } from '../../ui/use-translator';
import { AssignmentPreview, PreviewNotice } from './assignment-preview';
import { IssueSection } from './issue-section';
import { NoTemplatesState } from './no-templates-state';
import { countIssues, PlanIssues } from './plan-issues';
import { useTemplateEditor } from './use-template-editor';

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
  const formatter = useMoneyFormatter();
  const editTemplate = useTemplateEditor();
  const month = useRequestedMonth(requestedMonth);
  const [mode, setMode] = useState<TemplateMode>('fillEmpty');
  const run: TemplateRun = categoryId === undefined ? { month, mode } : { month, categoryId };
  const { data: plan, error, isPlaceholderData: isPlanOutdated } = useBudgetScan(previewTemplates, run, useToday());
  if (plan === undefined) {
    return error && <EmptyState title={t('Can’t show the preview')} message={describeError(t, error)} />;
  }
  const { assignments, errors, skippedCategoryCount } = plan;
  if (assignments.length + countIssues(plan) + skippedCategoryCount === 0) {
    return <NoTemplatesState categoryId={categoryId} onAddTemplate={editTemplate} />;
  }

  // With Hide Balances on, even the existence of a shortfall stays hidden.
  const shortfalls = formatter.isHidden ? [] : assignments.filter(({ shortfall }) => shortfall > 0);
  return (
    <AssignmentPreview
      month={month}
      assignments={assignments.map((assignment) => ({
        ...assignment,
        subtitle: formatSubtitle(t, assignment, formatter),
      }))}
      header={
        <>
          {categoryId === undefined && (
            <SegmentedControl
              label={t('Categories to budget')}
              options={listModeOptions(t)}
              selectedId={mode}
              onSelect={setMode}
            />
          )}
          {assignments.length > 0 && skippedCategoryCount > 0 && (
            <PreviewNotice
              text={t('{{count}} categories already budgeted', {
                count: skippedCategoryCount,
                defaultValue_one: '{{count}} category already budgeted',
              })}
            />
          )}
          <PlanIssues issues={plan} areErrorsFatal onSelectCategory={editTemplate} />
          <IssueSection
            title={t('Not Enough Money')}
            tone="warning"
            issues={shortfalls.map(({ shortfall, ...issue }) => ({
              ...issue,
              text: t('{{amount}} short', { amount: formatter.formatAmount(shortfall, { showSymbol: true }) }),
            }))}
            onSelectCategory={editTemplate}
          />
        </>
      }
      emptyState={
        errors.length === 0 && skippedCategoryCount > 0 ? (
          <EmptyState
            title={t('No empty categories')}
            message={t(
              'Every category with a template already has an amount in {{month}}. To add only what’s missing, choose Needs.',
              { month: formatMonth(t, month) },
            )}
            action={{ label: t('Preview Overwrite'), onPress: () => setMode('overwrite') }}
          />
        ) : null
      }
      action={{
        label:
          assignments.length > 1
            ? t('Apply to {{count}} Categories', {
                count: assignments.length,
                defaultValue_one: 'Apply to {{count}} Category',
              })
            : t('Apply'),
        isDisabled: isPlanOutdated,
        description:
          categoryId === undefined
            ? { type: 'applyMonthTemplates', month }
            : { type: 'applyCategoryTemplates', name: assignments[0]?.categoryName ?? '' },
        command: (change) => applyTemplates(change, run, plan),
      }}
      onSelectCategory={editTemplate}
    />
  );
}

function listModeOptions(t: Translator): { id: TemplateMode; title: string }[] {
  return [
    { id: 'fillEmpty', title: t('Fill Empty') },
    { id: 'overwrite', title: t('Overwrite') },
  ];
}

function formatSubtitle(
  t: Translator,
  { shortfall, goal }: TemplateAssignment,
  { formatAmount, isHidden }: MoneyFormatter,
): string | undefined {
  const details = [
    shortfall > 0 && !isHidden && t('{{amount}} short', { amount: formatAmount(shortfall) }),
    goal.isLongTerm && t('Goal {{amount}}', { amount: formatAmount(goal.amount ?? 0) }),
  ];
  return details.filter(Boolean).join(' · ') || undefined;
}
