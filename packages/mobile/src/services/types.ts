import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';

import type { NotificationService } from './notificationService';

type Unsubscribe = () => void;

export interface KeyValueStorage {
    getAllKeys(): Promise<readonly string[]>;
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
    multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
    multiSet(entries: [string, string][]): Promise<void>;
    multiRemove(keys: readonly string[]): Promise<void>;
}

export interface SecureStorage {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
    removeItem(key: string): Promise<void>;
}

export interface NetworkService {
    /** Calls `listener` with the current state and after each change. */
    subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppStateService {
    /** Calls `listener` each time the app enters or leaves the foreground. */
    subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface AppearanceService {
    /** Applies to the system's own views: pickers, the keyboard and the mail and share sheets. */
    setThemeMode(themeMode: 'system' | 'light' | 'dark'): void;
}

export interface Clock {
    /** Returns UTC milliseconds. */
    getTime(): number;
}

export interface SocketHandlers {
    onOpen(): void;
    onMessage(data: string): void;
    onClose(): void;
}

export interface Socket {
    send(data: string): void;
    close(): void;
}

export interface MailMessage {
    recipient: string;
    subject: string;
    htmlBody: string;
}

/** `unknown` means that the platform does not report whether the message was sent. */
export type MailResult = 'sent' | 'notSent' | 'unknown';

export interface MailService {
    isAvailable(): Promise<boolean>;
    composeMessage(message: MailMessage): Promise<MailResult>;
}

export interface LinkService {
    /** Hands a `mailto:`, `tel:`, `sms:` or `https:` URL to its app. Resolves to false if no app handles it. */
    openUrl(url: string): Promise<boolean>;
    /** Opens an http(s) URL in the in-app browser. Resolves to false if it cannot be opened. */
    openWebPage(url: string): Promise<boolean>;
    openSystemSettings(): Promise<void>;
}

export interface ClipboardService {
    copyText(text: string): Promise<void>;
}

export interface SharingService {
    shareJson(file: { fileName: string; json: string }): Promise<void>;
    sharePdf(file: { fileName: string; html: string }): Promise<void>;
    /** Deletes the last shared file from the cache directory. */
    deleteExports(): void;
}

export type HapticFeedback = 'selection' | 'impact' | 'success';

export interface HapticsService {
    playFeedback(feedback: HapticFeedback): void;
}

export interface AppleCredential {
    identityToken: string;
    authorizationCode: string;
    nonce: string;
}

export interface AppleButtonProps {
    colorScheme: 'light' | 'dark';
    height: number;
    cornerRadius: number;
    onPress: () => void;
}

export interface AppleAuthService {
    isAvailable(): Promise<boolean>;
    /** Resolves to null if the player cancels. */
    requestCredential(): Promise<AppleCredential | null>;
    Button: ComponentType<AppleButtonProps>;
}

export interface DatePickerProps {
    value: Date;
    minimumDate?: Date;
    maximumDate?: Date;
    colorScheme: 'light' | 'dark';
    accentColor: string;
    onChange: (date: Date) => void;
}

/** Android has a system dialog. iOS has a calendar view, which the caller shows in a sheet. */
export type DatePickerService =
    | { presentation: 'dialog'; openDialog(props: DatePickerProps): void }
    | { presentation: 'inline'; Calendar: ComponentType<DatePickerProps> };

/** Everything that the app needs from the phone. An entry point passes one implementation to the root component. */
export interface Services {
    apiBaseUrl: string;
    appVersion: string;
    /** Replaces the HTTP client's default transport. */
    httpAdapter?: AxiosAdapter;
    storage: KeyValueStorage;
    secureStorage: SecureStorage;
    network: NetworkService;
    appState: AppStateService;
    appearance: AppearanceService;
    clock: Clock;
    createUuid(): string;
    openSocket(url: string, handlers: SocketHandlers): Socket;
    mail: MailService;
    links: LinkService;
    clipboard: ClipboardService;
    sharing: SharingService;
    haptics: HapticsService;
    notifications: NotificationService;
    appleAuth: AppleAuthService;
    datePicker: DatePickerService;
    /** Rendered below the sign-in form. */
    SignInAccessory?: ComponentType;
}
