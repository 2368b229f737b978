import { useRouter } from 'expo-router';

import type { SheetAction } from '@/components/common/ActionSheet';
import { buildSocialUrl, type Coach } from '@/domain/coaches';
import type { ContactType } from '@/domain/pipeline/contactLogs';
import { useOpenWebPage } from '@/hooks/useOpenWebPage';
import { useServices } from '@/hooks/useServices';

import { CONTACT_ICONS } from './contactIcons';
import type { LogContactRequest } from './LogContactSheet';
import { usePhoneContact } from './usePhoneContact';

export interface CoachContactAction extends SheetAction {
    type: ContactType;
    /** Names the coach too, for a button outside the coach's menu. */
    standaloneLabel: string;
}

/** Returns a function that lists the ways to reach a coach. */
export function useCoachContactActions(programId: string, onLogContact: (request: LogContactRequest) => void) {
    const router = useRouter();
    const { links } = useServices();
    const openWebPage = useOpenWebPage();
    const startPhoneContact = usePhoneContact(onLogContact);

    // The social app has the player's login, so the in-app browser is only the fallback.
    const openSocialProfile = async (url: string) => (await links.openUrl(url)) || openWebPage(url);

    return (coach: Coach): CoachContactAction[] => {
        const socialUrl = buildSocialUrl(coach.social);
        const actions: Omit<CoachContactAction, 'icon'>[] = [
            {
                type: 'email',
                label: 'Write',
                standaloneLabel: `Write to ${coach.name}`,
                description: coach.email || 'No email address listed',
                onPress: () => router.push({ pathname: '/compose', params: { programId, coachId: coach.id } }),
            },
        ];
        if (coach.phone) {
            const createPhoneAction = (type: 'phone' | 'text', label: string) => ({
                type,
                label,
                standaloneLabel: `${label} ${coach.name}`,
                description: coach.phone,
                onPress: () => startPhoneContact(type, coach),
            });
            actions.push(createPhoneAction('phone', 'Call'), createPhoneAction('text', 'Text'));
        }
        if (socialUrl) {
            actions.push({
                type: 'dm',
                label: 'Open social profile',
                standaloneLabel: `Open ${coach.name}’s social profile`,
                description: coach.social,
                onPress: () => openSocialProfile(socialUrl),
            });
        }
        return actions.map((action) => ({ ...action, icon: CONTACT_ICONS[action.type] }));
    };
}
