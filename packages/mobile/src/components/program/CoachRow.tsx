import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/common/ListRow';
import { isNewCoach, type Coach } from '@/domain/coaches';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectToday } from '@/state/device/deviceSelectors';

import type { CoachContactAction } from './useCoachContactActions';

const MAX_BUTTON_COUNT = 2;

interface CoachRowProps {
    coach: Coach;
    actions: readonly CoachContactAction[];
    onPress: () => void;
}

function CoachBadge({ coach }: Pick<CoachRowProps, 'coach'>) {
    const today = useAppSelector(selectToday);
    if (coach.source === 'custom') {
        return <Badge label="Yours" />;
    }
    return isNewCoach(coach, today) && <Badge label="New" tone="warning" />;
}

export function CoachRow({ coach, actions, onPress }: CoachRowProps) {
    const address = coach.email || coach.phone || coach.social;

    return (
        <ListRow
            title={coach.name}
            titleBadge={<CoachBadge coach={coach} />}
            subtitle={coach.title}
            accessibilityHint="Shows every way to reach this coach"
            onPress={onPress}
            actions={actions.slice(0, MAX_BUTTON_COUNT).map((action) => (
                <IconButton
                    key={action.type}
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
