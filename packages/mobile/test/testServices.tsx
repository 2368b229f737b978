import { randomUUID } from 'node:crypto';

import { Pressable, TextInput } from 'react-native';

import { parseCalendarDate } from '@/domain/dates';
import type { AppleButtonProps, DatePickerProps, Services } from '@/services/types';
import type { FakeApi } from '@dev/fakeApi/createFakeApi';

import { createMemoryStorage } from './memoryStorage';
import { createTestNotifications } from './testNotifications';

function createEmitter() {
    const listeners = new Set<(value: boolean) => void>();
    return {
        emit: (value: boolean) => listeners.forEach((listener) => listener(value)),
        subscribe(listener: (value: boolean) => void) {
            listeners.add(listener);
            return () => void listeners.delete(listener);
        },
    };
}

function createTestNetwork() {
    const emitter = createEmitter();
    const network = {
        isOnline: true,
        setOnline(isOnline: boolean) {
            network.isOnline = isOnline;
            emitter.emit(isOnline);
        },
        subscribe(listener: (isOnline: boolean) => void) {
            listener(network.isOnline);
            return emitter.subscribe(listener);
        },
    };
    return network;
}

function AppleButton({ onPress }: AppleButtonProps) {
    return <Pressable role="button" aria-label="Sign in with Apple" onPress={onPress} />;
}

/** A test picks a day with `fireEvent.changeText(screen.getByLabelText('Calendar'), 'YYYY-MM-DD')`. */
function Calendar({ onChange }: DatePickerProps) {
    return <TextInput aria-label="Calendar" onChangeText={(date) => onChange(parseCalendarDate(date))} />;
}

/** One phone. Its clock follows Jest's system time. */
export function createTestServices(api: FakeApi) {
    const appStateEmitter = createEmitter();
    const appState = { subscribe: appStateEmitter.subscribe, setForeground: appStateEmitter.emit };
    return {
        apiBaseUrl: 'https://api.leadoff.test',
        appVersion: '1.0.0',
        httpAdapter: api.adapter,
        openSocket: api.openSocket,
        storage: createMemoryStorage(),
        secureStorage: createMemoryStorage(),
        network: createTestNetwork(),
        appState,
        appearance: { setThemeMode: jest.fn() },
        clock: { getTime: () => Date.now() },
        createUuid: () => randomUUID(),
        mail: { isAvailable: jest.fn().mockResolvedValue(true), composeMessage: jest.fn().mockResolvedValue('unknown') },
        links: {
            openUrl: jest.fn().mockResolvedValue(true),
            openWebPage: jest.fn().mockResolvedValue(true),
            openSystemSettings: jest.fn().mockResolvedValue(undefined),
        },
        clipboard: { copyText: jest.fn().mockResolvedValue(undefined) },
        sharing: {
            shareJson: jest.fn().mockResolvedValue(undefined),
            sharePdf: jest.fn().mockResolvedValue(undefined),
            deleteExports: jest.fn(),
        },
        haptics: { playFeedback: jest.fn() },
        notifications: createTestNotifications(),
        appleAuth: {
            isAvailable: jest.fn().mockResolvedValue(false),
            requestCredential: jest.fn().mockResolvedValue(null),
            Button: AppleButton,
        },
        datePicker: { presentation: 'inline' as const, Calendar },
    } satisfies Services;
}

export type TestServices = ReturnType<typeof createTestServices>;
