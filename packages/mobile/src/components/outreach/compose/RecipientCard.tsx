import { Icon } from '@/components/common/Icon';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { LoadingState } from '@/components/common/LoadingState';
import { SchoolMonogram } from '@/components/common/SchoolMonogram';
import { joinFacts } from '@/domain/text';

import type { Composer } from './useComposer';

interface RecipientCardProps {
    composer: Composer;
    onPress: () => void;
}

export function RecipientCard({ composer: { program, coach, isStaffLoading }, onPress }: RecipientCardProps) {
    if (isStaffLoading && !(program && coach)) {
        return <LoadingState label="Loading the school" rowCount={1} />;
    }

    const title = program ? (coach?.name ?? 'Choose a coach') : 'Choose a school';
    const subtitle = program ? joinFacts([coach?.title, program.shortName]) : 'Who is this going to?';
    return (
        <ListGroup>
            <ListRow
                aria-label={`Recipient: ${title}, ${subtitle}`}
                title={title}
                subtitle={subtitle}
                icon={program ? undefined : 'school-outline'}
                leading={program && <SchoolMonogram program={program} />}
                trailing={<Icon name="chevron-down" color="muted" />}
                onPress={onPress}
            />
        </ListGroup>
    );
}
