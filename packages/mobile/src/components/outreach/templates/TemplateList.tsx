import { useRouter } from 'expo-router';

import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { SectionHeader } from '@/components/common/SectionHeader';
import { TextLink } from '@/components/common/TextLink';
import type { MessageTemplate } from '@/domain/outreach/templateCatalog';
import { useAppSelector } from '@/hooks/useAppStore';
import { useSheetState } from '@/hooks/useSheetState';
import { selectBuiltInTemplates, selectOwnTemplates } from '@/state/outreach/outreachSelectors';

import { TemplateRow } from './TemplateRow';
import { TemplateSheet } from './TemplateSheet';

export function TemplateList() {
    const router = useRouter();
    const ownTemplates = useAppSelector(selectOwnTemplates);
    const builtInTemplates = useAppSelector(selectBuiltInTemplates);
    const sheet = useSheetState<MessageTemplate>();

    const openEditor = () => router.push('/template/new');
    const renderRow = (template: MessageTemplate) => (
        <TemplateRow key={template.id} template={template} onPress={() => sheet.openSheet(template)} />
    );

    return (
        <>
            <SectionHeader
                title="Yours"
                action={ownTemplates.length > 0 && <TextLink label="New template" onPress={openEditor} />}
            />
            <ListGroup>
                {ownTemplates.map(renderRow)}
                {ownTemplates.length === 0 && (
                    <ListRow
                        hasChevron
                        aria-label="New template"
                        icon="plus"
                        title="New template"
                        subtitle="Write it once, in your own words"
                        onPress={openEditor}
                    />
                )}
            </ListGroup>
            <SectionHeader title="Built in" />
            <ListGroup>{builtInTemplates.map(renderRow)}</ListGroup>
            {sheet.target && <TemplateSheet template={sheet.target} {...sheet.sheetProps} />}
        </>
    );
}
