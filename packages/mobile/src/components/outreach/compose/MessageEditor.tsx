import { useState } from 'react';

import { Notice } from '@/components/common/Notice';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { TextField } from '@/components/common/TextField';
import type { Message } from '@/domain/outreach/message';
import { MAX_BODY_LENGTH, MAX_TEXT_LENGTH } from '@/domain/validation/limits';

import { MessagePreview } from '../MessagePreview';

const VIEW_OPTIONS = [
    { value: 'preview', label: 'Preview' },
    { value: 'edit', label: 'Edit' },
] as const;

interface MessageEditorProps {
    message: Message;
    /** Shown only in the preview, where they cannot move the input while a link or a name is half typed. */
    warnings: readonly string[];
    onChange: (changes: Partial<Message>) => void;
    onPlaceholderPress: (placeholderText: string) => void;
}

export function MessageEditor({ message, warnings, onChange, onPlaceholderPress }: MessageEditorProps) {
    const [view, setView] = useState<'preview' | 'edit'>('preview');
    return (
        <>
            <SegmentedControl label="Message view" options={VIEW_OPTIONS} value={view} onChange={setView} />
            {view === 'preview' && warnings.length > 0 && (
                <Notice tone="error" title="Check before you send" message={warnings.join('\n')} />
            )}
            {view === 'preview' && <MessagePreview message={message} onPlaceholderPress={onPlaceholderPress} />}
            {view === 'edit' && message.channel === 'email' && (
                <TextField
                    label="Subject"
                    value={message.subject}
                    maxLength={MAX_TEXT_LENGTH}
                    returnKeyType="done"
                    onChangeText={(subject) => onChange({ subject })}
                />
            )}
            {view === 'edit' && (
                <TextField
                    multiline
                    label="Message"
                    value={message.body}
                    maxLength={MAX_BODY_LENGTH}
                    minLineCount={8}
                    scrollEnabled={false}
                    onChangeText={(body) => onChange({ body })}
                />
            )}
        </>
    );
}
