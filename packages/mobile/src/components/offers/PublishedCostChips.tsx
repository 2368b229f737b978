import { useWatch } from 'react-hook-form';

import { Chip } from '@/components/common/Chip';
import { ChipRow } from '@/components/common/ChipRow';
import { formatUsd } from '@/domain/money';
import { formatDollarInput } from '@/domain/offers/offerForm';
import { listPublishedCosts, type ProgramSummary } from '@/domain/programs';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectHomeState } from '@/state/records/recordSelectors';

import type { OfferForm } from './offerFormType';

interface PublishedCostChipsProps {
    form: OfferForm;
    program: ProgramSummary;
}

/** Renders nothing once the cost input holds a published cost. */
export function PublishedCostChips({ form: { control, setValue }, program }: PublishedCostChipsProps) {
    const costs = listPublishedCosts(program, useAppSelector(selectHomeState));
    const costInput = useWatch({ control, name: 'amounts.cost' });

    if (costs.length === 0 || costs.some(({ amountUsd }) => formatDollarInput(amountUsd) === costInput)) {
        return null;
    }
    return (
        <ChipRow>
            {costs.map(({ amountUsd, year, label }) => (
                <Chip
                    key={label}
                    icon="auto-fix"
                    label={`Use ${formatUsd(amountUsd)} (${year} ${label.toLowerCase()})`}
                    onPress={() =>
                        setValue('amounts.cost', formatDollarInput(amountUsd), { shouldDirty: true, shouldValidate: true })
                    }
                />
            ))}
        </ChipRow>
    );
}
