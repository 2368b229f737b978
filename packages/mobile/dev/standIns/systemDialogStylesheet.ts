export const SYSTEM_DIALOG_STYLESHEET = `
.system-dialog[open] {
    display: flex; flex-direction: column; box-sizing: border-box;
    width: 560px; max-width: calc(100vw - 16px); max-height: calc(100vh - 96px); padding: 0; border: 0; border-radius: 16px;
    font: 15px/1.45 Inter_400Regular, system-ui, sans-serif; overflow-wrap: anywhere;
}
.system-dialog::backdrop { background: rgb(0 0 0 / 55%); }
.system-dialog header { display: flex; align-items: baseline; justify-content: space-between; gap: 12px; padding: 16px 16px 8px; outline: 0; }
.system-dialog h1 { margin: 0; font-size: 18px; }
.system-dialog small, .system-dialog dt { flex: none; opacity: 0.65; }
.system-dialog main { padding: 0 16px; overflow: auto; }
.system-dialog dl { display: flex; gap: 8px; margin: 0; padding: 10px 0; border-bottom: 1px solid rgb(128 128 128 / 30%); }
.system-dialog dd { margin: 0; }
.system-dialog article { padding-top: 12px; }
.system-dialog form { display: flex; gap: 8px; padding: 16px; }
.system-dialog button { flex: 1; min-height: 44px; border: 0; border-radius: 12px; background: rgb(128 128 128 / 18%); font: inherit; font-weight: 600; }
.system-dialog button:last-child { background: #0a60d8; color: white; }
/* A US Letter page at 96 dots per inch, reduced to fit the dialog. */
.system-dialog iframe { display: block; width: 816px; height: 1056px; margin: auto; border: 2px solid rgb(128 128 128 / 40%); background: white; zoom: 0.32; }
@media (min-width: 385px) { .system-dialog iframe { zoom: 0.4; } }
@media (min-width: 580px) { .system-dialog iframe { zoom: 0.62; } }
`;
