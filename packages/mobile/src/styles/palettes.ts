import type { Stage } from '@/domain/pipeline/stages';

const NAVY = '#0B1F3A';
const AMBER = '#F5A623';
const WHITE = '#FFFFFF';

export const lightPalette = {
    header: NAVY,
    background: '#F4F6F9',
    surface: WHITE,
    tonal: '#E6EDF5',
    text: '#111827',
    muted: '#566173',
    divider: '#E3E8EF',
    border: '#C5CFDC',
    primary: NAVY,
    onPrimary: WHITE,
    /** A fill. For an amber icon or dot on a surface, use `accentIcon`. */
    accent: AMBER,
    onAccent: NAVY,
    accentIcon: '#C96A05',
    link: '#1D4ED8',
    success: '#166534',
    successFill: '#DCFCE7',
    successBar: '#16A34A',
    warning: '#92400E',
    warningFill: '#FEF3C7',
    error: '#B91C1C',
    errorFill: '#FEE2E2',
    chartBand: '#9FB3C8',
    outfield: '#D9E2EC',
    infield: '#BCCCDC',
    chalk: WHITE,
    switchThumb: WHITE,
    pressed: 'rgba(130, 154, 177, 0.28)',
    backdrop: 'rgba(7, 15, 28, 0.6)',
};

export type Palette = Record<keyof typeof lightPalette, string>;
export type ColorName = keyof Palette;

export const darkPalette: Palette = {
    ...lightPalette,
    background: '#070F1C',
    surface: '#111E33',
    tonal: '#1B2C47',
    text: '#F0F4F8',
    muted: '#9FB3C8',
    divider: '#22334E',
    border: '#3A4F6E',
    primary: AMBER,
    onPrimary: NAVY,
    accentIcon: AMBER,
    link: '#93C5FD',
    success: '#86EFAC',
    successFill: '#0F3321',
    successBar: '#4ADE80',
    warning: '#FCD34D',
    warningFill: '#3A2B0A',
    error: '#FCA5A5',
    errorFill: '#401518',
    chartBand: '#4F6B8F',
    outfield: '#16253D',
    infield: '#263B5C',
    chalk: '#9FB3C8',
    backdrop: 'rgba(0, 0, 0, 0.66)',
};

/** Colours of everything drawn on the navy header, in both colour schemes. */
export const headerPalette: Palette = {
    ...darkPalette,
    background: NAVY,
    surface: '#23354E',
    tonal: '#23354E',
    text: WHITE,
    muted: '#BCCCDC',
    divider: '#23354E',
    border: '#4A5F7C',
};

export type StageColors = Record<Stage, string>;

export const lightStageColors: StageColors = {
    researching: '#627D98',
    contacted: '#2563EB',
    inConversation: '#7C3AED',
    visited: '#0D9488',
    offered: '#C96A05',
    committed: '#15803D',
    declined: '#6B7280',
};

export const darkStageColors: StageColors = {
    researching: '#829AB1',
    contacted: '#60A5FA',
    inConversation: '#A78BFA',
    visited: '#2DD4BF',
    offered: AMBER,
    committed: '#4ADE80',
    declined: '#9CA3AF',
};

export type Tone = 'neutral' | 'success' | 'warning' | 'error';

export const toneColors: Record<Tone, { foreground: ColorName; fill: ColorName }> = {
    neutral: { foreground: 'text', fill: 'tonal' },
    success: { foreground: 'success', fill: 'successFill' },
    warning: { foreground: 'warning', fill: 'warningFill' },
    error: { foreground: 'error', fill: 'errorFill' },
};
