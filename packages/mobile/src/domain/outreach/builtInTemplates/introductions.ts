import { ACADEMICS, GREETING, REFERENCES, SIGNATURE } from './sharedText';
import type { BuiltInTemplate } from './types';

export const HITTER_INTRODUCTION: BuiltInTemplate = {
    id: 'hitter-introduction',
    name: 'Hitter introduction',
    description: 'First email, as a hitter',
    mode: 'highSchool',
    channel: 'email',
    subject: '{gradYear} [[{positions}]] {fullName}[[ · {exitVelo} mph exit velo]][[ · {city}, {state}]]',
    body: `${GREETING}

I'm a {gradYear} {positionName} at {highSchool} [[({city}, {state})]], and I'd like to play for you at {schoolName}. [[My travel team is {travelTeam}.]]

[[Exit velocity: {exitVelo} mph]]
[[60-yard dash: {sixtyYard}]]
[[Pop time: {popTime}]]
[[Bats/throws: {batsThrows}]]
[[Size: {heightIn}, {weightLb} lb]]

My latest video:
{videoUrl}

${ACADEMICS}

Are you still recruiting my position in the {gradYear} class, and what is the best way to get in front of your staff?

${SIGNATURE}

${REFERENCES}`,
};

export const PITCHER_INTRODUCTION: BuiltInTemplate = {
    id: 'pitcher-introduction',
    name: 'Pitcher introduction',
    description: 'First email, as a pitcher',
    mode: 'highSchool',
    channel: 'email',
    subject: '{gradYear} [[{positions}]] {fullName}[[ · {fastballMph} mph]][[ · {city}, {state}]]',
    body: `${GREETING}

I'm a {gradYear} {positionName} at {highSchool} [[({city}, {state})]], and I'd like to pitch for you at {schoolName}. My fastball is {fastballMph} mph[[, and I'm {heightIn}, {weightLb} lb]]. [[My travel team is {travelTeam}.]]

My latest video:
{videoUrl}

${ACADEMICS}

Are you still looking for arms in the {gradYear} class, and what is the best way to get in front of your staff?

${SIGNATURE}

${REFERENCES}`,
};

export const TRANSFER_INTRODUCTION: BuiltInTemplate = {
    id: 'transfer-introduction',
    name: 'Transfer introduction',
    description: 'First email from the portal',
    mode: 'portal',
    channel: 'email',
    subject: 'Transfer [[{positions}]] {fullName}[[ · {currentCollege}]][[ · {eligibilityLeft} left]]',
    body: `${GREETING}

I'm a transfer {positionName} from {currentCollege} with {eligibilityLeft} of eligibility left, and I'd like to play for you at {schoolName}. [[My portal entry date is {portalEntryDate}.]]

[[Fastball: {fastballMph} mph]]
[[Exit velocity: {exitVelo} mph]]
[[60-yard dash: {sixtyYard}]]
[[Pop time: {popTime}]]
[[Bats/throws: {batsThrows}]]
[[Size: {heightIn}, {weightLb} lb]]
[[GPA: {gpa}]]
[[Major: {intendedMajor}]]

My latest video:
{videoUrl}

[[I plan to decide by {commitmentDeadline}.]] Do you have a need at my position, and could we talk this week?

${SIGNATURE}`,
};
