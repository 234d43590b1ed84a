import type { ReactElement } from 'react';
import type { TemplatePlan } from '../../core/planning/templates/plan-templates';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { ICONS } from '../../ui/elements/icons';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';
import { describeTemplate, describeTemplateError } from './describe-template';

/** The sections are not virtualized. */
const MAX_LISTED_ISSUE_COUNT = 20;

interface PlanIssuesProps {
  plan: TemplatePlan;
  onSelectCategory: (categoryId: string) => void;
}

interface IssueSectionProps extends Pick<PlanIssuesProps, 'onSelectCategory'> {
  title: string;
  tone: 'negative' | 'warning';
  issues: { categoryId: string; categoryName: string; text: string }[];
}

export function PlanIssues({ plan, onSelectCategory }: PlanIssuesProps): ReactElement {
  const t = useTranslator();
  const { dateFormat } = useDisplayPreferences();
  const formatter = useMoneyFormatter();
  // With Hide Balances on, even the existence of a shortfall stays hidden.
  const shortfalls = formatter.isHidden ? [] : plan.assignments.filter(({ shortfall }) => shortfall > 0);
  return (
    <>
      <IssueSection
        title={t('Fix Before Applying')}
        tone="negative"
        issues={plan.errors.map((issue) => ({ ...issue, text: describeTemplateError(t, issue.error) }))}
        onSelectCategory={onSelectCategory}
      />
      <IssueSection
        title={t('Not Enough Money')}
        tone="warning"
        issues={shortfalls.map(({ shortfall, ...issue }) => ({
          ...issue,
          text: t('{{amount}} short', { amount: formatter.formatAmount(shortfall, { showSymbol: true }) }),
        }))}
        onSelectCategory={onSelectCategory}
      />
      <IssueSection
        title={t('Skipped Templates')}
        tone="warning"
        issues={plan.ignoredTemplates.map(({ template, ...issue }) => {
          const description = describeTemplate(t, template, formatter, dateFormat);
          return {
            ...issue,
            text: template.type === 'error' ? description : t('The date has passed: {{description}}', { description }),
          };
        })}
        onSelectCategory={onSelectCategory}
      />
      <IssueSection
        title={t('Ignored Note Templates')}
        tone="warning"
        issues={plan.ignoredNoteTemplates.map(({ template, ...issue }) => ({
          ...issue,
          text: describeTemplate(t, template, formatter, dateFormat),
        }))}
        onSelectCategory={onSelectCategory}
      />
    </>
  );
}

function IssueSection({ title, tone, issues, onSelectCategory }: IssueSectionProps): ReactElement | null {
  const t = useTranslator();
  const unlistedCount = issues.length - MAX_LISTED_ISSUE_COUNT;
  if (issues.length === 0) {
    return null;
  }
  return (
    <Section
      title={title}
      footer={
        unlistedCount > 0
          ? t('And {{count}} more', { count: unlistedCount, defaultValue_one: 'And {{count}} more' })
          : undefined
      }
    >
      {issues.slice(0, MAX_LISTED_ISSUE_COUNT).map(({ categoryId, categoryName, text }, index) => (
        <ListRow
          key={index}
          title={categoryName}
          titleColor={tone}
          subtitle={text}
          icon={tone === 'negative' ? ICONS.error : ICONS.warning}
          aria-label={`${categoryName}, ${text}`}
          onPress={() => onSelectCategory(categoryId)}
        />
      ))}
    </Section>
  );
}
