import { useCanGoBack, useRouter, useSegments, type ErrorBoundaryProps } from 'expo-router';
import { useEffectEvent, useLayoutEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { toAppError } from '../../core/foundation/errors/app-error';
import { describeError } from '../../core/foundation/errors/describe-error';
import { recordError } from '../../core/runtime/logging/error-log';
import { useRuntime } from '../../hooks/runtime/use-runtime';
import { Button } from '../../ui/controls/button';
import { Icon } from '../../ui/elements/icon';
import { ICONS } from '../../ui/elements/icons';
import { Text } from '../../ui/elements/text';
import { Section } from '../../ui/lists/section';
import { createStyles } from '../../ui/theme/create-styles';
import { SPACING } from '../../ui/theme/theme';
import { useTranslator } from '../../ui/use-translator';
import { DiagnosticReportScreen } from './diagnostic-report-screen';

/** The error boundary of screens and layouts. It does not show the error's message, which can quote the user's data. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const runtime = useRuntime();
  const router = useRouter();
  const canGoBack = useCanGoBack();
  const routePattern = useSegments()
    .filter((segment) => !segment.startsWith('('))
    .join('/');
  const { code } = toAppError(error);
  const recordCrash = useEffectEvent((cause: Error) => recordError(runtime, `Screen ${routePattern}`, cause));
  // A layout effect runs before the report reads the log.
  useLayoutEffect(() => recordCrash(error), [error]);

  return (
    // A crashed layout has no header above it. The provider measures whether the status bar overlaps this screen.
    <SafeAreaProvider style={styles.screen}>
      <SafeAreaView edges={['top']} style={styles.screen}>
        <DiagnosticReportScreen>
          <Section>
            <View style={styles.card}>
              <View role="alert" style={styles.message}>
                <Icon source={ICONS.warning} color="warning" size={40} />
                <Text variant="title" style={styles.text}>
                  {t('This screen ran into a problem')}
                </Text>
                <Text variant="secondary" color="textSecondary" style={styles.text}>
                  {code === 'unknown'
                    ? t('If it happens again, share the report below with the app’s developers.')
                    : describeError(t, error)}
                </Text>
              </View>
              {code === 'corruptDatabase' && (
                <Button label={t('Check & Repair')} onPress={() => router.navigate('/repair-budget')} />
              )}
              <Button label={t('Try Again')} onPress={retry} />
              {canGoBack ? (
                <Button variant="secondary" label={t('Go Back')} onPress={router.back} />
              ) : (
                <Button variant="secondary" label={t('Go to Budgets')} onPress={() => router.navigate('/budgets')} />
              )}
            </View>
          </Section>
        </DiagnosticReportScreen>
      </SafeAreaView>
    </SafeAreaProvider>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  card: { gap: SPACING.sm, padding: SPACING.lg },
  message: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.md },
  text: { textAlign: 'center' },
}));
