import type { SelectOption } from '@/components/common/OptionSheet';
import { MODE_LABELS, type PlayerMode } from '@/domain/profile/choices';

export const MODE_OPTIONS: SelectOption<PlayerMode>[] = [
    {
        value: 'highSchool',
        label: MODE_LABELS.highSchool,
        description: 'I’m looking for my first college program.',
        icon: 'school-outline',
    },
    {
        value: 'portal',
        label: MODE_LABELS.portal,
        description: 'I play in college and want a new program.',
        icon: 'swap-horizontal',
    },
];
