import { parseEmail } from './email';
import { parsePhone } from './phone';

/** Reads what an account signs in with: an e-mail address or a phone number. */
export const parseIdentity = (text: string) => (text.includes('@') ? parseEmail(text) : parsePhone(text));
