import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatDateAndTime } from '../../core/foundation/dates/format-date';
import type { ListedChange, ReplayRejection } from '../../core/sync/recovery/replay-report';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { useToday } from '../../hooks/runtime/use-today';
import { Text } from '../../ui/elements/text';
import { SPACING } from '../../ui/theme/theme';
import { describeError } from '../../core/foundation/errors/describe-error';
import { recordError } from '../../core/runtime/logging/error-log';
import { applyListedChange } from '../../core/sync/recovery/listed-changes';
import { useBudgetSession } from '../../hooks/runtime/use-budget-session';
import { useExclusiveMutation } from '../../hooks/data/use-exclusive-mutation';
import { useRuntime } from '../../hooks/runtime/use-runtime';
import { ICONS } from '../../ui/elements/icons';
import { ListRow } from '../../ui/lists/list-row';
import { showErrorToast } from '../../ui/feedback/show-toast';
import type { Translator } from '../../core/foundation/i18n/translator';
import { useTranslator } from '../../ui/use-translator';
import { describeChange } from '../../core/storage/changes/change-description';
import { describeHistoryDetails, type HistoryDetailsText } from '../../core/domain/history/history-details';
import { useConfirmAction } from '../../hooks/input/use-confirm-action';

function describeReplayRejection(t: Translator, rejection: ReplayRejection): string {
  const texts: Record<ReplayRejection, string> = {
    changed: t('Also changed on another device.'),
    deleted: t('Deleted on another device.'),
    dependencyDeleted: t('An account, category, payee or group that this needs was deleted.'),
    dependencyListed: t('Builds on a change above, and is applied together with it.'),
    inconsistent: t('Doesn’t fit a transfer, split or other item as another device left it.'),
    duplicate: t('Already added on another device.'),
    declined: t('You chose not to keep this phone’s changes.'),
    possiblyDeleted: t('The device that reset the budget had either deleted this or not received it yet.'),
    possiblyReverted: t('The device that reset the budget had either changed this back or not received it yet.'),
  };
  return texts[rejection];
}

/** Shows enough of a change to enter it again. */
export function ListedChangeRow({ listedChange }: { listedChange: ListedChange }): ReactElement {
  const t = useTranslator();
  const { formatAmount, describeAmount, maskText } = useMoneyFormatter();
  const { description, reason, timeMs, details } = listedChange;
  const title = describeChange(t, description);
  const { dateFormat } = useDisplayPreferences();
  const visibleDetails = describeHistoryDetails(t, details, { dateFormat, maskText, formatAmount });
  const spokenDetails = describeHistoryDetails(t, details, { dateFormat, maskText, formatAmount: describeAmount });
  const time = formatDateAndTime(t, timeMs, useToday(), dateFormat);
  return (
    <View
      accessible
      aria-label={[title, joinDetails(t, spokenDetails), describeReplayRejection(t, reason), time].join(', ')}
      style={{ gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md }}
    >
      <Text style={{ fontWeight: '500' }}>{title}</Text>
      {details.summary.length + details.fieldChanges.length > 0 && (
        <Text variant="secondary">{joinDetails(t, visibleDetails)}</Text>
      )}
      <Text variant="secondary" color="textSecondary">
        {describeReplayRejection(t, reason)}
      </Text>
      <Text variant="caption" color="textSecondary">
        {time}
      </Text>
    </View>
  );
}

function joinDetails(t: Translator, { summary, fieldChanges }: HistoryDetailsText): string {
  const fields = fieldChanges.map(({ label, value }) => t('{{label}}: {{value}}', { label, value }));
  return [...summary, ...fields].join(' · ');
}

export function ApplyAgainRow({ listedChange }: { listedChange: ListedChange }): ReactElement {
  const t = useTranslator();
  const runtime = useRuntime();
  const confirmAction = useConfirmAction();
  const { budget } = useBudgetSession();
  const { mutate } = useExclusiveMutation({
    async mutationFn() {
      const result = await applyListedChange(budget, listedChange);
      if (result.isOk || result.rejection !== 'changed') {
        return result;
      }
      const shouldOverwrite = await confirmAction({
        title: t('Replace the other edit?'),
        message: t('This was also changed elsewhere. Applying your change replaces that edit on every device.'),
        confirmLabel: t('Replace'),
        isDestructive: true,
      });
      return shouldOverwrite ? applyListedChange(budget, listedChange, { shouldOverwrite }) : null;
    },
    onSuccess(result) {
      if (result !== null && !result.isOk) {
        showErrorToast(t('Not applied. {{reason}}', { reason: describeReplayRejection(t, result.rejection) }));
      }
    },
    onError(error) {
      recordError(runtime, 'Edit', error);
      showErrorToast(t('Not applied. {{reason}}', { reason: describeError(t, error) }));
    },
  });
  return (
    <ListRow title={t('Apply Again')} titleColor="accent" icon={ICONS.restore} accessory={null} onPress={mutate} />
  );
}
