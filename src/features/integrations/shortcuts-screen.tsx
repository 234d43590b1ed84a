import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useServices } from '../../hooks/runtime/use-services';
import { ICONS } from '../../ui/elements/icons';
import { ListRow } from '../../ui/lists/list-row';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { Section } from '../../ui/lists/section';
import { AppleShortcutsSections } from './apple-shortcuts-sections';
import { NotificationCaptureSection } from './notification-capture-section';
import { NotificationPermissionSection } from './notification-permission-section';

export function ShortcutsScreen(): ReactElement {
  const router = useRouter();
  const { shortcutCatalog, notificationCapture, sharedTextSource } = useServices();
  return (
    <ScrollScreen>
      <NotificationPermissionSection reason="A notification confirms each payment that Budget logs for you." />
      {shortcutCatalog && <AppleShortcutsSections />}
      {notificationCapture && <NotificationCaptureSection notificationCapture={notificationCapture} />}
      <Section title="More Ways to Add">
        <ListRow
          title="App Icon"
          subtitle="Touch and hold it, then tap Add Transaction."
          icon={{ ios: 'hand.tap', material: 'touch_app' }}
        />
        {sharedTextSource && (
          <ListRow
            title="Share a Bank Message"
            subtitle="Select its text, tap Share and choose Budget."
            icon={ICONS.share}
          />
        )}
        <ListRow
          title="Link to a Filled-In Form"
          subtitle="budgetclient://add-transaction?amount=4.50&payee=Bakery"
          icon={{ ios: 'link', material: 'link' }}
        />
      </Section>
      <Section footer="Links each of your cards to an account.">
        <ListRow title="Card & Account Mapping" onPress={() => router.navigate('/card-mapping')} />
      </Section>
    </ScrollScreen>
  );
}
