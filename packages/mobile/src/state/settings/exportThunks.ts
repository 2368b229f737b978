import { buildDataExport } from '@/domain/dataExport';

import { trackEvent } from '../analytics/analyticsThunks';
import { selectToday } from '../device/deviceSelectors';
import { selectPipelineSchools } from '../pipeline/pipelineSelectors';
import {
    selectAlertReads,
    selectContactLogs,
    selectCustomStaffMembers,
    selectDrafts,
    selectOffers,
    selectProfile,
    selectTemplates,
} from '../records/recordSelectors';
import { selectAccountEmail } from '../session/sessionSelectors';
import type { AppThunk } from '../types';

/** Opens the share sheet with the phone's copy of the account, so it works offline and includes unsent changes. */
export function exportData(): AppThunk<Promise<void>> {
    return async (dispatch, getState, { services }) => {
        const state = getState();
        const today = selectToday(state);
        const dataExport = buildDataExport({
            exportedAt: services.clock.getTime(),
            today,
            email: selectAccountEmail(state),
            profile: selectProfile(state),
            schools: selectPipelineSchools(state),
            offers: selectOffers(state),
            contactLogs: selectContactLogs(state),
            customStaffMembers: selectCustomStaffMembers(state),
            templates: selectTemplates(state),
            drafts: selectDrafts(state),
            alertReads: selectAlertReads(state),
        });
        await services.sharing.shareJson({ fileName: `leadoff-${today}.json`, json: JSON.stringify(dataExport, null, 2) });
        dispatch(trackEvent('data_exported'));
    };
}
