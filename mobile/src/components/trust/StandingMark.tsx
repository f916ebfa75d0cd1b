import type { Poster } from '@mercado-textil/domain';
import { NEW_ACCOUNT, isNewAccount } from '@mercado-textil/domain/trust/warnings';
import { useLanguage } from '../../i18n';
import { Pill, VerifiedBadge } from '../kit';

/** What stands under a business's name: the badge, the label of a new account, or nothing. */
export function StandingMark({ poster }: { poster: Pick<Poster, 'verified' | 'memberSince'> }) {
    const language = useLanguage();
    if (poster.verified) return <VerifiedBadge labelled />;
    return isNewAccount(poster) ? <Pill label={NEW_ACCOUNT[language]} tone="warning" icon="hourglass-outline" /> : null;
}
