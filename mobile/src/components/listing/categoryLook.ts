import type { Category, ListingStatus } from '@mercado-textil/domain';
import type { Tone } from '../../constants/theme';
import type { IconName } from '../kit/Icon';

export const CATEGORY_LOOKS: Record<Category, { icon: IconName; tone: Tone }> = {
    machinery: { icon: 'cog-outline', tone: 'info' },
    fabrics: { icon: 'layers-outline', tone: 'brand' },
    trims: { icon: 'cut-outline', tone: 'gold' },
    services: { icon: 'shirt-outline', tone: 'success' },
};

export const STATUS_TONES: Record<ListingStatus, Tone> = {
    draft: 'neutral',
    active: 'success',
    paused: 'warning',
    sold: 'info',
    hidden: 'danger',
    removed: 'neutral',
};
