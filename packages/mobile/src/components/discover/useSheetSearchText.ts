import { useState } from 'react';

/** Search text that is cleared when its sheet opens. Clearing it on close would change the list during the animation. */
export function useSheetSearchText(isVisible: boolean): [string, (text: string) => void] {
    const [text, setText] = useState('');
    const [wasVisible, setWasVisible] = useState(isVisible);
    if (isVisible !== wasVisible) {
        setWasVisible(isVisible);
        setText(isVisible ? '' : text);
    }
    return [text, setText];
}
