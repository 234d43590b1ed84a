import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AmountText } from '../../components/amounts/amount-text';
import { getDisplayNames } from '../../core/domain/accounts/get-display-names';
import { formatRelativeDate } from '../../core/foundation/dates/format-date';
import { approvePendingImport, editPendingImport } from '../../core/imports/pending-import-commands';
import { previewPendingImport, type ImportEdits } from '../../core/imports/pending-import-queries';
import type { Change } from '../../core/storage/changes/change';
import type { ChangeDescription } from '../../core/storage/changes/change-description';
import { useBudgetCommands } from '../../hooks/data/use-budget-commands';
import { useBudgetQuery } from '../../hooks/data/use-budget-query';
import { useDisplayPreferences } from '../../hooks/data/use-display-preferences';
import { useMoneyFormatter } from '../../hooks/data/use-money-formatter';
import { useForm } from '../../hooks/input/use-form';
import { useToday } from '../../hooks/runtime/use-today';
import { Button } from '../../ui/controls/button';
import { ICONS } from '../../ui/elements/icons';
import { Text } from '../../ui/elements/text';
import { Banner } from '../../ui/feedback/banner';
import { EmptyState } from '../../ui/feedback/empty-state';
import { FormPanel } from '../../ui/layout/form-panel';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { createStyles } from '../../ui/theme/create-styles';
import { SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';
import { describeApprovalRejection, describeSource, getImportLabels } from './describe-imports';
import { PendingImportFields } from './pending-import-fields';
import { useDiscardImport } from './use-discard-import';

export function PendingImportEditorScreen({ importId }: { importId: string }): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const { maskText, isHidden } = useMoneyFormatter();
  const { runUndoableCommand } = useBudgetCommands();
  const today = useToday();
  const { dateFormat } = useDisplayPreferences();
  const names = useBudgetQuery(getDisplayNames);
  const [edits, setEdits] = useState<ImportEdits>({});
  const { submitForm } = useForm(Object.keys(edits).length > 0);
  // The rules do not depend on the typed notes, so they do not run for each keystroke.
  const { notes, ...previewEdits } = edits;
  const item = useBudgetQuery(previewPendingImport, importId, previewEdits, today);
  const [isClosing, setIsClosing] = useState(false);

  function commitAndClose(description: ChangeDescription, command: (change: Change) => void): void {
    if (submitForm(() => runUndoableCommand(description, command))) {
      setIsClosing(true);
    }
  }

  const discardImport = useDiscardImport(commitAndClose);

  if (item === null) {
    return isClosing ? (
      <View />
    ) : (
      <EmptyState title={t('Already handled')} message={t('This import was approved or discarded.')} />
    );
  }
  const { record, amount, rejection } = item;
  const { payee } = getImportLabels(t, item, names);
  const rejectionText = describeApprovalRejection(t, item, isHidden);

  function commitEdits(description: ChangeDescription, command: typeof editPendingImport): void {
    commitAndClose(description, (change) => command(change, importId, edits));
  }

  return (
    <>
      {rejectionText !== null && <Banner tone="warning" icon={ICONS.warning} message={rejectionText} />}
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
            {formatRelativeDate(t, record.date, today, dateFormat, 'monthDay')} · {describeSource(t, record)}
          </Text>
        </View>
        <PendingImportFields
          item={{ ...item, notes: notes ?? item.notes }}
          names={names}
          onEdit={(newEdits) => setEdits({ ...edits, ...newEdits })}
        />
        <Button variant="destructive" label={t('Discard Import')} onPress={() => discardImport(record)} />
      </ScrollScreen>
      <FormPanel>
        <View style={styles.actions}>
          <Button
            variant="secondary"
            label={t('Save for Later')}
            onPress={() => commitEdits({ type: 'matchImport', name: payee }, editPendingImport)}
            style={styles.action}
          />
          <Button
            label={t('Approve')}
            isDisabled={rejection !== null}
            onPress={() => commitEdits({ type: 'approveImport', name: payee }, approvePendingImport)}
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
