import sharp from 'sharp';

export const SAMPLE_PROFILE = {
    businessName: 'Taller de prueba',
    businessType: 'workshop',
    state: 'PUE',
    municipality: 'Tehuacán',
} as const;

export const SAMPLE_OFFER = {
    kind: 'offer',
    category: 'fabrics',
    subcategory: 'mezclilla',
    title: 'Mezclilla rígida 14 oz',
    price: 80,
    unit: 'meter',
    quantity: 50,
    condition: 'new',
    state: 'PUE',
    municipality: 'Tehuacán',
} as const;

let phones = 0;
/** A made-up number that no other call in this process has returned. */
export const samplePhone = () => `+52555${String(++phones).padStart(7, '0')}`;

export const samplePhoto = (background = 'navy', width = 640, height = 480) =>
    sharp({ create: { width, height, channels: 3, background } })
        .jpeg()
        .toBuffer();
