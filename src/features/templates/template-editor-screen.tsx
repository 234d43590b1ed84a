import { useState, type ReactElement } from 'react';
import { isBudgetable } from '../../core/budget/budget-type';
import { findCategory } from '../../core/budget/list-category-groups';
import { formatMonth } from '../../core/dates/format-date';
import type { Month } from '../../core/dates/month';
import { SERVER_PROFILE } from '../../core/runtime/server-profile';
import type { TemplateAssignment } from '../../core/templates/allocate-funds';
import { previewTemplateForm } from '../../core/templates/preview-template-form';
import { saveTemplateForm } from '../../core/templates/save-template-form';
import { getStoredTemplates, listIgnoredNoteTemplates } from '../../core/templates/stored-templates';
import { partitionTemplates, type TemplateForm } from '../../core/templates/template-form';
import { useBudgetMonth } from '../../hooks/use-budget-month';
import { useBudgetQuery } from '../../hooks/use-budget-query';
import { useFormSubmission } from '../../hooks/use-form-submission';
import { useMoneyFormatter, type MoneyFormatter } from '../../hooks/use-money-formatter';
import { useSetting } from '../../hooks/use-setting';
import { useToday } from '../../hooks/use-today';
import { useUndoableCommand } from '../../hooks/use-undoable-command';
import { EmptyState } from '../../ui/empty-state';
import { SavePanel } from '../../ui/save-panel';
import { ScrollScreen } from '../../ui/scroll-screen';
import { describeTemplateError } from './describe-template-error';
import { OtherTemplates } from './other-templates';
import { TemplateFields } from './template-fields';

export function TemplateEditorScreen({ categoryId }: { categoryId: string }): ReactElement {
  const formatter = useMoneyFormatter();
  const runCommand = useUndoableCommand();
  const [serverProfile] = useSetting(SERVER_PROFILE);
  const budgetMonth = useBudgetMonth();
  const category = findCategory(budgetMonth.groups, categoryId);
  const stored = useBudgetQuery(getStoredTemplates, categoryId);
  const { form: savedForm, otherTemplates } = partitionTemplates(
    stored.entries.map((entry) => entry.template),
    budgetMonth.month,
  );
  const [editedForm, setEditedForm] = useState<TemplateForm | null>(null);
  const form = editedForm ?? savedForm;
  const submitForm = useFormSubmission(editedForm !== null);
  const today = useToday();
  const savedPreview = useBudgetQuery(previewTemplateForm, categoryId, savedForm, today);
  const preview = useBudgetQuery(previewTemplateForm, categoryId, form, today);

  if (category === null) {
    return <EmptyState title="Category not found" message="It may have been deleted on another device." />;
  }
  if (!isBudgetable(budgetMonth.budgetType, category)) {
    return <EmptyState title="No template for income" message="Only a tracking budget plans its income." />;
  }

  const saveForm = (): void => {
    submitForm(() =>
      runCommand(`Edited the template of ${category.name}`, (change) =>
        saveTemplateForm(change, categoryId, form, serverProfile?.serverVersion),
      ),
    );
  };

  const needsAmount = form.kind !== 'none' && form.amount === 0;
  const [error] = preview.errors;
  // An error that the saved templates already have may be outside the form, so it does not prevent a save.
  const hasNewError = error !== undefined && savedPreview.errors.length === 0;
  const ignoredTemplates = listIgnoredNoteTemplates(stored);
  // Saving no template makes the note apply again.
  const hasChanges = editedForm !== null || (stored.entries.length === 0 && ignoredTemplates.length > 0);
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
        hint={needsAmount ? 'Enter an amount' : assignment && describeRequest(assignment, budgetMonth.month, formatter)}
        errorMessage={error && describeTemplateError(error.error)}
        isDisabled={!hasChanges || needsAmount || hasNewError}
        onSave={saveForm}
      />
    </>
  );
}

function describeRequest({ amount, shortfall }: TemplateAssignment, month: Month, formatter: MoneyFormatter): string {
  const requestedAmount = amount + shortfall;
  const verb = requestedAmount < 0 && !formatter.isHidden ? 'Takes back' : 'Asks for';
  return `${verb} ${formatter.formatAmount(Math.abs(requestedAmount), { showSymbol: true })} in ${formatMonth(month, 'MMMM')}`;
}
