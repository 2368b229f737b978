import { AppText } from '@/components/common/AppText';
import { formatConference } from '@/domain/conferences';
import { formatLocation, type ProgramSummary } from '@/domain/programs';
import { joinFacts } from '@/domain/text';

const NO_BREAK_SPACE = '\u00a0';

interface ProgramFactsProps {
    program: ProgramSummary;
}

/** Inline text for the subtitle of a ListRow. A long line wraps after a separator, and never inside the location. */
export function ProgramFacts({ program }: ProgramFactsProps) {
    const location = formatLocation(program).replaceAll(' ', NO_BREAK_SPACE);
    const facts = joinFacts([formatConference(program.conference), location]);
    return (
        <>
            <AppText variant="captionStrong" color="muted">
                {program.division}
            </AppText>
            {` · ${facts}`.replaceAll(' ·', `${NO_BREAK_SPACE}·`)}
        </>
    );
}
