import { type Context, transact } from '../../context';
import type { Viewer } from '../accounts/sessions.service';
import { lockOwnListing } from '../listings/reading.service';

/** The viewer's own listing in any status, refused to others exactly as an edit would be. */
export const getOwnListing = (context: Context, viewer: Viewer, id: string) =>
    transact(context, (trx) => lockOwnListing(trx, viewer, id));
