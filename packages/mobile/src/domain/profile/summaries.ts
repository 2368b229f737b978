import { formatCount, joinFacts, MISSING_VALUE } from '../text';
import { listKeyMeasurables, type Measurable } from './checklist';
import type { ProfileFields, ProfileSection } from './fields';
import { formatBatsThrows, formatGpa, formatHeight, formatPositions, formatSeconds } from './format';
import { formatLocation } from '../programs';

const MAX_CARD_MEASURABLE_COUNT = 3;

const CARD_FIGURES: Record<Measurable | 'gpa', { label: string; format: (value: number) => string }> = {
    fastballMph: { label: 'Fastball', format: String },
    popTime: { label: 'Pop time', format: formatSeconds },
    exitVelo: { label: 'Exit velo', format: String },
    sixtyYard: { label: '60-yard', format: formatSeconds },
    gpa: { label: 'GPA', format: formatGpa },
};

export function listCardFigures(profile: ProfileFields): { label: string; value: string }[] {
    const measurables = listKeyMeasurables(profile.positions).slice(0, MAX_CARD_MEASURABLE_COUNT);
    return [...measurables, 'gpa' as const].map((field) => {
        const { label, format } = CARD_FIGURES[field];
        const value = profile[field];
        return { label, value: value === null ? MISSING_VALUE : format(value) };
    });
}

function describeAthlete(profile: ProfileFields): string {
    const size = [profile.heightIn && formatHeight(profile.heightIn), profile.weightLb && `${profile.weightLb}\u00a0lb`];
    return joinFacts([formatPositions(profile.positions), formatBatsThrows(profile), size.filter(Boolean).join('\u00a0')]);
}

/** `Class of 2028 · RHP/SS · R/R · 6'1" 180 lb` */
export function describePlayer(profile: ProfileFields): string {
    const recruitClass = profile.mode === 'portal' ? 'Transfer' : profile.gradYear !== null && `Class of ${profile.gradYear}`;
    return joinFacts([recruitClass, describeAthlete(profile)]);
}

/** "Cisco College · 2 years left" */
export function describeCollege({ currentCollege, eligibilityYears }: ProfileFields): string {
    return joinFacts([currentCollege, eligibilityYears !== null && `${formatCount(eligibilityYears, 'year')} left`]);
}

/** Summarizes what `section` holds, or what belongs in it while it is empty. */
export function describeSection(profile: ProfileFields, section: ProfileSection): string {
    const { gpa, satScore, actScore, socialUrls } = profile;
    switch (section) {
        case 'portal':
            return describeCollege(profile) || 'College, eligibility and dates';
        case 'athletic':
            return 'Positions, size and measurables';
        case 'academic': {
            const scores = [
                satScore !== null && `SAT ${satScore}`,
                actScore !== null && `ACT ${actScore}`,
                gpa !== null && `${formatGpa(gpa)} GPA`,
            ];
            return joinFacts([profile.highSchool, scores.find(Boolean)]) || 'School, grades and test scores';
        }
        case 'contact':
            return joinFacts([formatLocation(profile), profile.phone]) || 'Phone, email and hometown';
        case 'links':
            return (
                joinFacts([profile.videoUrl && '1 video', socialUrls.length > 0 && formatCount(socialUrls.length, 'profile')]) ||
                'Where coaches can watch you'
            );
        case 'coaches':
            return joinFacts([profile.hsCoachName, profile.travelCoachName]) || 'High school and travel';
    }
}
