import { ListRow } from '@/components/common/ListRow';
import { describeTemplate, type MessageTemplate } from '@/domain/outreach/templateCatalog';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectToday } from '@/state/device/deviceSelectors';

import { CHANNEL_ICONS } from '../channelIcons';
import { ReadinessBadge } from './ReadinessBadge';
import { useTemplatePreview } from './useTemplatePreview';

interface TemplateRowProps {
    template: MessageTemplate;
    onPress: () => void;
}

export function TemplateRow({ template, onPress }: TemplateRowProps) {
    const today = useAppSelector(selectToday);
    const { missingItems } = useTemplatePreview(template);
    return (
        <ListRow
            icon={CHANNEL_ICONS[template.channel]}
            title={template.name}
            subtitle={describeTemplate(template, today)}
            trailing={<ReadinessBadge missingItems={missingItems} />}
            onPress={onPress}
        />
    );
}
