declare const setProcessTimeZone: (timeZone: string) => void;

export const DEFAULT_TIME_ZONE = 'America/Chicago';

/** Applies until the end of the current test. */
export function setTimeZone(timeZone: string) {
    setProcessTimeZone(timeZone);
}
