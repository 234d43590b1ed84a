import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { FakeNotificationScheduler } from '../../../dev/fakes/fake-notification-scheduler';
import { NotificationTapHandler } from '../../components/app-shell/notification-tap-handler';
import { ServicesContext } from '../../hooks/runtime/use-services';

describe('NotificationTapHandler', () => {
  it('opens the path of a tapped notification', async () => {
    const notificationScheduler = new FakeNotificationScheduler();
    const wrapper = ({ children }) => <ServicesContext value={{ notificationScheduler }}>{children}</ServicesContext>;
    const router = await renderRouter({ index: NotificationTapHandler, schedules: () => null }, { wrapper });

    await act(() => notificationScheduler.taps.emitEvent('/schedules'));

    expect(router.getPathname()).toBe('/schedules');
  });
});
