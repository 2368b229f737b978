import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import type { SharedDetails } from '@/domain/drafting/sharedProfile';

import { SharedDetailsList } from './SharedDetailsList';

interface SharedDetailsSheetProps {
    isVisible: boolean;
    details: SharedDetails;
    /** Makes the sheet ask for consent. */
    onAgree?: () => void;
    onDismiss: () => void;
}

export function SharedDetailsSheet({ isVisible, details, onAgree, onDismiss }: SharedDetailsSheetProps) {
    return (
        <Sheet
            isVisible={isVisible}
            onDismiss={onDismiss}
            title={onAgree ? 'Before your first AI draft' : 'What is shared'}
            footer={
                <>
                    {onAgree && <Button label="Agree and generate" onPress={onAgree} />}
                    <Button variant="tonal" label={onAgree ? 'Not now' : 'Done'} onPress={onDismiss} />
                </>
            }
        >
            <SharedDetailsList details={details} />
        </Sheet>
    );
}
