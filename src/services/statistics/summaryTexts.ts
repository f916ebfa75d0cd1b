import { type Language, formatTally } from '@mercado-textil/domain';

const es = {
    overview: (days: number) => `Tus últimos ${days} días`,
    totals: (interest: string) => `Tus anuncios tuvieron **${interest}**.`,
    sold: (money: string) => `Registraste ventas por **${money}**.`,
    bestListing: (title: string, interest: string) => `Tu mejor anuncio es “${title}”, con ${interest}.`,
    withSales: (money: string, interest: string) => `${money} en ventas, ${interest}`,
    bestState: (state: string, interest: string) => `Donde más interés hay es **${state}**: ${interest}.`,
    bestCategory: (category: string, rate: string) =>
        `Tu mejor categoría es **${category}**. Contactos por anuncio: ${rate}.`,
    tips: 'Consejos para vender más',
    addPhotos: (count: number) =>
        `**Sube fotos.** Tienes ${formatTally(count, 'offers', 'es')} sin foto, y la foto es lo primero que ve el comprador.`,
    addPrices: (count: number) =>
        `**Pon precio.** Tienes ${formatTally(count, 'offers', 'es')} a convenir, y así no te encuentra quien filtra por precio.`,
    seenNotContacted: (title: string, views: string) =>
        `**Revisa “${title}”.** Tuvo ${views} y ningún contacto: compara su precio con anuncios parecidos.`,
    unseen: (title: string) =>
        `**Cambia el título de “${title}”.** No tuvo vistas: usa las palabras que buscaría tu cliente, con marca o medida.`,
    shipTo: (state: string) => `**Aprovecha el interés de ${state}.** Di en tus anuncios si entregas o envías allá.`,
    describe: (count: number) =>
        `**Da más detalles.** Tienes ${formatTally(count, 'listings', 'es')} con poca descripción: agrega medidas y pedido mínimo.`,
    feature: '**Destaca tu mejor anuncio.** Es gratis y sale primero en Inicio.',
    recordSales: (contacts: string) =>
        `**Registra tus ventas.** Tuviste ${contacts} y ninguna venta anotada; al anotarlas, tu existencia queda al día.`,
    share: '**Comparte tus anuncios** en tus grupos de WhatsApp para llegar a más compradores.',
};

const en: typeof es = {
    overview: (days) => `Your last ${days} days`,
    totals: (interest) => `Your listings had **${interest}**.`,
    sold: (money) => `You recorded sales worth **${money}**.`,
    bestListing: (title, interest) => `Your best listing is “${title}”, with ${interest}.`,
    withSales: (money, interest) => `${money} in sales, ${interest}`,
    bestState: (state, interest) => `Most interest comes from **${state}**: ${interest}.`,
    bestCategory: (category, rate) => `Your best category is **${category}**. Contacts per listing: ${rate}.`,
    tips: 'Tips to sell more',
    addPhotos: (count) =>
        `**Add photos.** You have ${formatTally(count, 'offers', 'en')} with none, and a photo is what buyers see first.`,
    addPrices: (count) =>
        `**State a price.** You have ${formatTally(count, 'offers', 'en')} without one, which buyers who filter by price never see.`,
    seenNotContacted: (title, views) =>
        `**Review “${title}”.** It had ${views} and no contacts: compare its price with similar listings.`,
    unseen: (title) =>
        `**Change the title of “${title}”.** It had no views: use the words a buyer would search for, with brand or size.`,
    shipTo: (state) => `**Use the interest from ${state}.** Say in your listings whether you deliver or ship there.`,
    describe: (count) =>
        `**Give more detail.** You have ${formatTally(count, 'listings', 'en')} with little description: add sizes and the minimum order.`,
    feature: '**Feature your best listing.** It is free and shows first on Home.',
    recordSales: (contacts) =>
        `**Record your sales.** You had ${contacts} and no recorded sale; recording them keeps your stock up to date.`,
    share: '**Share your listings** in your WhatsApp groups to reach more buyers.',
};

export const SUMMARY_TEXTS: Record<Language, typeof es> = { es, en };
