import { UpNextScreen } from '@/components/pipeline/UpNextScreen';

export default function UpNextRoute() {
    return <UpNextScreen />;
}
