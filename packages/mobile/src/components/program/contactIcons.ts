import type { IconName } from '@/components/common/Icon';
import type { ContactType } from '@/domain/pipeline/contactLogs';

export const CONTACT_ICONS: Record<ContactType, IconName> = {
    email: 'email-outline',
    phone: 'phone-outline',
    text: 'message-text-outline',
    dm: 'at',
    visit: 'map-marker-outline',
};
