import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { CertificateHelpScreen } from '../features/connect/certificate-help-screen';

export default function CertificateHelpRoute(): ReactElement {
  return (
    <>
      <Stack.Screen options={{ title: 'Self-Signed Certificates' }} />
      <CertificateHelpScreen />
    </>
  );
}
