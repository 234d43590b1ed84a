import { useState, type ReactElement } from 'react';
import { AmountText } from '../../components/amounts/amount-text';
import { formatShortDate } from '../../components/transactions/describe-due-date';
import { reopenAccount } from '../../core/domain/accounts/close-account';
import type { Change } from '../../core/storage/changes/change';
import { formatCount } from '../../core/foundation/i18n/format-count';
import { listMissedPostings, skipMissedPostings } from '../../core/domain/schedules/missed-postings';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useToday } from '../../hooks/runtime/use-today';
import { Button } from '../../ui/controls/button';
import { FormPanel } from '../../ui/layout/form-panel';
import { ListRow } from '../../ui/lists/list-row';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Section } from '../../ui/lists/section';
import { Sheet } from '../../ui/layout/sheet';
import { Text } from '../../ui/elements/text';

interface ReopenAccountButtonProps {
  accountId: string;
  /** Commits `command`, which reopens the account. */
  onReopen: (command: (change: Change) => void) => void;
}

/** Reopens the account. When its automatic schedules have missed dates, it first asks whether to post them. */
export function ReopenAccountButton({ accountId, onReopen }: ReopenAccountButtonProps): ReactElement {
  const today = useToday();
  const { dateFormat } = useDisplayPreferences();
  const missedPostings = useBudgetQuery(listMissedPostings, accountId, today);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function submitReopening(missedDateAction: 'skip' | 'post'): void {
    setIsSheetOpen(false);
    onReopen((change) => {
      if (missedDateAction === 'skip') {
        skipMissedPostings(change, accountId);
      }
      reopenAccount(change, accountId);
    });
  }

  return (
    <>
      <Button
        variant="secondary"
        label="Reopen Account"
        onPress={() => (missedPostings.length > 0 ? setIsSheetOpen(true) : submitReopening('skip'))}
      />
      {isSheetOpen && (
        <Sheet title="Missed Dates" onClose={() => setIsSheetOpen(false)}>
          <ScrollScreen>
            <Text>
              These automatic schedules weren’t posted while the account was closed. Should their missed dates be posted
              now?
            </Text>
            <Section footer="Either way, they continue from today.">
              {missedPostings.map(({ schedule, dateCount, firstDate }) => (
                <ListRow
                  key={schedule.id}
                  title={schedule.title}
                  subtitle={`${formatCount(dateCount, 'date')} since ${formatShortDate(firstDate, today, dateFormat)}`}
                  value={<AmountText amount={schedule.amount * dateCount} showPlusSign />}
                />
              ))}
            </Section>
          </ScrollScreen>
          <FormPanel>
            <Button label="Reopen and Skip Them" onPress={() => submitReopening('skip')} />
            <Button variant="plain" label="Reopen and Post Them" onPress={() => submitReopening('post')} />
          </FormPanel>
        </Sheet>
      )}
    </>
  );
}
