import type { Listing, ListingCard, Poster } from '@mercado-textil/domain';
import { type InferResult, type NotNull, sql } from 'kysely';
import type { Database } from '../../config/database';
import type { Context } from '../../context';
import { photoUrl, thumbnailUrl } from '../media/photoFiles';
import { signalsIn, textOfListing, textOfProfile } from '../trust/riskSignals';

/** What `toCard` needs, from `listings` joined to its owner in `users`. */
const CARD_COLUMNS = [
    'listings.id',
    'listings.ownerId',
    'listings.kind',
    'listings.category',
    'listings.subcategory',
    'listings.title',
    sql<string | null>`listings.photos[1]`.as('cover'),
    'listings.price',
    'listings.priceTiers',
    'listings.plusVat',
    'listings.unit',
    'listings.pack',
    'listings.sku',
    'listings.neededBy',
    'listings.quantityLeft',
    'listings.condition',
    'listings.state',
    'listings.municipality',
    'listings.attributes',
    'listings.featured',
    'listings.status',
    'listings.createdAt',
    'users.verified',
    'users.status as ownerStatus',
] as const;

export const selectCards = (db: Database) =>
    db.selectFrom('listings').innerJoin('users', 'users.id', 'listings.ownerId').select(CARD_COLUMNS);

export type CardRow = InferResult<ReturnType<typeof selectCards>>[number];

/** Only its owner and moderators are ever given such a listing, and its photos need signed addresses. */
const isOutOfView = ({ status, ownerStatus }: CardRow) => status === 'hidden' || ownerStatus !== 'active';

export function toCard(context: Context, row: CardRow): ListingCard {
    return {
        id: row.id,
        ownerId: row.ownerId,
        kind: row.kind,
        category: row.category,
        subcategory: row.subcategory,
        title: row.title,
        thumbnail: row.cover && thumbnailUrl(context, row.cover, isOutOfView(row)),
        price: row.price,
        priceTiers: row.priceTiers,
        plusVat: row.plusVat,
        unit: row.unit,
        pack: row.pack,
        sku: row.sku,
        neededBy: row.neededBy,
        quantityLeft: row.quantityLeft,
        condition: row.condition,
        state: row.state,
        municipality: row.municipality,
        attributes: { color: row.attributes.color, partNumber: row.attributes.partNumber },
        featured: row.featured,
        verified: row.verified === 'verified',
        status: row.status,
        createdAt: row.createdAt.toISOString(),
    };
}

const POSTER_COLUMNS = [
    'users.businessName',
    'users.businessType',
    'users.state as posterState',
    'users.municipality as posterMunicipality',
    'users.logoKey',
    'users.createdAt as memberSince',
] as const;
type WithProfile = Record<'businessName' | 'businessType' | 'posterState' | 'posterMunicipality', NotNull>;

/** Members who have a profile. */
export const selectPosters = (db: Database) =>
    db
        .selectFrom('users')
        .select(['users.id as ownerId', 'users.verified', 'users.status as ownerStatus', ...POSTER_COLUMNS])
        .where('users.businessName', 'is not', null)
        .$narrowType<WithProfile>();

export function toPoster(context: Context, row: InferResult<ReturnType<typeof selectPosters>>[number]): Poster {
    return {
        id: row.ownerId,
        businessName: row.businessName,
        businessType: row.businessType,
        state: row.posterState,
        municipality: row.posterMunicipality,
        logoUrl: row.logoKey && row.ownerStatus === 'active' ? thumbnailUrl(context, row.logoKey) : null,
        verified: row.verified === 'verified',
        memberSince: row.memberSince.toISOString(),
    };
}

export const selectListings = (db: Database) =>
    selectCards(db)
        .select([
            'listings.description',
            'listings.photos',
            'listings.quantityInitial',
            'listings.written',
            'listings.viewCount',
            'listings.contactCount',
            'listings.favoriteCount',
            'listings.hiddenReason',
            'listings.updatedAt',
            'listings.confirmedAt',
            sql<boolean>`users.call_phone is not null`.as('canCall'),
            'users.about',
            'users.written as posterWritten',
            ...POSTER_COLUMNS,
        ])
        .$narrowType<WithProfile>();

export function toListing(context: Context, row: InferResult<ReturnType<typeof selectListings>>[number]): Listing {
    const texts = `${textOfListing(row)}\n${textOfProfile({ ...row, written: row.posterWritten })}`;
    return {
        ...toCard(context, row),
        description: row.description,
        photos: row.photos.map((key) => photoUrl(context, key, isOutOfView(row))),
        quantityInitial: row.quantityInitial,
        attributes: row.attributes,
        poster: toPoster(context, row),
        warnings: signalsIn(texts, context.publicUrl),
        canCall: row.canCall,
        viewCount: row.viewCount,
        contactCount: row.contactCount,
        favoriteCount: row.favoriteCount,
        hiddenReason: row.hiddenReason,
        updatedAt: row.updatedAt.toISOString(),
        confirmedAt: row.confirmedAt.toISOString(),
    };
}
