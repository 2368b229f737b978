import { getCoachId } from '@/domain/coaches';
import type { Composition } from '@/domain/outreach/composition';
import { chooseDefaultCoach } from '@/domain/outreach/defaultCoach';
import { buildMergeValues } from '@/domain/outreach/mergeValues';
import { mapMessageText, renderMessage } from '@/domain/outreach/message';
import { listMessageWarnings, listOtherSchoolNames } from '@/domain/outreach/messageWarnings';
import { listMissingItems } from '@/domain/outreach/missingInfo';
import { fillPlaceholders, replacePlaceholders } from '@/domain/outreach/placeholders';
import { findSendBlocker } from '@/domain/outreach/sendBlocker';
import { chooseDefaultTemplate, findTemplate } from '@/domain/outreach/templateCatalog';
import { getContactNotice } from '@/domain/pipeline/contactRules';
import { useAppSelector } from '@/hooks/useAppStore';
import { useCoaches } from '@/hooks/useCoaches';
import { useProgram } from '@/hooks/useProgram';
import { selectToday } from '@/state/device/deviceSelectors';
import { selectSavedPrograms } from '@/state/directory/directorySlice';
import { selectContactLogs, selectProfile, selectTemplates } from '@/state/records/recordSelectors';

/** Derives the recipient, the current text and its problems from `composition` and the store. */
export function useResolvedMessage(composition: Composition, sharedReplacements: Record<string, string>) {
    const { programId, editedMessage } = composition;
    const profile = useAppSelector(selectProfile);
    const today = useAppSelector(selectToday);
    const ownTemplates = useAppSelector(selectTemplates);
    const programLogs = useAppSelector(selectContactLogs).filter((log) => log.programId === programId);
    const savedPrograms = useAppSelector(selectSavedPrograms);
    const programQuery = useProgram(programId);
    const { program, hasDetail, isFetching } = programQuery;
    const coaches = useCoaches(programId);

    const chosenTemplate = findTemplate(composition.templateId, ownTemplates);
    const channel = (editedMessage ?? chosenTemplate)?.channel ?? 'email';

    // A message for one coach never falls back to another, even after that coach leaves the staff.
    const addressedCoachId = (editedMessage && getCoachId(editedMessage)) ?? composition.coachId;
    const defaultCoach = addressedCoachId ? null : chooseDefaultCoach(coaches, programLogs, channel);
    const coach = coaches.find(({ id }) => id === addressedCoachId) ?? defaultCoach;

    // A log that names no coach counts as contact with the default coach only.
    const coachLogs = programLogs.filter((log) => (getCoachId(log) ?? defaultCoach?.id) === coach?.id);
    const template = chosenTemplate ?? chooseDefaultTemplate(profile, coachLogs);

    const values = buildMergeValues({ profile, program, coach, today });
    const mergedMessage = editedMessage
        ? mapMessageText(editedMessage, (text) => fillPlaceholders(text, values))
        : renderMessage(template, values);
    const message = mapMessageText(mergedMessage, (text) => replacePlaceholders(text, sharedReplacements));
    const otherSchoolNames = program ? listOtherSchoolNames(program, Object.values(savedPrograms)) : [];

    return {
        program,
        programQuery,
        isStaffLoading: !hasDetail && isFetching,
        coaches,
        coach,
        /** Null for an AI draft, and for a draft whose template was deleted. */
        template: editedMessage ? chosenTemplate : template,
        message,
        isTemplateDeleted: editedMessage === null && composition.templateId !== null && chosenTemplate === null,
        hasCoachLeft: hasDetail && addressedCoachId !== null && coach === null,
        missingItems: listMissingItems(message, profile),
        warnings: listMessageWarnings(message, values, otherSchoolNames),
        contactNotice: getContactNotice({ profile, division: program?.division, today }),
        sendBlocker: findSendBlocker({ programId, coach, message }),
    };
}
