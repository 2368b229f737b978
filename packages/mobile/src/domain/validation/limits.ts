// These equal the limits in server/core/limits.py.
export const MAX_TEXT_LENGTH = 200;
export const MAX_URL_LENGTH = 2_000;
export const MAX_NOTES_LENGTH = 10_000;
export const MAX_BODY_LENGTH = 20_000;
