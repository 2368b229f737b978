import { Fragment, useState } from 'react';

import { AppText } from '@/components/common/AppText';
import { EmptyState } from '@/components/common/EmptyState';
import { Icon } from '@/components/common/Icon';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { SearchField } from '@/components/common/SearchField';
import { SectionHeader } from '@/components/common/SectionHeader';
import { Sheet } from '@/components/common/Sheet';
import { getMergeField, getMergeText, searchMergeFields, type MergeToken } from '@/domain/outreach/mergeFields';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectPreviewValues } from '@/state/outreach/outreachSelectors';
import { selectProfile } from '@/state/records/recordSelectors';

interface FieldPickerSheetProps {
    isVisible: boolean;
    onSelect: (token: MergeToken) => void;
    onDismiss: () => void;
}

export function FieldPickerSheet({ isVisible, onSelect, onDismiss }: FieldPickerSheetProps) {
    const values = useAppSelector(selectPreviewValues);
    const includesPortalFields = useAppSelector((state) => selectProfile(state)?.mode === 'portal');
    const [query, setQuery] = useState('');
    const sections = searchMergeFields({ query, includesPortalFields });

    const handleDismiss = () => {
        setQuery('');
        onDismiss();
    };

    const handleSelect = (token: MergeToken) => {
        handleDismiss();
        onSelect(token);
    };

    const renderRow = (token: MergeToken) => {
        const { label } = getMergeField(token);
        const value = getMergeText(values, token);
        return (
            <ListRow
                key={token}
                aria-label={label}
                title={label}
                trailing={<Icon name="plus" color="muted" />}
                onPress={() => handleSelect(token)}
            >
                <AppText variant="caption" color={value === null ? 'warning' : 'muted'} numberOfLines={1}>
                    {value ?? 'Not in your profile yet'}
                </AppText>
            </ListRow>
        );
    };

    return (
        <Sheet
            isFullHeight
            isVisible={isVisible}
            title="Insert a field"
            subtitle="It’s filled in each time you write to a coach."
            pinnedContent={
                <SearchField label="Search fields" placeholder="GPA, video, coach" value={query} onChangeText={setQuery} />
            }
            onDismiss={handleDismiss}
        >
            {sections.map(({ group, tokens }) => (
                <Fragment key={group}>
                    <SectionHeader title={group} />
                    <ListGroup>{tokens.map(renderRow)}</ListGroup>
                </Fragment>
            ))}
            {sections.length === 0 && <EmptyState icon="magnify" title="No fields match" message="Try a shorter search." />}
        </Sheet>
    );
}
