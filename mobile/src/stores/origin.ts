import type { StateCode } from '@mercado-textil/domain';
import { STATE_CODES } from '@mercado-textil/domain/states';
import { isText, persistedStore } from './persistedStore';
import { currentUser, onSignOut, useUser } from './session';

// The origin is the place that distances are measured from, written as the API's `near`: "PUE:Tehuacán".

export function readOrigin(near: string | undefined): { state: StateCode; municipality: string } | undefined {
    const state = STATE_CODES.find((code) => near?.startsWith(`${code}:`));
    const municipality = state && near?.slice(state.length + 1).trim();
    return state && municipality ? { state, municipality } : undefined;
}

export const usePickedOrigin = persistedStore('origin', {
    near: (stored) => (isText(stored) && readOrigin(stored) ? stored : undefined),
    /** Who picked it, or null for a guest. A guest's choice gives way to the profile on signing in. */
    userId: (stored) => (isText(stored) ? stored : null),
});

function originOf(user: ReturnType<typeof currentUser>, picked: ReturnType<typeof usePickedOrigin.getState>) {
    const own = user?.state && user.municipality ? `${user.state}:${user.municipality}` : undefined;
    return picked.userId === user?.id ? (picked.near ?? own) : (own ?? picked.near);
}

export const currentOrigin = () => originOf(currentUser(), usePickedOrigin.getState());
export const useOrigin = () => originOf(useUser(), usePickedOrigin());

export const pickOrigin = (near: string) => void usePickedOrigin.setState({ near, userId: currentUser()?.id ?? null });

onSignOut(() => void usePickedOrigin.setState({ near: undefined, userId: null }));
