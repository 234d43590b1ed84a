import { useMutation, useQueries } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { DIAGNOSTIC_CHECKS, type ReportRow } from '../../core/runtime/diagnostics/diagnostic-checks';
import { formatDiagnosticReport, runDiagnosticCheck } from '../../core/runtime/diagnostics/diagnostic-report';
import { useRuntime } from '../../hooks/runtime/use-runtime';
import { Button } from '../../ui/controls/button';
import { IconButton } from '../../ui/controls/icon-button';
import { ErrorText } from '../../ui/elements/error-text';
import { ICONS } from '../../ui/elements/icons';
import { Text } from '../../ui/elements/text';
import { BottomPanel } from '../../ui/layout/bottom-panel';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { createStyles } from '../../ui/theme/create-styles';
import { SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';

/** Shows `children` above the report. It needs no open budget and no navigator, so it also works after a crash. */
export function DiagnosticReportScreen({ children }: { children: ReactNode }): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const runtime = useRuntime();
  // One query per check, so that an unresponsive server delays only its own section.
  const results = useQueries({
    queries: DIAGNOSTIC_CHECKS.map((check) => ({
      queryKey: ['diagnostics', check.id, t.deviceLocale],
      queryFn: () => runDiagnosticCheck(runtime, check),
    })),
  });
  const isChecking = results.some(({ isFetching }) => isFetching);
  const sharing = useMutation({
    mutationFn: () =>
      runtime.services.shareText(
        formatDiagnosticReport(
          t,
          results.flatMap(({ data }) => data ?? []),
        ),
      ),
  });

  return (
    <>
      <ScrollScreen>
        {children}
        <View style={styles.introduction}>
          <View style={styles.titleRow}>
            <Text role="heading" variant="title" style={styles.title}>
              {t('Diagnostic Report')}
            </Text>
            <IconButton
              label={t('Check again')}
              icon={{ ios: 'arrow.clockwise', material: 'refresh' }}
              isDisabled={isChecking}
              onPress={() => results.forEach(({ refetch }) => void refetch())}
            />
          </View>
          <Text variant="secondary" color="textSecondary" style={styles.explanation}>
            {t('Sharing sends only what you see below. It has no names, notes, amounts, addresses or passwords.')}
          </Text>
        </View>
        {DIAGNOSTIC_CHECKS.map(({ id, getTitle }, index) => (
          <ReportSectionView key={id} title={getTitle(t)} rows={results[index]?.data?.rows} />
        ))}
      </ScrollScreen>
      <BottomPanel>
        {sharing.isError && <ErrorText message={t('The report couldn’t be shared. Try again.')} />}
        <Button variant="secondary" label={t('Share Report')} isLoading={isChecking} onPress={sharing.mutate} />
      </BottomPanel>
    </>
  );
}

interface ReportSectionViewProps {
  title: string;
  /** Undefined while the check runs. */
  rows: ReportRow[] | undefined;
}

function ReportSectionView({ title, rows }: ReportSectionViewProps): ReactElement {
  const t = useTranslator();
  return (
    <Section title={title}>
      {rows === undefined && (
        <ListRow title={t('Checking…')} titleColor="textSecondary" accessory={<ActivityIndicator />} />
      )}
      {rows?.length === 0 && <ListRow title={t('Nothing to report')} titleColor="textSecondary" />}
      {rows?.map(({ label, value, detail, isError }, index) => (
        <ListRow
          key={index}
          title={label}
          subtitle={detail}
          value={value}
          {...(isError && { icon: ICONS.error, titleColor: 'negative' })}
        />
      ))}
    </Section>
  );
}

const useStyles = createStyles(() => ({
  introduction: { paddingStart: SPACING.lg },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  explanation: { paddingEnd: SPACING.lg },
}));
