import { marketDay } from '@mercado-textil/domain/days';
import { capitalized } from '@mercado-textil/domain/text';
import { useMemo } from 'react';
import { useLanguage, useTexts } from '../../i18n';
import { formatDate } from '../../i18n/dates';
import { PickerField } from '../kit';

const DAYS_OFFERED = 90;
const DAY_MS = 86_400_000;
const NO_DAY = 'none';

function comingDays(): string[] {
    const today = Date.parse(marketDay(new Date()));
    return Array.from({ length: DAYS_OFFERED }, (_, ahead) =>
        new Date(today + ahead * DAY_MS).toISOString().slice(0, 10),
    );
}

interface NeededByFieldProps {
    value: string | null;
    onChange: (day: string | null) => void;
    error?: string;
}

/** The coming days by name, which is easier than a calendar for a day that is near. */
export function NeededByField({ value, onChange, error }: NeededByFieldProps) {
    const words = useTexts().tradeTerms.neededBy;
    const language = useLanguage();
    const options = useMemo(() => {
        const days = comingDays();
        const listed = value && !days.includes(value) ? [value, ...days] : days;
        return [
            { value: NO_DAY, label: words.none },
            ...listed.map((day) => ({
                value: day,
                label: capitalized(formatDate(day, language, 'weekday')),
                hint: [words.today, words.tomorrow][days.indexOf(day)],
            })),
        ];
    }, [value, words, language]);

    return (
        <PickerField
            label={words.label}
            options={options}
            value={value ?? NO_DAY}
            onChange={(day) => onChange(day === NO_DAY ? null : day)}
            error={error}
        />
    );
}
