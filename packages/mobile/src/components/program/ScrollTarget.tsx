import { createContext, useContext, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/styles/tokens';

export const ScrollToViewContext = createContext<((view: View) => void) | null>(null);

interface ScrollTargetProps {
    /** Scrolls the enclosing ProgramLayout to `children` after their first layout. */
    isActive: boolean;
    children: ReactNode;
}

export function ScrollTarget({ isActive, children }: ScrollTargetProps) {
    const scrollToView = useContext(ScrollToViewContext);
    const viewRef = useRef<View>(null);
    const hasScrolledRef = useRef(false);

    const handleLayout = () => {
        if (isActive && viewRef.current && !hasScrolledRef.current) {
            hasScrolledRef.current = true;
            scrollToView?.(viewRef.current);
        }
    };

    return (
        <View ref={viewRef} style={styles.section} onLayout={handleLayout}>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    section: { gap: spacing.md },
});
