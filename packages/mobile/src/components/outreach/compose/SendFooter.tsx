import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Row } from '@/components/common/Row';
import { getCoachAddress } from '@/domain/outreach/message';

import type { Composer } from './useComposer';

interface SendFooterProps {
    composer: Composer;
    isSending: boolean;
    onSend: () => void;
    onSkip?: () => void;
}

export function SendFooter({ composer, isSending, onSend, onSkip }: SendFooterProps) {
    return (
        <>
            <AppText aria-live="polite" variant="caption" color="muted" align="center" numberOfLines={2}>
                {composer.sendBlocker ?? describeDestination(composer)}
            </AppText>
            <Row align="stretch">
                {onSkip && <Button label="Skip" variant="tonal" isDisabled={isSending} onPress={onSkip} style={styles.skip} />}
                <Button
                    label="Send"
                    icon="send"
                    isDisabled={composer.sendBlocker !== null}
                    isLoading={isSending}
                    onPress={onSend}
                    style={styles.send}
                />
            </Row>
        </>
    );
}

function describeDestination({ coach, message }: Composer): string {
    const address = coach && getCoachAddress(coach, message.channel);
    if (message.channel === 'email') return `To ${address}`;
    return address ? `Copies the text and opens ${address.replace(/^https?:\/\//, '')}` : 'Copies the text for you to paste';
}

const styles = StyleSheet.create({
    skip: { flexGrow: 1 },
    send: { flexGrow: 4 },
});
