import type { ComponentType } from 'react';

import { NotFoundScreen } from '@/components/common/NotFoundScreen';
import { isProfileField, isProfileSection, type ProfileSection } from '@/domain/profile/fields';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectProfile } from '@/state/records/recordSelectors';

import { AcademicEditor } from './editors/AcademicEditor';
import { AthleticEditor } from './editors/AthleticEditor';
import { CoachesEditor } from './editors/CoachesEditor';
import { ContactEditor } from './editors/ContactEditor';
import type { EditorProps } from './editors/editorProps';
import { LinksEditor } from './editors/LinksEditor';
import { PortalEditor } from './editors/PortalEditor';

const EDITORS: Record<ProfileSection, ComponentType<EditorProps>> = {
    portal: PortalEditor,
    athletic: AthleticEditor,
    academic: AcademicEditor,
    contact: ContactEditor,
    links: LinksEditor,
    coaches: CoachesEditor,
};

interface ProfileSectionScreenProps {
    section: string;
    field?: string;
}

export function ProfileSectionScreen({ section, field }: ProfileSectionScreenProps) {
    const profile = useAppSelector(selectProfile);
    if (!isProfileSection(section)) {
        return <NotFoundScreen />;
    }
    const Editor = EDITORS[section];
    return profile && <Editor profile={profile} focusedField={isProfileField(field) ? field : undefined} />;
}
