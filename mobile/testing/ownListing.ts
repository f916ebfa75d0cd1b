import type { Listing } from '@mercado-textil/domain';
import { sampleCard, sampleUser } from './samples';

/** A listing of `sampleUser()`, confirmed just now. */
export function ownListing(changes: Partial<Listing> = {}): Listing {
    const { id, businessName, businessType, state, municipality, createdAt } = sampleUser();
    const now = new Date().toISOString();
    return {
        ...sampleCard({ ownerId: id }),
        description: '',
        photos: [],
        quantityInitial: 50,
        attributes: {},
        poster: {
            id,
            businessName,
            businessType,
            state,
            municipality,
            logoUrl: null,
            verified: false,
            memberSince: createdAt,
        },
        canCall: false,
        viewCount: 0,
        contactCount: 0,
        favoriteCount: 0,
        warnings: [],
        hiddenReason: null,
        updatedAt: now,
        confirmedAt: now,
        ...changes,
    };
}
