import type { ReactElement } from 'react';
import { MAX_TEMPLATE_COUNT } from '../../core/planning/templates/find-template-error';
import type { Template } from '../../core/planning/templates/template';
import { useBudgetMonth } from '../../hooks/domain/use-budget-month';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { createStyles } from '../../ui/theme/create-styles';
import { Section } from '../../ui/lists/section';
import { Text } from '../../ui/elements/text';
import { SPACING } from '../../ui/theme/theme';
import { describeTemplate } from './describe-template';

const SECTION_TEXTS = {
  note: { title: 'Other Templates', footer: 'Saving keeps these as they are. Change them in the category’s note.' },
  goalDef: {
    title: 'Other Templates',
    footer: 'Saving keeps these as they are. Change them in Actual’s web or desktop app.',
  },
  ignoredNote: {
    title: 'Ignored Note Templates',
    footer:
      'This category’s templates are saved outside its note, so this app and Actual ignore these lines. To use them again, remove its other templates and its goal, and save.',
  },
};

interface OtherTemplatesProps {
  templates: Template[];
  source: keyof typeof SECTION_TEXTS;
}

/** The templates that the editor cannot change. */
export function OtherTemplates({ templates, source }: OtherTemplatesProps): ReactElement {
  const styles = useStyles();
  const { dateFormat } = useDisplayPreferences();
  const formatter = useMoneyFormatter();
  const categories = useBudgetMonth().groups.flatMap((group) => group.categories);
  return (
    <Section {...SECTION_TEXTS[source]}>
      {templates.slice(0, MAX_TEMPLATE_COUNT).map((template, index) => (
        <Text key={index} color={template.type === 'error' ? 'warning' : 'text'} style={styles.row}>
          {describeTemplate(template, formatter, dateFormat, categories)}
        </Text>
      ))}
    </Section>
  );
}

const useStyles = createStyles(() => ({ row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md } }));
