import { convertCustomStaffMember } from '@/domain/coaches';
import { ANGELO_STATE, buildCustomStaffMember } from '@test/builders';

import type { Message } from '../message';
import { findSendBlocker } from '../sendBlocker';

const coach = convertCustomStaffMember(buildCustomStaffMember({ name: 'Pat Example' }));
const message: Message = { channel: 'email', subject: 'Hello', body: 'Hello from Alex.' };
const context = { programId: ANGELO_STATE, coach, message };

describe('findSendBlocker', () => {
    it('returns null for a complete email', () => {
        expect(findSendBlocker(context)).toBeNull();
    });

    it('returns null for a DM with no subject and no social page', () => {
        expect(findSendBlocker({ ...context, message: { ...message, channel: 'dm', subject: '' } })).toBeNull();
    });

    it.each([
        ['Choose a school to send', { programId: null }],
        ['Choose a coach to send', { coach: null }],
        ['Add an email address for Pat Example to send', { coach: { ...coach, email: '' } }],
        ['Fill in or remove 2 placeholders to send', { message: { ...message, subject: '[GPA]', body: '[GPA] {city}' } }],
        ['Add a subject to send', { message: { ...message, subject: ' ' } }],
        ['Write a message to send', { message: { ...message, body: '\n' } }],
        ['Shorten the subject to 200 characters to send', { message: { ...message, subject: 'a'.repeat(201) } }],
        ['Shorten the message to 20,000 characters to send', { message: { ...message, body: 'a'.repeat(20_001) } }],
    ])('returns %p', (expected, changes) => {
        expect(findSendBlocker({ ...context, ...changes })).toBe(expected);
    });
});
