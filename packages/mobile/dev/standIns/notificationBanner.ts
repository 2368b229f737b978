import { escapeHtml } from '@/domain/html';

import './notificationBanner.css';

export interface BannerContent {
    title: string;
    body: string;
}

/** The banner stays until it is tapped or cleared, because the preview has no notification center. */
export function showNotificationBanner({ title, body }: BannerContent, onTap: () => void): void {
    const banner = document.createElement('aside');
    banner.className = 'notification-banner';
    banner.ariaLabel = 'Notification';
    banner.innerHTML = `
        <button><small>Leadoff · Browser preview</small> <b>${escapeHtml(title)}</b> ${escapeHtml(body)}</button>
        <button aria-label="Clear notification">×</button>`;
    banner.firstElementChild?.addEventListener('click', onTap);
    banner.addEventListener('click', () => banner.remove());
    document.body.append(banner);
}
