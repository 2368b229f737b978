import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { SharingService } from '../types';

const EXPORT_DIRECTORY_NAME = 'exports';

function deleteExports(): void {
    const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
    if (directory.exists) {
        directory.delete();
    }
}

// On Android the receiving app reads the file after shareAsync resolves, so the file stays until the next export.
function prepareExportFile(fileName: string): File {
    deleteExports();
    const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
    directory.create();
    return new File(directory, fileName);
}

export const nativeSharing: SharingService = {
    async shareJson({ fileName, json }) {
        const file = prepareExportFile(fileName);
        file.create();
        file.write(json);
        await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
    },

    async sharePdf({ fileName, html }) {
        const file = prepareExportFile(fileName);
        const printedFile = await printToFileAsync({ html });
        await new File(printedFile.uri).move(file);
        await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
    },

    deleteExports,
};
