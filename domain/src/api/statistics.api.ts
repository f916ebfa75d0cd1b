import { z } from 'zod';
import { CATEGORIES, KINDS, PACKS, STATUSES, UNITS } from '../listing';
import { STATE_CODES } from '../states';
import { idField, instantField, pageOf, pageQuery } from './fields';
import { type FailureTable, contracts } from './route';
import { complain } from './validate';

export const PERIODS = [7, 30, 90] as const;
export type Period = (typeof PERIODS)[number];
export const DEFAULT_PERIOD: Period = 30;
export const SUMMARY_WAIT_HOURS = 24;

export const periodQuery = z.object({
    days: z.coerce
        .number<number | string>()
        .superRefine((days, context) => {
            if (PERIODS.some((period) => period === days)) return;
            complain(context, { es: 'Elige 7, 30 o 90 días.', en: 'Choose 7, 30 or 90 days.' });
        })
        .meta({ enum: [...PERIODS] })
        .default(DEFAULT_PERIOD),
});

const interest = z.object({ views: z.number(), contacts: z.number() });
const figures = interest.extend({ soldValue: z.number() });
export type Figures = z.output<typeof figures>;

/** A guest has no state, and neither has a member without a profile. */
const stateFigures = interest.extend({ state: z.enum([...STATE_CODES, 'unknown']) });
export type StateFigures = z.output<typeof stateFigures>;

const categoryFigures = figures.extend({
    category: z.enum(CATEGORIES),
    listings: z.number(),
    contactsPerListing: z.number(),
});
export type CategoryFigures = z.output<typeof categoryFigures>;

const listingHeading = z.object({ id: idField, title: z.string(), status: z.enum(STATUSES) });

const listingFigures = listingHeading.extend(figures.shape);
export type ListingFigures = z.output<typeof listingFigures>;

const statistics = z.object({
    days: z.number(),
    totals: figures,
    /** Only the states that had activity, the busiest first. */
    byState: z.array(stateFigures),
    /** By contacts per listing. */
    byCategory: z.array(categoryFigures),
    /** Those that are active or had activity, the most contacted first. `cursor` and `limit` page this list. */
    listings: pageOf(listingFigures),
});
export type Statistics = z.output<typeof statistics>;

const dailyStat = figures.extend({ day: z.iso.date() });
export type DailyStat = z.output<typeof dailyStat>;

const listingStatistics = z.object({
    days: z.number(),
    listing: listingHeading.extend({
        kind: z.enum(KINDS),
        unit: z.enum(UNITS),
        pack: z.enum(PACKS).nullable(),
        quantityLeft: z.number().nullable(),
    }),
    totals: figures,
    /** Every day of the period, ending today. */
    daily: z.array(dailyStat),
});
export type ListingStatistics = z.output<typeof listingStatistics>;

const summaryWriter = z.enum(['model', 'rules']);

const aiSummary = z.object({
    id: idField,
    userId: idField,
    periodDays: z.number(),
    markdown: z.string(),
    writer: summaryWriter,
    createdAt: instantField,
});
export type AiSummary = z.output<typeof aiSummary>;

const summaryStatus = z.object({
    last: aiSummary.nullable(),
    /** What will write the next summary: the model or the rules. */
    writer: summaryWriter,
    enoughData: z.boolean(),
    /** The wait until another summary may be asked for, or 0 if there is none. */
    waitSeconds: z.number(),
    /** A summary is being written. It is saved even if its caller has stopped waiting. */
    writing: z.boolean(),
});
export type SummaryStatus = z.output<typeof summaryStatus>;

export const statisticsRoutes = contracts({
    statistics: {
        summary: 'My views, contacts and value sold: in total, by state, by category and by listing',
        query: pageQuery.extend(periodQuery.shape),
        response: statistics,
    },
    listingStatistics: {
        summary: 'One of my listings, day by day',
        query: periodQuery,
        response: listingStatistics,
    },
    lastSummary: {
        summary: 'My last summary',
        response: aiSummary,
    },
    summaryStatus: {
        summary: 'My last summary, if any, and whether I may ask for another',
        response: summaryStatus,
    },
    generateSummary: {
        summary: `Write a summary of my business, once in ${SUMMARY_WAIT_HOURS} hours`,
        created: true,
        response: aiSummary,
    },
});

export const statisticsFailures = {
    no_summary: { status: 404, es: 'Todavía no tienes un resumen.', en: 'You have no summary yet.' },
    not_enough_data: { status: 409, es: 'Aún no hay datos suficientes', en: 'Not enough data yet' },
    summary_too_soon: {
        status: 429,
        es: 'Podrás generar otro resumen en {wait}.',
        en: 'You can generate another summary in {wait}.',
    },
    summary_in_progress: {
        status: 429,
        es: 'Tu resumen ya se está escribiendo. Espera un momento.',
        en: 'Your summary is already being written. Wait a moment.',
    },
    summary_failed: {
        status: 503,
        es: 'No pudimos escribir tu resumen. Puedes intentarlo de nuevo.',
        en: 'We could not write your summary. You can try again.',
    },
} satisfies FailureTable;
