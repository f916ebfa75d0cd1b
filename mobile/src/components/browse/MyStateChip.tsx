import { stateName } from '@mercado-textil/domain/states';
import { useTexts } from '../../i18n';
import { readOrigin, useOrigin } from '../../stores/origin';
import { changeSearch } from '../../stores/search';
import { Chip } from '../kit';

/** Keeps the listings of the state that the user is in. */
export function MyStateChip() {
    const { inState } = useTexts().browse;
    const state = readOrigin(useOrigin())?.state;
    if (!state) return null;
    return <Chip label={inState(stateName(state))} onPress={() => changeSearch({ states: [state] })} />;
}
