import type { BusinessType } from '@mercado-textil/domain';
import { BUSINESS_TYPES } from '@mercado-textil/domain/business';
import { useTexts } from '../../i18n';
import { ChoiceTiles, Field } from '../kit';

interface BusinessTypeFieldProps {
    value: BusinessType | null;
    error?: string;
    onChange: (type: BusinessType) => void;
}

export function BusinessTypeField({ value, error, onChange }: BusinessTypeFieldProps) {
    const { common, account } = useTexts();
    const label = account.profile.type;
    const options = BUSINESS_TYPES.map((type) => ({ value: type, label: common.businessTypes[type] }));
    return (
        <Field label={label} error={error}>
            <ChoiceTiles label={label} options={options} value={value} onChange={onChange} />
        </Field>
    );
}
