import type { Bilingual } from '../language';

/** Signs of fraud in a text. Honest sellers write them too, so they cause a warning and never a refusal. */
export const RISK_SIGNALS = ['bank_number', 'deposit', 'outside_link'] as const;
export type RiskSignal = (typeof RISK_SIGNALS)[number];

const FINDINGS: Record<RiskSignal, Bilingual> = {
    bank_number: { es: 'da una cuenta bancaria', en: 'gives a bank account' },
    deposit: { es: 'pide dinero por adelantado', en: 'asks for money in advance' },
    outside_link: { es: 'enlaza a otro sitio', en: 'links to another site' },
};

const ADVICE = {
    money: {
        es: 'No pagues sin ver la mercancía o conocer el negocio.',
        en: 'Do not pay before you see the goods or know the business.',
    },
    link: { es: 'No pagues ni des tus datos ahí.', en: 'Do not pay or give your details there.' },
};

/** Two short sentences for a buyer about the gravest of the signals, or null if there is none. */
export function warningText(signals: RiskSignal[]): Bilingual | null {
    const gravest = RISK_SIGNALS.find((signal) => signals.includes(signal));
    if (!gravest) return null;
    const [finding, advice] = [FINDINGS[gravest], ADVICE[gravest === 'outside_link' ? 'link' : 'money']];
    return { es: `Este negocio ${finding.es}. ${advice.es}`, en: `This business ${finding.en}. ${advice.en}` };
}

const NEW_ACCOUNT_DAYS = 14;
export const NEW_ACCOUNT: Bilingual = { es: 'Cuenta nueva', en: 'New account' };

/** A verified business is not labelled, since a moderator has seen its documents. */
export const isNewAccount = ({ memberSince, verified }: { memberSince: string; verified: boolean }) =>
    !verified && Date.now() - Date.parse(memberSince) < NEW_ACCOUNT_DAYS * 24 * 60 * 60 * 1000;
