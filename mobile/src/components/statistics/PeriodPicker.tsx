import { PERIODS, type Period } from '@mercado-textil/domain';
import { Segmented } from '..';
import { useTexts } from '../../i18n';

export function PeriodPicker({ value, onChange }: { value: Period; onChange: (days: Period) => void }) {
    const { statistics } = useTexts();
    const options = PERIODS.map((days) => ({ value: days, label: statistics.days(days) }));
    return <Segmented label={statistics.period} options={options} value={value} onChange={onChange} />;
}
