import type { Api, RouteName, ParamsOf, ReplyOf, Route, Sent } from '@mercado-textil/domain';
import { ROUTES } from '@mercado-textil/domain/api/routes';
import { currentTexts } from '../i18n';
import { currentUser, setUser } from '../stores/session';
import { ApiError } from './ApiError';
import { checkConnection } from './connectivity';
import { accessToken, dropTokens } from './credentials';
import type { UploadFile } from './filePart';
import { repeatIfLost } from './repeatableWrites';
import { type RequestParts, send } from './transport';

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

async function sendAs<Reply>(token: string | undefined, name: RouteName, parts: RequestParts): Promise<Reply> {
    if (token || ROUTES[name].access === 'anyone') return send(name, parts, token);
    throw new ApiError(currentTexts().common.errors.signInRequired, {
        kind: 'refused',
        status: 401,
        code: 'sign_in_required',
    });
}

async function sendSignedIn<Reply>(name: RouteName, parts: RequestParts): Promise<Reply> {
    const token = await accessToken();
    try {
        return await sendAs(token, name, parts);
    } catch (error) {
        if (!token || !isUnauthorized(error)) throw error;
    }
    const renewed = await accessToken(token);
    try {
        return await sendAs(renewed, name, parts);
    } catch (error) {
        if (isUnauthorized(error) && renewed && renewed === (await accessToken())) await dropTokens();
        throw error;
    }
}

/** Some failures affect the whole app, and not only the call that met them. */
function applyToApp(error: unknown): void {
    if (!(error instanceof ApiError)) return;
    if (error.kind === 'offline' || error.kind === 'timeout') void checkConnection();
    const user = currentUser();
    if (user && error.code === 'suspended') setUser({ ...user, status: 'suspended' });
}

/** Calls a route of the contract as the current member or guest. Fails with an `ApiError`. */
export async function call<Name extends RouteName>(
    name: Name,
    ...[options]: CallArguments<Api[Name]>
): Promise<ReplyOf<Api[Name]>> {
    try {
        return await repeatIfLost(name, (options ?? {}) as RequestParts, (parts) => sendSignedIn(name, parts));
    } catch (error) {
        applyToApp(error);
        throw error;
    }
}
