import { SAMPLE_ROSTER } from '@dev/fakeApi/sampleStats';

import { findPositionRooms } from '../positionGroups';
import type { PositionGroup, RosterSummary } from '../types';

function buildRoster(groupNames: readonly PositionGroup[]): RosterSummary {
    const classCounts = { freshman: 0, sophomore: 0, junior: 1, senior: 0 };
    const groups = groupNames.map((group) => ({ group, playerCount: 1, classCounts, finalClassShare: 0 }));
    return { ...SAMPLE_ROSTER, hitting: { ...SAMPLE_ROSTER.hitting, groups }, pitching: { ...SAMPLE_ROSTER.pitching, groups } };
}

it.each([
    ['SS', ['SS', 'INF'], 'SS'],
    ['SS', ['INF'], 'INF'],
    ['LHP', ['P'], 'P'],
    ['CF', ['OF'], 'OF'],
] as const)('matches %s among %j to %s', (position, groupNames, expectedGroup) => {
    expect(findPositionRooms(buildRoster(groupNames), [position])).toMatchObject([{ summary: { group: expectedGroup } }]);
});

it('lists a group once for positions that share it', () => {
    expect(findPositionRooms(buildRoster(['INF']), ['2B', 'SS'])).toHaveLength(1);
});

it('has no summary for a position that nobody played', () => {
    expect(findPositionRooms(buildRoster(['OF']), ['C'])).toEqual([{ group: 'C', category: 'hitting', summary: null }]);
});
