import type { ReactElement } from 'react';
import { describeTemplate, describeTemplateError } from '../../components/categories/describe-template';
import type { TemplateIssues } from '../../core/planning/templates/plan-templates';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { useTranslator } from '../../ui/use-translator';
import { IssueSection } from './issue-section';

interface PlanIssuesProps {
  issues: TemplateIssues;
  /** The heading of `issues.errors`. */
  errorTitle: string;
  onSelectCategory: (categoryId: string) => void;
}

export function PlanIssues({ issues, errorTitle, onSelectCategory }: PlanIssuesProps): ReactElement {
  const t = useTranslator();
  const { dateFormat } = useDisplayPreferences();
  const formatter = useMoneyFormatter();
  return (
    <>
      <IssueSection
        title={errorTitle}
        tone="negative"
        issues={issues.errors.map((issue) => ({ ...issue, text: describeTemplateError(t, issue.error) }))}
        onSelectCategory={onSelectCategory}
      />
      <IssueSection
        title={t('Skipped Templates')}
        tone="warning"
        issues={issues.ignoredTemplates.map(({ template, ...issue }) => {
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
        issues={issues.ignoredNoteTemplates.map(({ template, ...issue }) => ({
          ...issue,
          text: describeTemplate(t, template, formatter, dateFormat),
        }))}
        onSelectCategory={onSelectCategory}
      />
    </>
  );
}

export function countIssues({ errors, ignoredTemplates, ignoredNoteTemplates }: TemplateIssues): number {
  return errors.length + ignoredTemplates.length + ignoredNoteTemplates.length;
}
