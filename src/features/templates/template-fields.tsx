import type { ReactElement } from 'react';
import { AmountRow } from '../../components/amounts/amount-row';
import { ChoiceRow } from '../../components/pickers/choice-row';
import type { PickerOption } from '../../components/pickers/option-picker';
import { formatMonth } from '../../core/foundation/dates/format-date';
import { addMonths, listMonths, type Month } from '../../core/foundation/dates/month';
import type { TemplateForm } from '../../core/planning/templates/template-form';
import { Section } from '../../ui/lists/section';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { SwitchRow } from '../../ui/lists/switch-row';

const DUE_MONTH_OPTION_COUNT = 120;
const PRIORITIES = [0, 1, 2, 3, 4, 5];

const KIND_OPTIONS: { id: TemplateForm['kind']; title: string }[] = [
  { id: 'none', title: 'None' },
  { id: 'monthly', title: 'Monthly' },
  { id: 'refill', title: 'Refill' },
  { id: 'by', title: 'By Date' },
];

const KIND_TEXTS = {
  monthly: { amountTitle: 'Each Month', footer: 'Budgets the same amount every month, whatever is left over.' },
  refill: { amountTitle: 'Refill Up To', footer: 'Budgets what it takes to start the month with this balance.' },
  by: { amountTitle: 'Amount to Save', footer: 'Spreads what’s still missing evenly over the months that are left.' },
};

interface TemplateFieldsProps {
  form: TemplateForm;
  currentMonth: Month;
  onChange: (fields: Partial<TemplateForm>) => void;
}

export function TemplateFields({ form, currentMonth, onChange }: TemplateFieldsProps): ReactElement {
  return (
    <>
      <SegmentedControl
        label="Template type"
        options={KIND_OPTIONS}
        selectedId={form.kind}
        onSelect={(kind) => onChange({ kind })}
      />
      {form.kind !== 'none' && (
        <Section footer={KIND_TEXTS[form.kind].footer}>
          <AmountRow
            title={KIND_TEXTS[form.kind].amountTitle}
            amount={form.amount}
            onChange={(amount) => onChange({ amount })}
          />
          {form.kind === 'refill' && (
            <SwitchRow
              title="Keep Extra Money"
              subtitle="When off, a balance above the amount is taken back"
              value={form.holdsExcess}
              onValueChange={(holdsExcess) => onChange({ holdsExcess })}
            />
          )}
          {form.kind === 'by' && (
            <ChoiceRow
              title="Due In"
              subtitle={form.dueMonth < currentMonth && !form.repeatsYearly ? 'This month has passed' : undefined}
              options={listDueMonthOptions(currentMonth, form.dueMonth)}
              selectedId={form.dueMonth}
              onSelect={(dueMonth) => onChange({ dueMonth })}
            />
          )}
          {form.kind === 'by' && (
            <SwitchRow
              title="Repeat Every Year"
              value={form.repeatsYearly}
              onValueChange={(repeatsYearly) => onChange({ repeatsYearly })}
            />
          )}
          <ChoiceRow
            title="Priority"
            subtitle={form.priority === 0 ? 'Funded even if it overbudgets' : 'Funded in order while money lasts'}
            options={listPriorityOptions(form.priority)}
            selectedId={form.priority}
            onSelect={(priority) => onChange({ priority })}
          />
        </Section>
      )}
      <Section footer="The balance to reach in the long run. A goal shows progress and budgets nothing. Zero means no goal.">
        <AmountRow title="Goal" amount={form.goalAmount} onChange={(goalAmount) => onChange({ goalAmount })} />
      </Section>
    </>
  );
}

function listDueMonthOptions(currentMonth: Month, selectedMonth: Month): PickerOption<Month>[] {
  const months = new Set(listMonths(currentMonth, addMonths(currentMonth, DUE_MONTH_OPTION_COUNT - 1)));
  return [...months.add(selectedMonth)]
    .sort()
    .map((month) => ({ id: month, title: formatMonth(month), section: month.slice(0, 4) }));
}

function listPriorityOptions(selectedPriority: number): PickerOption<number>[] {
  return [...new Set([...PRIORITIES, selectedPriority])].map((priority) => ({
    id: priority,
    title: priority === 0 ? 'Always' : String(priority),
  }));
}
