import type { MergeValues } from '../mergeFields';
import { listMessageWarnings } from '../messageWarnings';

const VALUES: MergeValues = { schoolName: 'West Texas A&M', coachName: 'Pat Van Sample', fullName: 'Tyler Demo' };
const OTHER_SCHOOL_NAMES = ['Angelo State', "St. Edward's", 'Texas', 'Tyler', 'Rice'];

function listWarnings(body: string, subject = ''): string[] {
    return listMessageWarnings({ channel: 'email', subject, body }, VALUES, OTHER_SCHOOL_NAMES);
}

describe('listMessageWarnings', () => {
    it('warns of another school in the body', () => {
        expect(listWarnings('I love Angelo State.')).toEqual(['It mentions Angelo State, but it’s going to West Texas A&M.']);
    });

    it('warns of another school in the subject', () => {
        expect(listWarnings('Hello', 'Angelo State camp')).toHaveLength(1);
    });

    it('matches a school name typed with a curly apostrophe', () => {
        expect(listWarnings('I love St. Edward’s')).toHaveLength(1);
    });

    it.each(['Hi Coach Example,', 'hey coach Example,'])('warns of the greeting %p to another coach', (greeting) => {
        expect(listWarnings(greeting)).toEqual(['It greets Coach Example, but it’s going to Pat Van Sample.']);
    });

    it('warns of a malformed link', () => {
        expect(listWarnings('Video: https://youtube')).toEqual(['The link https://youtube may not open.']);
    });

    it.each([
        ['the name of the recipient school', 'I love West Texas A&M.'],
        ['the name of the player', 'Thanks, Tyler Demo'],
        ['a longer word', 'I live in Riceville.'],
        ['a link', 'https://example.com/Rice'],
        ['a greeting with a two-word surname', 'Coach Van Sample,'],
    ])('ignores a match inside %s', (_context, body) => {
        expect(listWarnings(body)).toEqual([]);
    });
});
