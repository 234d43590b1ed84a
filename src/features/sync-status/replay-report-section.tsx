import { useRouter } from 'expo-router';
import { Fragment, useState, type ReactElement } from 'react';
import { formatCount } from '../../core/foundation/i18n/format-count';
import { canApplyListedChange } from '../../core/sync/recovery/listed-changes';
import { REPLAY_REPORT } from '../../core/sync/recovery/replay-report';
import { useServices } from '../../hooks/runtime/use-services';
import { useBudgetSetting } from '../../hooks/runtime/use-setting';
import { ICONS } from '../../ui/elements/icons';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { ApplyAgainRow } from './apply-again-row';
import { RefusedChangeRow } from './refused-change-row';

const PAGE_SIZE = 30;

/** The outcome of this phone's changes in the latest recovery. */
export function ReplayReportSection(): ReactElement | null {
  const router = useRouter();
  const { controls } = useServices();
  const [report, setReport] = useBudgetSetting(REPLAY_REPORT);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (report === null) {
    return null;
  }
  const { appliedCount, refusedChanges, hasUnreadableChanges = false } = report;
  const refusedCount = refusedChanges.length;

  async function dismissReport(): Promise<void> {
    const confirmation = {
      title: 'Dismiss this list?',
      message: 'First apply or enter again any change that you still want.',
      confirmLabel: 'Dismiss',
      isDestructive: true,
    };
    if (refusedCount === 0 || (await controls.confirmAction(confirmation))) {
      setReport(null);
    }
  }

  return (
    <Section title="Downloaded Again">
      {hasUnreadableChanges && (
        <ListRow
          title="Unsent changes may be lost"
          titleColor="warning"
          icon={ICONS.warning}
          subtitle="The old file couldn’t be read. Check your latest entries."
        />
      )}
      {!hasUnreadableChanges && appliedCount + refusedCount === 0 && (
        <ListRow title="None of your changes were missing" icon={ICONS.check} />
      )}
      {appliedCount > 0 && (
        <ListRow
          title={`${formatCount(appliedCount, 'change')} applied again`}
          icon={ICONS.check}
          onPress={() => router.navigate('/history')}
        />
      )}
      {refusedCount > 0 && (
        <ListRow
          title={`${formatCount(refusedCount, 'change')} not applied`}
          titleColor="warning"
          icon={ICONS.warning}
        />
      )}
      {refusedChanges.slice(0, visibleCount).map((refusedChange, index) => (
        <Fragment key={`${index}/${refusedChange.timeMs}`}>
          <RefusedChangeRow refusedChange={refusedChange} />
          {canApplyListedChange(refusedChange) && <ApplyAgainRow refusedChange={refusedChange} />}
        </Fragment>
      ))}
      {refusedCount > visibleCount && (
        <ListRow
          title="Show More"
          titleColor="accent"
          accessory={null}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      <ListRow title="Dismiss" titleColor="accent" accessory={null} onPress={() => void dismissReport()} />
    </Section>
  );
}
