export function createTestNotifications() {
    return {
        getPermission: jest.fn().mockResolvedValue('denied'),
        requestPermission: jest.fn().mockResolvedValue('denied'),
        getPushToken: jest.fn().mockResolvedValue(null),
        replaceReminders: jest.fn().mockResolvedValue(undefined),
        subscribeToTaps: jest.fn().mockReturnValue(() => undefined),
    };
}
