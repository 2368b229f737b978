import { Chip } from '@/components/common/Chip';
import { ChipRow } from '@/components/common/ChipRow';
import { Notice } from '@/components/common/Notice';
import { getCoachAddress } from '@/domain/outreach/message';
import { isRecipientItem, type MissingItem } from '@/domain/outreach/missingInfo';

import type { ComposeSheetName } from './ComposeSheets';
import type { Composer } from './useComposer';

interface MissingInfoPanelProps {
    composer: Composer;
    onItemPress: (item: MissingItem) => void;
    onOpenSheet: (sheetName: ComposeSheetName) => void;
}

export function MissingInfoPanel({ composer, onItemPress, onOpenSheet }: MissingInfoPanelProps) {
    const recipientAction = findRecipientAction(composer);
    // One action, choosing a recipient, fills every coach and school placeholder.
    const items = composer.missingItems.filter((item) => composer.coach !== null || !isRecipientItem(item));
    if (recipientAction === null && items.length === 0) return null;

    return (
        <Notice tone="warning" title="Missing Info">
            <ChipRow>
                {recipientAction && (
                    <Chip
                        label={recipientAction.label}
                        color="warning"
                        trailingIcon="arrow-right"
                        onPress={() => onOpenSheet(recipientAction.sheetName)}
                    />
                )}
                {items.map((item) => (
                    <Chip
                        key={item.placeholderText}
                        label={formatItemAction(item)}
                        color="warning"
                        trailingIcon="arrow-right"
                        onPress={() => onItemPress(item)}
                    />
                ))}
            </ChipRow>
        </Notice>
    );
}

function findRecipientAction(composer: Composer): { label: string; sheetName: ComposeSheetName } | null {
    const { composition, program, isStaffLoading, coaches, coach, message } = composer;
    if (composition.programId === null) return { label: 'Add school', sheetName: 'school' };
    if (program === null || isStaffLoading) return null;
    if (coaches.length === 0) return { label: 'Add a coach', sheetName: 'newCoach' };
    if (coach === null) return { label: 'Choose a coach', sheetName: 'coach' };
    if (getCoachAddress(coach, message.channel) !== null) return null;
    return {
        label: message.channel === 'email' ? 'Add the coach’s email' : 'Add the coach’s social page',
        sheetName: 'coachAddress',
    };
}

/** "Add video link", "Add GPA", "Fill in event name" */
function formatItemAction({ label, profileField }: MissingItem): string {
    const noun = label.replace(/\b[A-Z](?=[a-z])/g, (letter) => letter.toLowerCase());
    return `${profileField ? 'Add' : 'Fill in'} ${noun}`;
}
