import type { ReactElement } from 'react';
import { AmountRow } from '../../components/amounts/amount-row';
import { ChoiceRow } from '../../components/pickers/choice-row';
import type { PickerOption } from '../../components/pickers/option-picker';
import { formatMonth } from '../../core/foundation/dates/format-date';
import { addMonths, listMonths, type Month } from '../../core/foundation/dates/month';
import type { LazyText, Translator } from '../../core/foundation/i18n/translator';
import type { TemplateForm } from '../../core/planning/templates/template-form';
import { Section } from '../../ui/lists/section';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { SwitchRow } from '../../ui/lists/switch-row';
import { useTranslator } from '../../ui/use-translator';

const DUE_MONTH_OPTION_COUNT = 120;
const PRIORITIES = [0, 1, 2, 3, 4, 5];

const KIND_TEXTS = {
  monthly: {
    amountTitle: (t) => t('Each Month'),
    footer: (t) => t('Budgets the same amount every month, whatever is left over.'),
  },
  refill: {
    amountTitle: (t) => t('Refill Up To'),
    footer: (t) => t('Budgets what it takes to start the month with this balance.'),
  },
  by: {
    amountTitle: (t) => t('Amount to Save'),
    footer: (t) => t('Spreads what’s still missing evenly over the months that are left.'),
  },
} satisfies Record<string, { amountTitle: LazyText; footer: LazyText }>;

interface TemplateFieldsProps {
  form: TemplateForm;
  currentMonth: Month;
  onChange: (fields: Partial<TemplateForm>) => void;
}

export function TemplateFields({ form, currentMonth, onChange }: TemplateFieldsProps): ReactElement {
  const t = useTranslator();
  return (
    <>
      <SegmentedControl
        label={t('Template type')}
        options={listKindOptions(t)}
        selectedId={form.kind}
        onSelect={(kind) => onChange({ kind })}
      />
      {form.kind !== 'none' && (
        <Section footer={KIND_TEXTS[form.kind].footer(t)}>
          <AmountRow
            title={KIND_TEXTS[form.kind].amountTitle(t)}
            amount={form.amount}
            onChange={(amount) => onChange({ amount })}
          />
          {form.kind === 'refill' && (
            <SwitchRow
              title={t('Keep Extra Money')}
              subtitle={t('When off, a balance above the amount is taken back')}
              value={form.keepsExcess}
              onValueChange={(keepsExcess) => onChange({ keepsExcess })}
            />
          )}
          {form.kind === 'by' && (
            <ChoiceRow
              title={t('Due In')}
              subtitle={form.dueMonth < currentMonth && !form.repeatsYearly ? t('This month has passed') : undefined}
              options={listDueMonthOptions(t, currentMonth, form.dueMonth)}
              selectedId={form.dueMonth}
              onSelect={(dueMonth) => onChange({ dueMonth })}
            />
          )}
          {form.kind === 'by' && (
            <SwitchRow
              title={t('Repeat Every Year')}
              value={form.repeatsYearly}
              onValueChange={(repeatsYearly) => onChange({ repeatsYearly })}
            />
          )}
          <ChoiceRow
            title={t('Order')}
            subtitle={form.priority === 0 ? t('Funded even if it overbudgets') : t('Funded in order while money lasts')}
            options={listPriorityOptions(t, form.priority)}
            selectedId={form.priority}
            onSelect={(priority) => onChange({ priority })}
          />
        </Section>
      )}
      <Section
        footer={t(
          'The balance to reach in the long run. A goal shows progress and budgets nothing. Zero means no goal.',
        )}
      >
        <AmountRow title={t('Goal')} amount={form.goalAmount} onChange={(goalAmount) => onChange({ goalAmount })} />
      </Section>
    </>
  );
}

function listDueMonthOptions(t: Translator, currentMonth: Month, selectedMonth: Month): PickerOption<Month>[] {
  const months = new Set(listMonths(currentMonth, addMonths(currentMonth, DUE_MONTH_OPTION_COUNT - 1)));
  return [...months.add(selectedMonth)]
    .sort()
    .map((month) => ({ id: month, title: formatMonth(t, month), section: month.slice(0, 4) }));
}

function listPriorityOptions(t: Translator, selectedPriority: number): PickerOption<number>[] {
  return [...new Set([...PRIORITIES, selectedPriority])].map((priority) => ({
    id: priority,
    title: priority === 0 ? t('Fund first') : t('Priority {{priority}}', { priority }),
  }));
}

function listKindOptions(t: Translator): { id: TemplateForm['kind']; title: string }[] {
  return [
    { id: 'none', title: t('None') },
    { id: 'monthly', title: t('Monthly') },
    { id: 'refill', title: t('Refill') },
    { id: 'by', title: t('By Date') },
  ];
}
