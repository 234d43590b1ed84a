import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { DownloadProgress } from '../../core/sync/download/download-budget';
import { Icon } from '../../ui/elements/icon';
import { ICONS } from '../../ui/elements/icons';
import { ListRow } from '../../ui/lists/list-row';
import { ProgressBar } from '../../ui/elements/progress-bar';
import { Section } from '../../ui/lists/section';
import { useTheme } from '../../ui/theme/use-theme';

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
