import type { ReactElement } from 'react';
import { ChoiceRow } from '../../components/pickers/choice-row';
import { BACKUP_INTERVAL_HOURS, BACKUP_KEEP_COUNT } from '../../core/sync/backups/backup-settings';
import { formatCount } from '../../core/foundation/i18n/format-count';
import { useSetting } from '../../hooks/runtime/use-setting';
import { Section } from '../../ui/lists/section';

const INTERVAL_OPTIONS = [
  { id: 6, title: 'Every 6 hours' },
  { id: 12, title: 'Every 12 hours' },
  { id: 24, title: 'Every day' },
  { id: 72, title: 'Every 3 days' },
  { id: 168, title: 'Every week' },
  { id: 0, title: 'Never' },
];

const KEEP_OPTIONS = [3, 5, 10, 20, 30, 60].map((id) => ({ id, title: formatCount(id, 'backup') }));

export function ScheduleSection(): ReactElement {
  const [intervalHours, setIntervalHours] = useSetting(BACKUP_INTERVAL_HOURS);
  const [keepCount, setKeepCount] = useSetting(BACKUP_KEEP_COUNT);
  return (
    <Section title="Automatic Backups" footer="Beyond this number, the oldest are deleted.">
      <ChoiceRow title="Frequency" options={INTERVAL_OPTIONS} selectedId={intervalHours} onSelect={setIntervalHours} />
      <ChoiceRow title="Keep" options={KEEP_OPTIONS} selectedId={keepCount} onSelect={setKeepCount} />
    </Section>
  );
}
