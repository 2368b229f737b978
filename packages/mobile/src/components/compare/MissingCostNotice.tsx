import { useRouter } from 'expo-router';

import { Notice } from '@/components/common/Notice';
import type { ComparisonColumn } from '@/domain/comparison/types';
import { formatList } from '@/domain/text';

interface MissingCostNoticeProps {
    columns: ComparisonColumn[];
}

/** Leads to the editor of the first offer without a cost. Renders nothing if there is none. */
export function MissingCostNotice({ columns }: MissingCostNoticeProps) {
    const router = useRouter();
    const columnsWithoutCost = columns.filter(({ offer }) => offer && !offer.costOfAttendanceUsd);
    const firstOffer = columnsWithoutCost[0]?.offer;

    return (
        firstOffer && (
            <Notice
                message={`Net cost needs the cost of attendance at ${formatList(columnsWithoutCost.map(({ school }) => school.name))}.`}
                action={{ label: 'Add cost', onPress: () => router.push(`/offer/${firstOffer.id}/edit`) }}
            />
        )
    );
}
