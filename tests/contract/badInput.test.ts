import { api } from '@mercado-textil/domain';
import fc from 'fast-check';
import { z } from 'zod';
import { SAMPLE_OFFER, samplePhoto } from '../support/samples';
import { useServer } from '../support/server';
import { newVisitor } from '../support/signUp';

const RUNS = Number(process.env.BAD_INPUT_RUNS ?? 60);

const server = useServer({ TRUST_PROXY: '1', LOG_LEVEL: 'silent' });
beforeAll(() => void jest.spyOn(console, 'log').mockImplementation());

const nested = (depth: number) => JSON.parse('['.repeat(depth) + ']'.repeat(depth));
const cursor = (position: unknown) => Buffer.from(JSON.stringify(position)).toString('base64url');
const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

const awkwardText = fc.oneof(
    fc.constantFrom(
        '',
        ' ',
        '\0',
        'a\0b',
        '\ud83d',
        'tela \udc00',
        "'; --",
        '%_\\',
        '&|!:*()',
        '<b>',
        '{0}',
        '__proto__',
    ),
    fc.string({ unit: 'binary', maxLength: 30 }),
    fc.constantFrom(59, 81, 199, 3000).map((length) => 'ñ'.repeat(length)),
    fc.constantFrom(60, 80).map((length) => 'ﷺ'.repeat(length)),
);
const awkwardNumber = fc.constantFrom(
    0,
    -0.5,
    -1,
    1e-9,
    0.001,
    999_999_999.99,
    999_999_999,
    1e9,
    2 ** 31,
    2 ** 53,
    1e308,
);
const awkward = fc.oneof(
    awkwardText,
    awkwardNumber,
    fc.constantFrom(null, true, [], {}, [null], nested(2000)),
    fc.jsonValue({ maxDepth: 2 }),
    fc.array(fc.oneof(awkwardNumber, awkwardText, fc.constant(UNKNOWN_ID)), { maxLength: 5 }).map(cursor),
);

/** Values that fit a schema, so that awkward ones beside them get past validation and reach the database. */
function fitting(schema, ids: string[]): fc.Arbitrary<unknown> {
    const choices = schema.anyOf ?? schema.oneOf;
    if (choices) return fc.oneof(...choices.map((choice) => fitting(choice, ids)));
    if (schema.enum || 'const' in schema) return fc.constantFrom(...(schema.enum ?? [schema.const]));
    if (schema.format === 'uuid') return fc.constantFrom(...ids);
    if (schema.type === 'object') {
        const fields = Object.entries(schema.properties ?? {}).map(([name, field]) => [name, fitting(field, ids)]);
        const shape = Object.fromEntries(fields);
        // A few optional fields at a time, or nearly every request would be refused.
        const optional = fc.subarray(Object.keys(shape), { maxLength: Math.min(3, fields.length) });
        return optional.chain((names) =>
            fc.record(Object.fromEntries([...(schema.required ?? []), ...names].map((name) => [name, shape[name]]))),
        );
    }
    if (schema.type === 'array') return fc.array(fitting(schema.items, ids), { maxLength: 2 });
    if (schema.type === 'boolean') return fc.boolean();
    if (schema.type === 'number' || schema.type === 'integer')
        return fc.oneof(fc.integer({ min: 1, max: 9 }), awkwardNumber);
    if (schema.type === 'null') return fc.constant(null);
    return fc.oneof(fc.constantFrom('mezclilla', '5550009999', 'a@example.com', '123456', 'EKU9003173C9'), awkwardText);
}

/** Input for one part of a route: fitting, then perhaps spoiled in one field. */
function inputFor(part, ids: string[], sample?: object) {
    if (!part) return fc.constant(undefined);
    const schema = z.toJSONSchema(part, { io: 'input', unrepresentable: 'any' });
    const base = sample
        ? fitting({ ...schema, required: [] }, ids).map((fields) => ({ ...sample, ...fields }))
        : fitting(schema, ids);
    const field = fc.constantFrom(...Object.keys(schema.properties ?? {}), 'unknown');
    return fc.oneof(
        base,
        fc.tuple(base, field, awkward).map(([fields, name, value]) => ({ ...fields, [name]: value })),
    );
}

const asText = (fields = {}) =>
    Object.entries(fields).map(([name, value]) => [name, typeof value === 'string' ? value : JSON.stringify(value)]);

const takesInput = (route) => route.query || route.body || route.path.includes(':');

it.each(Object.values(api).filter(takesInput))('$method $path never fails on bad input', async (route) => {
    const caller = await server.member({ role: route.access === 'moderator' ? 'moderator' : 'member' });
    const other = await server.member();
    const ids = [(await caller.publish()).id, (await other.publish()).id, caller.id, other.id, UNKNOWN_ID];
    const photo = await samplePhoto('navy', 8, 8);
    const id = fc.oneof(
        { weight: 9, arbitrary: fc.constantFrom(...ids) },
        fc.constantFrom('1', '%00', '%ED%A0%BD', '%'),
    );
    const body = inputFor(route.body, ids, route === api.createListing ? SAMPLE_OFFER : undefined);

    const neverFails = fc.asyncProperty(id, inputFor(route.query, ids), body, async (someId, query, fields) => {
        const path = `${route.path.replace(/:\w+/g, someId)}?${new URLSearchParams(asText(query))}`;
        const request = caller[route.method](path).set(newVisitor());
        if (route.upload) request.field(Object.fromEntries(asText(fields))).attach('file', photo, 'photo.jpg');
        else request.send(fields);
        const reply = await request;
        expect(reply.status).toBeLessThan(500);
        if (reply.status >= 400 && reply.status !== 431)
            expect(reply.body.error.message).not.toMatch(/undefined|Invalid/);
    });
    await fc.assert(neverFails, { numRuns: RUNS, endOnFailure: true });
});
