import { SyncScreen } from '@/components/settings/SyncScreen';

export default function SyncRoute() {
    return <SyncScreen />;
}
