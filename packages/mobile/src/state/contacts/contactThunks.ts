import type { ContactLog, RecordChange, RecordFields } from '@/domain/records';
import { trackEvent } from '@/state/analytics/analyticsThunks';
import { selectToday } from '@/state/device/deviceSelectors';
import { ensurePipelineEntry, saveEdits, saveRecord } from '@/state/records/recordThunks';
import type { AppThunk } from '@/state/types';

type NewContactLog = Pick<ContactLog, 'programId' | 'type'> & Partial<Omit<RecordFields<'contactLogs'>, 'createdAt'>>;

/** Saves a log, by default outbound and dated today, and adds its school to the pipeline if it is missing. */
export function logContact(fields: NewContactLog): AppThunk<RecordChange[]> {
    return (dispatch, getState, { services }) => {
        const inverseEntryChanges = dispatch(ensurePipelineEntry(fields.programId));
        const inverseLogChanges = dispatch(
            saveRecord('contactLogs', {
                direction: 'outbound',
                date: selectToday(getState()),
                notes: '',
                draftId: null,
                staffId: null,
                customStaffId: null,
                coachName: '',
                createdAt: services.clock.getTime(),
                ...fields,
            })
        );
        dispatch(trackEvent('contact_logged'));
        return [...inverseLogChanges, ...inverseEntryChanges];
    };
}

/** Also restores `openedLog` and its school if another device deleted them while the sheet was open. */
export function editContact(openedLog: ContactLog, formFields: Partial<ContactLog>): AppThunk<RecordChange[]> {
    return (dispatch) => [
        ...dispatch(ensurePipelineEntry(openedLog.programId)),
        ...dispatch(saveEdits('contactLogs', openedLog, formFields)),
    ];
}
