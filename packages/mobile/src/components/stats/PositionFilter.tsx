import { Chip } from '@/components/common/Chip';
import { ChipRow } from '@/components/common/ChipRow';
import { GROUP_NAMES } from '@/domain/stats/positionGroups';
import type { PositionGroup, PositionGroupSummary } from '@/domain/stats/types';

interface PositionFilterProps {
    groups: readonly PositionGroupSummary[];
    value: PositionGroup | null;
    onChange: (group: PositionGroup | null) => void;
}

export function PositionFilter({ groups, value, onChange }: PositionFilterProps) {
    return (
        <ChipRow isScrollable role="radiogroup" aria-label="Position">
            <Chip role="radio" label="All" isSelected={value === null} onPress={() => onChange(null)} />
            {groups.map(({ group }) => (
                <Chip
                    key={group}
                    role="radio"
                    label={group}
                    aria-label={`${group}, ${GROUP_NAMES[group]}`}
                    isSelected={value === group}
                    onPress={() => onChange(group)}
                />
            ))}
        </ChipRow>
    );
}
