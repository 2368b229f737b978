/** expo-router decodes the query of a `leadoff://` URL twice, which turns "%2B" into a space. It decodes a bare path once. */
export function redirectSystemPath({ path }: { path: string }): string {
    return path.replace(/^leadoff:\/*/, '/');
}
