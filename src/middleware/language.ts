import { DEFAULT_LANGUAGE, LANGUAGES, type Language } from '@mercado-textil/domain';
import type { Request } from 'express';

export const languageOf = (request: Request) =>
    (request.acceptsLanguages(...LANGUAGES) as Language | false) || DEFAULT_LANGUAGE;
