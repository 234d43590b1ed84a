import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { DownloadProgress } from '../../core/sync/download/download-budget';
import { Icon } from '../../ui/elements/icon';
import { ICONS } from '../../ui/elements/icons';
import { ListRow } from '../../ui/lists/list-row';
import { ProgressBar } from '../../ui/elements/progress-bar';
import { Section } from '../../ui/lists/section';
import { useTheme } from '../../ui/theme/use-theme';
import type { LazyText } from '../../core/foundation/i18n/translator';
import { useTranslator } from '../../ui/use-translator';

const STEPS: { step: DownloadProgress['step']; getTitle: LazyText }[] = [
  { step: 'download', getTitle: (t) => t('Downloading') },
  { step: 'unpack', getTitle: (t) => t('Unpacking') },
  { step: 'sync', getTitle: (t) => t('Applying recent changes') },
];

export function DownloadSteps({ progress }: { progress: DownloadProgress }): ReactElement {
  const t = useTranslator();
  const { colors } = useTheme();
  const currentIndex = STEPS.findIndex(({ step }) => step === progress.step);
  return (
    <>
      <ProgressBar label={t('Download progress')} fraction={(currentIndex + progress.fraction) / STEPS.length} />
      <Section>
        {STEPS.map(({ step, getTitle }, index) => (
          <ListRow
            key={step}
            title={getTitle(t)}
            titleColor={index > currentIndex ? 'textSecondary' : 'text'}
            accessory={
              index === currentIndex ? (
                <ActivityIndicator color={colors.accent} />
              ) : (
                index < currentIndex && <Icon source={ICONS.check} color="positive" />
              )
            }
          />
        ))}
      </Section>
    </>
  );
}
