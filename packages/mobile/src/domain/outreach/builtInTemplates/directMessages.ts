import type { BuiltInTemplate } from './types';

export const TRANSFER_DM: BuiltInTemplate = {
    id: 'transfer-dm',
    name: 'Quick transfer intro',
    description: 'A short DM from the portal',
    mode: 'portal',
    channel: 'dm',
    subject: '',
    body: `Coach {coachLastName}, I'm {fullName}, a transfer {positionName} from {currentCollege}[[ with {eligibilityLeft} of eligibility left]]. I'd like to play for you at {schoolName}. Do you have a need at my position?

{videoUrl}`,
};

export const DIRECT_MESSAGES: readonly BuiltInTemplate[] = [
    {
        id: 'introduction-dm',
        name: 'Quick intro',
        description: 'A short DM with your video',
        mode: 'highSchool',
        channel: 'dm',
        subject: '',
        body: `Coach {coachLastName}, I'm {fullName}, a {gradYear} {positionName}[[ at {highSchool}]] [[({city}, {state})]]. I'm very interested in {schoolName}. Would you take a look at my video?

{videoUrl}`,
    },
    {
        id: 'follow-up-dm',
        name: 'Quick check-in',
        description: 'A short DM to stay in touch',
        channel: 'dm',
        subject: '',
        body: `Coach {coachLastName}, this is {fullName}[[, the {recruitClass} {positionName} from {currentSchool}]]. {schoolName} is still high on my list. Is there anything else you'd like to see from me?

[[{videoUrl}]]`,
    },
];
