import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { Figure } from '@/components/common/Figure';
import { Row } from '@/components/common/Row';
import { formatCompactUsd } from '@/domain/money';
import { getPublishedCost, type ProgramDetail } from '@/domain/programs';
import { formatInteger, MISSING_VALUE } from '@/domain/text';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectHomeState } from '@/state/records/recordSelectors';

interface ProgramFiguresProps {
    program: ProgramDetail;
}

export function ProgramFigures({ program }: ProgramFiguresProps) {
    const homeState = useAppSelector(selectHomeState);
    const cost = getPublishedCost(program, homeState);

    return (
        <Card>
            <Row align="flex-start">
                <Figure label="School" value={program.public ? 'Public' : 'Private'} />
                <Figure label="Students" value={program.enrollment === null ? MISSING_VALUE : formatInteger(program.enrollment)} />
                <Row style={styles.wideFigure}>
                    <Figure label={cost?.label ?? 'Yearly cost'} value={cost ? formatCompactUsd(cost.amountUsd) : MISSING_VALUE} />
                </Row>
            </Row>
        </Card>
    );
}

const styles = StyleSheet.create({
    wideFigure: { flex: 1.3 },
});
