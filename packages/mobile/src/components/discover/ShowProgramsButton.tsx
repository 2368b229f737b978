import { Button } from '@/components/common/Button';
import { formatCount } from '@/domain/text';
import type { ProgramSearchResult } from '@/hooks/useProgramSearch';

interface ShowProgramsButtonProps {
    result: ProgramSearchResult;
    onPress: () => void;
}

function getLabel({ count, isCurrent, isFetching }: ProgramSearchResult): string {
    if (!isCurrent || count === null) {
        return isFetching ? 'Counting…' : 'Done';
    }
    return count === 0 ? 'No programs match' : `Show ${formatCount(count, 'program')}`;
}

export function ShowProgramsButton({ result, onPress }: ShowProgramsButtonProps) {
    return <Button label={getLabel(result)} onPress={onPress} />;
}
