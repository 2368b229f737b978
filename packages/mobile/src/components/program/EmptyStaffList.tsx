import { Icon } from '@/components/common/Icon';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { useOpenWebPage } from '@/hooks/useOpenWebPage';

interface EmptyStaffListProps {
    athleticsUrl: string;
    onAddCoach: () => void;
}

export function EmptyStaffList({ athleticsUrl, onAddCoach }: EmptyStaffListProps) {
    const openWebPage = useOpenWebPage();

    return (
        <ListGroup>
            <ListRow
                icon="account-plus-outline"
                title="No coaches listed yet"
                subtitle="Find one on the team’s site and add the details here."
                hasChevron
                onPress={onAddCoach}
            />
            {athleticsUrl !== '' && (
                <ListRow
                    role="link"
                    icon="baseball"
                    title="Open the team’s site"
                    trailing={<Icon name="open-in-new" color="muted" />}
                    onPress={() => openWebPage(athleticsUrl)}
                />
            )}
        </ListGroup>
    );
}
