import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { describeError } from '../../core/foundation/errors/describe-error';
import type { NotificationCapture } from '../../core/integrations/shortcuts/notification-capture';
import { useServices } from '../../hooks/runtime/use-services';
import { showErrorToast } from '../../ui/feedback/show-toast';
import { ListRow } from '../../ui/lists/list-row';
import { Section } from '../../ui/lists/section';
import { useTranslator } from '../../ui/use-translator';
import { AppPickerSheet } from './app-picker-sheet';

export function NotificationCaptureSection({
  notificationCapture,
}: {
  notificationCapture: NotificationCapture;
}): ReactElement | null {
  const t = useTranslator();
  const { appLifecycle } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { data: status, refetch } = useQuery({
    queryKey: ['notificationCapture'],
    queryFn: async () => ({
      hasAccess: await notificationCapture.hasAccess(),
      packageNames: await notificationCapture.listAllowedPackageNames(),
    }),
  });
  const { mutate: runAction } = useMutation({
    mutationFn: (action: () => Promise<void>) => action(),
    onError: (error) => showErrorToast(describeError(t, error)),
    onSettled: () => refetch(),
  });
  // The user grants access in the system Settings.
  useEffect(() => appLifecycle.subscribe(() => void refetch()), [appLifecycle, refetch]);

  if (status === undefined) {
    return null;
  }
  return (
    <>
      <Section
        title={t('Capture Payment Notifications')}
        footer={t(
          'Payments go to Pending Imports. Budget ignores every app that you haven’t chosen, and Android hides the text of some alerts. If Android won’t let you give access, open Budget’s App info and choose Allow restricted settings.',
        )}
      >
        <ListRow
          title={t('Apps to Read')}
          subtitle={t('Your wallet, bank or messaging app')}
          value={status.packageNames.length === 0 ? t('None') : String(status.packageNames.length)}
          onPress={() => setIsPickerOpen(true)}
        />
        <ListRow
          title={t('Notification Access')}
          value={status.hasAccess ? t('On') : t('Off')}
          onPress={() => runAction(() => notificationCapture.openAccessSettings())}
        />
      </Section>
      {isPickerOpen && (
        <AppPickerSheet
          listApps={() => notificationCapture.listApps()}
          initialPackageNames={status.packageNames}
          onSave={(packageNames) => runAction(() => notificationCapture.setAllowedPackageNames(packageNames))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
