import type { IconName } from '@/components/common/Icon';
import type { ProgramDetail } from '@/domain/programs';

interface ProgramLink {
    label: string;
    icon: IconName;
    url: string;
    description: string;
}

export function listProgramLinks({ athleticsUrl, websiteUrl }: ProgramDetail): ProgramLink[] {
    const links = [
        { label: 'Athletics site', icon: 'baseball', url: athleticsUrl },
        { label: 'School website', icon: 'school-outline', url: websiteUrl },
    ] as const;
    return links
        .filter(({ url }) => url)
        .map((link) => ({ ...link, description: link.url.replace(/^https?:\/\/(www\.)?|\/.*$/g, '') }));
}
