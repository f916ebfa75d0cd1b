import type { api } from '@mercado-textil/domain';
import { deleteAccount } from '../services/accounts/deletion.service';
import { offersSignIn, printsCodes } from '../services/accounts/gateways';
import { suggestMunicipalities } from '../services/accounts/municipalities.service';
import { getUser, updateUser } from '../services/accounts/profile.service';
import type { Controller } from './controller';

export const show: Controller<typeof api.me> = ({ context, viewer }) => getUser(context, viewer.id);

export const update: Controller<typeof api.updateMe> = ({ context, viewer, body, language }) =>
    updateUser(context, viewer.id, body, language);

export const remove: Controller<typeof api.deleteMe> = ({ context, viewer }) => deleteAccount(context, viewer.id);

export const listMunicipalities: Controller<typeof api.municipalities> = async ({ context, query }) => ({
    items: await suggestMunicipalities(context, query.state, query.q),
});

export const describeServer: Controller<typeof api.serverInfo> = async ({ context: { settings, publicUrl } }) => ({
    publicUrl,
    signIn: { sms: offersSignIn(settings, 'sms'), email: offersSignIn(settings, 'email') },
    printsCodes: { sms: printsCodes(settings, 'sms'), email: printsCodes(settings, 'email') },
    demo: settings.DEMO,
    operator: {
        name: settings.OPERATOR_NAME ?? null,
        address: settings.OPERATOR_ADDRESS ?? null,
        email: settings.OPERATOR_EMAIL ?? null,
    },
});
