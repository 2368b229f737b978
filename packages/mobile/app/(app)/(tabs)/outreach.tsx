import { OutreachScreen } from '@/components/outreach/OutreachScreen';

export default function OutreachRoute() {
    return <OutreachScreen />;
}
