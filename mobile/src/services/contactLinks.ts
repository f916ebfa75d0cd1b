import { canOpenURL, openURL } from 'expo-linking';

// Each of these answers whether the outside app opened.

const succeeds = (attempt: Promise<boolean>) => attempt.catch(() => false);

export const openLink = (url: string) => succeeds(openURL(url).then(() => true));

/** An https link always opens something, so only WhatsApp's own scheme tells whether it is installed. */
export const openWhatsapp = async (url: string) => (await succeeds(canOpenURL('whatsapp://send'))) && openLink(url);

export const openDialer = async (url: string) => (await succeeds(canOpenURL(url))) && openLink(url);
