import type { tradeTerms as source } from '../es/tradeTerms';

export const tradeTerms: typeof source = {
    title: { offer: 'Volume prices, VAT and more', request: 'Date, VAT and more' },
    hint: { offer: 'Optional: by the dozen or box, your code…', request: 'Optional: by when, by the dozen or box…' },
    pack: 'Is the price per…?',
    plusVat: 'Prices are plus VAT',
    tiers: {
        title: 'Volume prices',
        add: 'Add a volume price',
        row: (position) => `Volume price ${position}`,
        from: 'From',
        price: 'At this price',
        remove: (position) => `Remove volume price ${position}`,
        upTo: (quantity) => `Under ${quantity}`,
        saving: (percent) => `${percent}% off`,
        best: (tier) => `Volume: ${tier}`,
        applied: (start) => `Your volume price ${start}.`,
        staysAbove: (price) => `It must be above your volume price, ${price}. Change both in Edit.`,
    },
    sku: { label: 'Your code', hint: 'The one in your inventory. Buyers quote it when they write.' },
    neededBy: { label: 'When do you need it?', none: 'No date', today: 'Today', tomorrow: 'Tomorrow' },
    colors: {
        choose: 'Choose one or several',
        others: 'Other colors',
        othersHint: 'Separate them with commas, like: dusty pink, teal.',
        count: (count) => `${count} colors`,
    },
    part: (code) => `Part ${code}`,
};
