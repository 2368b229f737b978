import { useRouter } from 'expo-router';
import { useState } from 'react';

import { mapMessageText } from '@/domain/outreach/message';
import { isRecipientItem, type MissingItem } from '@/domain/outreach/missingInfo';
import { replacePlaceholders } from '@/domain/outreach/placeholders';
import { getProfileFieldPath } from '@/domain/profile/fields';

import { ComposeNotices } from './ComposeNotices';
import { ComposeSheets, type ComposeSheetName } from './ComposeSheets';
import { MessageEditor } from './MessageEditor';
import { MissingInfoPanel } from './MissingInfoPanel';
import { PlaceholderSheet, type ReplacementHandler } from './PlaceholderSheet';
import { PortalDetails } from './PortalDetails';
import { RecipientCard } from './RecipientCard';
import { TextSourceChips } from './TextSourceChips';
import type { Composer } from './useComposer';

interface ComposeFormProps {
    composer: Composer;
    isSchoolFixed?: boolean;
    onReplaceInBatch?: ReplacementHandler;
}

export function ComposeForm({ composer, isSchoolFixed = false, onReplaceInBatch }: ComposeFormProps) {
    const router = useRouter();
    const [activeSheet, setActiveSheet] = useState<ComposeSheetName | null>(null);
    const [placeholderItem, setPlaceholderItem] = useState<MissingItem | null>(null);
    const { composition, program, coach, message, missingItems, warnings, editMessage } = composer;

    const openRecipientSheet = () => setActiveSheet(program ? 'coach' : 'school');

    const handleItemPress = (item: MissingItem) => {
        if (item.profileField) {
            router.push(getProfileFieldPath(item.profileField));
        } else if (isRecipientItem(item) && coach === null) {
            openRecipientSheet();
        } else {
            setPlaceholderItem(item);
            setActiveSheet('placeholder');
        }
    };

    const handlePlaceholderPress = (placeholderText: string) => {
        const item = missingItems.find((candidate) => candidate.placeholderText === placeholderText);
        if (item) handleItemPress(item);
    };

    const handleReplace: ReplacementHandler = (placeholderText, replacement) =>
        editMessage(mapMessageText(message, (text) => replacePlaceholders(text, { [placeholderText]: replacement })));

    return (
        <>
            <RecipientCard composer={composer} onPress={openRecipientSheet} />
            <TextSourceChips
                composer={composer}
                onTemplatePress={() => setActiveSheet('template')}
                onAiPress={() => setActiveSheet(program ? 'ai' : 'schoolBeforeAi')}
            />
            <PortalDetails />
            <ComposeNotices composer={composer} />
            <MissingInfoPanel composer={composer} onItemPress={handleItemPress} onOpenSheet={setActiveSheet} />
            <MessageEditor
                message={message}
                warnings={warnings}
                onChange={editMessage}
                onPlaceholderPress={handlePlaceholderPress}
            />

            <ComposeSheets
                composer={composer}
                activeSheet={activeSheet}
                isSchoolFixed={isSchoolFixed}
                onActiveSheetChange={setActiveSheet}
            />
            {placeholderItem && (
                <PlaceholderSheet
                    key={`${composition.draftId} ${placeholderItem.placeholderText}`}
                    isVisible={activeSheet === 'placeholder'}
                    item={placeholderItem}
                    onReplace={handleReplace}
                    onReplaceInBatch={isRecipientItem(placeholderItem) ? undefined : onReplaceInBatch}
                    onDismiss={() => setActiveSheet(null)}
                />
            )}
        </>
    );
}
