import type { ListingCard } from '@mercado-textil/domain';
import { useTexts } from '../../i18n';
import { Pill } from '../kit/Pill';
import { STATUS_TONES } from './categoryLook';

/** A request is not sold: its poster has found what they wanted. */
export function StatusPill({ listing: { kind, status } }: { listing: Pick<ListingCard, 'kind' | 'status'> }) {
    const { common, matching } = useTexts();
    const label = kind === 'request' && status === 'sold' ? matching.filled : common.statuses[status];
    return <Pill label={label} tone={STATUS_TONES[status]} />;
}
