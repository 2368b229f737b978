import Svg, { Circle, Path } from 'react-native-svg';

import type { Stage } from '@/domain/pipeline/stages';
import { useAppTheme } from '@/styles/theme';

const FULL_BASE_PATH = 'M12 22 22 12 12 2 2 12Z';

/** Each path starts at home plate and runs counterclockwise; `declined` is a cross inside the empty diamond. */
const STAGE_PATHS: Record<Exclude<Stage, 'researching'>, string> = {
    contacted: 'M12 22 22 12',
    inConversation: 'M12 22 22 12 12 2',
    visited: 'M12 22 22 12 12 2 7 7',
    offered: 'M12 22 22 12 12 2 2 12 5 15',
    committed: FULL_BASE_PATH,
    declined: 'M9.5 9.5l5 5m0-5-5 5',
};

interface StageDiamondProps {
    stage: Stage;
    size?: number;
}

/** Decorative: the text or control beside it names the stage. */
export function StageDiamond({ stage, size = 24 }: StageDiamondProps) {
    const { colors, stageColors } = useAppTheme();
    const color = stageColors[stage];
    return (
        <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24" strokeLinecap="round" strokeLinejoin="round">
            <Path d={FULL_BASE_PATH} stroke={colors.border} strokeWidth={2.2} fill="none" />
            {stage === 'researching' ? (
                <Circle cx={12} cy={21} r={2.8} fill={color} />
            ) : (
                <Path
                    d={STAGE_PATHS[stage]}
                    stroke={color}
                    strokeWidth={2.6}
                    fill={stage === 'committed' ? color : 'none'}
                    fillOpacity={0.3}
                />
            )}
        </Svg>
    );
}
