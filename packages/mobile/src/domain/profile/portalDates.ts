import type { PortalDetails } from './formSchemas';

/** Returns advice when the dates are out of order. It never blocks a save. */
export function getPortalDateWarning({
    portalEntryDate,
    portalWindowClose,
    commitmentDeadline,
}: Partial<PortalDetails>): string | null {
    if (portalEntryDate && portalWindowClose && portalWindowClose < portalEntryDate) {
        return 'Your entry date is after the window closes. Double-check both dates.';
    }
    if (portalEntryDate && commitmentDeadline && commitmentDeadline < portalEntryDate) {
        return 'Your commitment deadline is before your entry date. Double-check both dates.';
    }
    return null;
}
