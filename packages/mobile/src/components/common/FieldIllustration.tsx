import { useWindowDimensions } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useAppTheme } from '@/styles/theme';

const MAX_WIDTH = 210;
const ASPECT_RATIO = 210 / 160;

export function FieldIllustration() {
    const { colors } = useAppTheme();
    const width = Math.min(MAX_WIDTH, useWindowDimensions().height / 4);
    return (
        <Svg aria-hidden width={width} height={width / ASPECT_RATIO} viewBox="0 0 210 160">
            <Path d="M105 156 1 52a130 130 0 0 1 208 0Z" fill={colors.outfield} />
            <Path d="M105 156 36 87a77 77 0 0 1 138 0Z" fill={colors.infield} />
            <Path d="M105 144l41-41-41-41-41 41Z" fill={colors.outfield} stroke={colors.chalk} strokeWidth={2.5} />
            <Path d="M105 144l41-41" stroke={colors.accent} strokeWidth={4.5} strokeDasharray="5 4" />
            <Path d="M146 96l7 7-7 7-7-7ZM105 55l7 7-7 7-7-7ZM64 96l7 7-7 7-7-7Z" fill={colors.chalk} />
            <Circle cx={105} cy={144} r={10} fill={colors.accent} stroke={colors.header} strokeWidth={2.5} />
        </Svg>
    );
}
