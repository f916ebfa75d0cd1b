/** In a new tab, or in this one where pop-ups are blocked. */
export async function openLink(url: string): Promise<boolean> {
    const tab = window.open(url, '_blank');
    if (tab) tab.opener = null;
    else window.location.assign(url);
    return true;
}

/** WhatsApp's page serves whoever lacks its app. */
export const openWhatsapp = openLink;

/** A browser cannot tell whether it can dial, so a touch screen stands for a phone. */
export async function openDialer(url: string): Promise<boolean> {
    const isPhone = window.matchMedia('(pointer: coarse)').matches;
    if (isPhone) window.location.assign(url);
    return isPhone;
}
