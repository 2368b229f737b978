import * as fc from 'fast-check';

import { convertCustomStaffMember } from '@/domain/coaches';
import type { Profile } from '@/domain/records';
import { buildCustomStaffMember, buildEvent, buildProfile, buildProgram } from '@test/builders';
import { FULL_PROFILE } from '@test/fullProfile';

import { findLinks } from '../links';
import { MERGE_TOKENS } from '../mergeFields';
import { buildMergeValues } from '../mergeValues';
import { renderMessage } from '../message';
import { listPlaceholderTexts } from '../missingInfo';
import { BUILT_IN_TEMPLATES, listBuiltInTemplates } from '../templateCatalog';
import { templateSchema } from '../templateSchema';

const DEFECT_PATTERNS = {
    'doubled space': / {2}/,
    'space at the edge of a line': /^ | $/m,
    'line break at the edge of the text': /^\n|\n$/,
    'doubled blank line': /\n{3}/,
    'space before punctuation': / [.,;:!?)]/,
    'doubled punctuation': /[.,;:·(] ?[.,;:·)]/,
    'line that starts with punctuation': /^[.,;:·)]/m,
    'label or separator without a value': /·$|[:,]$|:\n\n|·\n/,
    'missing space after a sentence': /[a-z][.?][A-Z]/,
    'bracket outside a placeholder': /[[\]{}]/,
};

function buildValues(profile: Profile) {
    const coach = convertCustomStaffMember(buildCustomStaffMember({ name: 'Pat Example' }));
    return buildMergeValues({ profile, coach, program: buildProgram({ events: [buildEvent()] }), today: '2027-01-09' });
}

function listDefects(text: string): string[] {
    const textWithoutPlaceholders = text.replace(/\[[\w /-]+\]/g, 'X');
    return Object.entries(DEFECT_PATTERNS).flatMap(([name, pattern]) => (pattern.test(textWithoutPlaceholders) ? name : []));
}

function selectTemplates(...ids: string[]) {
    return BUILT_IN_TEMPLATES.filter(({ id }) => ids.includes(id));
}

const valuesWithBlanks = fc.tuple(fc.subarray(MERGE_TOKENS), fc.constantFrom(null, '', ' ')).map(([blankTokens, blank]) => ({
    ...buildValues(FULL_PROFILE),
    ...Object.fromEntries(blankTokens.map((token) => [token, blank])),
}));

describe.each(BUILT_IN_TEMPLATES)('built-in template $id', (template) => {
    it('passes the validation of the template editor', () => {
        expect(templateSchema.safeParse(template).error).toBeUndefined();
    });

    it('has no stray punctuation, white space or bracket for any subset of blank fields', () => {
        fc.assert(
            fc.property(valuesWithBlanks, (values) => {
                const { subject, body } = renderMessage(template, values);

                expect([subject, body].flatMap(listDefects)).toEqual([]);
            }),
            { seed: 1, numRuns: 300 }
        );
    });

    it('names the coach and the school', () => {
        expect(renderMessage(template, buildValues(buildProfile())).body).toMatch(/^Coach Example,[^]*Angelo State/);
    });

    it('links only whole URLs from the profile', () => {
        const urls = findLinks(renderMessage(template, buildValues(FULL_PROFILE)).body).map(({ url }) => url);

        expect([FULL_PROFILE.videoUrl, ...FULL_PROFILE.socialUrls]).toEqual(expect.arrayContaining(urls));
    });
});

describe('built-in templates', () => {
    it.each(selectTemplates('follow-up', 'reply', 'camp-interest', 'visit-thanks', 'commitment-thanks', 'follow-up-dm'))(
        '$id has no placeholder with only a name and a graduation year',
        (template) => {
            expect(listPlaceholderTexts(renderMessage(template, buildValues(buildProfile())))).toEqual([]);
        }
    );

    it.each(listBuiltInTemplates({ ...FULL_PROFILE, mode: 'portal' }))(
        '$id has no high-school class or name in portal mode',
        (template) => {
            const { subject, body } = renderMessage(template, buildValues({ ...FULL_PROFILE, mode: 'portal' }));

            expect(subject + body).not.toMatch(/2028|Lakeview/);
        }
    );

    it.each<[Partial<Profile>, string[]]>([
        [{ positions: ['SS', 'RHP'] }, ['hitter-introduction', 'pitcher-introduction']],
        [{ positions: ['LHP'] }, ['pitcher-introduction', 'hitter-introduction']],
        [{ mode: 'portal' }, ['transfer-introduction', 'transfer-dm']],
    ])('for %j start with %j', (fields, expectedIds) => {
        const ids = listBuiltInTemplates(buildProfile(fields)).map(({ id }) => id);

        expect(ids.slice(0, 2)).toEqual(expectedIds);
    });
});
