import { useState, type ReactElement } from 'react';
import { isBudgetable } from '../../core/domain/budget/budget-type';
import { findCategory } from '../../core/domain/categories/list-category-groups';
import { formatMonth } from '../../core/foundation/dates/format-date';
import type { Month } from '../../core/foundation/dates/month';
import { SERVER_PROFILE } from '../../core/runtime/auth/server-profile';
import type { TemplateAssignment } from '../../core/planning/templates/allocate-funds';
import { previewTemplateForm } from '../../core/planning/templates/preview-template-form';
import { saveTemplateForm } from '../../core/planning/templates/save-template-form';
import { getStoredTemplates, listIgnoredNoteTemplates } from '../../core/planning/templates/stored-templates';
import { partitionTemplates, type TemplateForm } from '../../core/planning/templates/template-form';
import { useBudgetMonth } from '../../hooks/domain/use-budget-month';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useFormSubmission } from '../../hooks/input/use-form-submission';
import { useMoneyFormatter, type MoneyFormatter } from '../../hooks/data/use-money-formatter';
import { useSetting } from '../../hooks/runtime/use-setting';
import { useToday } from '../../hooks/runtime/use-today';
import { useUndoableCommand } from '../../hooks/data/use-undoable-command';
import { EmptyState } from '../../ui/feedback/empty-state';
import { SavePanel } from '../../ui/layout/save-panel';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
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
