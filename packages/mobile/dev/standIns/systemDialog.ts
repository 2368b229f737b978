import { escapeHtml } from '@/domain/html';

import { SYSTEM_DIALOG_STYLESHEET } from './systemDialogStylesheet';

interface SystemDialogOptions<Action extends string> {
    title: string;
    contentHtml: string;
    /** Button labels. The last is the main action. */
    actions: readonly Action[];
}

/** Shows what the phone's system UI would show. Resolves to the pressed action, or null on Escape. */
export function showSystemDialog<Action extends string>({
    title,
    contentHtml,
    actions,
}: SystemDialogOptions<Action>): Promise<Action | null> {
    const dialog = document.createElement('dialog');
    const buttonsHtml = actions.map(escapeHtml).map((action) => `<button value="${action}">${action}</button>`);
    dialog.className = 'system-dialog';
    dialog.ariaLabel = title;
    dialog.innerHTML = `
        <style>${SYSTEM_DIALOG_STYLESHEET}</style>
        <header tabindex="-1" autofocus><h1>${escapeHtml(title)}</h1><small>Browser preview</small></header>
        <main>${contentHtml}</main>
        <form method="dialog">${buttonsHtml.join('')}</form>`;
    document.body.append(dialog);
    dialog.showModal();

    return new Promise((resolve) => {
        dialog.addEventListener('close', () => {
            dialog.remove();
            resolve(actions.find((action) => action === dialog.returnValue) ?? null);
        });
    });
}
