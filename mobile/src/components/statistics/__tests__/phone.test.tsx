import { fireEvent, screen } from '@testing-library/react-native';
import { Image, Linking } from 'react-native';
import { failure, localServer } from '../../../../testing/localServer';
import { renderScreen, renderWithProviders, signInAs } from '../../../../testing/render';
import SummaryScreen from '../../../screens/SummaryScreen';
import { DailyCard } from '../DailyCard';
import { StateChart } from '../StateChart';
import { SummaryMarkdown } from '../SummaryMarkdown';

const server = localServer();

it('gives screen readers the figures of both charts', () => {
    const daily = [
        { day: '2027-01-05', views: 1200, contacts: 1, soldValue: 0 },
        { day: '2027-01-06', views: 0, contacts: 0, soldValue: 0 },
    ];
    renderWithProviders(
        <>
            <StateChart states={[{ state: 'unknown', views: 1, contacts: 0 }]} />
            <DailyCard daily={daily} />
        </>,
    );
    expect(screen.getByRole('img', { name: 'Visitantes sin cuenta: 1 vista y 0 contactos' })).toBeTruthy();
    expect(screen.getByRole('img', { name: /El mejor día fue el 5 ene.*1,200 vistas y 1 contacto/ })).toBeTruthy();
});

it('loads no image and follows no link from a summary', () => {
    const markdown = '[Abre](https://example.com) [![foto](https://example.com/a.png)](https://example.com)';
    renderWithProviders(<SummaryMarkdown markdown={markdown} />);
    fireEvent.press(screen.getByText('Abre'));
    expect(Linking.openURL).not.toHaveBeenCalled();
    expect(screen.UNSAFE_queryAllByType(Image)).toEqual([]);
});

it('shows a failed summary and lets the member try again', async () => {
    await signInAs();
    const status = { last: null, writer: 'model', enoughData: true, waitSeconds: 0, writing: false };
    server.on('GET /ai-summary/status', () => ({ body: status }));
    server.on('POST /ai-summary', () => failure(503, 'summary_failed'));
    renderScreen(SummaryScreen);

    fireEvent.press(await screen.findByRole('button', { name: 'Generar' }));
    await screen.findByText('summary_failed');
    expect(screen.getByRole('button', { name: 'Generar' })).toBeEnabled();
});
