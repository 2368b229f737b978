import { View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { ChipGrid } from '@/components/common/ChipGrid';
import { FieldMessage } from '@/components/common/FieldMessage';
import { SectionHeader } from '@/components/common/SectionHeader';
import { POSITIONS } from '@/domain/profile/choices';
import { PROFILE_FIELDS, type ProfileFields } from '@/domain/profile/fields';
import { formatPositions } from '@/domain/profile/format';

interface PositionPickerProps {
    /** In the order of selection; the first is the primary position. */
    value: ProfileFields['positions'];
    onChange: (value: ProfileFields['positions']) => void;
}

export function PositionPicker({ value, onChange }: PositionPickerProps) {
    return (
        <>
            <SectionHeader title={PROFILE_FIELDS.positions.label} />
            <View>
                <ChipGrid columnCount={5}>
                    {POSITIONS.map((position) => (
                        <Chip
                            key={position}
                            role="checkbox"
                            isStretched
                            label={position}
                            isSelected={value.includes(position)}
                            onPress={() =>
                                onChange(
                                    value.includes(position) ? value.filter((other) => other !== position) : [...value, position]
                                )
                            }
                        />
                    ))}
                </ChipGrid>
                <FieldMessage
                    helperText={value.length > 0 ? `Coaches will see ${formatPositions(value)}.` : 'Pick your main position first.'}
                />
            </View>
        </>
    );
}
