import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { Portal } from 'react-native-paper';

import { SHEET_ANIMATION, SheetPanel, type SheetProps } from './SheetPanel';
import { ThemeScope } from './ThemeScope';

/** A modal bottom sheet. Its children mount on each opening, and unmount after the closing animation. */
export function Sheet(props: SheetProps) {
    // The portal is above every screen, so the sheet must hide while a notification or link opens another one.
    const isVisible = useIsFocused() && props.isVisible;
    const [phase, setPhase] = useState<'closed' | 'open' | 'closing'>('closed');
    const [openCount, setOpenCount] = useState(0);

    if (isVisible && phase !== 'open') {
        setPhase('open');
        setOpenCount(openCount + 1);
    } else if (!isVisible && phase === 'open') {
        setPhase('closing');
    }

    useEffect(() => {
        // A keyboard that another layer opened would cover this sheet, and this sheet's keyboard must not outlive it.
        if (phase !== 'closed' && Keyboard.isVisible()) {
            Keyboard.dismiss();
        }
        if (phase === 'closing') {
            const timeoutId = setTimeout(() => setPhase('closed'), SHEET_ANIMATION.duration);
            return () => clearTimeout(timeoutId);
        }
    }, [phase]);

    if (phase === 'closed') {
        return null;
    }
    return (
        <Portal key={openCount}>
            <ThemeScope scope="content">
                <SheetPanel {...props} isVisible={isVisible} />
            </ThemeScope>
        </Portal>
    );
}
