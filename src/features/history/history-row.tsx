import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getHistoryDetails } from '../../core/domain/history/get-history-details';
import { formatFieldChanges, describeHistoryDetails } from '../../core/domain/history/history-details';
import type { HistoryEntry } from '../../core/domain/history/list-history-entries';
import { findUndoRejection } from '../../core/sync/undo/undo-history-entry';
import { describeUndoRejection } from '../../core/domain/history/undo-rejection';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useBudgetScan } from '../../hooks/data/use-budget-scan';
import { useExclusiveMutation } from '../../hooks/data/use-exclusive-mutation';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { useServices } from '../../hooks/runtime/use-services';
import { createStyles } from '../../ui/theme/create-styles';
import { ErrorText } from '../../ui/elements/error-text';
import { Text } from '../../ui/elements/text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../ui/theme/theme';
import { Touchable } from '../../ui/controls/touchable';
import { useIsLargeText } from '../../ui/theme/use-is-large-text';
import { useTranslator } from '../../ui/use-translator';
import { describeChange } from '../../core/storage/changes/change-description';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useBudgetCommands } from '../../hooks/data/use-budget-commands';
import { formatTime } from '../../core/foundation/dates/format-date';

export function HistoryRow({ entry }: { entry: HistoryEntry }): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { formatAmount, describeAmount, maskText } = useMoneyFormatter();
  const { id, description, timeMs, isUndone } = entry;
  const title = describeChange(t, description);
  const details = useBudgetQuery(getHistoryDetails, id);
  const { dateFormat } = useDisplayPreferences();
  const visibleDetails = describeHistoryDetails(t, details, { dateFormat, maskText, formatAmount });
  const spokenDetails = describeHistoryDetails(t, details, { dateFormat, maskText, formatAmount: describeAmount });
  const { haptics } = useServices();
  const { undoEntry } = useBudgetCommands();
  const undo = useExclusiveMutation({
    mutationFn: () => undoEntry(id),
    onSuccess: ({ isOk }) => haptics.playFeedback(isOk ? 'success' : 'error'),
  });
  const rejection = useBudgetScan(findUndoRejection, id).data ?? null;
  const time = formatTime(t, timeMs);
  const spokenParts = [
    title,
    ...spokenDetails.summary,
    ...formatFieldChanges(t, spokenDetails.fieldChanges, 'spoken'),
    time,
  ];
  return (
    <View style={styles.entry}>
      <View style={isLargeText ? styles.stackedRow : styles.row}>
        <View
          accessible
          aria-label={spokenParts.join(', ')}
          style={[styles.texts, !isLargeText && styles.flexibleTexts]}
        >
          <Text color={isUndone ? 'textSecondary' : 'text'} style={[styles.title, isUndone && styles.undoneTitle]}>
            {title}
          </Text>
          {visibleDetails.summary.length > 0 && (
            <View style={styles.summary}>
              {visibleDetails.summary.map((text, index) => (
                <Text key={index} variant="secondary" color="textSecondary" numberOfLines={1}>
                  {index < visibleDetails.summary.length - 1 ? `${text} ·` : text}
                </Text>
              ))}
            </View>
          )}
          {formatFieldChanges(t, visibleDetails.fieldChanges, 'visible').map((line, index) => (
            <Text key={index} variant="secondary" color={isUndone ? 'textSecondary' : 'text'} numberOfLines={3}>
              {line}
            </Text>
          ))}
          <Text variant="caption" color="textSecondary">
            {rejection === null || isUndone ? time : `${time} · ${describeUndoRejection(t, rejection)}`}
          </Text>
        </View>
        {isUndone && (
          <Text variant="secondary" color="textSecondary">
            {t('Undone')}
          </Text>
        )}
        {!isUndone && rejection === null && (
          <Touchable
            aria-label={t('Undo {{title}}', { title })}
            disabled={undo.isPending}
            onPress={() => undo.mutate()}
            style={styles.undoTarget}
          >
            <View style={styles.undoButton}>
              <Text variant="secondary" color="accent" style={styles.title}>
                {t('Undo')}
              </Text>
            </View>
          </Touchable>
        )}
      </View>
      {undo.data?.isOk === false && <ErrorText message={undo.data.rejection} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  entry: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  stackedRow: { alignItems: 'flex-start' },
  texts: { gap: 2 },
  summary: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
  flexibleTexts: { flex: 1 },
  title: { fontWeight: '500' },
  undoneTitle: { textDecorationLine: 'line-through' },
  undoTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  undoButton: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentFill,
  },
}));
