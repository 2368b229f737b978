import { useRouter } from 'expo-router';

import { ListGroup } from '@/components/common/ListGroup';
import { SectionHeader } from '@/components/common/SectionHeader';
import { TextLink } from '@/components/common/TextLink';
import { getUpNextKey } from '@/domain/pipeline/upNext';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectUpNextItems } from '@/state/pipeline/pipelineSelectors';

import { UpNextRow } from './UpNextRow';
import { useUpNextActions } from './useUpNextActions';

const PREVIEW_ITEM_COUNT = 3;

export function UpNextSection() {
    const router = useRouter();
    const items = useAppSelector(selectUpNextItems);
    const { actions, sheets } = useUpNextActions();
    const seeAllLink = <TextLink label={`See all ${items.length}`} onPress={() => router.push('/up-next')} />;

    return (
        <>
            {items.length > 0 && (
                <>
                    <SectionHeader title="Up next" action={items.length > PREVIEW_ITEM_COUNT && seeAllLink} />
                    <ListGroup>
                        {items.slice(0, PREVIEW_ITEM_COUNT).map((item) => (
                            <UpNextRow key={getUpNextKey(item)} item={item} {...actions} />
                        ))}
                    </ListGroup>
                </>
            )}
            {sheets}
        </>
    );
}
