import type { Profile } from '@/domain/records';
import { buildProfile } from '@test/builders';

import { listMissingItems } from '../missingInfo';

describe('listMissingItems', () => {
    it('lists a repeated placeholder once, in reading order', () => {
        const items = listMissingItems({ channel: 'email', subject: '[GPA]', body: '[Event name] [GPA]' }, buildProfile());

        expect(items.map(({ label }) => label)).toEqual(['GPA', 'Event name']);
    });

    it.each<[string, Partial<Profile>, string | null]>([
        ['[60-yard time]', {}, 'sixtyYard'],
        ['[Bats/throws]', {}, 'bats'],
        ['[Bats/throws]', { bats: 'R' }, 'throws'],
        ['[Current school]', {}, 'highSchool'],
        ['[Current school]', { mode: 'portal' }, 'currentCollege'],
        ['[Coach title]', {}, null],
        ['[Your Name]', {}, null],
    ])('links %s with %j to the profile field %p', (body, profileFields, expected) => {
        const items = listMissingItems({ channel: 'dm', subject: '', body }, buildProfile(profileFields));

        expect(items).toMatchObject([{ profileField: expected }]);
    });
});
