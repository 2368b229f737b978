// The server enforces the same limits.
export const MAX_TEXT_LENGTH = 200;
export const MAX_URL_LENGTH = 2_000;
export const MAX_NOTES_LENGTH = 10_000;
export const MAX_BODY_LENGTH = 20_000;
export const MAX_SOCIAL_URL_COUNT = 20;
