import { useLocalSearchParams } from 'expo-router';

import { ProfileSectionScreen } from '@/components/profile/ProfileSectionScreen';

export default function ProfileSectionRoute() {
    const { section, field } = useLocalSearchParams<{ section: string; field?: string }>();
    return <ProfileSectionScreen section={section} field={field} />;
}
