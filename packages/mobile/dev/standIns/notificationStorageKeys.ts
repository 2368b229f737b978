// Apart from the stand-in, so that Playwright can import them without its browser-only modules.
export const PERMISSION_STORAGE_KEY = 'preview.notificationPermission';
export const PUSH_TOKEN_STORAGE_KEY = 'preview.pushToken';
