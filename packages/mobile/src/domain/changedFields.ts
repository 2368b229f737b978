/** Returns the `editedFields` that differ from `initialFields`. Saving only those keeps another device's edits to the rest. */
export function pickChangedFields<Fields extends object>(initialFields: Fields, editedFields: Partial<Fields>): Partial<Fields> {
    const changedFields: Partial<Fields> = {};
    for (const name in editedFields) {
        if (JSON.stringify(editedFields[name]) !== JSON.stringify(initialFields[name])) {
            changedFields[name] = editedFields[name];
        }
    }
    return changedFields;
}
