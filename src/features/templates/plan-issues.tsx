import type { ReactElement } from 'react';
import type { TemplatePlan } from '../../core/planning/templates/plan-templates';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { ICONS } from '../../ui/elements/icons';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { describeTemplate } from './describe-template';
import { describeTemplateError } from './describe-template-error';

/** The sections are not virtualized. */
const MAX_LISTED_ISSUE_COUNT = 20;

interface PlanIssuesProps {
  plan: TemplatePlan;
  onSelectCategory: (categoryId: string) => void;
}

interface IssueSectionProps extends Pick<PlanIssuesProps, 'onSelectCategory'> {
  title: string;
  tone: 'negative' | 'warning';
  issues: { categoryId: string; categoryName: string; message: string }[];
}

export function PlanIssues({ plan, onSelectCategory }: PlanIssuesProps): ReactElement {
  const { dateFormat } = useDisplayPreferences();
  const formatter = useMoneyFormatter();
  // With Hide Balances on, even the existence of a shortfall stays hidden.
  const shortfalls = formatter.isHidden ? [] : plan.assignments.filter(({ shortfall }) => shortfall > 0);
  return (
    <>
      <IssueSection
        title="Fix Before Applying"
        tone="negative"
        issues={plan.errors.map((issue) => ({ ...issue, message: describeTemplateError(issue.error) }))}
        onSelectCategory={onSelectCategory}
      />
      <IssueSection
        title="Not Enough Money"
        tone="warning"
        issues={shortfalls.map(({ shortfall, ...issue }) => ({
          ...issue,
          message: `${formatter.formatAmount(shortfall, { showSymbol: true })} short`,
        }))}
        onSelectCategory={onSelectCategory}
      />
      <IssueSection
        title="Skipped Templates"
        tone="warning"
        issues={plan.ignoredTemplates.map(({ template, ...issue }) => ({
          ...issue,
          message:
            (template.type === 'error' ? '' : 'The date has passed: ') +
            describeTemplate(template, formatter, dateFormat),
        }))}
        onSelectCategory={onSelectCategory}
      />
      <IssueSection
        title="Ignored Note Templates"
        tone="warning"
        issues={plan.ignoredNoteTemplates.map(({ template, ...issue }) => ({
          ...issue,
          message: describeTemplate(template, formatter, dateFormat),
        }))}
        onSelectCategory={onSelectCategory}
      />
    </>
  );
}

function IssueSection({ title, tone, issues, onSelectCategory }: IssueSectionProps): ReactElement | null {
  const unlistedCount = issues.length - MAX_LISTED_ISSUE_COUNT;
  if (issues.length === 0) {
    return null;
  }
  return (
    <Section title={title} footer={unlistedCount > 0 ? `And ${unlistedCount} more` : undefined}>
      {issues.slice(0, MAX_LISTED_ISSUE_COUNT).map(({ categoryId, categoryName, message }, index) => (
        <ListRow
          key={index}
          title={categoryName}
          titleColor={tone}
          subtitle={message}
          icon={tone === 'negative' ? ICONS.error : ICONS.warning}
          aria-label={`${categoryName}, ${message}`}
          onPress={() => onSelectCategory(categoryId)}
        />
      ))}
    </Section>
  );
}
