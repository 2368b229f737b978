import { deriveStage, getStageRestriction, suggestStage } from '../stages';

describe('deriveStage', () => {
    it.each([
        ['researching', 0, 0, 'researching'],
        ['researching', 1, 0, 'contacted'],
        ['researching', 0, 1, 'offered'],
        ['visited', 3, 0, 'visited'],
        ['visited', 3, 1, 'offered'],
        ['committed', 1, 1, 'committed'],
        ['declined', 1, 1, 'declined'],
    ] as const)('turns %s with %d logs and %d offers into %s', (chosenStage, logCount, offerCount, expected) => {
        expect(deriveStage(chosenStage, { logCount, offerCount })).toBe(expected);
    });
});

describe('getStageRestriction', () => {
    it('names the contact that rules out researching', () => {
        expect(getStageRestriction('researching', { logCount: 1, offerCount: 0 })).toBe('You already logged a contact');
    });

    it('names the offer that rules out the stages before offered', () => {
        expect(getStageRestriction('visited', { logCount: 1, offerCount: 1 })).toBe('You already have an offer here');
    });

    it.each(['offered', 'committed', 'declined'] as const)('allows %s for a school with an offer', (stage) => {
        expect(getStageRestriction(stage, { logCount: 1, offerCount: 1 })).toBeNull();
    });
});

describe('suggestStage', () => {
    it.each([
        ['outbound', 'visit', 'contacted', 'visited'],
        ['inbound', 'text', 'researching', 'inConversation'],
        ['outbound', 'email', 'researching', null],
        ['inbound', 'text', 'visited', null],
        ['outbound', 'visit', 'declined', null],
    ] as const)('for an %s %s at a school in %s returns %s', (direction, type, currentStage, expectedStage) => {
        expect(suggestStage({ type, direction }, currentStage)).toBe(expectedStage);
    });
});
