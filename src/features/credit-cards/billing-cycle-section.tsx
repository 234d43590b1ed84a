import { useState, type ReactElement } from 'react';
import { ChoiceRow } from '../../components/pickers/choice-row';
import type { PickerOption } from '../../components/pickers/option-picker';
import { saveCardDays, type CardDays } from '../../core/planning/credit-cards/card-details';
import type { CardSummary } from '../../core/planning/credit-cards/find-card-summary';
import { describeRecurrencePattern } from '../../core/foundation/dates/describe-recurrence';
import type { Translator } from '../../core/foundation/i18n/translator';
import { useBudgetCommands } from '../../hooks/data/use-budget-commands';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';

const UNSET_DAY = 0;
const UNSET_DAYS: CardDays = { statementDay: UNSET_DAY, dueDay: UNSET_DAY };

/** Renders the statement day and the due day, and saves them once both are chosen. Until then `summary` is null. */
export function BillingCycleSection({
  accountId,
  summary,
}: {
  accountId: string;
  summary: CardSummary | null;
}): ReactElement {
  const t = useTranslator();
  const { runUndoableCommand } = useBudgetCommands();
  const [unsavedDays, setUnsavedDays] = useState(UNSET_DAYS);
  const days = summary?.days ?? unsavedDays;
  const dayOptions = listDayOptions(t);

  function updateDays(newDays: CardDays): void {
    if (Object.values(newDays).includes(UNSET_DAY)) {
      setUnsavedDays(newDays);
    } else {
      runUndoableCommand({ type: 'saveBillingCycle' }, (change) => saveCardDays(change, accountId, newDays));
    }
  }

  return (
    <Section title={t('Billing Cycle')} footer={t('In a shorter month, the 29th to 31st mean its last day.')}>
      <ChoiceRow
        title={t('Statement Day')}
        options={dayOptions}
        selectedId={days.statementDay}
        onSelect={(statementDay) => updateDays({ ...days, statementDay })}
      />
      <ChoiceRow
        title={t('Due Day')}
        options={dayOptions}
        selectedId={days.dueDay}
        onSelect={(dueDay) => updateDays({ ...days, dueDay })}
      />
    </Section>
  );
}

function listDayOptions(t: Translator): PickerOption<number>[] {
  return Array.from({ length: 31 }, (_, index) => ({
    id: index + 1,
    title: describeRecurrencePattern(t, { type: 'day', value: index + 1 }),
  }));
}
