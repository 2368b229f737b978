const STORAGE_FORMAT_VERSION = 1;

interface StoredValue<Data> {
    formatVersion: number;
    data: Data;
}

function parseEnvelope<Data>(text: string): Partial<StoredValue<Data>> | null {
    try {
        return JSON.parse(text);
    } catch {
        return null;
    }
}

export function serializeStoredValue(data: unknown): string {
    return JSON.stringify({ formatVersion: STORAGE_FORMAT_VERSION, data });
}

/** Returns null if `text` is absent or corrupt. Throws for another format version, whose data must not be overwritten. */
export function parseStoredValue<Data>(text: string | null): Data | null {
    const envelope = text === null ? null : parseEnvelope<Data>(text);
    if (typeof envelope?.formatVersion !== 'number') {
        return null;
    }
    if (envelope.formatVersion !== STORAGE_FORMAT_VERSION) {
        throw new Error(`Stored formatVersion is ${envelope.formatVersion}; this release reads ${STORAGE_FORMAT_VERSION}`);
    }
    return envelope.data ?? null;
}
