import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { localServer } from '../../../../testing/localServer';
import { recordingPushGateway } from '../../../../testing/recordingPushGateway';
import { currentRoute, renderScreen, renderWithProviders, signInAs } from '../../../../testing/render';
import NotificationsScreen from '../../../screens/NotificationsScreen';
import { BURST_MS, latestNotificationQuery } from '../../../services/notifications';
import { localPushGateway } from '../../../services/push/localPushGateway';
import { openNotificationSocket } from '../../../services/push/notificationSocket';
import { queryClient } from '../../../services/queryClient';
import { LiveAlerts } from '../LiveAlerts';
import { NotificationRow } from '../NotificationRow';

jest.mock('../../../services/push/notificationSocket', () => ({ openNotificationSocket: jest.fn(() => jest.fn()) }));
jest.mock('expo-notifications', () => ({
    AndroidImportance: { HIGH: 6 },
    PermissionStatus: { DENIED: 'denied' },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    getLastNotificationResponse: () => null,
    addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
    dismissAllNotificationsAsync: async () => undefined,
}));

const server = localServer();
const system = jest.mocked(Notifications);
const contact = {
    id: '00000000-0000-4000-8000-0000000000b1',
    type: 'contact',
    listingId: '00000000-0000-4000-8000-0000000000a1',
    actorId: '00000000-0000-4000-8000-0000000000c1',
    text: 'Taller Sol te contactó por “Mezclilla”',
    read: false,
    createdAt: '2026-01-15T18:00:00.000Z',
    alert: true,
} as const;

/** The member has not been asked yet, and will answer this. */
function answerPromptWith(status: 'granted' | 'denied') {
    const unasked = Platform.OS === 'android' ? 'denied' : 'undetermined';
    system.getPermissionsAsync.mockResolvedValue({ status: unasked, granted: false, canAskAgain: true });
    system.requestPermissionsAsync.mockImplementation(async () => {
        system.getPermissionsAsync.mockResolvedValue({ status, granted: status === 'granted', canAskAgain: false });
        return system.getPermissionsAsync();
    });
}
const fromSocket = (event) => act(async () => jest.mocked(openNotificationSocket).mock.lastCall[0].onEvent(event));

beforeEach(async () => {
    jest.clearAllMocks();
    await signInAs();
});

// Timers of one length fire in order, so the reload that the last alert scheduled runs before the file ends.
afterAll(() => new Promise((resolve) => setTimeout(resolve, BURST_MS)));

it('raises a local notification for an alert, and for nothing else', async () => {
    answerPromptWith('granted');
    expect(await localPushGateway.register()).toMatch(/^local:/);
    const [channel] = system.setNotificationChannelAsync.mock.invocationCallOrder;
    expect(channel).toBeLessThan(system.requestPermissionsAsync.mock.invocationCallOrder[0]);
    await fromSocket({ ...contact, alert: false });
    await fromSocket(contact);
    expect(system.scheduleNotificationAsync.mock.calls).toMatchObject([[{ content: { body: contact.text } }]]);

    localPushGateway.unregister();
    expect(jest.mocked(openNotificationSocket).mock.results[0].value).toHaveBeenCalled();
});

it('gives null for a denied permission, and still shows the card and fills the list', async () => {
    answerPromptWith('denied');
    expect(await localPushGateway.register()).toBeNull();
    const alerts = renderWithProviders(<LiveAlerts />);
    await fromSocket(contact);
    await screen.findByText(contact.text);
    expect(system.scheduleNotificationAsync).not.toHaveBeenCalled();
    expect(system.requestPermissionsAsync).toHaveBeenCalledTimes(1);
    alerts.unmount();

    server.on('GET /notifications', () => ({ body: { items: [contact], nextCursor: null, unread: 1 } }));
    renderScreen(NotificationsScreen);
    await screen.findByText(contact.text);
    await screen.findByRole('button', { name: 'Abrir Ajustes' });
    const marked = () => server.received('POST /notifications/read');
    await waitFor(() => expect(marked()).toMatchObject([{ body: { upTo: contact.createdAt } }]));
});

it.each([
    ['contact', { name: 'Leads', params: { userId: contact.actorId } }],
    ['favorite', { name: 'Listing', params: { id: contact.listingId } }],
    ['reminder', { name: 'Tabs', params: { screen: 'MyListings' } }],
] as const)('leads from the card of a %s to where it is acted on', async (type, route) => {
    const { gateway, calls, deliver } = recordingPushGateway();
    const alerts = renderWithProviders(<LiveAlerts gateway={gateway} />);
    act(() => deliver({ ...contact, type, alert: false }));
    expect(screen.queryByText(contact.text)).toBeNull();
    act(() => deliver({ ...contact, type }));
    fireEvent.press(screen.getByText(contact.text));
    expect(currentRoute()).toMatchObject(route);
    await waitFor(() => expect(server.received('POST /notifications/read')).toHaveLength(1));
    alerts.unmount();
    expect(calls).toEqual(['onReceive', 'register', 'unregister']);
});

it('tells once of what was missed', async () => {
    queryClient.setQueryData(latestNotificationQuery.queryKey, { items: [contact], nextCursor: null, unread: 3 });
    const { gateway } = recordingPushGateway(null);
    const first = renderWithProviders(<LiveAlerts gateway={gateway} />);
    await screen.findByText('Tienes 3 avisos nuevos');
    first.unmount();
    renderWithProviders(<LiveAlerts gateway={gateway} />);
    expect(screen.queryByText('Tienes 3 avisos nuevos')).toBeNull();
});

it('shows a notification of a type that only a later server knows', () => {
    const later = { id: 'later', type: 'auction', text: 'Empieza la subasta', createdAt: '2027-01-01T12:00:00Z' };
    renderWithProviders(<NotificationRow notification={later} />);
    expect(screen.getByText('Empieza la subasta')).toBeOnTheScreen();
});
