import type { ReactElement } from 'react';
import { formatMonth } from '../../core/foundation/dates/format-date';
import type { Month } from '../../core/foundation/dates/month';
import { describeError } from '../../core/foundation/errors/describe-error';
import { sumAmounts } from '../../core/foundation/money/amount';
import { calculateNeeds } from '../../core/planning/needs/calculate-needs';
import { fundNeeds, planNeedFunding } from '../../core/planning/needs/fund-needs';
import { useBudgetScan } from '../../hooks/data/use-budget-scan';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { useBudgetMonth } from '../../hooks/domain/use-budget-month';
import { useToday } from '../../hooks/runtime/use-today';
import { EmptyState } from '../../ui/feedback/empty-state';
import { useTranslator } from '../../ui/use-translator';
import { AssignmentPreview, PreviewNotice } from './assignment-preview';
import { NoTemplatesState } from './no-templates-state';
import { countIssues, PlanIssues } from './plan-issues';
import { useTemplateEditor } from './use-template-editor';

/** Adds what the underfunded categories of `month` lack, while To Budget lasts. */
export function NeedsPreview({ month }: { month: Month }): ReactElement | null {
  const t = useTranslator();
  const editTemplate = useTemplateEditor();
  const { formatAmount, isHidden } = useMoneyFormatter();
  const budgetMonth = useBudgetMonth(month);
  const { data, error, isPlaceholderData: areNeedsOutdated } = useBudgetScan(calculateNeeds, month, useToday());
  if (data === undefined) {
    return error && <EmptyState title={t('Can’t show the preview')} message={describeError(t, error)} />;
  }
  const { needs, ...issues } = data;
  if (needs.length + countIssues(issues) === 0) {
    return <NoTemplatesState onAddTemplate={editTemplate} />;
  }

  const fundings = planNeedFunding(budgetMonth, needs);
  const fundedCount = fundings.filter(({ addition }) => addition > 0).length;
  const totalShortfall = sumAmounts(fundings, ({ remainingShortfall }) => remainingShortfall);
  const isShort = totalShortfall > 0 && !isHidden;
  return (
    <AssignmentPreview
      month={month}
      assignments={fundings.map(({ categoryId, amount, remainingShortfall }) => ({
        categoryId,
        amount,
        subtitle:
          remainingShortfall > 0 && !isHidden
            ? t('{{amount}} short', { amount: formatAmount(remainingShortfall) })
            : undefined,
      }))}
      header={
        <>
          {fundings.length > 0 && (
            <PreviewNotice
              color={isShort ? 'warning' : 'textSecondary'}
              text={
                isShort
                  ? t('The money runs out {{amount}} short. Categories are funded in priority order.', {
                      amount: formatAmount(totalShortfall, { showSymbol: true }),
                    })
                  : t('Adds only what each category still needs. No amount goes down.')
              }
            />
          )}
          <PlanIssues issues={issues} areErrorsFatal={false} onSelectCategory={editTemplate} />
        </>
      }
      emptyState={
        <EmptyState title={t('Nothing is underfunded in {{month}}', { month: formatMonth(t, month, 'month') })} />
      }
      action={{
        label:
          fundedCount === 0
            ? t('Fund')
            : t('Fund {{count}} Categories', { count: fundedCount, defaultValue_one: 'Fund {{count}} Category' }),
        isDisabled: fundedCount === 0 || areNeedsOutdated,
        description: { type: 'fundNeeds', month },
        command: (change) => fundNeeds(change, month, needs),
      }}
      onSelectCategory={editTemplate}
    />
  );
}
