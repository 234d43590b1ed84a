import type { ReactElement } from 'react';
import { ChoiceRow } from '../../components/pickers/choice-row';
import { formatCount } from '../../core/foundation/i18n/format-count';
import {
  getBankSyncIntervalMinutes,
  setBankSyncIntervalMinutes,
} from '../../core/imports/sources/bank/bank-sync-interval';
import { useBudgetCommand } from '../../hooks/data/use-budget-command';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { ICONS } from '../../ui/elements/icons';
import { Section } from '../../ui/lists/section';

/** Actual's presets, in minutes. */
const PRESET_OPTIONS = [
  { id: 0, title: 'Never' },
  { id: 720, title: 'Every 12 hours' },
  { id: 1440, title: 'Every day' },
  { id: 10_080, title: 'Every week' },
];

export function AutomaticSyncSection(): ReactElement {
  const runCommand = useBudgetCommand();
  const intervalMinutes = useBudgetQuery(getBankSyncIntervalMinutes);
  const options = PRESET_OPTIONS.some(({ id }) => id === intervalMinutes)
    ? PRESET_OPTIONS
    : [...PRESET_OPTIONS, { id: intervalMinutes, title: describeCustomInterval(intervalMinutes) }];

  return (
    <Section footer="Applies to all your devices, and to Actual. Providers allow only a few syncs a day.">
      <ChoiceRow
        title="Automatic Sync"
        icon={ICONS.sync}
        options={options}
        selectedId={intervalMinutes}
        onSelect={(minutes) =>
          runCommand('Changed automatic bank sync', (change) => setBankSyncIntervalMinutes(change, minutes))
        }
      />
    </Section>
  );
}

function describeCustomInterval(minutes: number): string {
  if (minutes % 1440 === 0) {
    return `Every ${formatCount(minutes / 1440, 'day')}`;
  }
  return minutes % 60 === 0 ? `Every ${formatCount(minutes / 60, 'hour')}` : `Every ${formatCount(minutes, 'minute')}`;
}
