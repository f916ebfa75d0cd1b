import type { z } from 'zod';
import type { Bilingual } from '../language';

/**
 * Who may call a route.
 * - `anyone`: guests too; a token, if sent, must be good.
 * - `account`: any signed-in account, even one that is suspended or has no profile yet.
 * - `member`: signed in and not suspended.
 * - `trader`: a member with a profile.
 * - `moderator`: a member with that role.
 */
export type Access = 'anyone' | 'account' | 'member' | 'trader' | 'moderator';

/** One route's contract. It feeds the server's validation, the app's types and OpenAPI. */
export interface Route {
    method: 'get' | 'post' | 'put' | 'patch' | 'delete';
    /** Every `:parameter` is an id. */
    path: string;
    summary: string;
    access: Access;
    query?: z.ZodObject;
    body?: z.ZodType;
    /** The body is multipart form data, with a picture in `file`. */
    upload?: true;
    /** A repeated `Idempotency-Key` header returns the first result. */
    idempotent?: true;
    /** Left out for a 204. */
    response?: z.ZodType;
    created?: true;
}

export const route = <const R extends Route>(contract: R) => contract;

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
    ? Name | ParamNames<Rest>
    : Path extends `${string}:${infer Name}`
      ? Name
      : never;

export type ParamsOf<R extends Route> = Record<ParamNames<R['path']>, string>;
/** A part of a request as the caller sends it. */
export type Sent<R extends Route, Part extends 'query' | 'body'> = R[Part] extends z.ZodType
    ? z.input<R[Part]>
    : undefined;
/** A part of a request after validation. */
export type Received<R extends Route, Part extends 'query' | 'body'> = R[Part] extends z.ZodType
    ? z.output<R[Part]>
    : undefined;
export type ReplyOf<R extends Route> = R['response'] extends z.ZodType ? z.output<R['response']> : undefined;

/** An expected failure. `{name}` in a message is filled in where it is raised. */
type FailureDeclaration = Bilingual & { status: number };
export type FailureTable = Record<string, FailureDeclaration>;
