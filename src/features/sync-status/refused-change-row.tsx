import type { ReactElement } from 'react';
import { View } from 'react-native';
import { maskFieldChanges, type HistoryValue } from '../../core/domain/history/history-details';
import type { Amount } from '../../core/foundation/money/amount';
import type { RefusedChange, ReplayRejection } from '../../core/sync/recovery/replay-report';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { useToday } from '../../hooks/runtime/use-today';
import { Text } from '../../ui/elements/text';
import { SPACING } from '../../ui/theme/theme';
import { formatDateAndTime } from './format-date-and-time';

export const REASON_TEXTS: Record<ReplayRejection, string> = {
  changed: 'Also changed on another device.',
  deleted: 'Deleted on another device.',
  dependencyDeleted: 'An account, category, payee or group that this needs was deleted.',
  dependencyListed: 'Builds on a change above, and is applied together with it.',
  inconsistent: 'Doesn’t fit a transfer, split or other item as another device left it.',
  duplicate: 'Already added on another device.',
  declined: 'You chose not to keep this phone’s changes.',
  possiblyDeleted: 'The device that reset the budget had either deleted this or not received it yet.',
  possiblyReverted: 'The device that reset the budget had either changed this back or not received it yet.',
};

/** Shows enough of a change to enter it again. */
export function RefusedChangeRow({ refusedChange }: { refusedChange: RefusedChange }): ReactElement {
  const { formatAmount, describeAmount, maskText } = useMoneyFormatter();
  const { description, reason, timeMs } = refusedChange;
  const { summary, fieldChanges } = refusedChange.details;
  const details = { summary, fieldChanges: maskFieldChanges(fieldChanges, maskText) };
  const { dateFormat } = useDisplayPreferences();
  const time = formatDateAndTime(timeMs, useToday(), dateFormat);
  return (
    <View
      accessible
      aria-label={[description, formatDetails(details, describeAmount), REASON_TEXTS[reason], time].join(', ')}
      style={{ gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md }}
    >
      <Text style={{ fontWeight: '500' }}>{description}</Text>
      {details.summary.length + details.fieldChanges.length > 0 && (
        <Text variant="secondary">{formatDetails(details, formatAmount)}</Text>
      )}
      <Text variant="secondary" color="textSecondary">
        {REASON_TEXTS[reason]}
      </Text>
      <Text variant="caption" color="textSecondary">
        {time}
      </Text>
    </View>
  );
}

function formatDetails(details: RefusedChange['details'], formatAmount: (amount: Amount) => string): string {
  const formatValue = (value: HistoryValue): string => (typeof value === 'number' ? formatAmount(value) : value);
  const fields = details.fieldChanges.map(({ label, value }) => `${label}: ${formatValue(value)}`);
  return [...details.summary.map(formatValue), ...fields].join(' · ');
}
