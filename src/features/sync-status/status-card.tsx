import type { ReactElement } from 'react';
import { formatCount } from '../../core/foundation/i18n/format-count';
import { useSyncProblem } from '../../hooks/domain/use-sync-problem';
import { ICONS } from '../../ui/elements/icons';
import { StatusSummary, type StatusSummaryProps } from '../../ui/elements/status-summary';
import { RemedyControls } from './remedy-controls';

const APPEARANCES = {
  synced: { icon: ICONS.check, tone: 'positive' },
  unsent: { icon: ICONS.sync, tone: 'accent' },
  offline: { icon: ICONS.offline, tone: 'accent' },
  warning: { icon: ICONS.warning, tone: 'warning' },
  error: { icon: ICONS.error, tone: 'negative' },
} satisfies Record<string, Pick<StatusSummaryProps, 'icon' | 'tone'>>;

/** The state of sync, with the cause and remedy of any problem. */
export function StatusCard({ unsentCount }: { unsentCount: number }): ReactElement {
  const problem = useSyncProblem();
  const status = problem?.severity ?? (unsentCount === 0 ? 'synced' : 'unsent');
  const titles = {
    synced: 'Up to date',
    unsent: `${formatCount(unsentCount, 'change')} to send`,
    offline: 'Offline',
    warning: 'Check the clock',
    error: 'Not syncing',
  };
  return (
    <StatusSummary
      {...APPEARANCES[status]}
      title={titles[status]}
      message={problem === null ? 'Changes sync by themselves.' : `${problem.cause} ${problem.advice}`}
    >
      <RemedyControls remedy={problem?.remedy ?? 'retry'} />
    </StatusSummary>
  );
}
