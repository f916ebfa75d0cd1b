import { findFocusedRoute } from '@react-navigation/native';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { currentRoute, renderWithProviders, signInAs } from '../../../testing/render';
import { Button } from '../../components/kit';
import { usePreferences } from '../../stores/preferences';
import { linking } from '../linking';
import { navigationRef } from '../../services/navigation/navigationRef';
import { cancelSignIn, finishSignIn, requireAccount } from '../../services/navigation/signInFlow';

const stack = () => navigationRef.getRootState().routes.map(({ name }) => name);

describe('an action that needs an account', () => {
    function tapAction() {
        const action = jest.fn(stack);
        renderWithProviders(<Button label="Guardar" onPress={() => requireAccount(action)} />);
        fireEvent.press(screen.getByText('Guardar'));
        return action;
    }

    it('runs at once for a member', async () => {
        await signInAs();
        expect(tapAction()).toHaveBeenCalledTimes(1);
    });

    it('waits through sign-in and profile setup, then runs on the same screen', async () => {
        const action = tapAction();
        const origin = navigationRef.getRootState().routes[0].key;
        act(() => navigationRef.navigate('CodeEntry', { phone: '+522220000000' }));
        expect(stack()).toEqual(['Subject', 'Welcome', 'CodeEntry']);

        await act(() => signInAs({ businessName: null }));
        act(finishSignIn);
        expect(stack()).toEqual(['Subject', 'ProfileSetup']);
        expect(action).not.toHaveBeenCalled();

        await act(() => signInAs());
        act(finishSignIn);
        await waitFor(() => expect(action.mock.results).toEqual([{ type: 'return', value: ['Subject'] }]));
        expect(currentRoute().key).toBe(origin);
    });

    it('is given up by skipping', () => {
        const action = tapAction();
        act(cancelSignIn);
        expect(stack()).toEqual(['Subject']);
        expect(usePreferences.getState().welcomed).toBe(true);
        expect(action).not.toHaveBeenCalled();
    });
});

describe('addresses', () => {
    const stateAt = (address) => linking.getStateFromPath(address, linking.config);

    it.each(['/anuncio/abc', '/app/anuncio/abc', '/anuncio/abc?fbclid=1'])(
        '%s opens the listing over the tabs',
        (address) => {
            expect(stateAt(address).routes.map(({ name, params }) => [name, params])).toEqual([
                ['Tabs', undefined],
                ['Listing', { id: 'abc' }],
            ]);
        },
    );

    it.each(['/', '/app', '/app/nada', '/app/entrar/codigo'])('%s is a plain start', (address) => {
        expect(stateAt(address)).toBeUndefined();
    });

    it('carry only the parameters that a screen declares', () => {
        const state = { routes: [{ name: 'Post', params: { editId: 'abc', prefill: { title: 'Tela' } } }] };
        expect(linking.getPathFromState(state, linking.config)).toBe('/app/publicar?editId=abc');
        expect(findFocusedRoute(stateAt('/app/publicar?prefill=x&copyId=abc')).params).toEqual({ copyId: 'abc' });
    });
});
