import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { ICONS } from '../../ui/elements/icons';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { IMPORT_ICONS } from './import-icons';

const EXPLANATION = Platform.select({
  ios: 'Apple Wallet’s accounts can’t be read by this build or in this region. Instead, a Wallet automation in Shortcuts can run Log Transaction each time you pay.',
  default:
    'Google Wallet doesn’t share its transactions with other apps. Instead, import the notification or text that you get when you pay.',
});

export function WalletAlternativeSection(): ReactElement {
  const router = useRouter();
  return (
    <Section title="Wallet" footer={EXPLANATION}>
      <ListRow
        title="Log Payments Automatically"
        icon={IMPORT_ICONS.tap}
        onPress={() => router.navigate('/shortcuts')}
      />
      <ListRow title="Paste Bank Message" icon={ICONS.paste} onPress={() => router.navigate('/paste-message')} />
    </Section>
  );
}
