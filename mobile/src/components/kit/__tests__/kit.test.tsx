import { profileInput } from '@mercado-textil/domain';
import { onlineManager, useInfiniteQuery } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { useState } from 'react';
import {
    ActionSheet,
    Avatar,
    Button,
    EmptyState,
    ErrorBox,
    IconButton,
    StatePicker,
    StatesPicker,
    TextField,
    confirm,
    toast,
} from '..';
import { ListingCardView } from '../../listing/ListingCardView';
import { PagedList } from '../../listing/PagedList';
import { failure, localServer } from '../../../../testing/localServer';
import { renderWithProviders, signInAs } from '../../../../testing/render';
import { sampleCard } from '../../../../testing/samples';
import { useForm } from '../../../hooks/useForm';
import { formatAgo, formatDate } from '../../../i18n/dates';
import { call } from '../../../services/client';
import { byCursor } from '../../../services/listings';
import { queryClient } from '../../../services/queryClient';

const server = localServer();
const press = (name, role = 'button') => fireEvent.press(screen.getByRole(role, { name }));

it('a disabled button says why and does nothing', () => {
    const onPress = jest.fn();
    renderWithProviders(<Button label="Publicar" disabledReason="Sin conexión" onPress={onPress} />);
    press(/Publicar/);
    expect(within(screen.getByRole('button', { disabled: true })).getByText('Sin conexión')).toBeTruthy();
    expect(onPress).not.toHaveBeenCalled();
});

it.each([
    ['cdmx', 'Ciudad de México', 'CMX'],
    ['D.F.', 'Ciudad de México', 'CMX'],
    ['queretaro', 'Querétaro', 'QUE'],
])('the state picker finds "%s"', (typed, name, code) => {
    const onChange = jest.fn();
    renderWithProviders(<StatePicker value={null} onChange={onChange} />);
    press('Estado: Elegir');
    fireEvent.changeText(screen.getByLabelText('Buscar'), typed);
    expect(screen.getAllByRole('radio')).toHaveLength(1);
    press(name, 'radio');
    expect(onChange).toHaveBeenCalledWith(code);
    expect(screen.queryByRole('radio')).toBeNull();
});

it('several states can be ticked and unticked', () => {
    function States() {
        const [value, setValue] = useState(['SON']);
        return <StatesPicker value={value} onChange={setValue} />;
    }
    renderWithProviders(<States />);
    press('Estados: Sonora');
    for (const name of ['Puebla', 'Jalisco', 'Sonora']) press(name, 'checkbox');
    press('Listo');
    expect(screen.getByRole('button', { name: 'Estados: Jalisco, Puebla' })).toBeTruthy();
});

it('a menu runs its action once it has closed', () => {
    const steps = [];
    function Menu() {
        const [visible, setVisible] = useState(true);
        const close = () => (steps.push('closed'), setVisible(false));
        return (
            <ActionSheet
                title="Anuncio"
                visible={visible}
                onClose={close}
                actions={[false, { label: 'Pausar', icon: 'pause', onPress: () => steps.push('ran') }]}
            />
        );
    }
    renderWithProviders(<Menu />);
    press('Pausar');
    expect(steps).toEqual(['closed', 'ran']);
});

it.each([
    ['Eliminar', true],
    ['Cancelar', false],
])('a question answered with %s gives %s', async (label, expected) => {
    renderWithProviders(<></>);
    let answer;
    act(() => void (answer = confirm({ title: '¿Seguro?', confirmLabel: 'Eliminar' })));
    press(label);
    expect(await answer).toBe(expected);
    expect(screen.queryByText('¿Seguro?')).toBeNull();
});

it('a toast runs its action and goes away', () => {
    const undo = jest.fn();
    renderWithProviders(<></>);
    act(() => toast.info('Quitado', { label: 'Deshacer', onPress: undo }));
    press('Deshacer');
    expect(undo).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Quitado')).toBeNull();
});

it('a form shows its own and the server’s problems beside the field, and sends once', async () => {
    function NameForm() {
        const form = useForm(profileInput.pick({ businessName: true }), { businessName: 'A' });
        return (
            <>
                <TextField label="Nombre" {...form.field('businessName')} />
                <ErrorBox message={form.problem} />
                <Button label="Guardar" onPress={() => form.submit((body) => call('updateMe', { body }))} />
            </>
        );
    }
    await signInAs();
    server.on('PATCH /me', () => failure(400, 'invalid_input', { fields: { businessName: 'Ya existe.' } }));
    renderWithProviders(<NameForm />);

    press('Guardar');
    expect(screen.getByText('Escribe al menos 2 letras.')).toBeTruthy();

    fireEvent.changeText(screen.getByLabelText('Nombre'), ' Telas Ana ');
    press('Guardar');
    press('Guardar');
    await screen.findByText('Ya existe.');
    expect(server.received('PATCH /me').map(({ body }) => body)).toEqual([{ businessName: 'Telas Ana' }]);

    server.on('PATCH /me', () => 'drop');
    press('Guardar');
    await screen.findByText(/No hay conexión/);
    expect(screen.getByDisplayValue(' Telas Ana ')).toBeTruthy();
});

