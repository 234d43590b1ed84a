import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { CertificateHelpScreen } from '../features/connect/certificate-help-screen';
import { useTranslator } from '../ui/use-translator';

export default function CertificateHelpRoute(): ReactElement {
  const t = useTranslator();
  return (
    <>
      <Stack.Screen options={{ title: t('Self-Signed Certificates') }} />
      <CertificateHelpScreen />
    </>
  );
}
