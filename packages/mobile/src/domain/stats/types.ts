import type { components } from '@/services/api.generated';

type Schemas = components['schemas'];

export type ProgramStats = Schemas['ProgramStats'];
export type PlayerStat = Schemas['PlayerStat'];
export type RosterSummary = Schemas['RosterSummary'];
export type PositionGroup = Schemas['PositionGroup'];
export type PositionGroupSummary = Schemas['PositionGroupSummary'];
export type LevelStats = Schemas['LevelStats'];
export type Level = Schemas['Level'];
export type LevelComparison = Schemas['LevelComparison'];

export type StatCategory = 'hitting' | 'pitching';
export type Metric = keyof Schemas['HittingMetrics'] | Exclude<keyof Schemas['PitchingMetrics'], 'outs'>;
/** A hitting or a pitching line, of one player or of a median. */
export type StatLine = Partial<Record<Metric, number | null>>;
