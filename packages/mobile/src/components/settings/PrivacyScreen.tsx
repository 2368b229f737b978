import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Icon, type IconName } from '@/components/common/Icon';
import { ListGroup } from '@/components/common/ListGroup';
import { Row } from '@/components/common/Row';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SectionHeader } from '@/components/common/SectionHeader';
import { SwitchRow } from '@/components/common/SwitchRow';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { selectPreferences } from '@/state/preferences/preferenceSelectors';
import { updatePreferences } from '@/state/preferences/preferenceThunks';

// docs/privacy.md states the same facts for operators. Change both together.
const PRIVACY_TOPICS: { icon: IconName; title: string; text: string }[] = [
    {
        icon: 'database-outline',
        title: 'What your account stores',
        text: 'Your email address or Apple sign-in, and what you enter: your profile, schools, notes, contact logs, offers, coaches, templates and messages. That’s how it all gets to your next phone.',
    },
    {
        icon: 'eye-off-outline',
        title: 'Who sees it',
        text: 'You do. It’s hidden from coaches, schools, other players and our directory staff. A coach sees only the messages that you send. The engineers who run Leadoff’s servers have access to its database.',
    },
    {
        icon: 'creation-outline',
        title: 'AI drafts',
        text: 'When you ask for a draft, your name, hometown, athletic and academic details go to an AI model on Leadoff’s own server, with the school and coach. Your phone number and email address never do.',
    },
    {
        icon: 'bell-outline',
        title: 'Notifications',
        text: 'A coach-change notification reaches your phone through Expo and Apple or Google. It names the school and the change, not you.',
    },
    {
        icon: 'chart-box-outline',
        title: 'Anonymous usage',
        text: 'The app counts actions, like “added a school”, under a random ID that isn’t linked to your account. Never which school, and never anything you typed. The ID changes when you sign out.',
    },
    {
        icon: 'trash-can-outline',
        title: 'If you leave',
        text: 'You can export everything at any time. Deleting your account clears this phone right away, and our servers within 30 days.',
    },
];

export function PrivacyScreen() {
    const dispatch = useAppDispatch();
    const { isAnalyticsEnabled, hasAiConsent } = useAppSelector(selectPreferences);

    return (
        <Screen
            header={
                <ScreenHeader title="Privacy" navigation="back">
                    <AppText color="muted">Your recruiting is your business. Leadoff has no ads and no outside trackers.</AppText>
                </ScreenHeader>
            }
        >
            <ListGroup>
                <SwitchRow
                    title="Share anonymous usage"
                    subtitle="Shows us which features get used"
                    value={isAnalyticsEnabled}
                    onChange={(value) => dispatch(updatePreferences({ isAnalyticsEnabled: value }))}
                />
                {/* Consent is given only in the AI sheet, which lists what is shared. */}
                <SwitchRow
                    title="Use my profile for AI drafts"
                    subtitle={hasAiConsent ? 'Only when you ask for a draft' : 'You’ll be asked before your next draft'}
                    value={hasAiConsent}
                    isDisabled={!hasAiConsent}
                    onChange={() => dispatch(updatePreferences({ hasAiConsent: false }))}
                />
            </ListGroup>
            <SectionHeader title="In plain words" />
            {PRIVACY_TOPICS.map(({ icon, title, text }) => (
                <Card key={title}>
                    <Row>
                        <Icon name={icon} color="muted" />
                        <AppText role="heading" variant="heading" style={styles.title}>
                            {title}
                        </AppText>
                    </Row>
                    <AppText color="muted">{text}</AppText>
                </Card>
            ))}
        </Screen>
    );
}

const styles = StyleSheet.create({
    title: { flex: 1 },
});
