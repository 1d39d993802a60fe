import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNotifications } from './createNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DAILY: 'daily', DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: true })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const NOTIFICATION = { id: 'reminder', channelId: 'reminders', title: 'Title', body: 'Body' };
const RESPONSE = { notification: { request: { identifier: 'reminder' } } };

describe('the notification permission', () => {
  it.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'undetermined'],
    [{ granted: false, canAskAgain: false }, 'denied'],
  ])('reads %j as %s', async (nativePermission, expected) => {
    Notifications.getPermissionsAsync.mockResolvedValue(nativePermission);

    expect(await createNotifications().getPermission()).toBe(expected);
  });

  it('reports a refused request as denied', async () => {
    expect(await createNotifications().requestPermission()).toBe('denied');
  });

  it('creates the channels for a request on Android only', async () => {
    await createNotifications().requestPermission();

    expect(Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id)).toEqual(
      Platform.select({ android: ['reminders', 'restTimer'], ios: [] }),
    );
  });
});

describe('notification scheduling', () => {
  it.each([
    [{ fireAt: new Date(1000) }, { type: 'date', date: new Date(1000) }],
    [{ dailyTime: '20:05' }, { type: 'daily', hour: 20, minute: 5 }],
  ])('builds the trigger of %j', async (timing, expectedTrigger) => {
    await createNotifications().scheduleNotification({ ...NOTIFICATION, ...timing });

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'reminder',
      content: { title: 'Title', body: 'Body', sound: true },
      trigger: { ...expectedTrigger, channelId: 'reminders' },
    });
  });

  it('cancels by id', async () => {
    await createNotifications().cancelNotification('reminder');

    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('reminder');
  });

  it('clears scheduled and delivered notifications', async () => {
    await createNotifications().clearNotifications();

    expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['restTimer', false],
    ['periodReminder', true],
  ])('sets the foreground presentation of %s to %s', async (identifier, isShown) => {
    createNotifications();
    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

    expect(await handleNotification({ request: { identifier } })).toMatchObject({
      shouldShowBanner: isShown,
      shouldShowList: isShown,
      shouldPlaySound: isShown,
    });
  });
});

describe('subscribeToTaps', () => {
  it('reports and clears the tap that launched the app', () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce(RESPONSE);
    const listener = jest.fn();
    createNotifications().subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([['reminder']]);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });

  it('reports a later tap', () => {
    const listener = jest.fn();
    createNotifications().subscribeToTaps(listener);
    const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
    emitResponse(RESPONSE);

    expect(listener.mock.calls).toEqual([['reminder']]);
  });

  it('removes the native listener on unsubscribe', () => {
    const subscription = { remove: jest.fn() };
    Notifications.addNotificationResponseReceivedListener.mockReturnValueOnce(subscription);
    const unsubscribe = createNotifications().subscribeToTaps(jest.fn());
    unsubscribe();

    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });
});
