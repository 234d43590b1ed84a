import type { ReactElement } from 'react';
import { type BrokenRow, repairBrokenRows } from '../../core/sync/conflicts/broken-rows';
import { useConflicts } from '../../hooks/domain/use-conflicts';
import { useConfirmAction } from '../../hooks/input/use-confirm-action';
import { Button } from '../../ui/controls/button';
import { EmptyState } from '../../ui/feedback/empty-state';
import { ListRow } from '../../ui/lists/list-row';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';
import { useBudgetCommands } from '../../hooks/data/use-budget-commands';
import { describeChange } from '../../core/storage/changes/change-description';
import { ConflictCard } from './conflict-card';
import { describeBrokenRow, describeConflictReason } from './conflict-texts';

/** The next notices appear once these are dismissed. */
const MAX_VISIBLE_NOTICE_COUNT = 50;

export function ConflictsScreen(): ReactElement | null {
  const t = useTranslator();
  const confirmAction = useConfirmAction();
  const { runUndoableCommand } = useBudgetCommands();
  const conflicts = useConflicts();
  const { brokenRows = [], conflictCount, ignoreRows, dismissNotices } = conflicts;
  const notices = conflicts.notices.slice(0, MAX_VISIBLE_NOTICE_COUNT);

  function repairRows(rows: BrokenRow[]): void {
    runUndoableCommand({ type: 'repairConflicts', count: rows.length }, (change) => repairBrokenRows(change, rows));
  }

  async function confirmAndIgnoreRows(rows: BrokenRow[]): Promise<void> {
    const title = t('Ignore {{count}} conflicts?', {
      count: rows.length,
      defaultValue_one: 'Ignore {{count}} conflict?',
    });
    const message = t('The budget stays as it is, and this phone stops warning you.');
    if (await confirmAction({ title, message, confirmLabel: t('Ignore') })) {
      ignoreRows(rows);
    }
  }

  if (conflictCount === 0) {
    return conflicts.brokenRows === undefined ? null : (
      <EmptyState
        title={t('No conflicts')}
        message={t('Edits from different devices that don’t fit together appear here.')}
      />
    );
  }
  return (
    <ScrollScreen>
      {brokenRows.length > 1 && <Button label={t('Repair All')} onPress={() => repairRows(brokenRows)} />}
      {brokenRows.length > 0 && (
        <Section title={t('To Repair')}>
          {brokenRows.map((row) => (
            <ConflictCard key={row.key} {...describeBrokenRow(t, row.kind)} details={row.details}>
              <Button variant="plain" label={t('Ignore')} onPress={() => confirmAndIgnoreRows([row])} />
              <Button variant="secondary" label={t('Repair')} onPress={() => repairRows([row])} />
            </ConflictCard>
          ))}
          {brokenRows.length > 1 && (
            <ListRow
              title={t('Ignore All')}
              titleColor="accent"
              accessory={null}
              onPress={() => confirmAndIgnoreRows(brokenRows)}
            />
          )}
        </Section>
      )}
      {notices.length > 0 && (
        <Section title={t('Your Changes')} footer={t('Enter again any change that you still want.')}>
          {notices.map((notice, index) => (
            <ConflictCard
              key={index}
              title={describeChange(t, notice.description)}
              details={notice.details}
              explanation={describeConflictReason(t, notice.reason)}
            >
              <Button variant="plain" label={t('Dismiss')} onPress={() => dismissNotices([notice])} />
            </ConflictCard>
          ))}
          {notices.length > 1 && (
            <ListRow
              title={t('Dismiss All')}
              titleColor="accent"
              accessory={null}
              onPress={() => dismissNotices(notices)}
            />
          )}
        </Section>
      )}
    </ScrollScreen>
  );
}
