import { FAILURES, type ParamsOf, type ReplyOf, type Route, type Sent } from '@mercado-textil/domain';
import { currentLanguage } from '../i18n';
import { ApiError } from './ApiError';
import { accessToken, dropTokens } from './credentials';
import type { UploadFile } from './filePart';
import { type Endpoint, type RequestParts, send } from './transport';

/** A part that can be left out when it has no required field. */
type Part<Name extends string, Value> = [Value] extends [undefined]
    ? { [Key in Name]?: undefined }
    : object extends Value
      ? { [Key in Name]?: Value }
      : { [Key in Name]: Value };

type CallOptions<R extends Route> = Part<'params', ParamsOf<R>> &
    Part<'query', Sent<R, 'query'>> &
    Part<'body', Sent<R, 'body'>> &
    Part<'file', R['upload'] extends true ? UploadFile : undefined> &
    Pick<RequestParts, 'idempotencyKey' | 'signal' | 'onProgress'>;

type CallArguments<R extends Route> = object extends CallOptions<R> ? [CallOptions<R>?] : [CallOptions<R>];

const isUnauthorized = (error: unknown) => error instanceof ApiError && error.status === 401;

async function sendAs<Reply>(token: string | undefined, route: Endpoint, parts: RequestParts): Promise<Reply> {
    if (token || route.access === 'anyone') return send(route, parts, token);
    const failure = FAILURES.sign_in_required;
    throw new ApiError(failure[currentLanguage()], { kind: 'refused', status: 401, code: 'sign_in_required' });
}

/** Calls a route of the contract as the current member or guest. Fails with an `ApiError`. */
export async function call<R extends Route>(route: R, ...[options]: CallArguments<R>): Promise<ReplyOf<R>> {
    const parts = (options ?? {}) as RequestParts;
    const token = await accessToken();
    try {
        return await sendAs(token, route, parts);
    } catch (error) {
        if (!token || !isUnauthorized(error)) throw error;
    }
    const renewed = await accessToken(token);
    try {
        return await sendAs(renewed, route, parts);
    } catch (error) {
        if (isUnauthorized(error) && renewed && renewed === (await accessToken())) await dropTokens();
        throw error;
    }
}
