import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { OptionSheet } from '@/components/common/OptionSheet';

interface SeasonPickerProps {
    /** The API's answer to a request without a season. */
    defaults: { season: number | null; seasons: number[] } | undefined;
    /** Undefined stands for the default season, so that returning to it offline finds the stored response. */
    season: number | undefined;
    onChange: (season: number | undefined) => void;
}

export function SeasonPicker({ defaults, season, onChange }: SeasonPickerProps) {
    const [isOpen, setIsOpen] = useState(false);
    if (!defaults?.season) {
        return null;
    }
    const shownSeason = season ?? defaults.season;
    return (
        <View style={styles.picker}>
            <Chip
                label={String(shownSeason)}
                aria-label={`Season: ${shownSeason}`}
                trailingIcon="chevron-down"
                onPress={() => setIsOpen(true)}
            />
            <OptionSheet
                isVisible={isOpen}
                title="Season"
                options={defaults.seasons.map((year) => ({ value: year, label: String(year) }))}
                value={shownSeason}
                onSelect={(year) => onChange(year === defaults.season ? undefined : year)}
                onDismiss={() => setIsOpen(false)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    // ScreenHeader extends its actions into the margin, which suits icon buttons only.
    picker: { marginRight: 10 },
});
