import { useState, type ReactElement } from 'react';
import { ChoiceRow } from '../../components/pickers/choice-row';
import { formatShortDate } from '../../components/transactions/describe-due-date';
import type { CalendarDate } from '../../core/foundation/dates/calendar-date';
import type { DateFormat } from '../../core/foundation/dates/format-date';
import { describeError } from '../../core/foundation/errors/describe-error';
import {
  findScheduleNameError,
  findScheduleProblem,
  type ScheduleProblem,
} from '../../core/domain/schedules/find-schedule-problem';
import { previewNextDate } from '../../core/domain/schedules/save-schedule';
import { getScheduleAmountRange } from '../../core/domain/schedules/schedule';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useFormSubmission } from '../../hooks/input/use-form-submission';
import { useToday } from '../../hooks/runtime/use-today';
import { useUndoableCommand } from '../../hooks/data/use-undoable-command';
import { SavePanel } from '../../ui/layout/save-panel';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Section } from '../../ui/lists/section';
import { SwitchRow } from '../../ui/lists/switch-row';
import { TextField } from '../../ui/controls/text-field';
import { toAmountCondition } from './amount-form';
import { AmountSection } from './amount-section';
import { listUpcomingLengthOptions } from './describe-schedule';
import { MissingSchedule } from './missing-schedule';
import { RecurrenceSections } from './recurrence-sections';
import {
  getChangedFields,
  loadScheduleForm,
  saveScheduleForm,
  toDraft,
  type ScheduleForm,
  type ScheduleSource,
} from './schedule-form';
import { TransactionSection } from './transaction-section';

const PROBLEM_MESSAGES: Record<ScheduleProblem, string> = {
  startsTooEarly: 'Choose a date in 1995 or later.',
  neverOccurs: 'No date fits. Check the start, the days and the end.',
  needsAccount: 'Automatic posting needs an account.',
  transferToSameAccount: 'A transfer needs two different accounts.',
};

export function ScheduleEditorScreen({ source }: { source: ScheduleSource }): ReactElement {
  // A sync must not change the fields while the user edits them.
  const [initialForm] = useState(useBudgetQuery(loadScheduleForm, source));
  return initialForm === null ? <MissingSchedule /> : <ScheduleEditor source={source} initialForm={initialForm} />;
}

function ScheduleEditor({ source, initialForm }: { source: ScheduleSource; initialForm: ScheduleForm }): ReactElement {
  const runCommand = useUndoableCommand();
  const today = useToday();
  const { dateFormat } = useDisplayPreferences();
  const [form, setForm] = useState(initialForm);
  const [isSaved, setIsSaved] = useState(false);
  const submitForm = useFormSubmission(JSON.stringify(form) !== JSON.stringify(initialForm));
  const nameError = useBudgetQuery(findScheduleNameError, form.name, source.scheduleId);
  const problem = useBudgetQuery(findScheduleProblem, toDraft(form), today);
  const { accountId, dateCondition } = getChangedFields(toDraft(initialForm), toDraft(form));
  const nextDate = useBudgetQuery(previewNextDate, source.scheduleId ?? '', { accountId, dateCondition }, today);
  const nextDateText =
    nextDate === null ? undefined : describeNextDate(nextDate, form.postsTransaction, today, dateFormat);
  const hint = nameError === null ? describeMissingInput(form) : 'Change the name';
  const updateForm = (fields: Partial<ScheduleForm>): void => setForm({ ...form, ...fields });

  function saveAndClose(): void {
    const description = source.scheduleId === null ? 'Added schedule' : 'Edited schedule';
    if (
      submitForm(() => runCommand(description, (change) => saveScheduleForm(change, source, { initialForm, form })))
    ) {
      setIsSaved(true);
    }
  }

  return (
    <>
      <ScrollScreen>
        <TextField
          label="Name"
          placeholder="Optional"
          value={form.name}
          error={nameError && !isSaved ? describeError(nameError) : null}
          returnKeyType="done"
          onChangeText={(name) => updateForm({ name })}
        />
        <TransactionSection form={form} onChange={updateForm} />
        <AmountSection amount={form.amount} onChange={(amount) => updateForm({ amount })} />
        <RecurrenceSections
          dates={form.dateCondition.value}
          onChange={(value) => updateForm({ dateCondition: { ...form.dateCondition, value } })}
        />
        <Section>
          <SwitchRow
            title="Post Automatically"
            subtitle="Adds the transaction at the first sync on or after each date."
            value={form.postsTransaction}
            onValueChange={(postsTransaction) => updateForm({ postsTransaction })}
          />
          <ChoiceRow
            title="Upcoming Length"
            options={[{ id: null, title: 'Default' }, ...listUpcomingLengthOptions(initialForm.customUpcomingLength)]}
            selectedId={form.customUpcomingLength}
            onSelect={(customUpcomingLength) => updateForm({ customUpcomingLength })}
          />
        </Section>
      </ScrollScreen>
      <SavePanel
        hint={isSaved ? undefined : (hint ?? nextDateText)}
        errorMessage={problem === null ? undefined : PROBLEM_MESSAGES[problem]}
        isDisabled={isSaved || problem !== null || hint !== undefined}
        onSave={saveAndClose}
      />
    </>
  );
}

function describeMissingInput(form: ScheduleForm): string | undefined {
  if (form.name.trim() === '' && form.payeeId === null && form.newPayeeName === null) {
    return 'Enter a name or choose a payee';
  }
  const { min, max } = getScheduleAmountRange(toAmountCondition(form.amount));
  const hasAmount = min + max !== 0 || form.hasRuleAmount;
  return form.postsTransaction && !hasAmount ? 'Enter an amount to post automatically' : undefined;
}

function describeNextDate(
  nextDate: CalendarDate,
  isAutomatic: boolean,
  today: CalendarDate,
  dateFormat: DateFormat,
): string {
  const dateText = formatShortDate(nextDate, today, dateFormat);
  return isAutomatic && nextDate < today
    ? `Every date since ${dateText} is due for automatic posting`
    : `Next date: ${dateText}`;
}
