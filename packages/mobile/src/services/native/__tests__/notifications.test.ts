import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Reminder } from '@/domain/notifications/reminders';

import { createNativeNotifications } from '../notifications';

jest.mock('expo-notifications', () => ({
    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    getExpoPushTokenAsync: jest.fn(),
    cancelAllScheduledNotificationsAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    addNotificationResponseReceivedListener: jest.fn(),
}));

const mockModule = Notifications as unknown as Record<keyof typeof Notifications, jest.Mock>;

const REMINDER: Reminder = { title: 'Follow up', body: 'Write again.', triggerAt: 1_800_000_000_000, data: { kind: 'upNext' } };
const TAP_RESPONSE = { notification: { request: { content: { data: REMINDER.data } } } };

beforeEach(() => jest.clearAllMocks());

it.each([
    [{ status: 'granted', canAskAgain: true }, 'granted'],
    [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', canAskAgain: false }, 'denied'],
])('maps the system permission %j to %s', async (response, expected) => {
    mockModule.getPermissionsAsync.mockResolvedValueOnce(response);

    expect(await createNativeNotifications().getPermission()).toBe(expected);
});

it('creates the Android channels before it requests permission', async () => {
    let channelIds: string[] = [];
    mockModule.requestPermissionsAsync.mockImplementationOnce(() => {
        channelIds = mockModule.setNotificationChannelAsync.mock.calls.map(([channelId]) => channelId);
        return { status: 'granted' };
    });

    await createNativeNotifications().requestPermission();

    expect(channelIds).toEqual(Platform.select({ android: ['coach-changes', 'reminders'], ios: [] }));
});

it('returns null when no push token is available', async () => {
    mockModule.getExpoPushTokenAsync.mockRejectedValueOnce(new Error('No projectId found'));

    expect(await createNativeNotifications().getPushToken()).toBeNull();
});

it('schedules a reminder with a date trigger', async () => {
    await createNativeNotifications().replaceReminders([REMINDER]);

    expect(mockModule.scheduleNotificationAsync).toHaveBeenCalledWith({
        content: { title: 'Follow up', body: 'Write again.', data: REMINDER.data, sound: true },
        trigger: { type: 'date', date: REMINDER.triggerAt, channelId: 'reminders' },
    });
});

it('cancels reminders that an earlier call is still scheduling', async () => {
    const scheduledRequests: unknown[] = [];
    mockModule.scheduleNotificationAsync.mockImplementation((request) => scheduledRequests.push(request));
    mockModule.cancelAllScheduledNotificationsAsync.mockImplementation(() => scheduledRequests.splice(0));
    const notifications = createNativeNotifications();

    await Promise.all([notifications.replaceReminders([REMINDER, REMINDER]), notifications.replaceReminders([])]);

    expect(scheduledRequests).toEqual([]);
});

it('schedules again after a failed call', async () => {
    mockModule.cancelAllScheduledNotificationsAsync.mockRejectedValueOnce(new Error('Unavailable'));
    const notifications = createNativeNotifications();

    await Promise.allSettled([notifications.replaceReminders([]), notifications.replaceReminders([REMINDER])]);

    expect(mockModule.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
});

it('reports and clears the tap that launched the app', () => {
    mockModule.getLastNotificationResponse.mockReturnValueOnce(TAP_RESPONSE);
    const listener = jest.fn();

    createNativeNotifications().subscribeToTaps(listener);

    expect(listener).toHaveBeenCalledWith(REMINDER.data);
    expect(mockModule.clearLastNotificationResponse).toHaveBeenCalled();
});

it('reports a tap while the app runs', () => {
    const listener = jest.fn();
    createNativeNotifications().subscribeToTaps(listener);

    mockModule.addNotificationResponseReceivedListener.mock.calls[0][0](TAP_RESPONSE);

    expect(listener).toHaveBeenCalledWith(REMINDER.data);
});
