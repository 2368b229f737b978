import { Image, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { Row } from '@/components/common/Row';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SectionHeader } from '@/components/common/SectionHeader';
import { useServices } from '@/hooks/useServices';

const DATA_CREDITS = [
    {
        title: 'Schools, enrollment and costs',
        credit: 'US Department of Education: IPEDS, College Scorecard and Equity in Athletics 2024-25 (public domain).',
    },
    {
        title: 'Programs and conferences',
        credit: 'NCAA, NAIA and NJCAA member lists, with NCAA team lists as compiled by Robert Frey and Mateo Biggs. Wikipedia (CC BY-SA 4.0).',
    },
    { title: 'School colors', credit: 'collegedata.fyi (CC BY 4.0) and ccasad/college-baseball-schedules.' },
    { title: 'Player stats', credit: 'NCAA statistics, compiled by Joseph Armstrong (MIT license).' },
];

export function AboutScreen() {
    const { appVersion } = useServices();

    return (
        <Screen
            header={
                <ScreenHeader title="About" navigation="back">
                    <Row gap="lg">
                        <Image aria-hidden source={require('../../../assets/splash-icon.png')} style={styles.logo} />
                        <View>
                            <AppText variant="largeTitle">Leadoff</AppText>
                            <AppText variant="caption" color="muted">
                                Version {appVersion}
                            </AppText>
                        </View>
                    </Row>
                </ScreenHeader>
            }
        >
            <SectionHeader title="Data credits" />
            <ListGroup>
                {DATA_CREDITS.map(({ title, credit }) => (
                    <ListRow key={title} title={title} subtitle={credit} />
                ))}
            </ListGroup>
            <Notice message="Leadoff isn’t affiliated with the NCAA, NAIA, NJCAA or any school. Costs, staff and recruiting rules change, so confirm them with the school before you decide." />
        </Screen>
    );
}

const styles = StyleSheet.create({
    logo: { width: 56, height: 56 },
});
