import type { IconName } from './Icon';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface SheetAction {
    label: string;
    description?: string;
    icon: IconName;
    isDestructive?: boolean;
    isDisabled?: boolean;
    onPress: () => void;
}

interface ActionSheetProps {
    isVisible: boolean;
    title: string;
    subtitle?: string;
    actions: readonly SheetAction[];
    /** Also called before the `onPress` of the chosen action. */
    onDismiss: () => void;
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
    const handlePress = (action: SheetAction) => {
        sheetProps.onDismiss();
        action.onPress();
    };

    return (
        <Sheet {...sheetProps}>
            <ListGroup>
                {actions.map((action) => (
                    <ListRow
                        key={action.label}
                        aria-label={action.label}
                        accessibilityHint={action.description}
                        title={action.label}
                        titleColor={action.isDestructive ? 'error' : 'text'}
                        subtitle={action.description}
                        icon={action.icon}
                        iconTone={action.isDestructive ? 'error' : 'neutral'}
                        isDisabled={action.isDisabled}
                        onPress={() => handlePress(action)}
                    />
                ))}
            </ListGroup>
        </Sheet>
    );
}
