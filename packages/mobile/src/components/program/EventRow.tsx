import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { formatCalendarDate, formatShortDate, type CalendarDate } from '@/domain/dates';
import { formatUsd } from '@/domain/money';
import type { ProgramEvent } from '@/domain/programs';
import { joinFacts } from '@/domain/text';
import { useOpenWebPage } from '@/hooks/useOpenWebPage';
import { sizes } from '@/styles/tokens';

interface EventRowProps {
    event: ProgramEvent;
    today: CalendarDate;
}

export function EventRow({ event: { name, startDate, endDate, location, costUsd, signupUrl }, today }: EventRowProps) {
    const openWebPage = useOpenWebPage();
    const facts = [
        location,
        costUsd !== null && (costUsd === 0 ? 'Free' : formatUsd(costUsd)),
        endDate !== startDate && `Ends ${formatShortDate(endDate, today)}`,
    ];
    const linkProps = {
        role: 'link',
        accessibilityHint: 'Opens the sign-up page',
        trailing: <Icon name="open-in-new" color="muted" />,
        onPress: () => openWebPage(signupUrl),
    } as const;

    return (
        <ListRow
            title={name}
            subtitle={joinFacts(facts)}
            leading={
                <View style={styles.date}>
                    <AppText variant="overline" color="error">
                        {formatCalendarDate(startDate, 'MMM')}
                    </AppText>
                    <AppText variant="figure" style={styles.day}>
                        {formatCalendarDate(startDate, 'd')}
                    </AppText>
                </View>
            }
            {...(signupUrl ? linkProps : {})}
        />
    );
}

const styles = StyleSheet.create({
    date: { minWidth: sizes.touchTarget, alignItems: 'center' },
    day: { marginTop: -3 },
});
