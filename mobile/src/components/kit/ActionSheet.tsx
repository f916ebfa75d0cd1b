import { useRef } from 'react';
import type { IconName } from './Icon';
import { Row } from './Row';
import { Sheet } from './sheet/Sheet';
import type { SheetProps } from './sheet/types';

export interface MenuAction {
    label: string;
    icon: IconName;
    /** Runs once the menu has closed, so it may navigate or open another sheet. */
    onPress: () => void;
    hint?: string;
    danger?: boolean;
    disabledReason?: string | false | null;
}

interface ActionSheetProps extends Pick<SheetProps, 'visible' | 'title' | 'onClose'> {
    /** False entries are skipped. */
    actions: readonly (MenuAction | false | null | undefined)[];
}

/** Keep it mounted while it closes, or the chosen action never runs. */
export function ActionSheet({ actions, ...sheet }: ActionSheetProps) {
    const chosen = useRef<MenuAction>(undefined);
    function runChosen() {
        const action = chosen.current;
        chosen.current = undefined;
        action?.onPress();
    }

    return (
        <Sheet {...sheet} flush onClosed={runChosen}>
            {actions.map(
                (action) =>
                    action && (
                        <Row
                            key={action.label}
                            label={action.label}
                            icon={action.icon}
                            hint={action.disabledReason || action.hint}
                            danger={action.danger}
                            disabled={Boolean(action.disabledReason)}
                            trailing={null}
                            onPress={() => {
                                chosen.current = action;
                                sheet.onClose();
                            }}
                        />
                    ),
            )}
        </Sheet>
    );
}
