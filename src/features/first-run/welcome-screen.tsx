import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Image, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { describeError } from '../../core/foundation/errors/describe-error';
import type { LazyText } from '../../core/foundation/i18n/translator';
import { openDemoBudget } from '../../core/runtime/lifecycle/create-budget';
import { recordError } from '../../core/runtime/logging/error-log';
import { useExclusiveMutation } from '../../hooks/data/use-exclusive-mutation';
import { useRuntime } from '../../hooks/runtime/use-runtime';
import { useShowBudget } from '../../hooks/runtime/use-show-budget';
import { Button } from '../../ui/controls/button';
import { ErrorText } from '../../ui/elements/error-text';
import { Icon, type IconSource } from '../../ui/elements/icon';
import { ICONS } from '../../ui/elements/icons';
import { Text } from '../../ui/elements/text';
import { createStyles } from '../../ui/theme/create-styles';
import { SPACING } from '../../ui/theme/theme';
import { useReadableWidth } from '../../ui/theme/use-readable-width';
import { useTranslator } from '../../ui/use-translator';

const HIGHLIGHTS: { icon: IconSource; getTitle: LazyText; getText: LazyText }[] = [
  {
    icon: ICONS.envelope,
    getTitle: (t) => t('Know what’s left'),
    getText: (t) => t('Plan your money by category, and log a purchase in seconds.'),
  },
  {
    icon: ICONS.sync,
    getTitle: (t) => t('Works offline'),
    getText: (t) => t('Your household’s changes sync through your own Actual server.'),
  },
  {
    icon: ICONS.lock,
    getTitle: (t) => t('Private'),
    getText: (t) => t('No analytics, ads or crash reports. It talks only to your server.'),
  },
];

/** The first screen of a phone that has neither a server nor a budget. */
export function WelcomeScreen(): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const readableWidth = useReadableWidth();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.sm;
  return (
    <ScrollView contentContainerStyle={[readableWidth, styles.screen, { paddingBottom }]}>
      <View style={styles.introduction}>
        <Image source={require('../../../assets/splash-icon.png')} style={styles.logo} aria-hidden />
        <Text role="heading" variant="display">
          {t('Welcome to Budget')}
        </Text>
        {HIGHLIGHTS.map(({ icon, getTitle, getText }) => (
          <View key={icon.material} accessible style={styles.highlight}>
            <Icon source={icon} color="accent" size={28} />
            <View style={styles.highlightTexts}>
              <Text variant="headline">{getTitle(t)}</Text>
              <Text variant="secondary" color="textSecondary">
                {getText(t)}
              </Text>
            </View>
          </View>
        ))}
      </View>
      <StartButtons />
    </ScrollView>
  );
}

function StartButtons(): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const router = useRouter();
  const runtime = useRuntime();
  const showBudget = useShowBudget();
  const demo = useExclusiveMutation({
    mutationFn: () => openDemoBudget(runtime),
    onSuccess: () => showBudget(),
    onError: (error) => recordError(runtime, 'New budget', error),
  });
  const isDisabled = demo.isPending;
  return (
    <View style={styles.buttons}>
      {demo.error && <ErrorText message={describeError(t, demo.error)} />}
      <Button label={t('Connect to Your Server')} isDisabled={isDisabled} onPress={() => router.navigate('/connect')} />
      <Button variant="secondary" label={t('Try a Demo')} isLoading={demo.isPending} onPress={demo.mutate} />
      <Button
        variant="secondary"
        label={t('Start on This Phone')}
        isDisabled={isDisabled}
        onPress={() => router.navigate('/new-budget')}
      />
      <Button
        variant="plain"
        label={t('Restore from a Backup')}
        isDisabled={isDisabled}
        onPress={() => router.navigate('/restore-backup')}
      />
    </View>
  );
}

const useStyles = createStyles(() => ({
  screen: { flexGrow: 1, justifyContent: 'space-between', gap: SPACING.xl, paddingHorizontal: SPACING.xl },
  introduction: { gap: SPACING.xl },
  logo: { width: 64, height: 64 },
  highlight: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  highlightTexts: { flex: 1 },
  buttons: { gap: SPACING.sm },
}));
