import type { ReactElement } from 'react';
import { formatCount } from '../../core/foundation/i18n/format-count';
import { repairBrokenRow, type BrokenRow } from '../../core/sync/conflicts/broken-rows';
import { useConflicts } from '../../hooks/domain/use-conflicts';
import { useServices } from '../../hooks/runtime/use-services';
import { useUndoableCommand } from '../../hooks/data/use-undoable-command';
import { Button } from '../../ui/controls/button';
import { EmptyState } from '../../ui/feedback/empty-state';
import { ListRow } from '../../ui/lists/list-row';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Section } from '../../ui/lists/section';
import { ConflictCard } from './conflict-card';
import { BROKEN_ROW_TEXTS, NOTICE_TEXTS } from './conflict-texts';

/** The next notices appear once these are dismissed. */
const MAX_VISIBLE_NOTICE_COUNT = 50;

export function ConflictsScreen(): ReactElement | null {
  const { confirmAction } = useServices().controls;
  const runCommand = useUndoableCommand();
  const conflicts = useConflicts();
  const { brokenRows = [], conflictCount, ignoreRows, dismissNotices } = conflicts;
  const notices = conflicts.notices.slice(0, MAX_VISIBLE_NOTICE_COUNT);

  function repairRows(rows: BrokenRow[]): void {
    runCommand(`Repaired ${formatCount(rows.length, 'conflict')}`, (change) =>
      rows.forEach((row) => repairBrokenRow(change, row)),
    );
  }

  async function confirmAndIgnoreRows(rows: BrokenRow[]): Promise<void> {
    const title = `Ignore ${formatCount(rows.length, 'conflict')}?`;
    const message = 'The budget stays as it is, and this phone stops warning you.';
    if (await confirmAction({ title, message, confirmLabel: 'Ignore' })) {
      ignoreRows(rows);
    }
  }

  if (conflictCount === 0) {
    return conflicts.brokenRows === undefined ? null : (
      <EmptyState title="No conflicts" message="Edits from different devices that don’t fit together appear here." />
    );
  }
  return (
    <ScrollScreen>
      {brokenRows.length > 1 && <Button label="Repair All" onPress={() => repairRows(brokenRows)} />}
      {brokenRows.length > 0 && (
        <Section title="To Repair">
          {brokenRows.map((row) => (
            <ConflictCard key={row.key} {...BROKEN_ROW_TEXTS[row.kind]} details={row.details}>
              <Button variant="plain" label="Ignore" onPress={() => confirmAndIgnoreRows([row])} />
              <Button variant="secondary" label="Repair" onPress={() => repairRows([row])} />
            </ConflictCard>
          ))}
          {brokenRows.length > 1 && (
            <ListRow
              title="Ignore All"
              titleColor="accent"
              accessory={null}
              onPress={() => confirmAndIgnoreRows(brokenRows)}
            />
          )}
        </Section>
      )}
      {notices.length > 0 && (
        <Section title="Your Changes" footer="Enter again any change that you still want.">
          {notices.map((notice, index) => (
            <ConflictCard
              key={index}
              title={notice.description}
              details={notice.details}
              explanation={NOTICE_TEXTS[notice.reason]}
            >
              <Button variant="plain" label="Dismiss" onPress={() => dismissNotices([notice])} />
            </ConflictCard>
          ))}
          {notices.length > 1 && (
            <ListRow title="Dismiss All" titleColor="accent" accessory={null} onPress={() => dismissNotices(notices)} />
          )}
        </Section>
      )}
    </ScrollScreen>
  );
}
