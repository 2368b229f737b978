import { Badge } from '@/components/common/Badge';
import type { MissingItem } from '@/domain/outreach/missingInfo';

interface ReadinessBadgeProps {
    missingItems: readonly MissingItem[];
}

export function ReadinessBadge({ missingItems }: ReadinessBadgeProps) {
    const missingFieldCount = new Set(missingItems.flatMap((item) => item.profileField ?? [])).size;
    if (missingFieldCount > 0) return <Badge tone="warning" label={`Needs ${missingFieldCount}`} />;
    if (missingItems.length > 0) return <Badge label={`Fill in ${missingItems.length}`} />;
    return <Badge tone="success" label="Ready" />;
}
