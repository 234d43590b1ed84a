import type { ReactElement } from 'react';
import { View } from 'react-native';
import { listRegisterTransactions, type RegisterFilter } from '../../core/domain/registers/list-register-transactions';
import { exportTransactions } from '../../core/reports/export/export-transactions';
import { useCsvExport, type CsvExport } from '../../hooks/data/use-csv-export';
import { useBudgetSession } from '../../hooks/runtime/use-budget-session';
import { Button } from '../../ui/controls/button';
import { ProgressBar } from '../../ui/elements/progress-bar';
import { Text } from '../../ui/elements/text';
import { createStyles } from '../../ui/theme/create-styles';
import { SPACING } from '../../ui/theme/theme';
import { useReadableWidth } from '../../ui/theme/use-readable-width';
import { useTranslator } from '../../ui/use-translator';

interface ListExport extends Omit<CsvExport, 'shareCsv'> {
  shareList: () => void;
}

/** Returns the export of every match of `filter`, including the pages that the list has not loaded. */
export function useListExport(title: string, filter: RegisterFilter): ListExport {
  const { database } = useBudgetSession().budget;
  const { shareCsv, ...csvExport } = useCsvExport();

  function shareList(): void {
    shareCsv({
      title,
      async createCsv(options) {
        const items = await listRegisterTransactions(database, options.signal, filter);
        const ids = items.map(({ id }) => id);
        return exportTransactions(database, ids, options);
      },
    });
  }

  return { ...csvExport, shareList };
}

/** Shows the progress of an export that takes more than one chunk. */
export function ExportProgress({ listExport }: { listExport: ListExport }): ReactElement | null {
  const t = useTranslator();
  const styles = useStyles();
  const readableWidth = useReadableWidth();
  const { progress, cancelExport } = listExport;
  return progress === null || progress === 0 ? null : (
    <View style={[readableWidth, styles.row]}>
      <View style={styles.progress}>
        <Text variant="caption" color="textSecondary" aria-hidden>
          {t('Preparing the CSV file…')}
        </Text>
        <ProgressBar fraction={progress} label={t('Preparing the CSV file…')} />
      </View>
      <Button variant="plain" label={t('Cancel')} onPress={cancelExport} />
    </View>
  );
}

const useStyles = createStyles(() => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingStart: SPACING.lg },
  progress: { flex: 1, gap: SPACING.xs },
}));
