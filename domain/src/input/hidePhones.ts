export const HIDDEN_PHONE = '•••';

/** Masks the phone numbers in a text that others will read. */
export function hidePhones(text: string): string {
    return text.replace(/\+?\(?\d(?:[ ().-]{0,2}\d){9,12}/g, HIDDEN_PHONE);
}
