import { stateName } from '@mercado-textil/domain/states';
import { useTexts } from '../../i18n';
import { changeSearch } from '../../stores/search';
import { useUser } from '../../stores/session';
import { Chip } from '../kit';
import { IconTile } from './IconTile';

/** Keeps the listings of the member's own state: a chip, or a `tile` where a row of chips is not worth its room. */
export function MyStateButton({ tile }: { tile?: boolean }) {
    const { myState, inState } = useTexts().browse;
    const state = useUser()?.state;
    if (!state) return null;
    const button = { icon: 'location-outline', onPress: () => changeSearch({ states: [state] }) } as const;
    return tile ? (
        <IconTile {...button} bare label={myState} aria-label={`${myState}: ${stateName(state)}`} />
    ) : (
        <Chip {...button} label={inState(stateName(state))} />
    );
}
