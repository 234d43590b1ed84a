import { useState, type ReactElement } from 'react';
import { ChoiceRow } from '../../components/pickers/choice-row';
import { formatShortDate } from '../../components/transactions/describe-due-date';
import { previewNextDate, saveScheduleEdits } from '../../core/domain/schedules/save-schedule';
import { getScheduleAmountRange } from '../../core/domain/schedules/schedule';
import { getSchedulePatch } from '../../core/domain/schedules/schedule-draft';
import {
  validateScheduleName,
  validateScheduleDraft,
  type ScheduleRejection,
} from '../../core/domain/schedules/validate-schedule';
import type { CalendarDate } from '../../core/foundation/dates/calendar-date';
import type { DateFormat } from '../../core/foundation/dates/format-date';
import { describeErrorCode } from '../../core/foundation/errors/describe-error';
import type { Translator, LazyText } from '../../core/foundation/i18n/translator';
import { useBudgetCommands } from '../../hooks/data/use-budget-commands';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useForm } from '../../hooks/input/use-form';
import { useHasServer } from '../../hooks/runtime/use-has-server';
import { useToday } from '../../hooks/runtime/use-today';
import { TextField } from '../../ui/controls/text-field';
import { SavePanel } from '../../ui/layout/save-panel';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Section } from '../../ui/lists/section';
import { SwitchRow } from '../../ui/lists/switch-row';
import { useTranslator } from '../../ui/use-translator';
import { toAmountCondition } from './amount-form';
import { AmountSection } from './amount-section';
import { listUpcomingLengthOptions } from './describe-schedule';
import { MissingSchedule } from './missing-schedule';
import { RecurrenceSections } from './recurrence-sections';
import { loadScheduleForm, toDraft, type ScheduleForm, type ScheduleSource } from './schedule-form';
import { TransactionSection } from './transaction-section';

const REJECTION_TEXTS: Record<ScheduleRejection, LazyText> = {
  startsTooEarly: (t) => t('Choose a date in 1995 or later.'),
  neverOccurs: (t) => t('No date fits. Check the start, the days and the end.'),
  needsAccount: (t) => t('Automatic posting needs an account.'),
  transferToSameAccount: (t) => t('A transfer needs two different accounts.'),
};

export function ScheduleEditorScreen({ source }: { source: ScheduleSource }): ReactElement {
  // A sync must not change the fields while the user edits them.
  const [initialForm] = useState(useBudgetQuery(loadScheduleForm, source));
  return initialForm === null ? <MissingSchedule /> : <ScheduleEditor source={source} initialForm={initialForm} />;
}

function ScheduleEditor({ source, initialForm }: { source: ScheduleSource; initialForm: ScheduleForm }): ReactElement {
  const t = useTranslator();
  const { runUndoableCommand } = useBudgetCommands();
  const today = useToday();
  const { dateFormat } = useDisplayPreferences();
  const hasServer = useHasServer();
  const [form, setForm] = useState(initialForm);
  const [isSaved, setIsSaved] = useState(false);
  const { submitForm } = useForm(JSON.stringify(form) !== JSON.stringify(initialForm));
  const nameValidation = useBudgetQuery(validateScheduleName, form.name, source.scheduleId);
  const draftValidation = useBudgetQuery(validateScheduleDraft, toDraft(form), today);
  const { accountId, dateCondition } = getSchedulePatch(toDraft(initialForm), toDraft(form));
  const nextDate = useBudgetQuery(previewNextDate, source.scheduleId ?? '', { accountId, dateCondition }, today);
  const nextDateText =
    nextDate === null ? undefined : describeNextDate(t, nextDate, form.postsTransaction, today, dateFormat);
  const hint = nameValidation.isOk ? describeMissingInput(t, form) : t('Change the name');
  const updateForm = (fields: Partial<ScheduleForm>): void => setForm({ ...form, ...fields });

  function saveAndClose(): void {
    const { scheduleId, transactionId } = source;
    const type = scheduleId === null ? 'addSchedule' : 'editSchedule';
    const edits = {
      scheduleId,
      transactionId,
      initialDraft: toDraft(initialForm),
      draft: toDraft(form),
      newPayeeName: form.newPayeeName,
    };
    if (submitForm(() => runUndoableCommand({ type }, (change) => saveScheduleEdits(change, edits)))) {
      setIsSaved(true);
    }
  }

  return (
    <>
      <ScrollScreen>
        <TextField
          label={t('Name')}
          placeholder={t('Optional')}
          value={form.name}
          error={nameValidation.isOk || isSaved ? null : describeErrorCode(t, nameValidation.rejection)}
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
            title={t('Post Automatically')}
            subtitle={
              hasServer
                ? t('Adds the transaction at the first sync on or after each date.')
                : t('Adds the transaction when you open this budget on or after each date.')
            }
            value={form.postsTransaction}
            onValueChange={(postsTransaction) => updateForm({ postsTransaction })}
          />
          <ChoiceRow
            title={t('Upcoming Length')}
            options={[
              { id: null, title: t('Default') },
              ...listUpcomingLengthOptions(t, initialForm.customUpcomingLength),
            ]}
            selectedId={form.customUpcomingLength}
            onSelect={(customUpcomingLength) => updateForm({ customUpcomingLength })}
          />
        </Section>
      </ScrollScreen>
      <SavePanel
        hint={isSaved ? undefined : (hint ?? nextDateText)}
        errorMessage={draftValidation.isOk ? undefined : REJECTION_TEXTS[draftValidation.rejection](t)}
        isDisabled={isSaved || !draftValidation.isOk || hint !== undefined}
        onSave={saveAndClose}
      />
    </>
  );
}

function describeMissingInput(t: Translator, form: ScheduleForm): string | undefined {
  if (form.name.trim() === '' && form.payeeId === null && form.newPayeeName === null) {
    return t('Enter a name or choose a payee');
  }
  const { min, max } = getScheduleAmountRange(toAmountCondition(form.amount));
  const hasAmount = min + max !== 0 || form.hasRuleAmount;
  return form.postsTransaction && !hasAmount ? t('Enter an amount to post automatically') : undefined;
}

function describeNextDate(
  t: Translator,
  nextDate: CalendarDate,
  isAutomatic: boolean,
  today: CalendarDate,
  dateFormat: DateFormat,
): string {
  const date = formatShortDate(t, nextDate, today, dateFormat);
  return isAutomatic && nextDate < today
    ? t('Every date since {{date}} is due for automatic posting', { date })
    : t('Next date: {{date}}', { date });
}
