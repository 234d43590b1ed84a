import type { ReactElement } from 'react';
import { getMonth, type Month } from '../../core/foundation/dates/month';
import type { Translator } from '../../core/foundation/i18n/translator';
import { applyCleanup } from '../../core/planning/cleanup/apply-cleanup';
import { planCleanup, type CleanupWarning } from '../../core/planning/cleanup/plan-cleanup';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useMoneyFormatter, type MoneyFormatter } from '../../hooks/data/use-money-formatter';
import { useToday } from '../../hooks/runtime/use-today';
import { EmptyState } from '../../ui/feedback/empty-state';
import { useTranslator } from '../../ui/use-translator';
import { AssignmentPreview, PreviewNotice } from './assignment-preview';
import { IssueSection } from './issue-section';

// eslint-disable-next-line no-restricted-syntax -- The note syntax is not translated.
const EXAMPLE_LINES = { source: '#cleanup source', sink: '#cleanup sink' };

/** Runs the `#cleanup` rules of the categories on `month`. */
export function CleanupPreview({ month }: { month: Month }): ReactElement {
  const t = useTranslator();
  const formatter = useMoneyFormatter();
  const { hasRules, assignments, warnings } = useBudgetQuery(planCleanup, month, getMonth(useToday()));
  // `overspentSource` reveals the sign of a balance.
  const shownWarnings = formatter.isHidden ? warnings.filter(({ reason }) => reason !== 'overspentSource') : warnings;
  return (
    <AssignmentPreview
      month={month}
      assignments={assignments}
      header={
        <>
          {assignments.length > 0 && (
            <PreviewNotice
              text={t(
                'Collects what’s left in your cleanup sources and covers overspending. Your sinks then share all of To Budget.',
              )}
            />
          )}
          <IssueSection
            title={t('Skipped Templates')}
            tone="warning"
            issues={shownWarnings.map((warning) => ({ ...warning, text: describeWarning(t, warning, formatter) }))}
          />
        </>
      }
      emptyState={
        hasRules ? (
          <EmptyState title={t('Nothing to clean up')} />
        ) : (
          <EmptyState
            title={t('No cleanup yet')}
            message={t(
              'To move leftover money at the end of a month, write “{{source}}” in the note of a category that gives it, and “{{sink}}” in one that receives it.',
              EXAMPLE_LINES,
            )}
          />
        )
      }
      action={{
        label: t('Clean Up'),
        description: { type: 'cleanUpMonth', month },
        command: (change) => applyCleanup(change, month),
      }}
    />
  );
}

function describeWarning(t: Translator, warning: CleanupWarning, { maskText }: MoneyFormatter): string {
  switch (warning.reason) {
    case 'unreadableRule':
      return t('Can’t read “{{line}}”', { line: maskText(warning.text) });
    case 'groupWithoutRecipient':
      return t('No category receives the money of the group “{{name}}”.', { name: warning.group });
    case 'overspentSource':
      return t('It has no money to give.');
  }
}
