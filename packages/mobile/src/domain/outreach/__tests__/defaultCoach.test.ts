import { listCoaches } from '@/domain/coaches';
import { buildContactLog, buildCustomStaffMember, buildStaffMember } from '@test/builders';

import { chooseDefaultCoach } from '../defaultCoach';

const headCoach = buildStaffMember({ name: 'Head', role: 'head', social: '@head' });
const recruitingCoach = buildStaffMember({ name: 'Recruiting', role: 'recruiting' });
const coaches = listCoaches([headCoach, recruitingCoach], []);

describe('chooseDefaultCoach', () => {
    it('prefers the recruiting coach to the head coach', () => {
        expect(chooseDefaultCoach(coaches, [], 'email')?.name).toBe('Recruiting');
    });

    it('prefers a coach that the player added', () => {
        const coachesWithCustom = listCoaches([recruitingCoach], [buildCustomStaffMember({ name: 'Custom' })]);

        expect(chooseDefaultCoach(coachesWithCustom, [], 'email')?.name).toBe('Custom');
    });

    it('prefers the coach of the latest contact', () => {
        const logs = [
            buildContactLog({ staffId: recruitingCoach.id, date: '2027-01-01' }),
            buildContactLog({ staffId: headCoach.id, date: '2027-01-05' }),
        ];

        expect(chooseDefaultCoach(coaches, logs, 'email')?.name).toBe('Head');
    });

    it('skips a coach with no address for the channel', () => {
        expect(chooseDefaultCoach(coaches, [], 'dm')?.name).toBe('Head');
    });

    it('returns a coach with no address when no coach has one', () => {
        expect(chooseDefaultCoach(listCoaches([recruitingCoach], []), [], 'dm')?.name).toBe('Recruiting');
    });

    it('returns null without coaches', () => {
        expect(chooseDefaultCoach([], [], 'email')).toBeNull();
    });
});
