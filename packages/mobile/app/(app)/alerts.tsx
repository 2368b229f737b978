import { AlertsScreen } from '@/components/alerts/AlertsScreen';

export default function AlertsRoute() {
    return <AlertsScreen />;
}
