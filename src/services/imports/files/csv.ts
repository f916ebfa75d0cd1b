import { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { CsvError, type Options, parse } from 'csv-parse';
import { parse as parseAtOnce } from 'csv-parse/sync';
import { Failure } from '../../../failure';

const SAMPLE = { records: 40, characters: 100_000 };
const CHUNK_BYTES = 16 * 1024;
/** Excel writes a record of bare separators for each row that was ever formatted, so this is well past the row limit. */
const MOST_RECORDS = 70_000;

const AS_PEOPLE_SAVE_IT: Options = {
    record_delimiter: ['\r\n', '\n', '\r'],
    ltrim: true,
    relax_column_count: true,
    relax_quotes: true,
};

/** The first records, as they would read with this separator. */
export const sampleRecords = (text: string, delimiter: string): string[][] =>
    parseAtOnce(text.slice(0, SAMPLE.characters), {
        ...AS_PEOPLE_SAVE_IT,
        delimiter,
        to: SAMPLE.records,
        skip_records_with_error: true,
    });

async function* inChunks(bytes: Buffer) {
    for (let at = 0; at < bytes.length; at += CHUNK_BYTES) {
        yield bytes.subarray(at, at + CHUNK_BYTES);
        await nextTurn();
    }
}

/** Each record with its row's number, with turns for other requests between them. */
export async function* readRecords(text: string, delimiter: string) {
    const records = Readable.from(inChunks(Buffer.from(text))).pipe(parse({ ...AS_PEOPLE_SAVE_IT, delimiter }));
    let number = 0;
    try {
        for await (const values of records) {
            if (++number > MOST_RECORDS) throw new Failure('list_too_long');
            yield { number, values: values as string[] };
        }
    } catch (cause) {
        if (!(cause instanceof CsvError)) throw cause;
        throw new Failure('list_bad_quotes', { values: { line: Number(cause.records) }, cause });
    }
}
