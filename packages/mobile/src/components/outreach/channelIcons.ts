import type { IconName } from '@/components/common/Icon';
import type { Channel } from '@/domain/outreach/message';

export const CHANNEL_ICONS: Record<Channel, IconName> = { email: 'email-outline', dm: 'at' };
