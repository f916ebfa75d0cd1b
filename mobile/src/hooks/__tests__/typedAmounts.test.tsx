import { act } from '@testing-library/react-native';
import { localServer } from '../../../testing/localServer';
import { renderWithProviders, signInAs } from '../../../testing/render';
import { sampleCard } from '../../../testing/samples';
import { useQuestion } from '../../stores/dialog';
import { useRowForm } from '../imports/useRowForm';
import { useTermCell } from '../myListings/useTermCell';

const server = localServer();

async function mount(useHook) {
    const hook = { current: undefined };
    function Host() {
        hook.current = useHook();
        return null;
    }
    await signInAs();
    renderWithProviders(<Host />);
    return hook;
}

it('does not save a price per kilo to an imported row that is sold by the meter', async () => {
    const row = { id: 1, title: 'Popelina', price: 40, quantity: null, unit: 'meter', pack: null, category: null };
    const form = await mount(() => useRowForm('list', row, jest.fn()));
    act(() => form.current.set('price', '120 el kilo'));
    await act(() => form.current.save());
    expect(form.current.errors.price).toMatch(/^Esa no es la unidad/);
    expect(server.received('PATCH /imports/list')).toEqual([]);
});

it.each(['0', '0 docenas'])('asks before a stock of "%s" closes a listing', async (typed) => {
    const listing = sampleCard({ unit: 'piece', pack: 'dozen', quantityLeft: 5 });
    const cell = await mount(() => useTermCell(listing, 'quantity'));
    act(() => cell.current.type(typed));
    await act(async () => void cell.current.save());
    await act(async () => useQuestion.getState().open.answer(false));
    expect(cell.current.text).toBe('5');
});
