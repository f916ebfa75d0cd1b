import { APP_ID, publicListingPath } from '@mercado-textil/domain';
import type { Router } from 'express';
import type { Context } from '../context';

/** The statements that Android and iOS fetch before they open this server's shared links in the installed app. */
export function mountAppLinks(router: Router, { settings }: Context): void {
    const publish = (name: string, statement: object) =>
        router.get(`/.well-known/${name}`, (_request, response) => void response.json(statement));

    if (settings.ANDROID_CERT_SHA256) {
        const target = {
            namespace: 'android_app',
            package_name: APP_ID,
            sha256_cert_fingerprints: [settings.ANDROID_CERT_SHA256],
        };
        publish('assetlinks.json', [{ relation: ['delegate_permission/common.handle_all_urls'], target }]);
    }
    if (settings.APPLE_TEAM_ID) {
        const details = [
            { appIDs: [`${settings.APPLE_TEAM_ID}.${APP_ID}`], components: [{ '/': publicListingPath('*') }] },
        ];
        publish('apple-app-site-association', { applinks: { details } });
    }
}
