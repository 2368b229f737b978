import { useRouter } from 'expo-router';
import { useWindowDimensions } from 'react-native';

import { ListGroup } from '@/components/common/ListGroup';
import { SectionHeader } from '@/components/common/SectionHeader';
import { TextLink } from '@/components/common/TextLink';
import { getUpNextKey } from '@/domain/pipeline/upNext';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectUpNextItems } from '@/state/pipeline/pipelineSelectors';

import { UpNextRow } from './UpNextRow';
import { useUpNextActions } from './useUpNextActions';

/** In a shorter window, a third item would push every school off the first screen. */
const MIN_HEIGHT_FOR_THREE_ITEMS = 700;

export function UpNextSection() {
    const router = useRouter();
    const items = useAppSelector(selectUpNextItems);
    const { actions, sheets } = useUpNextActions();
    const previewCount = useWindowDimensions().height < MIN_HEIGHT_FOR_THREE_ITEMS ? 2 : 3;
    const seeAllLink = <TextLink label={`See all ${items.length}`} onPress={() => router.push('/up-next')} />;

    return (
        <>
            {items.length > 0 && (
                <>
                    <SectionHeader title="Up next" action={items.length > previewCount && seeAllLink} />
                    <ListGroup>
                        {items.slice(0, previewCount).map((item) => (
                            <UpNextRow key={getUpNextKey(item)} item={item} {...actions} />
                        ))}
                    </ListGroup>
                </>
            )}
            {sheets}
        </>
    );
}
