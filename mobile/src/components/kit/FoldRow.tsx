import { Icon, type IconName } from './Icon';
import { Row } from './Row';

interface FoldRowProps {
    label: string;
    hint?: string;
    icon?: IconName;
    open: boolean;
    onChange: (open: boolean) => void;
}

/** Shows and hides what follows it, such as a form's optional fields. */
export function FoldRow({ icon = 'options-outline', open, onChange, ...texts }: FoldRowProps) {
    return (
        <Row
            {...texts}
            icon={icon}
            trailing={<Icon name={open ? 'chevron-up' : 'chevron-down'} size="sm" color="muted" />}
            aria-expanded={open}
            onPress={() => onChange(!open)}
        />
    );
}
