import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { ChangeText } from '../../components/history/change-text';
import { describeDevice } from '../../core/domain/history/device-names';
import { getHistoryDetails } from '../../core/domain/history/get-history-details';
import type { HistoryEntry } from '../../core/domain/history/list-history-entries';
import { describeLogAction, findLogDetails } from '../../core/domain/history/log/find-log-details';
import type { LogEntry } from '../../core/domain/history/log/log-entry';
import { describeUndoRejection, type UndoRejection } from '../../core/domain/history/undo-rejection';
import { formatTime } from '../../core/foundation/dates/format-date';
import { describeChange } from '../../core/storage/changes/change-description';
import { findRestoreRejection, isRestorable, restoreLogEntry } from '../../core/sync/undo/restore-log-entry';
import { findUndoRejection } from '../../core/sync/undo/undo-history-entry';
import { useBudgetCommands } from '../../hooks/data/use-budget-commands';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useBudgetScan } from '../../hooks/data/use-budget-scan';
import { useExclusiveMutation } from '../../hooks/data/use-exclusive-mutation';
import { useServices } from '../../hooks/runtime/use-services';
import { Touchable } from '../../ui/controls/touchable';
import { ErrorText } from '../../ui/elements/error-text';
import { Text } from '../../ui/elements/text';
import { createStyles } from '../../ui/theme/create-styles';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../ui/theme/theme';
import { useIsLargeText } from '../../ui/theme/use-is-large-text';
import { useTranslator } from '../../ui/use-translator';

/** A change of this phone, with Undo. */
export function HistoryRow({ entry }: { entry: HistoryEntry }): ReactElement {
  const t = useTranslator();
  const { id, description, timeMs, isUndone } = entry;
  const title = describeChange(t, description);
  const details = useBudgetQuery(getHistoryDetails, id);
  const { haptics } = useServices();
  const { undoEntry } = useBudgetCommands();
  const undo = useExclusiveMutation({
    mutationFn: () => undoEntry(id),
    onSuccess: ({ isOk }) => haptics.playFeedback(isOk ? 'success' : 'error'),
  });
  const rejection = useBudgetScan(findUndoRejection, id).data ?? null;
  return (
    <RevertibleRow
      button={{
        label: t('Undo'),
        spokenLabel: t('Undo {{title}}', { title }),
        isDisabled: undo.isPending,
        onPress: () => undo.mutate(),
      }}
      revertedText={isUndone ? t('Undone') : null}
      rejection={rejection}
    >
      <ChangeText
        actionText={title}
        details={details}
        caption={`${t('This Phone')} · ${formatTime(t, timeMs)}`}
        isReverted={isUndone}
      />
      {undo.data?.isOk === false && <ErrorText message={undo.data.rejection} />}
    </RevertibleRow>
  );
}

/** A change from the message log, with Restore. */
export function LogRow({ entry }: { entry: LogEntry }): ReactElement | null {
  const t = useTranslator();
  const { timestamp, timeMs, nodeId, action } = entry;
  const title = describeLogAction(t, entry);
  const device = useBudgetQuery(describeDevice, t, nodeId);
  const details = useBudgetQuery(findLogDetails, timestamp);
  const rejection = useBudgetScan(findRestoreRejection, timestamp).data ?? null;
  const { runUndoableCommand } = useBudgetCommands();
  if (details === null) {
    return null;
  }
  const isRestored = isRestorable(entry) && details.isReverted;
  // A rejected restore writes nothing, and the row then shows the reason.
  const restoreEntry = (): unknown =>
    runUndoableCommand({ type: action === 'deleted' ? 'restoreDeletion' : 'restoreValues' }, (change) =>
      restoreLogEntry(change, timestamp),
    );
  const button = { label: t('Restore'), spokenLabel: t('Restore, {{title}}', { title }), onPress: restoreEntry };
  return (
    <RevertibleRow
      button={isRestorable(entry) ? button : null}
      revertedText={isRestored ? t('Restored') : null}
      rejection={rejection}
    >
      <ChangeText
        actionText={title}
        details={details}
        caption={`${device} · ${formatTime(t, timeMs)}`}
        isReverted={isRestored}
      />
    </RevertibleRow>
  );
}

interface RevertibleRowProps {
  button: { label: string; spokenLabel: string; isDisabled?: boolean; onPress: () => void } | null;
  /** Replaces `button` once the change is reverted. */
  revertedText: string | null;
  /** Replaces `button` while the change cannot be reverted. */
  rejection: UndoRejection | null;
  children: ReactNode;
}

function RevertibleRow({ button, revertedText, rejection, children }: RevertibleRowProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isRevertible = button !== null && revertedText === null;
  return (
    <View style={[styles.entry, isLargeText ? styles.stackedRow : styles.row]}>
      <View style={[styles.texts, !isLargeText && styles.flexibleTexts]}>
        {children}
        {isRevertible && rejection !== null && (
          <Text variant="caption" color="textSecondary">
            {describeUndoRejection(t, rejection)}
          </Text>
        )}
      </View>
      {revertedText !== null && (
        <Text variant="secondary" color="textSecondary">
          {revertedText}
        </Text>
      )}
      {isRevertible && rejection === null && (
        <Touchable
          aria-label={button.spokenLabel}
          disabled={button.isDisabled}
          onPress={button.onPress}
          style={styles.buttonTarget}
        >
          <View style={styles.button}>
            <Text variant="secondary" color="accent" style={styles.buttonLabel}>
              {button.label}
            </Text>
          </View>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  entry: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, backgroundColor: colors.surface },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  stackedRow: { alignItems: 'flex-start' },
  texts: { gap: 2, maxWidth: '100%' },
  flexibleTexts: { flex: 1 },
  buttonTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  button: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentFill,
  },
  buttonLabel: { fontWeight: '500' },
}));
