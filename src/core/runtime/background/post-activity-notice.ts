import { MUTED_ACTIVITY_KINDS, type ActivityNotice } from '../../integrations/notifications/activity-notice';
import { createRandomId } from '../../storage/changes/row-id';
import { getTranslator, type Runtime } from '../runtime';

/** Shows `notice` at once, unless its kind is muted. It replaces an earlier notification with the same `id`. */
export async function postActivityNotice(runtime: Runtime, notice: ActivityNotice | null, id?: string): Promise<void> {
  const { services, settings } = runtime;
  if (notice === null || settings.getValue(MUTED_ACTIVITY_KINDS).includes(notice.kind)) {
    return;
  }
  const { title, body, path } = notice;
  if ((await services.notificationScheduler.getPermissionStatus()) === 'granted') {
    await services.notificationScheduler.scheduleNotification(getTranslator(runtime), {
      id: id ?? createRandomId(services.cryptoProvider),
      title,
      body,
      path,
      deliveryTime: null,
    });
  }
}
