import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ListGroup } from '@/components/common/ListGroup';
import type { Message } from '@/domain/outreach/message';
import { sizes, spacing } from '@/styles/tokens';

import { MessageText } from './MessageText';

interface MessagePreviewProps {
    message: Message;
    onPlaceholderPress?: (placeholderText: string) => void;
}

export function MessagePreview({ message: { channel, subject, body }, onPlaceholderPress }: MessagePreviewProps) {
    return (
        <ListGroup>
            {channel === 'email' && (
                <View style={styles.section}>
                    {subject.trim() === '' ? (
                        <AppText color="muted">No subject yet</AppText>
                    ) : (
                        <MessageText
                            testID="message-subject"
                            variant="bodyStrong"
                            text={subject}
                            onPlaceholderPress={onPlaceholderPress}
                        />
                    )}
                </View>
            )}
            <View style={styles.section}>
                {body.trim() === '' ? (
                    <AppText color="muted">No message yet</AppText>
                ) : (
                    <MessageText testID="message-body" variant="body" text={body} onPlaceholderPress={onPlaceholderPress} />
                )}
            </View>
        </ListGroup>
    );
}

const styles = StyleSheet.create({
    section: { paddingHorizontal: sizes.cardPadding, paddingVertical: spacing.md },
});
