import { useServices } from './useServices';
import { useSnackbar } from './useSnackbar';

/** Returns a function that opens `url` in the in-app browser, and reports a failure to the player. */
export function useOpenWebPage(): (url: string) => Promise<void> {
    const { clipboard, links } = useServices();
    const showSnackbar = useSnackbar();

    return async (url) => {
        if (!(await links.openWebPage(url))) {
            showSnackbar('That link didn’t open.', { label: 'Copy link', onPress: () => clipboard.copyText(url) });
        }
    };
}
