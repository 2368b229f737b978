export function createMemoryStorage() {
    const values = new Map<string, string>();
    return {
        values,
        getAllKeys: async () => [...values.keys()],
        getItem: async (key: string) => values.get(key) ?? null,
        setItem: async (key: string, value: string) => void values.set(key, value),
        removeItem: async (key: string) => void values.delete(key),
        multiGet: async (keys: readonly string[]) => keys.map((key) => [key, values.get(key) ?? null] as const),
        multiSet: async (entries: [string, string][]) => entries.forEach(([key, value]) => values.set(key, value)),
        multiRemove: async (keys: readonly string[]) => keys.forEach((key) => values.delete(key)),
    };
}
