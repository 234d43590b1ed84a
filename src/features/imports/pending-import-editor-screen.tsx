import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AmountText } from '../../components/amounts/amount-text';
import { getDisplayNames } from '../../core/domain/accounts/get-display-names';
import type { Change } from '../../core/storage/changes/change';
import { formatRelativeDate, getMonthDayPattern } from '../../core/foundation/dates/format-date';
import { approvePendingImport, editPendingImport } from '../../core/imports/pending-import-commands';
import { previewPendingImport, type ImportEdits } from '../../core/imports/pending-import-queries';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useFormSubmission } from '../../hooks/input/use-form-submission';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { useToday } from '../../hooks/runtime/use-today';
import { useUndoableCommand } from '../../hooks/data/use-undoable-command';
import { Banner } from '../../ui/feedback/banner';
import { Button } from '../../ui/controls/button';
import { createStyles } from '../../ui/theme/create-styles';
import { EmptyState } from '../../ui/feedback/empty-state';
import { FormPanel } from '../../ui/layout/form-panel';
import { ICONS } from '../../ui/elements/icons';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Text } from '../../ui/elements/text';
import { SPACING } from '../../ui/theme/theme';
import { describeProblem, describeSource, getImportLabels } from './describe-imports';
import { PendingImportFields } from './pending-import-fields';
import { useDiscardImport } from './use-discard-import';

export function PendingImportEditorScreen({ importId }: { importId: string }): ReactElement {
  const styles = useStyles();
  const { maskText, isHidden } = useMoneyFormatter();
  const runCommand = useUndoableCommand();
  const today = useToday();
  const { dateFormat } = useDisplayPreferences();
  const names = useBudgetQuery(getDisplayNames);
  const [edits, setEdits] = useState<ImportEdits>({});
  const submitForm = useFormSubmission(Object.keys(edits).length > 0);
  // The rules do not depend on the typed notes, so they do not run for each keystroke.
  const { notes, ...previewEdits } = edits;
  const item = useBudgetQuery(previewPendingImport, importId, previewEdits, today);
  const [isClosing, setIsClosing] = useState(false);

  function commitAndClose(description: string, command: (change: Change) => void): void {
    if (submitForm(() => runCommand(description, command))) {
      setIsClosing(true);
    }
  }

  const discardImport = useDiscardImport(commitAndClose);

  if (item === null) {
    return isClosing ? (
      <View />
    ) : (
      <EmptyState title="Already handled" message="This import was approved or discarded." />
    );
  }
  const { record, amount, problem } = item;
  const { payee } = getImportLabels(item, names);
  const problemText = describeProblem(item, isHidden);

  function commitEdits(description: string, command: typeof editPendingImport): void {
    commitAndClose(description, (change) => command(change, importId, edits));
  }

  return (
    <>
      {problemText !== null && <Banner tone="warning" icon={ICONS.warning} message={problemText} />}
      <ScrollScreen>
        <View style={styles.summary}>
          {amount !== null && (
            <AmountText
              amount={amount}
              variant="display"
              color={amount > 0 ? 'positive' : 'text'}
              showSymbol
              showPlusSign
            />
          )}
          {record.merchant !== null && <Text style={styles.centeredText}>{maskText(record.merchant)}</Text>}
          <Text variant="secondary" color="textSecondary" style={styles.centeredText}>
            {formatRelativeDate(record.date, today, getMonthDayPattern(dateFormat, 'MMMM'))} · {describeSource(record)}
          </Text>
        </View>
        <PendingImportFields
          item={{ ...item, notes: notes ?? item.notes }}
          names={names}
          onEdit={(newEdits) => setEdits({ ...edits, ...newEdits })}
        />
        <Button variant="destructive" label="Discard Import" onPress={() => discardImport(record)} />
      </ScrollScreen>
      <FormPanel>
        <View style={styles.actions}>
          <Button
            variant="secondary"
            label="Save for Later"
            onPress={() => commitEdits(`Matched ${payee}`, editPendingImport)}
            style={styles.action}
          />
          <Button
            label="Approve"
            isDisabled={problem !== null}
            onPress={() => commitEdits(`Approved ${payee}`, approvePendingImport)}
            style={styles.action}
          />
        </View>
      </FormPanel>
    </>
  );
}

const useStyles = createStyles(() => ({
  summary: { alignItems: 'center', gap: SPACING.xs },
  centeredText: { textAlign: 'center' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1, minWidth: '48%' },
}));
