import { formatPhone } from '@mercado-textil/domain';

export const formatAuthId = (authId: string) => (authId.includes('@') ? authId : formatPhone(authId));
