import { formatPhone } from '@mercado-textil/domain/input/phone';

export const formatAuthId = (authId: string) => (authId.includes('@') ? authId : formatPhone(authId));
