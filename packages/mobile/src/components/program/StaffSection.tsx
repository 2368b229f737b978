import { ActionSheet } from '@/components/common/ActionSheet';
import { ListGroup } from '@/components/common/ListGroup';
import { SectionHeader } from '@/components/common/SectionHeader';
import { TextLink } from '@/components/common/TextLink';
import { isNewCoach, type Coach } from '@/domain/coaches';
import type { ProgramDetail } from '@/domain/programs';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useCoaches } from '@/hooks/useCoaches';
import { useSheetState } from '@/hooks/useSheetState';
import { useUndoSnackbar } from '@/hooks/useUndoSnackbar';
import { selectToday } from '@/state/device/deviceSelectors';
import { deleteRecord } from '@/state/records/recordThunks';

import { CoachChangeNotice } from './CoachChangeNotice';
import { CoachEditorSheet } from './CoachEditorSheet';
import { CoachRow } from './CoachRow';
import { EmptyStaffList } from './EmptyStaffList';
import type { LogContactRequest } from './LogContactSheet';
import { useCoachContactActions } from './useCoachContactActions';
import { useRecentAlerts } from './useRecentAlerts';

interface StaffSectionProps {
    program: ProgramDetail;
    /** False if the directory's staff has not been downloaded. */
    hasDetail: boolean;
    onLogContact: (request: LogContactRequest) => void;
}

export function StaffSection({ program: { id: programId, athleticsUrl }, hasDetail, onLogContact }: StaffSectionProps) {
    const dispatch = useAppDispatch();
    const showUndo = useUndoSnackbar();
    const today = useAppSelector(selectToday);
    const coaches = useCoaches(programId);
    const { recentAlerts } = useRecentAlerts(programId);
    const listContactActions = useCoachContactActions(programId, onLogContact);
    const menu = useSheetState<Coach>();
    const editor = useSheetState<Coach | null>();

    const listMenuActions = (coach: Coach) => {
        const handleDelete = () => showUndo(`Deleted ${coach.name}`, dispatch(deleteRecord('customStaffMembers', coach.id)));
        const editActions = [
            { label: 'Edit coach', icon: 'pencil-outline', onPress: () => editor.openSheet(coach) },
            { label: 'Delete coach', icon: 'trash-can-outline', isDestructive: true, onPress: handleDelete },
        ] as const;
        return [...listContactActions(coach), ...(coach.source === 'custom' ? editActions : [])];
    };

    return (
        <>
            <SectionHeader
                title="Coaching staff"
                action={<TextLink label="Add a coach" onPress={() => editor.openSheet(null)} />}
            />
            <CoachChangeNotice programId={programId} />
            {coaches.length > 0 && (
                <ListGroup>
                    {coaches.map((coach) => (
                        <CoachRow
                            key={coach.id}
                            coach={coach}
                            isNew={isNewCoach(coach, today) || recentAlerts.some((alert) => alert.newStaffId === coach.id)}
                            actions={listContactActions(coach)}
                            onPress={() => menu.openSheet(coach)}
                        />
                    ))}
                </ListGroup>
            )}
            {hasDetail && coaches.length === 0 && (
                <EmptyStaffList athleticsUrl={athleticsUrl} onAddCoach={() => editor.openSheet(null)} />
            )}
            {menu.target && (
                <ActionSheet
                    title={menu.target.name}
                    subtitle={menu.target.title}
                    actions={listMenuActions(menu.target)}
                    {...menu.sheetProps}
                />
            )}
            <CoachEditorSheet programId={programId} coach={editor.target} {...editor.sheetProps} />
        </>
    );
}