describe('a listing’s card', () => {
    it('shows its facts, with the corner button outside its own', () => {
        const onPress = jest.fn();
        const listing = sampleCard({ featured: true, verified: true });
        renderWithProviders(
            <ListingCardView
                listing={listing}
                onPress={onPress}
                corner={<IconButton icon="heart" label="Guardar" />}
            />,
        );
        const card = screen.getByRole('button', { name: /Mezclilla/ });
        for (const fact of ['$80 por metro', 'Hay 50 metros', 'Zapotlanejo, Jalisco', 'Destacado'])
            expect(within(card).getByText(fact)).toBeTruthy();
        expect(within(card).getByLabelText('Negocio verificado')).toBeTruthy();
        expect(within(card).queryByLabelText('Guardar')).toBeNull();
        fireEvent.press(card);
        expect(onPress).toHaveBeenCalledWith(listing);
    });

    it('is labelled once sold, and drops its stock and its tag', () => {
        renderWithProviders(<ListingCardView listing={sampleCard({ status: 'sold', featured: true, price: null })} />);
        expect(screen.getByText('Vendido')).toBeTruthy();
        expect(screen.getByText('A convenir')).toBeTruthy();
        expect(screen.queryByText(/Hay|Destacado/)).toBeNull();
    });
});

describe('a paged list', () => {
    function Feed() {
        const query = useInfiniteQuery({
            ...byCursor,
            queryKey: ['feed'],
            queryFn: ({ pageParam }) => call('browse', { query: { cursor: pageParam } }),
        });
        return (
            <PagedList
                query={query}
                renderItem={(item) => <ListingCardView listing={item} />}
                empty={<EmptyState icon="search" title="Nada" />}
            />
        );
    }

    it('offers a retry after a failure, then shows its empty state', async () => {
        server.on('GET /listings', () => failure(503, 'unavailable'));
        renderWithProviders(<Feed />);
        await screen.findByText('unavailable');
        server.on('GET /listings', () => ({ body: { items: [], nextCursor: null } }));
        press('Reintentar');
        expect(await screen.findByText('Nada')).toBeTruthy();
    });

    it('loads the next page and shows each listing once', async () => {
        const [first, second] = ['a', 'b'].map((id) => sampleCard({ id, title: `Tela ${id}` }));
        server.on('GET /listings', ({ query }) => ({
            body: query.cursor ? { items: [first, second], nextCursor: null } : { items: [first], nextCursor: 'next' },
        }));
        renderWithProviders(<Feed />);
        await screen.findByText('Tela b');
        expect(screen.getAllByText('Tela a')).toHaveLength(1);
    });

    it('shows what it had while offline, and reloads by itself afterwards', async () => {
        queryClient.setQueryData(['feed'], {
            pages: [{ items: [sampleCard()], nextCursor: null }],
            pageParams: [undefined],
        });
        server.on('GET /listings', () => ({
            body: { items: [sampleCard({ title: 'Recién llegada' })], nextCursor: null },
        }));
        onlineManager.setOnline(false);
        renderWithProviders(<Feed />);
        await screen.findByText('Mezclilla 14 oz índigo');
        act(() => onlineManager.setOnline(true));
        await waitFor(() => expect(screen.getByText('Recién llegada')).toBeTruthy());
    });
});

it('dates read in both languages, and a day stays that day', () => {
    const now = new Date('2026-03-10T12:00:00Z');
    expect(formatAgo('2026-03-07T11:00:00Z', 'es', now)).toBe('hace 3 días');
    expect(formatAgo('2026-03-10T09:30:00Z', 'en', now)).toBe('2 hours ago');
    expect(formatAgo('2026-03-10T12:05:00Z', 'es', now)).toBe('hace un momento');
    expect(formatDate('2026-03-01', 'es')).toBe('1 de marzo de 2026');
});

it.each([
    ['Mezclillas Sol', 'MS'],
    ['Taller de Ana', 'TA'],
    ['Hilos y Cierres del Norte', 'HC'],
    ['Bodega La Urdimbre', 'BU'],
])('gives %s the initials %s', (name, letters) => {
    renderWithProviders(<Avatar name={name} />);
    expect(screen.getByText(letters, { includeHiddenElements: true })).toBeTruthy();
});
