/** `phone` is in the stored form: +52 and 10 digits. */
export const whatsappLink = (phone: string, text: string) =>
    `https://wa.me/${phone.slice(1)}?text=${encodeURIComponent(text)}`;

/** Opens WhatsApp's own list of chats and groups, to choose who gets the text. */
export const whatsappShareLink = (text: string) => `https://wa.me/?text=${encodeURIComponent(text)}`;
