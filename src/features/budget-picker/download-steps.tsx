import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { DownloadProgress } from '../../core/sync/download-budget';
import { Icon } from '../../ui/icon';
import { ICONS } from '../../ui/icons';
import { ListRow } from '../../ui/list-row';
import { ProgressBar } from '../../ui/progress-bar';
import { Section } from '../../ui/section';
import { useTheme } from '../../ui/use-theme';

const STEPS: { step: DownloadProgress['step']; title: string }[] = [
  { step: 'download', title: 'Downloading' },
  { step: 'unpack', title: 'Unpacking' },
  { step: 'sync', title: 'Applying recent changes' },
];

export function DownloadSteps({ progress }: { progress: DownloadProgress }): ReactElement {
  const { colors } = useTheme();
  const currentIndex = STEPS.findIndex(({ step }) => step === progress.step);
  return (
    <>
      <ProgressBar label="Download progress" fraction={(currentIndex + progress.fraction) / STEPS.length} />
      <Section>
        {STEPS.map(({ step, title }, index) => (
          <ListRow
            key={step}
            title={title}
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
