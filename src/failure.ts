import { FAILURES, type FailureCode, type FieldErrors, type Language } from '@mercado-textil/domain';

interface Details {
    /** The field that the message belongs beside. */
    field?: string;
    fields?: FieldErrors;
    /** Fills the message's `{name}` placeholders. */
    values?: Record<string, string | number>;
    /** Seconds, for a 429. */
    retryAfter?: number;
    /** For the log. */
    cause?: unknown;
}

/** An expected failure, which the caller sees with its code and a message in their language. */
export class Failure extends Error {
    constructor(
        readonly code: FailureCode,
        readonly details: Details = {},
    ) {
        super(code, { cause: details.cause });
    }

    get status(): number {
        return FAILURES[this.code].status;
    }

    describe(language: Language) {
        const { field, fields, values, retryAfter } = this.details;
        const message = FAILURES[this.code][language].replace(/\{(\w+)\}/g, (_, name: string) => `${values?.[name]}`);
        return { code: this.code, message, fields: field ? { [field]: message } : fields, retryAfter };
    }
}
