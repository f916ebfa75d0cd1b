import {
    type Figures,
    type Language,
    formatInterest,
    formatMoney,
    formatNumber,
    formatTally,
} from '@mercado-textil/domain';
import type { SummaryFacts } from './summaryFacts';
import { SUMMARY_TEXTS } from './summaryTexts';

const MAX_TIPS = 5;
/** With fewer views than this, no contacts says nothing about a listing. */
const TELLING_VIEWS = 5;

const escapeMarkdown = (text: string) => text.replace(/[\\`*_[\]()<>!#&|~]/g, '\\$&');

const stated = (lines: unknown[]) => lines.filter((line) => typeof line === 'string');

function findings({ totals, bestListings, topStates, topCategories }: SummaryFacts, language: Language): string[] {
    const say = SUMMARY_TEXTS[language];
    const interest = (figures: { views: number; contacts: number }) => formatInterest(figures, language);
    const results = (figures: Figures) =>
        figures.soldValue > 0 ? say.withSales(formatMoney(figures.soldValue), interest(figures)) : interest(figures);
    const [[listing], [state], [category, runnerUp]] = [bestListings, topStates, topCategories];
    return stated([
        say.totals(interest(totals)),
        totals.soldValue > 0 && say.sold(formatMoney(totals.soldValue)),
        listing && say.bestListing(escapeMarkdown(listing.title), results(listing)),
        state && say.bestState(state.state, interest(state)),
        category &&
            runnerUp &&
            category.contactsPerListing > runnerUp.contactsPerListing &&
            say.bestCategory(category.category, formatNumber(category.contactsPerListing)),
    ]);
}

/** The most pressing first. */
function tips(facts: SummaryFacts, language: Language): string[] {
    const say = SUMMARY_TEXTS[language];
    const { totals, activeListings, worstListings, topStates } = facts;
    const passedOver = worstListings.find(({ views, contacts }) => views >= TELLING_VIEWS && contacts === 0);
    const unseen = worstListings.find(({ views, contacts }) => views + contacts === 0);
    return stated([
        activeListings.offersWithoutPhotos > 0 && say.addPhotos(activeListings.offersWithoutPhotos),
        activeListings.offersWithoutPrice > 0 && say.addPrices(activeListings.offersWithoutPrice),
        passedOver &&
            say.seenNotContacted(escapeMarkdown(passedOver.title), formatTally(passedOver.views, 'views', language)),
        unseen && say.unseen(escapeMarkdown(unseen.title)),
        topStates[0] && say.shipTo(topStates[0].state),
        activeListings.barelyDescribed > 0 && say.describe(activeListings.barelyDescribed),
        activeListings.featured === 0 && say.feature,
        totals.contacts > 0 &&
            totals.soldValue === 0 &&
            say.recordSales(formatTally(totals.contacts, 'contacts', language)),
        say.share,
    ]).slice(0, MAX_TIPS);
}

/** The summary of a server that has no model. */
export function writeByRules(facts: SummaryFacts, language: Language): string {
    const say = SUMMARY_TEXTS[language];
    return [
        `## ${say.overview(facts.periodDays)}`,
        ...findings(facts, language).map((line) => `- ${line}`),
        '',
        `## ${say.tips}`,
        ...tips(facts, language).map((tip, index) => `${index + 1}. ${tip}`),
    ].join('\n');
}
