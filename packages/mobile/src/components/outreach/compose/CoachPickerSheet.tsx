import { Button } from '@/components/common/Button';
import { ChoiceRow } from '@/components/common/ChoiceRow';
import { EmptyState } from '@/components/common/EmptyState';
import { ListGroup } from '@/components/common/ListGroup';
import { Sheet } from '@/components/common/Sheet';
import { TextLink } from '@/components/common/TextLink';
import type { Coach } from '@/domain/coaches';
import type { Channel } from '@/domain/outreach/message';

import type { Composer } from './useComposer';

interface CoachPickerSheetProps {
    isVisible: boolean;
    composer: Composer;
    onSelect: (coach: Coach) => void;
    onAddCoach: () => void;
    /** Omitted when the school is fixed. */
    onChangeSchool?: () => void;
    onDismiss: () => void;
}

export function CoachPickerSheet({ composer, onSelect, onAddCoach, onChangeSchool, ...sheetProps }: CoachPickerSheetProps) {
    const { program, coaches, message } = composer;
    return (
        <Sheet
            {...sheetProps}
            title="Choose a coach"
            subtitle={program?.shortName}
            headerAction={onChangeSchool && <TextLink label="Change school" onPress={onChangeSchool} />}
            footer={
                <Button label="Add a coach" icon="plus" variant={coaches.length === 0 ? 'primary' : 'tonal'} onPress={onAddCoach} />
            }
        >
            {coaches.length === 0 ? (
                <EmptyState
                    icon="account-search-outline"
                    title="No coaches listed"
                    message="Find one on the school’s athletics site and add them here."
                />
            ) : (
                <ListGroup role="radiogroup">
                    {coaches.map((coach) => (
                        <ChoiceRow
                            key={coach.id}
                            title={coach.name}
                            subtitle={describeCoach(coach, message.channel)}
                            isSelected={coach.id === composer.coach?.id}
                            onPress={() => onSelect(coach)}
                        />
                    ))}
                </ListGroup>
            )}
        </Sheet>
    );
}

function describeCoach({ title, email, social }: Coach, channel: Channel): string {
    const address = channel === 'email' ? email || 'No email address' : social || 'No social page';
    return title ? `${title}\n${address}` : address;
}
