import { Notice } from '@/components/common/Notice';

interface UnconfirmedSendNoticeProps {
    onAnswer: () => void;
}

/** The system can end this app while the mail app is in front, before "Log this contact?" is answered. */
export function UnconfirmedSendNotice({ onAnswer }: UnconfirmedSendNoticeProps) {
    return (
        <Notice
            tone="warning"
            title="Did this message go out?"
            message="You already tapped Send. Check before you send it again."
            action={{ label: 'Answer', onPress: onAnswer }}
        />
    );
}
