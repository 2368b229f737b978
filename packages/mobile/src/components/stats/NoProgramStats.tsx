import { useRouter } from 'expo-router';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import type { ProgramDetail } from '@/domain/programs';
import { useOpenWebPage } from '@/hooks/useOpenWebPage';

interface NoProgramStatsProps {
    program: ProgramDetail | null;
}

export function NoProgramStats({ program }: NoProgramStatsProps) {
    const router = useRouter();
    const openWebPage = useOpenWebPage();
    const url = program?.athleticsUrl || program?.websiteUrl;
    const label = program?.athleticsUrl ? 'Open athletics site' : 'Open school site';
    return (
        <EmptyState
            title="No stats yet"
            message={`We don’t have player stats for ${program?.shortName ?? 'this school'}. Most teams post theirs on their own site.`}
            action={url ? { label, icon: 'open-in-new', onPress: () => void openWebPage(url) } : undefined}
        >
            <Button variant="text" label="Compare levels" onPress={() => router.push('/levels')} />
        </EmptyState>
    );
}
