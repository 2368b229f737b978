import * as Haptics from 'expo-haptics';

import type { HapticFeedback, HapticsService } from '../types';

const FEEDBACK_FUNCTIONS: Record<HapticFeedback, () => Promise<void>> = {
    selection: () => Haptics.selectionAsync(),
    impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
    success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export const nativeHaptics: HapticsService = {
    playFeedback(feedback) {
        // A device without a vibration motor rejects, which must not affect the action.
        FEEDBACK_FUNCTIONS[feedback]().catch(() => undefined);
    },
};
