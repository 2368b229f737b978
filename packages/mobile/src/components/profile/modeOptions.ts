import type { SelectOption } from '@/components/common/OptionSheet';
import { MODE_LABELS, type PlayerMode } from '@/domain/profile/choices';

export const MODE_OPTIONS: SelectOption<PlayerMode>[] = [
    {
        value: 'highSchool',
        label: MODE_LABELS.highSchool,
        description: 'Finding my first college program',
        icon: 'school-outline',
    },
    {
        value: 'portal',
        label: MODE_LABELS.portal,
        description: 'Moving to a new college program',
        icon: 'swap-horizontal',
    },
];
