import { useState, type ReactElement } from 'react';
import { AmountText } from '../../components/amounts/amount-text';
import { formatShortDate } from '../../components/transactions/describe-due-date';
import type { MissedDateAction } from '../../core/domain/account-closing/update-account-status';
import { listMissedPostings } from '../../core/domain/schedules/missed-postings';
import { formatScheduleTitle } from '../../core/storage/changes/titles/rule-titles';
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
import { useTranslator } from '../../ui/use-translator';

interface ReopenAccountButtonProps {
  accountId: string;
  onReopen: (missedDateAction: MissedDateAction) => void;
}

/** Reopens the account. When its automatic schedules have missed dates, it first asks whether to post them. */
export function ReopenAccountButton({ accountId, onReopen }: ReopenAccountButtonProps): ReactElement {
  const t = useTranslator();
  const today = useToday();
  const { dateFormat } = useDisplayPreferences();
  const missedPostings = useBudgetQuery(listMissedPostings, accountId, today);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function submitReopening(missedDateAction: MissedDateAction): void {
    setIsSheetOpen(false);
    onReopen(missedDateAction);
  }

  return (
    <>
      <Button
        variant="secondary"
        label={t('Reopen Account')}
        onPress={() => (missedPostings.length > 0 ? setIsSheetOpen(true) : submitReopening('skip'))}
      />
      {isSheetOpen && (
        <Sheet title={t('Missed Dates')} onClose={() => setIsSheetOpen(false)}>
          <ScrollScreen>
            <Text>
              {t(
                'These automatic schedules weren’t posted while the account was closed. Should their missed dates be posted now?',
              )}
            </Text>
            <Section footer={t('Either way, they continue from today.')}>
              {missedPostings.map(({ schedule, dateCount, firstDate }) => (
                <ListRow
                  key={schedule.id}
                  title={formatScheduleTitle(t, schedule.title)}
                  subtitle={t('{{count}} dates since {{date}}', {
                    count: dateCount,
                    date: formatShortDate(t, firstDate, today, dateFormat),
                    defaultValue_one: '{{count}} date since {{date}}',
                  })}
                  value={<AmountText amount={schedule.amount * dateCount} showPlusSign />}
                />
              ))}
            </Section>
          </ScrollScreen>
          <FormPanel>
            <Button label={t('Reopen and Skip Them')} onPress={() => submitReopening('skip')} />
            <Button variant="plain" label={t('Reopen and Post Them')} onPress={() => submitReopening('post')} />
          </FormPanel>
        </Sheet>
      )}
    </>
  );
}
