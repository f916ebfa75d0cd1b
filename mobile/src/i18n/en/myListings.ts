import { formatNumber } from '@mercado-textil/domain/amounts';
import type { myListings as source } from '../es/myListings';

const counted = (count: number, noun: string) => `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
const listings = (count: number) => counted(count, 'listing');

export const myListings: typeof source = {
    title: 'My listings',
    guestMessage: 'Post what you sell or need for free, with no commission.',
    search: 'Search my listings',
    tabs: { active: 'Active', sold: 'Sold', paused: 'Paused' },
    closedTab: 'Closed',
    empty: {
        first: { title: 'Post your first listing', message: 'It is free, takes a minute, and there is no commission.' },
        active: { title: 'You have no active listings', message: 'Post a new one or resume a paused one.' },
        sold: { title: 'Nothing sold yet', message: 'What you finish selling stays here.' },
        paused: {
            title: 'You have no paused listings',
            message: 'Pause one to hide it for a while without deleting it.',
        },
        search: { title: 'No listing here has that name', message: 'Try another word or another tab.' },
        post: 'Post a listing',
    },
    drafts: {
        unsent: 'Unpublished draft',
        unconfirmed: 'Sent, not confirmed',
        edit: 'Unsaved changes',
        discard: (title) => `Discard draft: ${title}`,
        more: 'Show more drafts',
    },
    hidden: {
        reports: 'Hidden after several reports. A moderator will review it.',
        moderator: 'A moderator hid it for breaking the rules.',
    },
    actions: {
        recordSale: 'Record sale',
        terms: 'Price and quantity',
        copy: 'Post a similar one',
        statistics: 'See statistics',
        feature: 'Feature',
        featureHint: 'It comes first in searches. It is free.',
        unfeature: 'Stop featuring',
        pause: 'Pause',
        pauseHint: 'Nobody sees it until you resume it.',
        resume: 'Resume',
        markSold: { offer: 'Mark sold', request: 'I found it' },
    },
    done: {
        featured: 'Listing featured',
        unfeatured: 'No longer featured',
        paused: 'Listing paused',
        resumed: 'Your listing is active again',
        sold: 'Done. The listing is closed.',
        deleted: 'Listing deleted',
        confirmed: 'Thank you. Your listing stays active.',
    },
    soldQuestion: {
        title: 'Has it sold?',
        message: (title) => `“${title}” stops showing in searches and can no longer be edited.`,
        confirm: 'Yes, it has sold',
        recordHint: 'Record the sale so that it counts in your statistics. It cannot be done later.',
        record: 'Record the sale',
    },
    filledQuestion: { title: 'Did you find it?', confirm: 'Yes, I found it' },
    deleteQuestion: {
        title: 'Delete this listing?',
        message: (title) => `“${title}” is deleted with its photos. This cannot be undone.`,
        confirm: 'Yes, delete',
    },
    zeroSells: 'At 0, the listing is marked as sold.',
    table: {
        columns: { listing: 'Listing', price: 'Price', quantity: 'Quantity', figures: 'Interest' },
        unsaved: 'This change is not saved yet.',
    },
    selection: {
        all: 'Select all',
        some: 'Choose some',
        row: (title) => `Select: ${title}`,
        count: (count) => `${formatNumber(count)} selected`,
        none: 'Tap those you want to change',
        stop: 'Clear selection',
        more: 'More actions',
        waiting: 'The last change is not confirmed yet',
    },
    bulk: {
        reprice: 'Change prices',
        confirm: 'Confirm still available',
        confirmHint: 'Buyers see that you updated them today.',
        updated: (count) => `${listings(count)} updated`,
        deleted: (count) => `${listings(count)} deleted`,
        applied: 'Done: the change was saved',
        nothing: 'They were already so. Nothing changed.',
        skipped: (count) => `${listings(count)} cannot be changed`,
        andMore: (count) => `And ${formatNumber(count)} more.`,
        deleteQuestion: {
            title: (count) => `Delete ${listings(count)}?`,
            message: 'Their photos are deleted too. This cannot be undone.',
        },
    },
    reprice: {
        direction: 'Raise or lower',
        directions: { raise: 'Raise', lower: 'Lower' },
        percent: 'Percentage',
        range: (max) => `Type a number above 0 and up to ${max}, such as 5 or 7.5.`,
        hint: 'Volume prices change in the same way.',
        described: {
            raise: (percent) => `Raise prices ${percent}%`,
            lower: (percent) => `Lower prices ${percent}%`,
        },
        preview: 'The new prices',
        change: (from, to) => `from ${from} to ${to}`,
        unchanged: (count) => `${listings(count)} unchanged, for having no price or because of rounding.`,
        budgets: (count) => `This includes your budget in ${counted(count, 'request')}.`,
        oldPriceInText: (title, others) =>
            `The text of “${title}”${others > 0 ? ` and of ${counted(others, 'other listing')}` : ''} will still state the old price. Edit it afterwards.`,
        apply: {
            raise: (count) => `Raise ${counted(count, 'price')}`,
            lower: (count) => `Lower ${counted(count, 'price')}`,
        },
        needsPercent: 'Choose the percentage',
        nothing: 'No price would change',
    },
    attempts: {
        unconfirmed: 'The signal dropped, and we do not know yet if it was saved. We will tell you in My listings.',
        dismiss: 'Got it',
        post: {
            unknown: (title) =>
                `We do not know yet if “${title}” was published. We will check when the signal returns.`,
            applied: (title) => `“${title}” was published.`,
            lost: (title) => `“${title}” was not published. Try again.`,
        },
        edit: {
            unknown: (title) =>
                `We do not know yet if your change to “${title}” was saved. We will check when the signal returns.`,
            applied: (title) => `Your change to “${title}” was saved.`,
            lost: (title) => `Your change to “${title}” was not saved. Try again.`,
        },
        bulk: {
            unknown: (change) =>
                `We do not know yet if “${change}” was applied. We will check when the signal returns.`,
            applied: (change) => `“${change}” was applied. There is no need to repeat it.`,
            lost: (change) => `“${change}” was not applied. Try again.`,
        },
        sale: {
            unknown: (title, quantity) =>
                `We do not know yet if the sale of ${quantity} of “${title}” was recorded. We will check when the signal returns.`,
            applied: (title, quantity) => `The sale of ${quantity} of “${title}” was recorded.`,
            lost: (title, quantity) => `The sale of ${quantity} of “${title}” was not recorded. Try again.`,
        },
    },
    stillAvailable: {
        question: { offer: 'Still available?', request: 'Still looking for it?' },
        since: (ago) => `You updated it ${ago}.`,
        yes: 'Yes',
        sold: { offer: 'It is sold', request: 'I found it' },
    },
    matches: {
        title: { offer: 'Who needs this', request: 'Who sells this' },
        screenTitle: 'Matches',
        about: (title) => `For your listing “${title}”. Those in your state come first.`,
        seeAll: 'See all matches',
        noneTitle: 'No matches yet',
        none: {
            offer: 'Nobody has asked for this yet. Your offer already shows in searches.',
            request: 'Nobody offers this yet. We will tell you when someone posts it.',
        },
    },
    page: {
        share: 'Share my page',
        message: (business) => `See the listings of ${business}:`,
        copied: 'Link copied. Paste it anywhere.',
    },
};
