import { formatCount } from '../text';
import { CATEGORIES } from './categories';
import type { LevelStats, StatCategory } from './types';

/** "50+ at-bats" */
export function formatQualification(level: LevelStats, category: StatCategory): string {
    return `${level[category].qualifyingMinimum}+ ${CATEGORIES[category].workloadNoun}`;
}

/** "2,786 hitters with 50+ at-bats at 250 programs" */
export function formatSampleSize(level: LevelStats, category: StatCategory): string {
    const players = formatCount(level[category].qualifiedCount, CATEGORIES[category].playerNoun);
    return `${players} with ${formatQualification(level, category)} at ${formatCount(level.programCount, 'program')}`;
}

/** "2025 season. Source: Team site (unofficial totals)." Each distinct source is named once. */
export function formatSources(season: number, sources: readonly Pick<LevelStats, 'sourceName' | 'isOfficial'>[]): string {
    const names = new Set(
        sources.map(({ sourceName, isOfficial }) => (isOfficial ? sourceName : `${sourceName} (unofficial totals)`))
    );
    return `${season} season. ${names.size === 1 ? 'Source' : 'Sources'}: ${[...names].join('; ')}.`;
}
