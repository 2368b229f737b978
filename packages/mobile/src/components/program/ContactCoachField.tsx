import { Chip } from '@/components/common/Chip';
import { ChipRow } from '@/components/common/ChipRow';
import { inputPresets } from '@/components/common/inputPresets';
import { SectionHeader } from '@/components/common/SectionHeader';
import { TextField } from '@/components/common/TextField';
import { getCoachId, toCoachReference, type Coach, type CoachReference } from '@/domain/coaches';

interface ContactCoachFieldProps {
    coaches: readonly Coach[];
    value: CoachReference;
    error?: string;
    onChange: (reference: CoachReference) => void;
}

export function ContactCoachField({ coaches, value, error, onChange }: ContactCoachFieldProps) {
    const selectedId = getCoachId(value);
    const isFormerCoach = selectedId !== null && !coaches.some((coach) => coach.id === selectedId);
    const options = [...(isFormerCoach ? [value] : []), ...coaches.map(toCoachReference)];

    return (
        <>
            <SectionHeader title="Coach" />
            {options.length > 0 && (
                <ChipRow role="radiogroup" aria-label="Coach">
                    {options.map((option) => (
                        <Chip
                            key={getCoachId(option)}
                            role="radio"
                            label={option.coachName}
                            isSelected={getCoachId(option) === selectedId}
                            onPress={() => onChange(option)}
                        />
                    ))}
                    <Chip
                        role="radio"
                        label="Other"
                        isSelected={selectedId === null}
                        onPress={() => onChange(selectedId === null ? value : toCoachReference(null))}
                    />
                </ChipRow>
            )}
            {selectedId === null && (
                <TextField
                    label="Coach’s name"
                    placeholder="Optional"
                    {...inputPresets.name}
                    autoComplete="off"
                    returnKeyType="done"
                    value={value.coachName}
                    error={error}
                    onChangeText={(coachName) => onChange({ ...value, coachName })}
                />
            )}
        </>
    );
}
