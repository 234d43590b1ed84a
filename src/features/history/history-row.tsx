import { lightFormat } from 'date-fns/lightFormat';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getHistoryDetails } from '../../core/history/get-history-details';
import { formatFieldChanges, formatValues, maskFieldChanges } from '../../core/history/history-details';
import type { HistoryEntry } from '../../core/history/list-history-entries';
import { findUndoRefusal } from '../../core/history/undo-history-entry';
import { describeUndoRefusal } from '../../core/history/undo-refusal';
import { useBudgetQuery } from '../../hooks/use-budget-query';
import { useBudgetScan } from '../../hooks/use-budget-scan';
import { useExclusiveMutation } from '../../hooks/use-exclusive-mutation';
import { useMoneyFormatter } from '../../hooks/use-money-formatter';
import { useServices } from '../../hooks/use-services';
import { useUndo } from '../../hooks/use-undo';
import { createStyles } from '../../ui/create-styles';
import { ErrorText } from '../../ui/error-text';
import { Text } from '../../ui/text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useIsLargeText } from '../../ui/use-is-large-text';

export function HistoryRow({ entry }: { entry: HistoryEntry }): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { formatAmount, describeAmount, maskText } = useMoneyFormatter();
  const { id, description, timeMs, isUndone } = entry;
  const { summary, fieldChanges: storedChanges } = useBudgetQuery(getHistoryDetails, id);
  const fieldChanges = maskFieldChanges(storedChanges, maskText);
  const { haptics } = useServices();
  const undoEntry = useUndo();
  const undo = useExclusiveMutation({
    mutationFn: () => undoEntry(id),
    onSuccess: (failureReason) => haptics.playFeedback(failureReason === null ? 'success' : 'error'),
  });
  const refusal = useBudgetScan(findUndoRefusal, id).data ?? null;
  const time = lightFormat(timeMs, 'h:mm a');
  const spokenParts = [
    description,
    ...formatValues(summary, describeAmount),
    ...formatFieldChanges(fieldChanges, describeAmount, 'to'),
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
            {description}
          </Text>
          {summary.length > 0 && (
            <View style={styles.summary}>
              {formatValues(summary, formatAmount).map((text, index) => (
                <Text key={index} variant="secondary" color="textSecondary" numberOfLines={1}>
                  {index < summary.length - 1 ? `${text} ·` : text}
                </Text>
              ))}
            </View>
          )}
          {formatFieldChanges(fieldChanges, formatAmount, '→').map((line, index) => (
            <Text key={index} variant="secondary" color={isUndone ? 'textSecondary' : 'text'} numberOfLines={3}>
              {line}
            </Text>
          ))}
          <Text variant="caption" color="textSecondary">
            {refusal === null || isUndone ? time : `${time} · ${describeUndoRefusal(refusal)}`}
          </Text>
        </View>
        {isUndone && (
          <Text variant="secondary" color="textSecondary">
            Undone
          </Text>
        )}
        {!isUndone && refusal === null && (
          <Touchable
            aria-label={`Undo ${description}`}
            disabled={undo.isPending}
            onPress={() => undo.mutate()}
            style={styles.undoTarget}
          >
            <View style={styles.undoButton}>
              <Text variant="secondary" color="accent" style={styles.title}>
                Undo
              </Text>
            </View>
          </Touchable>
        )}
      </View>
      {undo.data && <ErrorText message={undo.data} />}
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
