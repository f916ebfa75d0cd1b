import type { ListingCard, User } from '@mercado-textil/domain';

const OWNER_ID = '00000000-0000-4000-8000-000000000001';

export const sampleUser = (changes: Partial<User> = {}): User => ({
    id: '00000000-0000-4000-8000-000000000002',
    authId: 'taller@example.com',
    businessName: 'Taller de muestra',
    businessType: 'workshop',
    state: 'PUE',
    municipality: 'Tehuacán',
    whatsapp: '+522220000000',
    callPhone: null,
    logoUrl: null,
    verified: 'none',
    role: 'member',
    plan: 'pro_launch',
    status: 'active',
    language: 'es',
    alerts: { favorite: true, contact: true, match: true, saved_search: true, price_drop: true },
    createdAt: '2026-01-15T18:00:00.000Z',
    ...changes,
});

export const sampleCard = (changes: Partial<ListingCard> = {}): ListingCard => ({
    id: '00000000-0000-4000-8000-0000000000a1',
    ownerId: OWNER_ID,
    kind: 'offer',
    category: 'fabrics',
    subcategory: 'mezclilla',
    title: 'Mezclilla 14 oz índigo',
    thumbnail: null,
    price: 80,
    unit: 'meter',
    quantityLeft: 50,
    condition: 'new',
    state: 'JAL',
    municipality: 'Zapotlanejo',
    featured: false,
    verified: false,
    status: 'active',
    createdAt: '2026-01-15T18:00:00.000Z',
    ...changes,
});
