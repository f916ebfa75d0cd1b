import { APP_NAME } from '@mercado-textil/domain/brand';
import type { legal as source } from '../es/legal';

export const legal: typeof source = {
    operator: 'Who runs this service',
    operatorMissing: 'The operator of this server has not published their details yet.',
    terms: {
        'What this service is': `${APP_NAME} is a listings board for workshops, factories, distributors and suppliers in Mexico's textile trade. You must be an adult to have an account.`,
        'The deal is between you':
            'We do not sell, charge commission or take payments. Buyer and seller agree on price, payment, delivery, invoice and warranty. Check the goods before paying, and be wary of anyone who asks for money up front.',
        'Your account':
            'Give true details and use only numbers that are yours. Do not share your codes or your password. During launch, the PRO plan is free for everyone.',
        'Your listings':
            'You answer for what you post. Your texts and photos remain yours, and you allow us to show them in the app and in shared links while they are published.',
        'What is not allowed':
            "Stolen, counterfeit or illegal goods; misleading, repeated or offensive listings; other people's photos without permission; posing as another business; and collecting contact numbers to send advertising.",
        'Verified businesses':
            'The badge means that we reviewed an RFC and a document. It does not guarantee the goods or the deal.',
        'Reports and suspension':
            'You can report or block any user. We may hide listings and suspend accounts that break these terms. If you disagree, write to the operator.',
        'Changes and ending':
            'You can delete your account at any time, from Account. The service may be interrupted. Changes to these terms are published on this page, and the laws of Mexico govern them.',
    },
    privacy: {
        'What data we handle':
            "The mobile number or e-mail you sign in with; your business's name, type, state, municipality, phones, logo and description; your listings, photos, sales, favorites, saved searches, reports and blocks; which listings you view and contact, what you ask, and your quotes. If you ask for verification, also your RFC and a photo of a document. We count the searches that find nothing, without storing who made them. We ask for no sensitive or banking data.",
        'What we use it for':
            'To let you in, publish your listings, put you in touch with other businesses, send you alerts, work out statistics and prevent fraud. We do not sell it or use it for advertising. You can turn alerts off in Account.',
        'Who sees it':
            "Anyone sees your listings and your business's name, type, place, logo and description, in search engines too. Members who contact you get your phone numbers. When you save a listing, its owner sees only your business's name. When you contact it, they also see your place and what you asked for or quoted, and can get your WhatsApp number to reply, unless you untick the box beside the button. You can withdraw that permission in Contacted. Only moderators see your RFC and document, and the document is erased once reviewed. They also see the passage of a listing, profile or quote that asks for a deposit or holds a bank number or a link.",
        'Who it is shared with':
            'The providers that deliver your codes and, if you turn it on, your daily digest by SMS or e-mail, and the authorities when the law requires it. Your business summary is written from overall figures, with no contact data. If the app crashes, a technical report may be sent, without phones or addresses.',
        'What is kept on your device':
            'Your sign-in (a cookie, in a browser), your preferences, your drafts, the latest listings you saw, and a random identifier so that a visit is not counted twice. We remove the location from photos.',
        'Your rights':
            "You can access, correct or cancel your data, or object to its use (ARCO rights), and withdraw your consent. Do it from Account, or write to the operator with your name, your account's number or address, and what you ask for.",
        'If you delete your account':
            'We erase your profile, listings, photos, favorites and quotes. Views, contacts, sales and reports remain without your name. Only to prevent abuse, we keep a keyed fingerprint of your sign-in if you made reports, and of your sign-in and WhatsApp number if you were reported or the account was suspended. Earlier backups hold your data until the operator replaces them.',
        'Changes to this notice': 'We publish them on this page.',
    },
};
