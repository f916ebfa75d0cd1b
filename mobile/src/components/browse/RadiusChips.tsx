import { useTexts } from '../../i18n';
import { ChoiceChips } from './ChoiceChips';

const RADII_KM = [10, 25, 50, 100, 250];
const UNLIMITED = 'any';

interface RadiusChipsProps {
    label: string;
    value: number | undefined;
    onChange: (radiusKm: number | undefined) => void;
}

export function RadiusChips({ label, value, onChange }: RadiusChipsProps) {
    const { distance } = useTexts().browse;
    const options = [
        ...RADII_KM.map((km) => ({ value: String(km), label: `${km} km` })),
        { value: UNLIMITED, label: distance.unlimited },
    ];
    return (
        <ChoiceChips
            label={label}
            options={options}
            value={value === undefined ? UNLIMITED : String(value)}
            onChange={(picked) => onChange(Number(picked) || undefined)}
        />
    );
}
