import type { matching as source } from '../es/matching';

export const matching: typeof source = {
    told: {
        request: (count) => `We told ${count} ${count === 1 ? 'supplier' : 'suppliers'}.`,
        offer: (count) => `We told ${count} ${count === 1 ? 'business that wants it' : 'businesses that want it'}.`,
    },
    range: {
        othersAsk: (amounts) => `Others ask ${amounts}`,
        between: (low, high) => `${low} to ${high}`,
        position: { below: 'This price is lower.', within: 'This price is usual.', above: 'This price is higher.' },
        basis: (listings, sellers) => `Based on ${listings} similar listings from ${sellers} sellers.`,
    },
    filled: 'Found it',
    filledNotice: 'Whoever posted this request has found what they wanted.',
};
