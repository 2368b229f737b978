import type { Division } from '@/domain/programs';
import type { LevelStats, PlayerStat, PositionGroup, PositionGroupSummary, RosterSummary } from '@/domain/stats/types';

// The summaries are written out, since statistics are computed on the server only.

type SamplePlayer = Omit<PlayerStat, 'programId' | 'season'>;

const SOURCE = { sourceName: 'Sample data', isOfficial: false };

function buildHitter(
    label: string,
    position: PlayerStat['position'],
    classYear: PlayerStat['class'],
    hitting: PlayerStat['hitting']
): SamplePlayer {
    return { id: label, playerLabel: label, position, class: classYear, hitting, pitching: null };
}

function buildPitcher(label: string, classYear: PlayerStat['class'], pitching: PlayerStat['pitching']): SamplePlayer {
    return { id: label, playerLabel: label, position: 'P', class: classYear, hitting: null, pitching };
}

function buildGroup(
    group: PositionGroup,
    counts: Partial<PositionGroupSummary['classCounts']>,
    finalClassShare = 0
): PositionGroupSummary {
    const playerCount = Object.values(counts).reduce((total, count) => total + count);
    return { group, playerCount, classCounts: { freshman: 0, sophomore: 0, junior: 0, senior: 0, ...counts }, finalClassShare };
}

export const SAMPLE_PLAYERS = [
    buildHitter('#2', 'SS', 'Sr', { ab: 60, avg: 0.267, obp: 0.366, slg: 0.4, hr: 1, sb: 9, group: 'SS', isQualified: true }),
    buildHitter('#3', '2B', 'So', { ab: 160, avg: 0.331, obp: 0.421, slg: 0.438, hr: 2, sb: 22, group: '2B', isQualified: true }),
    buildHitter('#7', 'CF', 'Sr', { ab: 201, avg: 0.388, obp: 0.471, slg: 0.642, hr: 11, sb: 19, group: 'OF', isQualified: true }),
    buildHitter('#9', '3B', 'Fr', { ab: 132, avg: 0.288, obp: 0.371, slg: 0.417, hr: 3, sb: 5, group: '3B', isQualified: true }),
    buildHitter('#12', 'SS', 'Jr', { ab: 180, avg: 0.356, obp: 0.432, slg: 0.522, hr: 6, sb: 14, group: 'SS', isQualified: true }),
    buildHitter('#18', 'C', 'Jr', { ab: 151, avg: 0.305, obp: 0.392, slg: 0.503, hr: 8, sb: 0, group: 'C', isQualified: true }),
    buildHitter('#24', '1B', 'Sr', { ab: 179, avg: 0.341, obp: 0.44, slg: 0.603, hr: 13, sb: 1, group: '1B', isQualified: true }),
    buildHitter('#40', 'LF', 'Fr', { ab: 1, avg: 1, obp: 1, slg: 2, hr: 0, sb: 0, group: 'OF', isQualified: false }),
    buildPitcher('#17', 'Jr', { ip: 61.2, outs: 185, era: 4.09, k: 64, bb: 27, whip: 1.35, group: 'LHP', isQualified: true }),
    buildPitcher('#28', 'Fr', { ip: 45.2, outs: 137, era: 4.93, k: 41, bb: 22, whip: 1.49, group: 'RHP', isQualified: true }),
    buildPitcher('#31', 'Sr', { ip: 80, outs: 240, era: 3.15, k: 88, bb: 21, whip: 1.14, group: 'RHP', isQualified: true }),
    buildPitcher('#33', 'Fr', { ip: 0, outs: 0, era: null, k: 0, bb: 2, whip: null, group: 'LHP', isQualified: false }),
    buildPitcher('#35', 'So', { ip: 7.2, outs: 23, era: 2.35, k: 9, bb: 4, whip: 1.3, group: 'RHP', isQualified: false }),
];

export const SAMPLE_ROSTER: RosterSummary = {
    ...SOURCE,
    finalClass: 'Sr',
    hitting: {
        qualifiedCount: 7,
        freshmanShare: 0.125,
        median: { ab: 160, avg: 0.331, obp: 0.421, slg: 0.503, hr: 6, sb: 9 },
        groups: [
            buildGroup('C', { junior: 1 }),
            buildGroup('1B', { senior: 1 }, 1),
            buildGroup('2B', { sophomore: 1 }),
            buildGroup('3B', { freshman: 1 }),
            buildGroup('SS', { junior: 1, senior: 1 }, 0.25),
            buildGroup('OF', { freshman: 1, senior: 1 }, 0.995),
        ],
    },
    pitching: {
        qualifiedCount: 3,
        freshmanShare: 0.234,
        median: { ip: 61.2, outs: 185, era: 4.09, k: 64, bb: 22, whip: 1.35 },
        groups: [buildGroup('RHP', { freshman: 1, sophomore: 1, senior: 1 }, 0.6), buildGroup('LHP', { freshman: 1, junior: 1 })],
    },
};

export function buildSampleLevel(division: Division, season: number): LevelStats {
    return {
        ...SOURCE,
        division,
        season,
        programCount: 250,
        hitting: {
            qualifiedCount: 2500,
            qualifyingMinimum: 50,
            freshmanShare: 0.1,
            quartiles: {
                lower: { ab: 95, avg: 0.255, obp: 0.35, slg: 0.355, hr: 1, sb: 1 },
                median: { ab: 135, avg: 0.29, obp: 0.385, slg: 0.425, hr: 2, sb: 4 },
                upper: { ab: 170, avg: 0.33, obp: 0.425, slg: 0.5, hr: 5, sb: 9 },
            },
        },
        pitching: {
            qualifiedCount: 2000,
            qualifyingMinimum: 15,
            freshmanShare: 0.13,
            quartiles: {
                lower: { ip: 21.2, outs: 65, era: 4.4, k: 18, bb: 11, whip: 1.4 },
                median: { ip: 32, outs: 96, era: 5.8, k: 26, bb: 16, whip: 1.6 },
                upper: { ip: 50, outs: 150, era: 7.6, k: 40, bb: 23, whip: 1.9 },
            },
        },
    };
}
