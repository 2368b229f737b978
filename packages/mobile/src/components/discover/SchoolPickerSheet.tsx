import { EmptyState } from '@/components/common/EmptyState';
import { SearchField } from '@/components/common/SearchField';
import { Sheet } from '@/components/common/Sheet';
import type { ProgramSummary } from '@/domain/programs';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectPipelineSchools } from '@/state/pipeline/pipelineSelectors';

import { SchoolGroup } from './SchoolGroup';
import { SchoolSearchResults } from './SchoolSearchResults';
import { useSheetSearchText } from './useSheetSearchText';

interface SchoolPickerSheetProps {
    isVisible: boolean;
    onSelect: (program: ProgramSummary) => void;
    /** Also called before `onSelect`. */
    onDismiss: () => void;
}

/** Lists the pipeline's schools, and searches the whole directory once the player types. */
export function SchoolPickerSheet({ isVisible, onSelect, onDismiss }: SchoolPickerSheetProps) {
    const [text, setText] = useSheetSearchText(isVisible);
    const pipelinePrograms = useAppSelector(selectPipelineSchools).flatMap((school) => school.program ?? []);
    const isSearching = text.trim() !== '';

    const handleSelect = (program: ProgramSummary) => {
        onDismiss();
        onSelect(program);
    };

    return (
        <Sheet
            isVisible={isVisible}
            isFullHeight
            title="Choose a school"
            pinnedContent={
                <SearchField label="Search schools" placeholder="School, city or mascot" value={text} onChangeText={setText} />
            }
            onDismiss={onDismiss}
        >
            {isSearching ? (
                <SchoolSearchResults text={text} pipelinePrograms={pipelinePrograms} onSelect={handleSelect} />
            ) : (
                <SchoolGroup title="Your pipeline" programs={pipelinePrograms} onSelect={handleSelect} />
            )}
            {!isSearching && pipelinePrograms.length === 0 && (
                <EmptyState icon="magnify" title="Search for a school" message="Schools in your pipeline will be listed here." />
            )}
        </Sheet>
    );
}
