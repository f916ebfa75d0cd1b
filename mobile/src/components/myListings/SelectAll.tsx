import { useTexts } from '../../i18n';
import { selectAll, stopSelecting, useMyListingsView } from '../../stores/myListingsView';
import { Checkbox } from '../kit/Checkbox';

/** Selects every listing under the tab and search, those that have not loaded too. */
export function SelectAll({ bare }: { bare?: boolean }) {
    const label = useTexts().myListings.selection.all;
    const checked = useMyListingsView(({ selection }) => selection?.all === true && selection.ids.length === 0);
    return <Checkbox bare={bare} label={label} checked={checked} onPress={checked ? stopSelecting : selectAll} />;
}
