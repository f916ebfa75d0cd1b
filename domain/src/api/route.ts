import type { z } from 'zod';
import type { Bilingual } from '../language';
import { ROUTES, type RouteAddress, type RouteName } from './routes';

/** What a route takes and answers. */
interface Contract {
    summary: string;
    query?: z.ZodObject;
    body?: z.ZodType;
    /** The body is multipart form data, with a picture in `file`, or what `accepts` names. */
    upload?: true;
    accepts?: 'priceList';
    /** A repeated `Idempotency-Key` header does not make the write again. See `writeOnce`. */
    idempotent?: true;
    /** Left out for a 204. */
    response?: z.ZodType;
    created?: true;
}

/** A route in full. It feeds the server's validation, the app's types and OpenAPI. */
export type Route = RouteAddress & Contract;

/** Joins each contract to the line of `ROUTES` that has its name. */
export function contracts<const Table extends { [Name in keyof Table]: Name extends RouteName ? Contract : never }>(
    table: Table,
) {
    const names = Object.keys(table) as (keyof Table & RouteName)[];
    const routes: object = Object.fromEntries(names.map((name) => [name, { ...ROUTES[name], ...table[name] }]));
    return routes as { [Name in keyof Table & RouteName]: (typeof ROUTES)[Name] & Table[Name] };
}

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
export type ReplyOf<R extends Route> = R['response'] extends z.ZodType
    ? z.output<R['response']>
    : R['download'] extends string
      ? ArrayBuffer
      : undefined;

/** An expected failure. `{name}` in a message is filled in where it is raised. */
type FailureDeclaration = Bilingual & { status: number };
export type FailureTable = Record<string, FailureDeclaration>;
