import { useMutation, useQueries } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import {
  DIAGNOSTIC_CHECKS,
  formatDiagnosticReport,
  runDiagnosticCheck,
} from '../../core/runtime/diagnostics/diagnostic-report';
import { useRuntime } from '../../hooks/runtime/use-runtime';
import { BottomPanel } from '../../ui/layout/bottom-panel';
import { Button } from '../../ui/controls/button';
import { createStyles } from '../../ui/theme/create-styles';
import { ErrorText } from '../../ui/elements/error-text';
import { IconButton } from '../../ui/controls/icon-button';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Text } from '../../ui/elements/text';
import { SPACING } from '../../ui/theme/theme';
import { ReportSectionView } from './report-section-view';

/** Shows `children` above the report. It needs no open budget and no navigator, so it also works after a crash. */
export function DiagnosticReportScreen({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const runtime = useRuntime();
  // One query per check, so that an unresponsive server delays only its own section.
  const results = useQueries({
    queries: DIAGNOSTIC_CHECKS.map((check) => ({
      queryKey: ['diagnostics', check.title],
      queryFn: () => runDiagnosticCheck(runtime, check),
    })),
  });
  const isChecking = results.some(({ isFetching }) => isFetching);
  const sharing = useMutation({
    mutationFn: () => runtime.services.shareText(formatDiagnosticReport(results.flatMap(({ data }) => data ?? []))),
  });

  return (
    <>
      <ScrollScreen>
        {children}
        <View style={styles.introduction}>
          <View style={styles.titleRow}>
            <Text role="heading" variant="title" style={styles.title}>
              Diagnostic Report
            </Text>
            <IconButton
              label="Check again"
              icon={{ ios: 'arrow.clockwise', material: 'refresh' }}
              isDisabled={isChecking}
              onPress={() => results.forEach(({ refetch }) => void refetch())}
            />
          </View>
          <Text variant="secondary" color="textSecondary" style={styles.explanation}>
            Sharing sends only what you see below. It has no names, notes, amounts, addresses or passwords.
          </Text>
        </View>
        {DIAGNOSTIC_CHECKS.map(({ title }, index) => (
          <ReportSectionView key={title} title={title} entries={results[index]?.data?.entries} />
        ))}
      </ScrollScreen>
      <BottomPanel>
        {sharing.isError && <ErrorText message="The report couldn’t be shared. Try again." />}
        <Button variant="secondary" label="Share Report" isLoading={isChecking} onPress={sharing.mutate} />
      </BottomPanel>
    </>
  );
}

const useStyles = createStyles(() => ({
  introduction: { paddingStart: SPACING.lg },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  explanation: { paddingEnd: SPACING.lg },
}));
