import { test as base, expect } from './fixtures';
import { wizardOn } from './wizard';

const PUBLISHED = '¡Listo! Tu anuncio ya está publicado.';

export const test = base.extend({
    /** Opens a path (the wizard by default) as `member`, or else as a new one. */
    async startPoster({ server, open }, use) {
        await use(async (path = '/app/publicar', { member, ...visit } = {}) => {
            member ??= await server.member();
            const page = await open(path, { as: member, ...visit });
            return {
                page,
                wizard: wizardOn(page),
                expectPublished: () => expect(page.getByText(PUBLISHED)).toBeVisible(),
                /** Their listings, as the server has them. */
                mine: async () => (await member.get('/me/listings')).body.items,
            };
        });
    },
});
