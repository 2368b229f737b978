import { SchoolPickerSheet } from '@/components/discover/SchoolPickerSheet';
import { AiGenerateSheet } from '@/components/drafting/AiGenerateSheet';
import { CoachEditorSheet } from '@/components/program/CoachEditorSheet';
import type { Coach } from '@/domain/coaches';
import { getSchoolName } from '@/domain/outreach/mergeValues';
import type { ProgramSummary } from '@/domain/programs';
import { useAppDispatch } from '@/hooks/useAppStore';
import { rememberProgram } from '@/state/directory/directoryThunks';

import { TemplatePickerSheet } from '../TemplatePickerSheet';
import { CoachPickerSheet } from './CoachPickerSheet';
import type { Composer } from './useComposer';

export type ComposeSheetName =
    'school' | 'schoolBeforeAi' | 'coach' | 'newCoach' | 'coachAddress' | 'template' | 'ai' | 'placeholder';

interface ComposeSheetsProps {
    composer: Composer;
    activeSheet: ComposeSheetName | null;
    isSchoolFixed: boolean;
    onActiveSheetChange: (sheetName: ComposeSheetName | null) => void;
}

export function ComposeSheets({ composer, activeSheet, isSchoolFixed, onActiveSheetChange }: ComposeSheetsProps) {
    const dispatch = useAppDispatch();
    const { composition, program, coach, message, requestChange } = composer;
    const closeSheet = () => onActiveSheetChange(null);

    const handleSchoolSelect = (school: ProgramSummary) => {
        onActiveSheetChange(activeSheet === 'schoolBeforeAi' ? 'ai' : null);
        dispatch(rememberProgram(school));
        void requestChange({ programId: school.id });
    };

    const handleCoachSelect = (selectedCoach: Coach) => {
        closeSheet();
        void requestChange({ coach: selectedCoach });
    };

    return (
        <>
            <SchoolPickerSheet
                isVisible={activeSheet === 'school' || activeSheet === 'schoolBeforeAi'}
                onSelect={handleSchoolSelect}
                onDismiss={closeSheet}
            />
            <CoachPickerSheet
                isVisible={activeSheet === 'coach'}
                composer={composer}
                onSelect={handleCoachSelect}
                onAddCoach={() => onActiveSheetChange('newCoach')}
                onChangeSchool={isSchoolFixed ? undefined : () => onActiveSheetChange('school')}
                onDismiss={closeSheet}
            />
            <TemplatePickerSheet
                isVisible={activeSheet === 'template'}
                templateId={composition.templateId}
                onSelect={(templateId) => requestChange({ templateId })}
                onDismiss={closeSheet}
            />
            {program && (
                <>
                    <CoachEditorSheet
                        isVisible={activeSheet === 'newCoach' || activeSheet === 'coachAddress'}
                        programId={program.id}
                        coach={activeSheet === 'coachAddress' ? coach : null}
                        onSaved={handleCoachSelect}
                        onDismiss={closeSheet}
                    />
                    <AiGenerateSheet
                        isVisible={activeSheet === 'ai'}
                        programName={getSchoolName(program)}
                        coach={coach}
                        initialChannel={message.channel}
                        onGenerated={composer.insertGeneratedMessage}
                        onDismiss={closeSheet}
                    />
                </>
            )}
        </>
    );
}
