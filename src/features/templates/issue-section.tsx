import type { ReactElement } from 'react';
import { ICONS } from '../../ui/elements/icons';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';

/** The section is not virtualized. */
const MAX_LISTED_ISSUE_COUNT = 20;

interface IssueSectionProps {
  title: string;
  tone: 'negative' | 'warning';
  issues: { categoryId: string; categoryName: string; text: string }[];
  onSelectCategory?: (categoryId: string) => void;
}

export function IssueSection({ title, tone, issues, onSelectCategory }: IssueSectionProps): ReactElement | null {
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
          onPress={onSelectCategory && (() => onSelectCategory(categoryId))}
        />
      ))}
    </Section>
  );
}
