import type { ReactElement } from 'react';
import { describeTemplate, describeTemplateError } from '../../components/categories/describe-template';
import type { TemplateIssues } from '../../core/planning/templates/plan-templates';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { useTranslator } from '../../ui/use-translator';
import { IssueSection } from './issue-section';

interface PlanIssuesProps {
  issues: TemplateIssues;
  /** Whether `issues.errors` cancel the run. Otherwise they are listed with the skipped templates. */
  areErrorsFatal: boolean;
  onSelectCategory: (categoryId: string) => void;
}

export function PlanIssues({ issues, areErrorsFatal, onSelectCategory }: PlanIssuesProps): ReactElement {
  const t = useTranslator();
  const { dateFormat } = useDisplayPreferences();
  const formatter = useMoneyFormatter();
  const errors = issues.errors.map((issue) => ({ ...issue, text: describeTemplateError(t, issue.error) }));
  const ignoredTemplates = issues.ignoredTemplates.map(({ template, ...issue }) => {
    const description = describeTemplate(t, template, formatter, dateFormat);
    const text = template.type === 'error' ? description : t('The date has passed: {{description}}', { description });
    return { ...issue, text };
  });
  return (
    <>
      {areErrorsFatal && (
        <IssueSection
          title={t('Fix Before Applying')}
          tone="negative"
          issues={errors}
          onSelectCategory={onSelectCategory}
        />
      )}
      <IssueSection
        title={t('Skipped Templates')}
        tone="warning"
        issues={areErrorsFatal ? ignoredTemplates : [...errors, ...ignoredTemplates]}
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
