import { GREETING, SIGNATURE } from './sharedText';
import type { BuiltInTemplate } from './types';

const SUBJECT_IDENTITY = '{fullName}[[, {recruitClass}]] [[{positions}]]';
const REMINDER = "[[I'm a {recruitClass} {positionName} from {currentSchool}.]]";
const OPTIONAL_VIDEO = `[[My latest video:
{videoUrl}]]`;

export const FOLLOW_UP_EMAILS: readonly BuiltInTemplate[] = [
    {
        id: 'follow-up',
        name: 'Follow-up',
        description: 'When a coach has gone quiet',
        channel: 'email',
        subject: `Following up: ${SUBJECT_IDENTITY}`,
        body: `${GREETING}

I wanted to follow up, because {schoolName} is still high on my list. ${REMINDER}

${OPTIONAL_VIDEO}

Is there anything else you'd like to see from me, or a good time for a short call?

${SIGNATURE}`,
    },
    {
        id: 'reply',
        name: 'Reply to a coach',
        description: 'When a coach reaches out',
        channel: 'email',
        subject: `Thanks for reaching out: ${SUBJECT_IDENTITY}`,
        body: `${GREETING}

Thanks for reaching out. I'm interested in {schoolName}, and I'd like to hear more about the program and where you see me fitting in.

${OPTIONAL_VIDEO}

When is a good time for a call? I'll work around your schedule.

${SIGNATURE}`,
    },
    {
        id: 'new-video',
        name: 'New video',
        description: 'Share a fresh outing',
        channel: 'email',
        subject: `New video: ${SUBJECT_IDENTITY}`,
        body: `${GREETING}

${REMINDER} I have new video and wanted you to see it:
{videoUrl}

[[Fastball: {fastballMph} mph]]
[[Exit velocity: {exitVelo} mph]]
[[60-yard dash: {sixtyYard}]]
[[Pop time: {popTime}]]

What would you want to see me improve to play at {schoolName}?

${SIGNATURE}`,
    },
    {
        id: 'come-see-me-play',
        name: 'Come see me play',
        description: 'Invite a coach to a game',
        channel: 'email',
        subject: `[Event name]: ${SUBJECT_IDENTITY}`,
        body: `${GREETING}

${REMINDER} I'm very interested in {schoolName}, and I'd like you to see me play in person.

Event: [Event name]
When: [Dates and times]
Where: [Field and city]

${OPTIONAL_VIDEO}

Will you or someone on your staff be there?

${SIGNATURE}`,
    },
    {
        id: 'camp-interest',
        name: 'Camp interest',
        description: 'Ask before you sign up',
        channel: 'email',
        subject: `Your next camp: ${SUBJECT_IDENTITY}`,
        body: `${GREETING}

${REMINDER} I'd like to work out in front of the {schoolName} staff at your next camp [[({campName}, {campDate})]].

${OPTIONAL_VIDEO}

Before I sign up, will you be evaluating players at my position there?

${SIGNATURE}`,
    },
    {
        id: 'visit-thanks',
        name: 'Thanks for the visit',
        description: 'Send within a day',
        channel: 'email',
        subject: `Thanks for the visit: ${SUBJECT_IDENTITY}`,
        body: `${GREETING}

Thanks for having me on campus. I appreciate the time you and your staff spent with me, and I left even more interested in {schoolName}. [[I can see myself playing for you and studying {intendedMajor} there.]]

What is the next step, and is there anything you need from me?

${SIGNATURE}`,
    },
    {
        id: 'commitment-thanks',
        name: 'Thanks, I’ve committed',
        description: 'Tell the other coaches',
        channel: 'email',
        subject: `Thank you: ${SUBJECT_IDENTITY}`,
        body: `${GREETING}

I've committed to another school, and I wanted you to hear it from me.

I'm grateful for the time you and your staff put into recruiting me, and I wish {schoolName} a great season.

${SIGNATURE}`,
    },
];
