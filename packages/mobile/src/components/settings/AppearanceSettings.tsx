import { SegmentedControl } from '@/components/common/SegmentedControl';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import type { ThemeMode } from '@/state/preferences/preferences';
import { selectPreferences } from '@/state/preferences/preferenceSelectors';
import { updatePreferences } from '@/state/preferences/preferenceThunks';

const THEME_OPTIONS: { value: ThemeMode; label: string }[] = [
    { value: 'system', label: 'System' },
    { value: 'light', label: 'Light' },
    { value: 'dark', label: 'Dark' },
];

export function AppearanceSettings() {
    const dispatch = useAppDispatch();
    const { themeMode } = useAppSelector(selectPreferences);

    return (
        <SegmentedControl
            role="radio"
            label="Appearance"
            options={THEME_OPTIONS}
            value={themeMode}
            onChange={(value) => dispatch(updatePreferences({ themeMode: value }))}
        />
    );
}
