import type { ColumnRole, RowCorrection } from '@mercado-textil/domain';
import { PROBLEMS, type RowProblem, cellProblem } from '../plan/problems';
import { type SourceRow, allOf, valueOf } from './sourceRows';

const MONTH = '(?:ene|feb|mar|abr|may|jun|jul|ago|sept?|oct|nov|dic)\\.?';
/** What Excel makes of a typed 3/4 or 2/40. It writes months in lower case, so the code MAR-01 is not one. */
const PARTIAL_DATE = new RegExp(`^(?:\\d\\d?-${MONTH}|${MONTH}-\\d\\d)$`);
const SCIENTIFIC = /^\d(?:[.,]\d+)?E\+\d\d$/;

const NEVER_DATES: readonly ColumnRole[] = [
    'code',
    'name',
    'size',
    'width',
    'weight',
    'model',
    'partNumber',
    'variant',
];

/** A value that Excel changed on its own, so that what the seller typed can no longer be known. */
export function alteredCellIn(row: SourceRow, correction: RowCorrection): RowProblem | undefined {
    if (valueOf(row, 'listingId')) return undefined;
    const code = valueOf(row, 'code')?.cell ?? '';
    if (typeof code === 'string' && SCIENTIFIC.test(code)) return cellProblem('code', code, PROBLEMS.shortenedCode);
    for (const role of NEVER_DATES) {
        if (role === 'name' && correction.title) continue;
        const date = allOf(row, role).find(({ cell }) => PARTIAL_DATE.test(`${cell}`));
        if (date) return cellProblem(role, date.cell, PROBLEMS.turnedIntoDate);
    }
    return undefined;
}
