import { StyleSheet, Text } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { findLinks } from '@/domain/outreach/links';
import { findPlaceholders } from '@/domain/outreach/placeholders';
import { containsRange, splitByRanges } from '@/domain/outreach/textRanges';
import { useOpenWebPage } from '@/hooks/useOpenWebPage';
import { useAppTheme } from '@/styles/theme';
import { fontFamilies, type TextVariant } from '@/styles/tokens';

interface MessageTextProps {
    text: string;
    variant: TextVariant;
    testID: string;
    onPlaceholderPress?: (placeholderText: string) => void;
}

/** Shows `text` with its placeholders highlighted and its links tappable. */
export function MessageText({ text, onPlaceholderPress, ...textProps }: MessageTextProps) {
    const { colors } = useAppTheme();
    const openWebPage = useOpenWebPage();
    const placeholders = findPlaceholders(text);
    const links = findLinks(text).filter((link) => !placeholders.some((placeholder) => containsRange(link, placeholder)));

    return (
        <AppText {...textProps}>
            {splitByRanges(text, [...placeholders, ...links]).map(({ text: segmentText, start, range }) => {
                if (range === null) return segmentText;
                return 'url' in range ? (
                    <Text
                        key={start}
                        role="link"
                        onPress={() => openWebPage(range.url)}
                        style={[styles.link, { color: colors.link }]}
                    >
                        {segmentText}
                    </Text>
                ) : (
                    <Text
                        key={start}
                        testID="placeholder"
                        onPress={onPlaceholderPress && (() => onPlaceholderPress(segmentText))}
                        style={[styles.placeholder, { color: colors.warning, backgroundColor: colors.warningFill }]}
                    >
                        {segmentText}
                    </Text>
                );
            })}
        </AppText>
    );
}

const styles = StyleSheet.create({
    link: { textDecorationLine: 'underline' },
    placeholder: { fontFamily: fontFamilies.semibold },
});
