import { useState, type ReactElement } from 'react';
import { PermissionDeniedNotice } from '../../components/status/permission-denied-notice';
import { useNotificationPermission } from '../../hooks/runtime/use-notification-permission';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';

/** Renders nothing once notifications are allowed. */
export function NotificationPermissionSection({ reason }: { reason: string }): ReactElement | null {
  const t = useTranslator();
  const { isGranted, requestPermission } = useNotificationPermission();
  const [hasRequested, setHasRequested] = useState(false);
  if (isGranted !== false) {
    return null;
  }
  return (
    <Section>
      {hasRequested ? (
        <PermissionDeniedNotice message={t('Notifications are off for Budget. You can allow them in Settings.')} />
      ) : (
        <ListRow
          title={t('Allow Notifications')}
          titleColor="accent"
          subtitle={reason}
          icon={{ ios: 'bell.badge', material: 'notifications_active' }}
          accessory={null}
          onPress={() => requestPermission().finally(() => setHasRequested(true))}
        />
      )}
    </Section>
  );
}
