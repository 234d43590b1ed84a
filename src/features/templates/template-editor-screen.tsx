import { useState, type ReactElement } from 'react';
import { describeTemplate, describeTemplateError } from '../../components/categories/describe-template';
import { isBudgetable } from '../../core/domain/budget/budget-type';
import { findCategory } from '../../core/domain/categories/list-category-groups';
import { formatMonth } from '../../core/foundation/dates/format-date';
import type { Month } from '../../core/foundation/dates/month';
import type { LazyText, Translator } from '../../core/foundation/i18n/translator';
import type { TemplateAssignment } from '../../core/planning/templates/allocate-funds';
import { previewTemplateForm, saveTemplateForm } from '../../core/planning/templates/save-template-form';
import { getStoredTemplates, listIgnoredNoteTemplates } from '../../core/planning/templates/stored-templates';
import type { Template } from '../../core/planning/templates/template';
import { partitionTemplates, type TemplateForm } from '../../core/planning/templates/template-form';
import { MAX_TEMPLATE_COUNT } from '../../core/planning/templates/validate-templates';
import { useBudgetCommands } from '../../hooks/data/use-budget-commands';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useMoneyFormatter, type MoneyFormatter } from '../../hooks/data/use-money-formatter';
import { useBudgetMonth } from '../../hooks/domain/use-budget-month';
import { useForm } from '../../hooks/input/use-form';
import { useToday } from '../../hooks/runtime/use-today';
import { Text } from '../../ui/elements/text';
import { EmptyState } from '../../ui/feedback/empty-state';
import { SavePanel } from '../../ui/layout/save-panel';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Section } from '../../ui/lists/section';
import { createStyles } from '../../ui/theme/create-styles';
import { SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';
import { TemplateFields } from './template-fields';
import { useServerVersion } from '../../hooks/runtime/use-server-version';

const OTHER_TEMPLATE_TEXTS = {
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

export function TemplateEditorScreen({ categoryId }: { categoryId: string }): ReactElement {
  const t = useTranslator();
  const formatter = useMoneyFormatter();
  const { runUndoableCommand } = useBudgetCommands();
  const serverVersion = useServerVersion();
  const budgetMonth = useBudgetMonth();
  const category = findCategory(budgetMonth.groups, categoryId);
  const stored = useBudgetQuery(getStoredTemplates, categoryId);
  const { form: savedForm, otherTemplates } = partitionTemplates(
    stored.items.map((item) => item.template),
    budgetMonth.month,
  );
  const [editedForm, setEditedForm] = useState<TemplateForm | null>(null);
  const form = editedForm ?? savedForm;
  const { submitForm } = useForm(editedForm !== null);
  const today = useToday();
  const savedPreview = useBudgetQuery(previewTemplateForm, categoryId, savedForm, today);
  const preview = useBudgetQuery(previewTemplateForm, categoryId, form, today);

  if (category === null) {
    return <EmptyState title={t('Category not found')} message={t('It may have been deleted on another device.')} />;
  }
  if (!isBudgetable(budgetMonth.budgetType, category)) {
    return <EmptyState title={t('No template for income')} message={t('Only a tracking budget plans its income.')} />;
  }

  const saveForm = (): void => {
    submitForm(() =>
      runUndoableCommand({ type: 'saveTemplate', name: category.name }, (change) =>
        saveTemplateForm(change, categoryId, form, serverVersion),
      ),
    );
  };

  const needsAmount = form.kind !== 'none' && form.amount === 0;
  const [error] = preview.errors;
  // An error that the saved templates already have may be outside the form, so it does not prevent a save.
  const hasNewError = error !== undefined && savedPreview.errors.length === 0;
  const ignoredTemplates = listIgnoredNoteTemplates(stored);
  // Saving no template makes the note apply again.
  const hasEdits = editedForm !== null || (stored.items.length === 0 && ignoredTemplates.length > 0);
  const [assignment] = preview.assignments;
  return (
    <>
      <ScrollScreen>
        <TemplateFields
          form={form}
          currentMonth={budgetMonth.month}
          onChange={(fields) => setEditedForm({ ...form, ...fields })}
        />
        {otherTemplates.length > 0 && <OtherTemplates templates={otherTemplates} source={stored.source} />}
        {ignoredTemplates.length > 0 && <OtherTemplates templates={ignoredTemplates} source="ignoredNote" />}
      </ScrollScreen>
      <SavePanel
        hint={
          needsAmount
            ? t('Enter an amount')
            : assignment && describeRequest(t, assignment, budgetMonth.month, formatter)
        }
        errorMessage={error && describeTemplateError(t, error.error)}
        isDisabled={!hasEdits || needsAmount || hasNewError}
        onSave={saveForm}
      />
    </>
  );
}

function describeRequest(
  t: Translator,
  { amount, shortfall }: TemplateAssignment,
  month: Month,
  formatter: MoneyFormatter,
): string {
  const requestedAmount = amount + shortfall;
  const values = {
    amount: formatter.formatAmount(Math.abs(requestedAmount), { showSymbol: true }),
    month: formatMonth(t, month, 'month'),
  };
  return requestedAmount < 0 && !formatter.isHidden
    ? t('Takes back {{amount}} in {{month}}', values)
    : t('Needs {{amount}} in {{month}}', values);
}

interface OtherTemplatesProps {
  templates: Template[];
  source: keyof typeof OTHER_TEMPLATE_TEXTS;
}

/** Renders the templates that the editor cannot change. */
function OtherTemplates({ templates, source }: OtherTemplatesProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const { dateFormat } = useDisplayPreferences();
  const formatter = useMoneyFormatter();
  const categories = useBudgetMonth().groups.flatMap((group) => group.categories);
  return (
    <Section title={OTHER_TEMPLATE_TEXTS[source].title(t)} footer={OTHER_TEMPLATE_TEXTS[source].footer(t)}>
      {templates.slice(0, MAX_TEMPLATE_COUNT).map((template, index) => (
        <Text key={index} color={template.type === 'error' ? 'warning' : 'text'} style={styles.row}>
          {describeTemplate(t, template, formatter, dateFormat, categories)}
        </Text>
      ))}
    </Section>
  );
}

const useStyles = createStyles(() => ({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
}));
