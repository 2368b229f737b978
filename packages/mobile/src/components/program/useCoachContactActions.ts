import { useRouter } from 'expo-router';

import type { SheetAction } from '@/components/common/ActionSheet';
import { buildSocialUrl, type Coach } from '@/domain/coaches';
import { useOpenWebPage } from '@/hooks/useOpenWebPage';
import { useServices } from '@/hooks/useServices';

import { CONTACT_ICONS } from './contactIcons';
import type { LogContactRequest } from './LogContactSheet';
import { usePhoneContact } from './usePhoneContact';

export interface CoachContactAction extends SheetAction {
    /** Names the coach too, for a button outside the coach's menu. */
    standaloneLabel: string;
}

/** Returns a function that lists the ways to reach a coach. */
export function useCoachContactActions(programId: string, onLogContact: (request: LogContactRequest) => void) {
    const router = useRouter();
    const { links } = useServices();
    const openWebPage = useOpenWebPage();
    const startPhoneContact = usePhoneContact(onLogContact);

    const createEmailAction = (coach: Coach): CoachContactAction => ({
        icon: CONTACT_ICONS.email,
        label: 'Write an email',
        standaloneLabel: `Write to ${coach.name}`,
        description: coach.email || 'No address listed',
        onPress: () => router.push({ pathname: '/compose', params: { programId, coachId: coach.id } }),
    });

    const createPhoneAction = (coach: Coach, type: 'phone' | 'text', label: string): CoachContactAction => ({
        icon: CONTACT_ICONS[type],
        label,
        standaloneLabel: `${label} ${coach.name}`,
        description: coach.phone,
        onPress: () => startPhoneContact(type, coach),
    });

    const createSocialActions = (coach: Coach, url: string): CoachContactAction[] => [
        {
            icon: CONTACT_ICONS.dm,
            label: 'Open social profile',
            standaloneLabel: `Open ${coach.name}’s social profile`,
            description: coach.social,
            // The social app has the player's login, so the in-app browser is only the fallback.
            onPress: async () => (await links.openUrl(url)) || openWebPage(url),
        },
        {
            icon: 'send-outline',
            label: 'Write a DM',
            standaloneLabel: `Write a DM to ${coach.name}`,
            onPress: () => router.push({ pathname: '/compose', params: { programId, coachId: coach.id, channel: 'dm' } }),
        },
    ];

    return (coach: Coach): CoachContactAction[] => {
        const socialUrl = buildSocialUrl(coach.social);
        return [
            createEmailAction(coach),
            ...(coach.phone ? [createPhoneAction(coach, 'phone', 'Call'), createPhoneAction(coach, 'text', 'Text')] : []),
            ...(socialUrl ? createSocialActions(coach, socialUrl) : []),
        ];
    };
}
