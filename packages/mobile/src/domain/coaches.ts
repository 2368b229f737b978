import { countDaysBetween, type CalendarDate } from '@/domain/dates';
import type { StaffMember } from '@/domain/programs';
import type { ContactLog, CustomStaffMember } from '@/domain/records';

/** A member of the directory's staff or a coach that the player added. A blank detail is an empty string. */
export interface Coach {
    id: string;
    source: 'directory' | 'custom';
    name: string;
    title: string;
    email: string;
    phone: string;
    social: string;
    role: StaffMember['role'];
    startedAt: CalendarDate | null;
}

/** The fields with which a contact log or a draft refers to a coach. */
export type CoachReference = Pick<ContactLog, 'staffId' | 'customStaffId' | 'coachName'>;

const ROLE_ORDER: readonly Coach['role'][] = ['head', 'recruiting', 'other'];
const NEW_COACH_DAYS = 60;
const SOCIAL_HANDLE_PATTERN = /^@?(\w{1,30})$/;
const SOCIAL_LINK_PATTERN = /^(https?:\/\/)?[a-z\d-]+(\.[a-z\d-]+)+\/\S*$/i;

function convertStaffMember({ id, name, title, email, phone, social, role, startedAt }: StaffMember): Coach {
    return { id, source: 'directory', name, title, email, phone, social, role, startedAt };
}

export function convertCustomStaffMember({ id, name, title, email, phone, social }: Omit<CustomStaffMember, 'updatedAt'>): Coach {
    return { id, source: 'custom', name, title, email, phone, social, role: 'other', startedAt: null };
}

/** Lists the head coach, recruiting coaches, other directory staff, then the player's own coaches by name. */
export function listCoaches(staff: readonly StaffMember[], customStaff: readonly CustomStaffMember[]): Coach[] {
    return [
        ...staff.map(convertStaffMember).sort((first, second) => ROLE_ORDER.indexOf(first.role) - ROLE_ORDER.indexOf(second.role)),
        ...customStaff.map(convertCustomStaffMember).sort((first, second) => first.name.localeCompare(second.name)),
    ];
}

export function toCoachReference(coach: Coach | null): CoachReference {
    return {
        staffId: coach?.source === 'directory' ? coach.id : null,
        customStaffId: coach?.source === 'custom' ? coach.id : null,
        coachName: coach?.name ?? '',
    };
}

export function getCoachId(reference: Pick<CoachReference, 'staffId' | 'customStaffId'>): string | null {
    return reference.staffId ?? reference.customStaffId;
}

export function isNewCoach(coach: Coach, today: CalendarDate): boolean {
    return coach.startedAt !== null && countDaysBetween(coach.startedAt, today) <= NEW_COACH_DAYS;
}

/** Returns an http(s) URL for a profile link or a bare handle (read as an X handle), or null for any other `social`. */
export function buildSocialUrl(social: string): string | null {
    const value = social.trim();
    const handle = SOCIAL_HANDLE_PATTERN.exec(value)?.[1];
    if (handle) {
        return `https://x.com/${handle}`;
    }
    const link = SOCIAL_LINK_PATTERN.exec(value);
    if (!link) {
        return null;
    }
    return link[1] ? value : `https://${value}`;
}

/** Drops formatting and any extension from `phone`: appended extension digits would dial another number. */
export function buildPhoneUrl(scheme: 'tel' | 'sms', phone: string): string {
    const [mainNumber = ''] = phone.split(/x|ext|#/i);
    return `${scheme}:${mainNumber.replace(/[^\d+]/g, '')}`;
}
