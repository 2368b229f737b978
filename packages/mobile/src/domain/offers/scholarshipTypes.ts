import type { Division } from '../programs';
import type { Offer } from '../records';

type ScholarshipType = Offer['scholarshipType'];

export const SCHOLARSHIP_TYPES = [
    'athletic',
    'academic',
    'combined',
    'preferredWalkOn',
    'walkOn',
] as const satisfies ScholarshipType[];

export const SCHOLARSHIP_TYPE_LABELS: Record<ScholarshipType, string> = {
    athletic: 'Athletic',
    academic: 'Academic',
    combined: 'Athletic + academic',
    preferredWalkOn: 'Preferred walk-on',
    walkOn: 'Walk-on',
};

export function isWalkOn(scholarshipType: ScholarshipType): boolean {
    return scholarshipType === 'walkOn' || scholarshipType === 'preferredWalkOn';
}

export function isAthleticAidAtD3(scholarshipType: ScholarshipType, division: Division | undefined): boolean {
    return division === 'D3' && (scholarshipType === 'athletic' || scholarshipType === 'combined');
}
