import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { ICONS } from '../../ui/elements/icons';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';
import { DiagnosticReportScreen } from './diagnostic-report-screen';

export function SupportScreen(): ReactElement {
  const t = useTranslator();
  const router = useRouter();
  return (
    <DiagnosticReportScreen>
      <Section title={t('About')}>
        <ListRow
          title={t('This app collects nothing')}
          subtitle={t('No analytics, ads or crash reports. It talks only to your server.')}
          icon={{ ios: 'hand.raised', material: 'shield_person' }}
        />
        <ListRow
          title={t('Independent of Actual')}
          subtitle={t('The Actual Budget project doesn’t make, endorse or support this app.')}
          icon={ICONS.info}
        />
      </Section>
      <Section title={t('Help')}>
        <ListRow
          title={t('Self-Signed Certificates')}
          icon={{ ios: 'checkmark.seal', material: 'verified' }}
          onPress={() => router.navigate('/certificate-help')}
        />
      </Section>
    </DiagnosticReportScreen>
  );
}
