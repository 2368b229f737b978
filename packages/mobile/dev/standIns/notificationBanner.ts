import { escapeHtml } from '@/domain/html';

const STYLESHEET = `
.notification-banner {
    position: fixed;
    inset: calc(env(safe-area-inset-top) + 8px) 8px auto;
    display: flex;
    align-items: flex-start;
    max-width: 480px;
    margin: auto;
    border-radius: 20px;
    color-scheme: light dark;
    background: light-dark(#f4f4f6, #2c2c2e);
    box-shadow: 0 8px 24px rgb(0 0 0 / 35%);
}
.notification-banner button {
    padding: 12px 16px;
    border: 0;
    background: none;
    font: 14px/1.4 Inter_400Regular, system-ui, sans-serif;
    text-align: left;
    cursor: pointer;
}
.notification-banner button:first-of-type {
    display: grid;
    flex: 1;
}
.notification-banner small {
    opacity: 0.65;
}
`;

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
        <style>${STYLESHEET}</style>
        <button><small>Leadoff · Browser preview</small> <b>${escapeHtml(title)}</b> ${escapeHtml(body)}</button>
        <button aria-label="Clear notification">×</button>`;
    banner.querySelector('button')?.addEventListener('click', onTap);
    banner.addEventListener('click', () => banner.remove());
    document.body.append(banner);
}
