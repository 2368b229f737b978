import { useRouter } from 'expo-router';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { getUpNextKey } from '@/domain/pipeline/upNext';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectUpNextItems } from '@/state/pipeline/pipelineSelectors';

import { GroupedList } from './GroupedList';
import { UpNextRow } from './UpNextRow';
import { useUpNextActions } from './useUpNextActions';

export function UpNextScreen() {
    const router = useRouter();
    const items = useAppSelector(selectUpNextItems);
    const { actions, sheets } = useUpNextActions();
    const followUpIds = items.flatMap(({ kind, school }) => (kind === 'followUp' ? school.programId : []));

    const footer = followUpIds.length > 1 && (
        <Button
            icon="email-multiple-outline"
            label={`Write ${followUpIds.length} follow-ups`}
            onPress={() =>
                router.push({ pathname: '/batch', params: { programIds: followUpIds.join(','), templateId: 'follow-up' } })
            }
        />
    );

    return (
        <Screen isScrollable={items.length === 0} header={<ScreenHeader title="Up next" navigation="back" />} footer={footer}>
            {items.length === 0 ? (
                <EmptyState
                    title="You’re all caught up"
                    message="Offer deadlines, replies, follow-ups, coach changes and camps show up here."
                    action={{ label: 'Back to your pipeline', onPress: () => router.dismissTo('/pipeline') }}
                />
            ) : (
                <GroupedList items={items} getKey={getUpNextKey} renderRow={(item) => <UpNextRow item={item} {...actions} />} />
            )}
            {sheets}
        </Screen>
    );
}
