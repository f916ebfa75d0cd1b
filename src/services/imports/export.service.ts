import type { ColumnRole, Language } from '@mercado-textil/domain';
import { Mutex } from 'async-mutex';
import type { Context } from '../../context';
import { asWritten } from '../accounts/ownPhones';
import { allOwnListings } from '../listings/ownListings.service';
import { memberQueue } from '../memberQueue';
import { mapPaced } from '../pacing';
import { writeWorkbook } from './files/workbook';
import { exportLayout } from './tables/exportLayout';

const SHEET = { es: 'Anuncios', en: 'Listings' };
const WIDTHS: Partial<Record<ColumnRole, number>> = { name: 44, description: 50, category: 24, listingId: 38 };
const USUAL_WIDTH = 16;

// Each export takes a thread and holds a whole catalogue.
const exporting = new Mutex();
const memberShare = memberQueue(1);

/** The seller's active and paused listings, oldest first, as a workbook that can be loaded again. */
export function exportListings(context: Context, ownerId: string, language: Language): Promise<Buffer> {
    const { columns, cellsOf } = exportLayout(language);
    const sized = columns.map(({ label, role }) => ({ label, width: (role && WIDTHS[role]) ?? USUAL_WIDTH }));
    async function write() {
        const listings = await allOwnListings(context, ownerId);
        const rows = await mapPaced(
            listings.filter(({ status }) => status === 'active' || status === 'paused'),
            (listing) => cellsOf({ ...asWritten(listing), quantity: listing.quantityLeft }),
        );
        return writeWorkbook(SHEET[language], sized, rows);
    }
    return memberShare(ownerId, () => exporting.runExclusive(write));
}
