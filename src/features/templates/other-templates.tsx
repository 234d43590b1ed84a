import type { ReactElement } from 'react';
import { MAX_TEMPLATE_COUNT } from '../../core/planning/templates/find-template-error';
import type { Template } from '../../core/planning/templates/template';
import type { LazyText } from '../../core/foundation/i18n/translator';
import { useBudgetMonth } from '../../hooks/domain/use-budget-month';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { createStyles } from '../../ui/theme/create-styles';
import { Section } from '../../ui/lists/section';
import { Text } from '../../ui/elements/text';
import { SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';
import { describeTemplate } from './describe-template';

const SECTION_TEXTS = {
  note: {
    title: (t) => t('Other Templates'),
    footer: (t) => t('Saving keeps these as they are. Change them in the category’s note.'),
  },
  goalDef: {
    title: (t) => t('Other Templates'),
    footer: (t) => t('Saving keeps these as they are. Change them in Actual’s web or desktop app.'),
  },
  ignoredNote: {
    title: (t) => t('Ignored Note Templates'),
    footer: (t) =>
      t(
        'This category’s templates are saved outside its note, so this app and Actual ignore these lines. To use them again, remove its other templates and its goal, and save.',
      ),
  },
} satisfies Record<string, { title: LazyText; footer: LazyText }>;

interface OtherTemplatesProps {
  templates: Template[];
  source: keyof typeof SECTION_TEXTS;
}

/** The templates that the editor cannot change. */
export function OtherTemplates({ templates, source }: OtherTemplatesProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const { dateFormat } = useDisplayPreferences();
  const formatter = useMoneyFormatter();
  const categories = useBudgetMonth().groups.flatMap((group) => group.categories);
  return (
    <Section title={SECTION_TEXTS[source].title(t)} footer={SECTION_TEXTS[source].footer(t)}>
      {templates.slice(0, MAX_TEMPLATE_COUNT).map((template, index) => (
        <Text key={index} color={template.type === 'error' ? 'warning' : 'text'} style={styles.row}>
          {describeTemplate(t, template, formatter, dateFormat, categories)}
        </Text>
      ))}
    </Section>
  );
}

const useStyles = createStyles(() => ({ row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md } }));
