import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useServices } from '../../hooks/runtime/use-services';
import { ICONS } from '../../ui/elements/icons';
import { ScrollScreen } from '../../ui/layout/scroll-screen';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';
import { AppleShortcutsSections } from './apple-shortcuts-sections';
import { NotificationCaptureSection } from './notification-capture-section';
import { NotificationPermissionSection } from './notification-permission-section';

const EXAMPLE_LINK = 'budgetclient://add-transaction?amount=4.50&payee=Bakery';

export function ShortcutsScreen(): ReactElement {
  const t = useTranslator();
  const router = useRouter();
  const { shortcutCatalog, notificationCapture, sharedTextSource } = useServices();
  return (
    <ScrollScreen>
      <NotificationPermissionSection reason={t('A notification confirms each payment that Budget logs for you.')} />
      {shortcutCatalog && <AppleShortcutsSections />}
      {notificationCapture && <NotificationCaptureSection notificationCapture={notificationCapture} />}
      <Section title={t('More Ways to Add')}>
        <ListRow
          title={t('App Icon')}
          subtitle={t('Touch and hold it, then tap Add Transaction.')}
          icon={{ ios: 'hand.tap', material: 'touch_app' }}
        />
        {sharedTextSource && (
          <ListRow
            title={t('Share a Bank Message')}
            subtitle={t('Select its text, tap Share and choose Budget.')}
            icon={ICONS.share}
          />
        )}
        <ListRow
          title={t('Link to a Filled-In Form')}
          subtitle={EXAMPLE_LINK}
          icon={{ ios: 'link', material: 'link' }}
        />
      </Section>
      <Section footer={t('Links each of your cards to an account.')}>
        <ListRow title={t('Card & Account Mapping')} onPress={() => router.navigate('/card-mapping')} />
      </Section>
    </ScrollScreen>
  );
}
