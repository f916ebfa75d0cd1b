import type { StateCode } from '@mercado-textil/domain';
import type { useProfileForm } from '../../hooks/account/useProfileForm';
import { StatePicker } from '../kit';
import { MunicipalityField } from './MunicipalityField';

export function PlaceFields({ form }: { form: ReturnType<typeof useProfileForm> }) {
    const { values, errors } = form;

    function chooseState(state: StateCode) {
        if (values.state && state !== values.state) form.set('municipality', '');
        form.set('state', state);
    }

    return (
        <>
            <StatePicker value={values.state} error={errors.state} onChange={chooseState} />
            <MunicipalityField
                state={values.state}
                value={values.municipality}
                error={errors.municipality}
                onChange={(municipality) => form.set('municipality', municipality)}
            />
        </>
    );
}
