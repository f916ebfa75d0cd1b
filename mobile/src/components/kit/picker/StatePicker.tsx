import type { StateCode } from '@mercado-textil/domain';
import { STATE_CODES, stateAliases, stateName } from '@mercado-textil/domain/states';
import { useTexts } from '../../../i18n';
import { MultiPickerField, type MultiPickerFieldProps, PickerField, type PickerFieldProps } from './PickerField';

const STATES = STATE_CODES.map((code) => ({ value: code, label: stateName(code), aliases: stateAliases(code) }));

type WithStates<Props> = Omit<Props, 'options' | 'search' | 'label'> & { label?: string };

export function StatePicker(props: WithStates<PickerFieldProps<StateCode>>) {
    const { common } = useTexts();
    return <PickerField label={common.state} {...props} options={STATES} />;
}

export function StatesPicker(props: WithStates<MultiPickerFieldProps<StateCode>>) {
    const { common } = useTexts();
    return <MultiPickerField label={common.states} placeholder={common.allStates} {...props} options={STATES} />;
}
