import type { ReactElement } from 'react';
import { MAX_TEMPLATE_COUNT } from '../../core/templates/find-template-error';
import type { StoredTemplates } from '../../core/templates/stored-templates';
import type { Template } from '../../core/templates/template';
import { useBudgetMonth } from '../../hooks/use-budget-month';
import { useDisplayPreferences } from '../../hooks/use-display-preferences';
import { useMoneyFormatter } from '../../hooks/use-money-formatter';
import { createStyles } from '../../ui/create-styles';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { describeTemplate } from './describe-template';

const FOOTERS = {
  note: 'Saving keeps these as they are. Change them in the category’s note.',
  goalDef: 'Saving keeps these as they are. Change them in Actual’s web or desktop app.',
};

interface OtherTemplatesProps {
  templates: Template[];
  source: StoredTemplates['source'];
}

/** The templates that the editor cannot change. */
export function OtherTemplates({ templates, source }: OtherTemplatesProps): ReactElement {
  const styles = useStyles();
  const { dateFormat } = useDisplayPreferences();
  const formatter = useMoneyFormatter();
  const categories = useBudgetMonth().groups.flatMap((group) => group.categories);
  return (
    <Section title="Other Templates" footer={FOOTERS[source]}>
      {templates.slice(0, MAX_TEMPLATE_COUNT).map((template, index) => (
        <Text key={index} color={template.type === 'error' ? 'warning' : 'text'} style={styles.row}>
          {describeTemplate(template, formatter, dateFormat, categories)}
        </Text>
      ))}
    </Section>
  );
}

const useStyles = createStyles(() => ({ row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md } }));
