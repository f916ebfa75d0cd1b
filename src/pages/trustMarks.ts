import {
    type Language,
    NEW_ACCOUNT,
    type Poster,
    type RiskSignal,
    isNewAccount,
    warningText,
} from '@mercado-textil/domain';
import { html } from './html';

const VERIFIED = { es: '✓\u00a0Negocio\u00a0verificado', en: '✓\u00a0Verified\u00a0business' };

/** What stands beside a business's name, if it is verified or new. */
export const standingMark = (poster: Poster, language: Language) =>
    poster.verified ? VERIFIED[language] : isNewAccount(poster) && NEW_ACCOUNT[language];

/** Goes above the contact button. */
export function riskWarning(signals: RiskSignal[], language: Language) {
    const warning = warningText(signals);
    return warning && html`<p role="note" style="padding-bottom: 8px"><b>⚠ ${warning[language]}</b></p>`;
}
