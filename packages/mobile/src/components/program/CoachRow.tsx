import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/common/ListRow';
import type { Coach } from '@/domain/coaches';

import type { CoachContactAction } from './useCoachContactActions';

const MAX_BUTTON_COUNT = 2;

interface CoachRowProps {
    coach: Coach;
    isNew: boolean;
    actions: readonly CoachContactAction[];
    onPress: () => void;
}

export function CoachRow({ coach, isNew, actions, onPress }: CoachRowProps) {
    const address = coach.email || coach.phone || coach.social;

    return (
        <ListRow
            title={coach.name}
            titleBadge={coach.source === 'custom' ? <Badge label="Yours" /> : isNew && <Badge label="New" tone="warning" />}
            subtitle={coach.title}
            accessibilityHint="Shows every way to reach this coach"
            onPress={onPress}
            actions={actions.slice(0, MAX_BUTTON_COUNT).map((action) => (
                <IconButton
                    key={action.label}
                    variant="tonal"
                    icon={action.icon}
                    label={action.standaloneLabel}
                    onPress={action.onPress}
                />
            ))}
        >
            {address !== '' && (
                <AppText variant="caption" color="muted" numberOfLines={1}>
                    {address}
                </AppText>
            )}
        </ListRow>
    );
}
