import { formatNumber } from '@mercado-textil/domain/amounts';
import type { Kind } from '@mercado-textil/domain';
import { KINDS } from '@mercado-textil/domain/listing/terms';
import { useTexts } from '../../i18n';
import { Segmented } from '../kit';

interface KindToggleProps {
    kind: Kind;
    onChange: (kind: Kind) => void;
    /** The matches on this side and on the other. A side with none shows no number. */
    counts?: { total: number; otherKind: number };
}

export function KindToggle({ kind, onChange, counts }: KindToggleProps) {
    const { browse } = useTexts();
    const options = KINDS.map((value) => {
        const count = value === kind ? counts?.total : counts?.otherKind;
        return { value, label: browse.kinds[value], count: count ? formatNumber(count) : undefined };
    });
    return <Segmented tabs label={browse.kind} options={options} value={kind} onChange={onChange} />;
}
