import { useRouter } from 'expo-router';
import { Fragment, useState, type ReactElement } from 'react';
import { canApplyListedChange } from '../../core/sync/recovery/listed-changes';
import { REPLAY_REPORT } from '../../core/sync/recovery/replay-report';
import { useBudgetSetting } from '../../hooks/runtime/use-setting';
import { ICONS } from '../../ui/elements/icons';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';
import { useConfirmAction } from '../../hooks/input/use-confirm-action';
import { ListedChangeRow, ApplyAgainRow } from './listed-change-rows';

const PAGE_SIZE = 30;

/** Shows the outcome of this phone's changes in the latest recovery. */
export function ReplayReportSection(): ReactElement | null {
  const t = useTranslator();
  const router = useRouter();
  const confirmAction = useConfirmAction();
  const [report, setReport] = useBudgetSetting(REPLAY_REPORT);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (report === null) {
    return null;
  }
  const { appliedCount, refusedChanges: listedChanges, hasUnreadableChanges = false } = report;
  const listedCount = listedChanges.length;

  async function dismissReport(): Promise<void> {
    const confirmation = {
      title: t('Dismiss this list?'),
      message: t('First apply or enter again any change that you still want.'),
      confirmLabel: t('Dismiss'),
      isDestructive: true,
    };
    if (listedCount === 0 || (await confirmAction(confirmation))) {
      setReport(null);
    }
  }

  return (
    <Section title={t('Downloaded Again')}>
      {hasUnreadableChanges && (
        <ListRow
          title={t('Unsent changes may be lost')}
          titleColor="warning"
          icon={ICONS.warning}
          subtitle={t('The old file couldn’t be read. Check your latest entries.')}
        />
      )}
      {!hasUnreadableChanges && appliedCount + listedCount === 0 && (
        <ListRow title={t('None of your changes were missing')} icon={ICONS.check} />
      )}
      {appliedCount > 0 && (
        <ListRow
          title={t('{{count}} changes applied again', {
            count: appliedCount,
            defaultValue_one: '{{count}} change applied again',
          })}
          icon={ICONS.check}
          onPress={() => router.navigate('/history')}
        />
      )}
      {listedCount > 0 && (
        <ListRow
          title={t('{{count}} changes not applied', {
            count: listedCount,
            defaultValue_one: '{{count}} change not applied',
          })}
          titleColor="warning"
          icon={ICONS.warning}
        />
      )}
      {listedChanges.slice(0, visibleCount).map((listedChange, index) => (
        <Fragment key={`${index}/${listedChange.timeMs}`}>
          <ListedChangeRow listedChange={listedChange} />
          {canApplyListedChange(listedChange) && <ApplyAgainRow listedChange={listedChange} />}
        </Fragment>
      ))}
      {listedCount > visibleCount && (
        <ListRow
          title={t('Show More')}
          titleColor="accent"
          accessory={null}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      <ListRow title={t('Dismiss')} titleColor="accent" accessory={null} onPress={() => void dismissReport()} />
    </Section>
  );
}
