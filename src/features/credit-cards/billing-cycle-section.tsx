import { useState, type ReactElement } from 'react';
import { ChoiceRow } from '../../components/pickers/choice-row';
import { saveCardDays, type CardDays } from '../../core/planning/credit-cards/card-details';
import type { CardSummary } from '../../core/planning/credit-cards/find-card-summary';
import { describeRecurrencePattern } from '../../core/foundation/dates/describe-recurrence';
import { useUndoableCommand } from '../../hooks/data/use-undoable-command';
import { Section } from '../../ui/lists/section';

const UNSET_DAY = 0;
const UNSET_DAYS: CardDays = { statementDay: UNSET_DAY, dueDay: UNSET_DAY };

const DAY_OPTIONS = Array.from({ length: 31 }, (_, index) => ({
  id: index + 1,
  title: describeRecurrencePattern({ type: 'day', value: index + 1 }),
}));

/** `summary` is null until both days are chosen. */
export function BillingCycleSection({
  accountId,
  summary,
}: {
  accountId: string;
  summary: CardSummary | null;
}): ReactElement {
  const runCommand = useUndoableCommand();
  const [unsavedDays, setUnsavedDays] = useState(UNSET_DAYS);
  const days = summary?.days ?? unsavedDays;

  function changeDays(newDays: CardDays): void {
    if (Object.values(newDays).includes(UNSET_DAY)) {
      setUnsavedDays(newDays);
    } else {
      runCommand('Changed the billing cycle', (change) => saveCardDays(change, accountId, newDays));
    }
  }

  return (
    <Section title="Billing Cycle" footer="In a shorter month, the 29th to 31st mean its last day.">
      <ChoiceRow
        title="Statement Day"
        options={DAY_OPTIONS}
        selectedId={days.statementDay}
        onSelect={(statementDay) => changeDays({ ...days, statementDay })}
      />
      <ChoiceRow
        title="Due Day"
        options={DAY_OPTIONS}
        selectedId={days.dueDay}
        onSelect={(dueDay) => changeDays({ ...days, dueDay })}
      />
    </Section>
  );
}
