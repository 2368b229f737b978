import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ChoiceRow } from '@/components/common/ChoiceRow';
import { Icon } from '@/components/common/Icon';
import { ListGroup } from '@/components/common/ListGroup';
import { Row } from '@/components/common/Row';
import { SectionHeader } from '@/components/common/SectionHeader';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { TextLink } from '@/components/common/TextLink';
import type { Tone } from '@/domain/drafting/sharedProfile';
import { CHANNEL_OPTIONS, type Channel } from '@/domain/outreach/message';
import { spacing } from '@/styles/tokens';

const TONE_OPTIONS: { value: Tone; title: string; subtitle: string }[] = [
    { value: 'professional', title: 'Professional', subtitle: 'Polite and to the point' },
    { value: 'friendly', title: 'Friendly', subtitle: 'Warm, still respectful' },
    { value: 'confident', title: 'Confident', subtitle: 'Leads with your numbers' },
];

interface DraftOptionsProps {
    channel: Channel;
    tone: Tone;
    onChannelChange: (channel: Channel) => void;
    onToneChange: (tone: Tone) => void;
    onShowSharedDetails: () => void;
}

export function DraftOptions({ channel, tone, onChannelChange, onToneChange, onShowSharedDetails }: DraftOptionsProps) {
    return (
        <>
            <SectionHeader title="Channel" />
            <SegmentedControl role="radio" label="Channel" options={CHANNEL_OPTIONS} value={channel} onChange={onChannelChange} />
            <SectionHeader title="Tone" />
            <ListGroup role="radiogroup" aria-label="Tone">
                {TONE_OPTIONS.map(({ value, ...text }) => (
                    <ChoiceRow key={value} {...text} isSelected={value === tone} onPress={() => onToneChange(value)} />
                ))}
            </ListGroup>
            <Row align="flex-start">
                <Icon name="shield-check-outline" size={20} color="muted" />
                <View style={styles.privacyNote}>
                    <AppText variant="caption" color="muted">
                        Uses your profile, the school’s name and the coach’s name and title. You edit it, and you send it.
                    </AppText>
                    <TextLink label="See what is shared" onPress={onShowSharedDetails} />
                </View>
            </Row>
        </>
    );
}

const styles = StyleSheet.create({
    privacyNote: { flex: 1, alignItems: 'flex-start', gap: spacing.xs, paddingBottom: spacing.sm },
});
