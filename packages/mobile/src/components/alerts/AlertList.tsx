import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { SectionHeader } from '@/components/common/SectionHeader';
import type { Alert } from '@/domain/alerts/alerts';
import { useServices } from '@/hooks/useServices';

import { AlertCard } from './AlertCard';

const PAGE_SIZE = 20;

interface AlertListProps {
    title: string;
    alerts: readonly Alert[];
    isUnread: boolean;
}

export function AlertList({ title, alerts, isUnread }: AlertListProps) {
    const now = useServices().clock.getTime();
    const [shownCount, setShownCount] = useState(PAGE_SIZE);

    if (alerts.length === 0) {
        return null;
    }
    return (
        <>
            <SectionHeader title={title} />
            {alerts.slice(0, shownCount).map((alert) => (
                <AlertCard key={alert.id} alert={alert} isUnread={isUnread} now={now} />
            ))}
            {alerts.length > shownCount && (
                <Button variant="text" label="Show more" onPress={() => setShownCount(shownCount + PAGE_SIZE)} />
            )}
        </>
    );
}
