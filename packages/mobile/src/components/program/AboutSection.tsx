import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Figure } from '@/components/common/Figure';
import { Icon } from '@/components/common/Icon';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { Row } from '@/components/common/Row';
import { SectionHeader } from '@/components/common/SectionHeader';
import { formatUsd } from '@/domain/money';
import type { ProgramDetail } from '@/domain/programs';
import { joinFacts, MISSING_VALUE } from '@/domain/text';
import { useOpenWebPage } from '@/hooks/useOpenWebPage';

import { listProgramLinks } from './programLinks';

interface AboutSectionProps {
    program: ProgramDetail;
}

function formatCost(costUsd: number | null): string {
    return costUsd === null ? MISSING_VALUE : formatUsd(costUsd);
}

function CostSection({ program: { costInStateUsd, costOutOfStateUsd, costYear } }: AboutSectionProps) {
    if (costInStateUsd === null && costOutOfStateUsd === null) {
        return null;
    }
    const hasSingleCost = costInStateUsd === costOutOfStateUsd;
    return (
        <>
            <SectionHeader title="Cost per year" />
            <Card>
                <Row>
                    <Figure label={hasSingleCost ? 'In or out of state' : 'In state'} value={formatCost(costInStateUsd)} />
                    {!hasSingleCost && <Figure label="Out of state" value={formatCost(costOutOfStateUsd)} />}
                </Row>
                <AppText variant="caption" color="muted">
                    {joinFacts(['Published cost with housing, before aid', costYear])}
                </AppText>
            </Card>
        </>
    );
}

export function AboutSection({ program }: AboutSectionProps) {
    const openWebPage = useOpenWebPage();

    return (
        <>
            <CostSection program={program} />
            <SectionHeader title="About" />
            <ListGroup>
                <ListRow icon="bank-outline" title={program.name} subtitle={joinFacts([program.nickname, program.conference])} />
                {listProgramLinks(program).map(({ label, icon, url, description }) => (
                    <ListRow
                        key={label}
                        role="link"
                        aria-label={label}
                        icon={icon}
                        title={label}
                        subtitle={description}
                        trailing={<Icon name="open-in-new" color="muted" />}
                        onPress={() => openWebPage(url)}
                    />
                ))}
            </ListGroup>
        </>
    );
}
