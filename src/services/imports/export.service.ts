import type { Language } from '@mercado-textil/domain';
import writeWorkbook from 'write-excel-file/node';
import type { Context } from '../../context';
import { asWritten } from '../accounts/ownPhones';
import { allOwnListings } from '../listings/ownListings.service';
import { mapPaced } from '../pacing';
import { exportLayout } from './tables/exportLayout';
import type { Cell, Column } from './types';

const SHEET = { es: 'Anuncios', en: 'Listings' };
const WIDTHS: Partial<Record<NonNullable<Column['role']>, number>> = {
    name: 44,
    description: 50,
    category: 24,
    listingId: 38,
};
const USUAL_WIDTH = 16;

/** The text format keeps a code's zeros, and a title that starts with =, as they are even when the cell is edited. */
const toWorkbookCell = (cell: Cell) => (typeof cell === 'string' ? { value: cell, type: String, format: '@' } : cell);

/** The seller's active and paused listings, oldest first, as a workbook that can be loaded again. */
export async function exportListings(context: Context, ownerId: string, language: Language): Promise<Buffer> {
    const { columns, cellsOf } = exportLayout(language);
    const listings = (await allOwnListings(context, ownerId)).filter(
        ({ status }) => status === 'active' || status === 'paused',
    );
    const rows = await mapPaced(listings, (listing) =>
        cellsOf({ ...asWritten(listing), quantity: listing.quantityLeft }).map(toWorkbookCell),
    );
    const header = columns.map(({ label }) => ({ value: label, fontWeight: 'bold' as const }));
    return writeWorkbook([header, ...rows], {
        sheet: SHEET[language],
        stickyRowsCount: 1,
        columns: columns.map(({ role }) => ({ width: (role && WIDTHS[role]) ?? USUAL_WIDTH })),
    }).toBuffer();
}
