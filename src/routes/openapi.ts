import { APP_NAME, IDEMPOTENCY_KEY_MAX, type Route, errorEnvelope } from '@mercado-textil/domain';
import { z } from 'zod';
import { version } from '../../package.json';

function jsonSchema(schema: z.ZodType, io: 'input' | 'output') {
    const { $schema, ...rest } = z.toJSONSchema(schema, { io, unrepresentable: 'any' });
    return rest;
}

const json = (schema: object) => ({ 'application/json': { schema } });

function parameters({ path, query, idempotent }: Route) {
    const { properties = {}, required = [] } = query ? jsonSchema(query, 'input') : {};
    return [
        ...[...path.matchAll(/:(\w+)/g)].map(([, name]) => ({
            name,
            in: 'path',
            required: true,
            schema: { type: 'string', format: 'uuid' },
        })),
        ...Object.entries(properties).map(([name, schema]) => ({
            name,
            in: 'query',
            required: required.includes(name),
            schema,
        })),
        ...(idempotent
            ? [{ name: 'Idempotency-Key', in: 'header', schema: { type: 'string', maxLength: IDEMPOTENCY_KEY_MAX } }]
            : []),
    ];
}

function requestBody({ body, upload }: Route) {
    const schema = body && jsonSchema(body, 'input');
    if (!upload) return schema && { content: json(schema) };
    const properties = { ...schema?.properties, file: { type: 'string', format: 'binary' } };
    const required = [...(schema?.required ?? []), 'file'];
    return { content: { 'multipart/form-data': { schema: { type: 'object', properties, required } } } };
}

function success({ response, download, created }: Route) {
    if (download) return { 200: { description: 'The file', content: { [download]: {} } } };
    if (!response) return { 204: { description: 'Done' } };
    return { [created ? 201 : 200]: { description: 'Done', content: json(jsonSchema(response, 'output')) } };
}

function operation(route: Route) {
    return {
        summary: route.summary,
        description: `Access: ${route.access}.`,
        tags: [route.path.split('/')[1]],
        security: route.access === 'anyone' ? [{}, { bearer: [] }] : [{ bearer: [] }],
        parameters: parameters(route),
        requestBody: requestBody(route),
        responses: {
            ...success(route),
            default: { description: 'Refused', content: json({ $ref: '#/components/schemas/Error' }) },
        },
    };
}

export function describeApi(routes: Route[]) {
    const paths: Record<string, object> = {};
    for (const route of routes) {
        const path = route.path.replace(/:(\w+)/g, '{$1}');
        paths[path] = { ...paths[path], [route.method]: operation(route) };
    }
    return {
        openapi: '3.1.0',
        info: { title: APP_NAME, version },
        paths,
        components: {
            schemas: { Error: jsonSchema(errorEnvelope, 'output') },
            securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
        },
    };
}
