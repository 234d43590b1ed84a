import { lightFormat } from 'date-fns/lightFormat';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getHistoryDetails } from '../../core/history/get-history-details';
import type { HistoryDetails, HistoryValue } from '../../core/history/history-details';
import type { HistoryEntry } from '../../core/history/list-history-entries';
import type { Amount } from '../../core/money/amount';
import { useBudgetQuery } from '../../hooks/use-budget-query';
import { useMoneyFormatter } from '../../hooks/use-money-formatter';
import { createStyles } from '../../ui/create-styles';
import { ErrorText } from '../../ui/error-text';
import { Text } from '../../ui/text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useIsLargeText } from '../../ui/use-is-large-text';

const MAX_FIELD_CHANGE_COUNT = 8;

interface HistoryRowProps {
  entry: HistoryEntry;
  failureReason: string | null;
  onUndo: () => void;
}

export function HistoryRow({ entry, failureReason, onUndo }: HistoryRowProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { formatAmount, describeAmount } = useMoneyFormatter();
  const { id, description, timeMs, isUndone } = entry;
  const details = useBudgetQuery(getHistoryDetails, id);
  const time = lightFormat(timeMs, 'h:mm a');
  return (
    <View style={styles.entry}>
      <View style={isLargeText ? styles.stackedRow : styles.row}>
        <View
          accessible
          aria-label={[description, ...formatDetails(details, describeAmount, 'to'), time].join(', ')}
          style={[styles.texts, !isLargeText && styles.flexibleTexts]}
        >
          <Text color={isUndone ? 'textSecondary' : 'text'} style={[styles.title, isUndone && styles.undoneTitle]}>
            {description}
          </Text>
          {formatDetails(details, formatAmount, '→').map((line, index) => (
            <Text key={index} variant="secondary" color="textSecondary" numberOfLines={3}>
              {line}
            </Text>
          ))}
          <Text variant="caption" color="textSecondary">
            {time}
          </Text>
        </View>
        {isUndone ? (
          <Text variant="secondary" color="textSecondary">
            Undone
          </Text>
        ) : (
          <Touchable aria-label={`Undo ${description}`} onPress={onUndo} style={styles.undoTarget}>
            <View style={styles.undoButton}>
              <Text variant="secondary" color="accent" style={styles.title}>
                Undo
              </Text>
            </View>
          </Touchable>
        )}
      </View>
      {failureReason !== null && <ErrorText message={failureReason} />}
    </View>
  );
}

function formatDetails(
  { summary, fieldChanges }: HistoryDetails,
  formatAmount: (amount: Amount) => string,
  arrowText: string,
): string[] {
  const formatValue = (value: HistoryValue): string => (typeof value === 'number' ? formatAmount(value) : value);
  const changeLines = fieldChanges.slice(0, MAX_FIELD_CHANGE_COUNT).map(({ label, previousValue, value }) => {
    const values = previousValue === undefined ? [value] : [previousValue, value];
    return `${label}: ${values.map(formatValue).join(` ${arrowText} `)}`;
  });
  const omittedCount = fieldChanges.length - changeLines.length;
  return [
    summary.map(formatValue).join(' · '),
    ...changeLines,
    omittedCount > 0 ? `and ${omittedCount} more` : '',
  ].filter((line) => line !== '');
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
