import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { ICONS } from '../../ui/elements/icons';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { DiagnosticReportScreen } from './diagnostic-report-screen';

export function SupportScreen(): ReactElement {
  const router = useRouter();
  return (
    <DiagnosticReportScreen>
      <Section title="About">
        <ListRow
          title="This app collects nothing"
          subtitle="No analytics, ads or crash reports. It talks only to your server."
          icon={{ ios: 'hand.raised', material: 'shield_person' }}
        />
        <ListRow
          title="Independent of Actual"
          subtitle="The Actual Budget project doesn’t make, endorse or support this app."
          icon={ICONS.info}
        />
      </Section>
      <Section title="Help">
        <ListRow
          title="Self-Signed Certificates"
          icon={{ ios: 'checkmark.seal', material: 'verified' }}
          onPress={() => router.navigate('/certificate-help')}
        />
      </Section>
    </DiagnosticReportScreen>
  );
}
