import { Card } from '@/components/common/Card';
import { Figure } from '@/components/common/Figure';
import { Row } from '@/components/common/Row';
import { SectionHeader } from '@/components/common/SectionHeader';
import { formatInteger } from '@/domain/text';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectContactLogs, selectOffers, selectPipelineEntries } from '@/state/records/recordSelectors';

export function RecordCounts() {
    const entries = useAppSelector(selectPipelineEntries);
    const logs = useAppSelector(selectContactLogs);
    const offers = useAppSelector(selectOffers);

    return (
        <>
            <SectionHeader title="On this phone" />
            <Card>
                <Row>
                    <Figure align="center" label="Schools" value={formatInteger(entries.length)} />
                    <Figure align="center" label="Contacts" value={formatInteger(logs.length)} />
                    <Figure align="center" label="Offers" value={formatInteger(offers.length)} />
                </Row>
            </Card>
        </>
    );
}
