import { Icon } from './Icon';
import { Row } from './Row';

interface FoldRowProps {
    label: string;
    hint?: string;
    open: boolean;
    onChange: (open: boolean) => void;
}

/** Shows and hides a form's optional fields. */
export function FoldRow({ open, onChange, ...texts }: FoldRowProps) {
    return (
        <Row
            {...texts}
            icon="options-outline"
            trailing={<Icon name={open ? 'chevron-up' : 'chevron-down'} size="sm" color="muted" />}
            aria-expanded={open}
            onPress={() => onChange(!open)}
        />
    );
}
