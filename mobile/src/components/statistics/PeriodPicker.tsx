import type { Period } from '@mercado-textil/domain';
import { PERIODS } from '@mercado-textil/domain/api/statistics.api';
import { useTexts } from '../../i18n';
import { Segmented } from '../kit';

export function PeriodPicker({ value, onChange }: { value: Period; onChange: (days: Period) => void }) {
    const { statistics } = useTexts();
    const options = PERIODS.map((days) => ({ value: days, label: statistics.days(days) }));
    return <Segmented label={statistics.period} options={options} value={value} onChange={onChange} />;
}
