import { LevelsScreen } from '@/components/stats/LevelsScreen';

export default function LevelsRoute() {
    return <LevelsScreen />;
}
