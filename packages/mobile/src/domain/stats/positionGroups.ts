import type { PositionGroup, PositionGroupSummary, RosterSummary, StatCategory } from './types';
import { isPitchingPosition, type Position } from '../profile/choices';

export interface PositionRoom {
    group: PositionGroup;
    category: StatCategory;
    /** Null if the roster lists nobody in the group. */
    summary: PositionGroupSummary | null;
}

export const GROUP_NAMES: Record<PositionGroup, string> = {
    C: 'Catchers',
    '1B': 'First basemen',
    '2B': 'Second basemen',
    '3B': 'Third basemen',
    SS: 'Shortstops',
    INF: 'Infielders',
    OF: 'Outfielders',
    UTL: 'Utility and DH',
    RHP: 'Right-handed pitchers',
    LHP: 'Left-handed pitchers',
    P: 'Pitchers',
};

/** The exact group, then the wider one that the API uses when a source is less specific. */
const GROUPS_BY_POSITION: Record<Position, readonly [PositionGroup, PositionGroup?]> = {
    RHP: ['RHP', 'P'],
    LHP: ['LHP', 'P'],
    C: ['C'],
    '1B': ['1B', 'INF'],
    '2B': ['2B', 'INF'],
    '3B': ['3B', 'INF'],
    SS: ['SS', 'INF'],
    LF: ['OF'],
    CF: ['OF'],
    RF: ['OF'],
    OF: ['OF'],
    UTL: ['UTL'],
    DH: ['UTL'],
};

export function getPositionCategory(position: Position | undefined): StatCategory {
    return isPitchingPosition(position) ? 'pitching' : 'hitting';
}

/** Returns the roster's group for each of `positions`, without repeating a group. */
export function findPositionRooms(roster: RosterSummary, positions: readonly Position[]): PositionRoom[] {
    const rooms = positions.map((position) => {
        const category = getPositionCategory(position);
        const findSummary = (group: PositionGroup | undefined) => roster[category].groups.find((item) => item.group === group);
        const [exactGroup, widerGroup] = GROUPS_BY_POSITION[position];
        const summary = findSummary(exactGroup) ?? findSummary(widerGroup) ?? null;
        return { group: summary?.group ?? exactGroup, category, summary };
    });
    return [...new Map(rooms.map((room) => [room.group, room])).values()];
}
