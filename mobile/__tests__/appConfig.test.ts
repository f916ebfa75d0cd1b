import { execFileSync } from 'node:child_process';
import { dirname } from 'node:path';

let ios, android;

beforeAll(() => {
    const printed = execFileSync(
        process.execPath,
        [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
        {
            cwd: dirname(__dirname),
            env: {
                ...process.env,
                EXPO_OFFLINE: '1',
                EXPO_NO_TELEMETRY: '1',
                EXPO_PUBLIC_API_URL: 'https://mercado.example',
            },
        },
    );
    ({ ios, android } = JSON.parse(String(printed))._internal.modResults);
});

it('lets both systems ask whether WhatsApp and a dialer are there', () => {
    const intents = android.manifest.manifest.queries.flatMap(({ intent }) => intent);
    const expected = expect.arrayContaining(['whatsapp', 'tel']);
    expect(ios.infoPlist.LSApplicationQueriesSchemes).toEqual(expected);
    expect(intents.map(({ data }) => data?.[0].$['android:scheme'])).toEqual(expected);
});

it('asks for no microphone, overlay or remote push', () => {
    const removed = android.manifest.manifest['uses-permission'].filter(({ $ }) => $['tools:node'] === 'remove');
    expect(removed.map(({ $ }) => $['android:name'])).toEqual(
        expect.arrayContaining(['android.permission.RECORD_AUDIO', 'android.permission.SYSTEM_ALERT_WINDOW']),
    );
    expect(ios.infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription');
    expect(ios.entitlements).not.toHaveProperty('aps-environment');
});

it('claims the server’s shared links', () => {
    const filters = android.manifest.manifest.application[0].activity[0]['intent-filter'];
    expect(filters.flatMap(({ data = [] }) => data.map(({ $ }) => $))).toContainEqual({
        'android:scheme': 'https',
        'android:host': 'mercado.example',
        'android:pathPrefix': '/anuncio/',
    });
    expect(ios.entitlements['com.apple.developer.associated-domains']).toEqual(['applinks:mercado.example']);
});

it('adopts the scene life cycle that iOS 27 requires', () => {
    const scenes = ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    expect(scenes).toEqual([expect.objectContaining({ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' })]);
});
