import { useWindowDimensions } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { CONTACT_ICONS } from '@/components/program/contactIcons';
import type { CalendarDate } from '@/domain/dates';
import type { PipelineSchool } from '@/domain/pipeline/schools';
import { describeLastContact, formatLastContactDate } from '@/domain/pipeline/schoolText';

/** In a narrower window the words "Last contact" would wrap the line, so only the icon labels the date. */
const MIN_WIDTH_FOR_LABEL = 375;

interface SchoolFactsProps {
    school: PipelineSchool;
    today: CalendarDate;
}

/** Inline content for a text element. */
export function SchoolFacts({ school, today }: SchoolFactsProps) {
    const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_LABEL;
    const { program, latestLog } = school;

    return (
        <>
            {program && `${program.division} · `}
            {latestLog && (
                <>
                    <Icon name={CONTACT_ICONS[latestLog.type]} size={13} color="muted" />{' '}
                </>
            )}
            {latestLog && isNarrow ? formatLastContactDate(latestLog.date, today) : describeLastContact(school, today)}
        </>
    );
}
