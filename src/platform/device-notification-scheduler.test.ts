const Platform = { OS: 'ios' };
const Notifications = {
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: async () => ({ status: 'granted' }),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
};

jest.doMock('react-native', () => ({ Platform }));
jest.doMock('expo-notifications', () => Notifications);

const { deviceNotificationScheduler } = require('./device-notification-scheduler');

const NOTIFICATION = { id: 'reminder:1', title: 'Rent', body: 'Due today.', path: '/schedules', deliveryTime: 5000 };

describe('deviceNotificationScheduler', () => {
  it.each([
    ['undetermined', { status: 'denied', granted: false, canAskAgain: true }],
    ['denied', { status: 'denied', granted: false, canAskAgain: false }],
    ['denied', { status: 'denied', granted: true, canAskAgain: true }],
    ['granted', { status: 'granted', granted: true, canAskAgain: true }],
  ])('reports %s for the permission %j', async (expectedStatus, permission) => {
    Notifications.getPermissionsAsync.mockResolvedValue(permission);

    await expect(deviceNotificationScheduler.getPermissionStatus()).resolves.toBe(expectedStatus);
  });

  it.each([
    ['android', ['reminders', 'activity']],
    ['ios', []],
  ])('on %s creates the channels %j before the permission prompt', async (platform, expectedChannelIds) => {
    Platform.OS = platform;
    Notifications.setNotificationChannelAsync.mockClear();

    await deviceNotificationScheduler.requestPermission();

    const channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    expect(channelIds).toEqual(expectedChannelIds);
  });

  it.each([
    [5000, { type: 'date', date: 5000, channelId: 'reminders' }],
    [null, { channelId: 'activity' }],
  ])('schedules the delivery time %s with the trigger %j', async (deliveryTime, trigger) => {
    await deviceNotificationScheduler.scheduleNotification({ ...NOTIFICATION, deliveryTime });

    expect(Notifications.scheduleNotificationAsync).toHaveBeenLastCalledWith(expect.objectContaining({ trigger }));
  });

  it('reads a scheduled notification back', async () => {
    await deviceNotificationScheduler.scheduleNotification(NOTIFICATION);
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValue(
      Notifications.scheduleNotificationAsync.mock.lastCall,
    );

    await expect(deviceNotificationScheduler.listScheduledNotifications()).resolves.toEqual([NOTIFICATION]);
  });

  it('shows a banner in the foreground', async () => {
    const [handler] = Notifications.setNotificationHandler.mock.lastCall;

    await expect(handler.handleNotification()).resolves.toMatchObject({ shouldShowBanner: true });
  });

  it('reports the tap that launched the app', () => {
    const listener = jest.fn();
    const request = { content: { data: { path: '/schedules' } } };
    Notifications.getLastNotificationResponse.mockReturnValue({ notification: { request } });

    deviceNotificationScheduler.subscribeToTaps(listener);

    expect(listener).toHaveBeenCalledWith('/schedules');
  });
});
