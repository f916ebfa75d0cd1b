import { createHash } from 'node:crypto';
import { FILLER_WORDS, MISSPELLINGS, SUBCATEGORIES, lazy, synonymGroups, termsOf } from '@mercado-textil/domain';
import { version } from '../../../../package.json';
import { FILING } from '../vocabulary/filingTable';
import { lexicon } from '../vocabulary/lexicon';
import { toEntry } from './entries';

/** A listing for each subcategory, whose terms change when the way of reading listings does. */
const sampleEntries = () =>
    SUBCATEGORIES.map((subcategory) => {
        const { category, slug, unit, condition } = subcategory;
        return toEntry({
            ...{ kind: 'offer', category, subcategory: slug, unit, condition, state: 'PUE', municipality: 'Tehuacán' },
            ...{ title: termsOf(subcategory).join(' '), description: '', sku: null, photos: [], attributes: {} },
            ...{ pack: null, plusVat: false },
        });
    });

/** Changes with the vocabulary and with each release, which has the stored entries and anchors worked out again. */
export const vocabularyVersion = lazy(() => {
    const words = [lexicon.words.map(({ spelling }) => spelling), [...FILLER_WORDS], [...MISSPELLINGS]];
    const vocabulary = JSON.stringify([version, words, synonymGroups(), FILING, sampleEntries()]);
    return createHash('sha256').update(vocabulary).digest().readUIntBE(0, 6);
});
