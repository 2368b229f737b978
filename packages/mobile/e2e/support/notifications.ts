import type { Page } from '@playwright/test';

import type { NotificationPermission } from '@/services/notificationService';
import { PERMISSION_STORAGE_KEY } from '@dev/standIns/notificationStorageKeys';

/** Takes effect when the page next loads. */
export async function setNotificationPermission(page: Page, permission: NotificationPermission) {
    await page.evaluate(({ key, value }) => localStorage.setItem(key, value), { key: PERMISSION_STORAGE_KEY, value: permission });
}
