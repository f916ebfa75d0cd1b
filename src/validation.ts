import { type Language, validate } from '@mercado-textil/domain';
import type { z } from 'zod';
import { Failure } from './failure';

export function validOrFail<Schema extends z.ZodType>(schema: Schema, input: unknown, language: Language) {
    const result = validate(schema, input, language);
    if ('fields' in result) throw new Failure('invalid_input', { fields: result.fields });
    return result.value;
}
