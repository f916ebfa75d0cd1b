import type { Language, ParamsOf, Received, ReplyOf, Route } from '@mercado-textil/domain';
import type { Request, Response } from 'express';
import type { Context } from '../context';
import type { Viewer } from '../services/accounts/viewer.service';
import type { Idempotency } from '../services/idempotency/idempotency.service';
import type { JsonText } from '../services/jsonText';
import type { MarketView } from '../services/search/sync/market.service';

/** A request that has passed its route's guard and schemas. */
export interface Call<R extends Route> {
    context: Context;
    viewer: R['access'] extends 'anyone' ? Viewer | null : Viewer;
    language: Language;
    params: ParamsOf<R>;
    query: Received<R, 'query'>;
    body: Received<R, 'body'>;
    file: R['upload'] extends true ? Buffer : undefined;
    /** For `writeOnce`. Null when the call has no `Idempotency-Key`. */
    idempotency: Idempotency | null;
    /** For the client's address, cookies and replies that are not JSON. */
    request: Request;
    response: Response;
}

export type Controller<R extends Route> = (
    call: Call<R>,
) => Promise<R['response'] extends object ? ReplyOf<R> : unknown>;

/** Also gets the market as the caller sees it. */
export type SearchController<R extends Route> = (
    call: Call<R>,
    view: MarketView,
) => Promise<ReplyOf<R> | JsonText<ReplyOf<R>>>;
