import { OptionSheet } from '@/components/common/OptionSheet';
import { describeTemplate } from '@/domain/outreach/templateCatalog';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectToday } from '@/state/device/deviceSelectors';
import { selectBuiltInTemplates, selectOwnTemplates } from '@/state/outreach/outreachSelectors';

import { CHANNEL_ICONS } from './channelIcons';

interface TemplatePickerSheetProps {
    isVisible: boolean;
    templateId: string | null;
    onSelect: (templateId: string) => void;
    onDismiss: () => void;
}

export function TemplatePickerSheet({ templateId, ...sheetProps }: TemplatePickerSheetProps) {
    const today = useAppSelector(selectToday);
    const ownTemplates = useAppSelector(selectOwnTemplates);
    const builtInTemplates = useAppSelector(selectBuiltInTemplates);
    const options = [...ownTemplates, ...builtInTemplates].map((template) => ({
        value: template.id,
        label: template.name,
        description: describeTemplate(template, today),
        icon: CHANNEL_ICONS[template.channel],
    }));

    return <OptionSheet title="Choose a template" options={options} value={templateId} {...sheetProps} />;
}
