import { APP_NAME, type Language, type Notification, WEB_APP_PATH, stopDigestPath } from '@mercado-textil/domain';
import type { Mail } from '../accounts/gateways';
import { signalsIn } from '../trust/riskSignals';

const MOST_LINES = 10;

export interface News {
    notifications: Notification[];
    /** There are more than these. */
    isPartial: boolean;
    language: Language;
    stopToken: string;
}

function headline({ notifications: { length }, isPartial, language }: News): string {
    if (length === 1 && !isPartial) return { es: '1 aviso nuevo', en: '1 new notification' }[language];
    const count = `${length}${isPartial ? '+' : ''}`;
    return { es: `${count} avisos nuevos`, en: `${count} new notifications` }[language];
}

const linksOf = (publicUrl: string, { stopToken }: News) => ({
    inbox: `${publicUrl}${WEB_APP_PATH}/avisos`,
    stop: publicUrl + stopDigestPath(stopToken),
});

const isContact = ({ type }: Notification) => type === 'contact';

/** No accents and no member's words, so that it stays one SMS. */
export function digestSms(publicUrl: string, news: News): string {
    const { inbox, stop } = linksOf(publicUrl, news);
    const words = {
        es: { contacted: 'te contactaron', stop: 'Baja' },
        en: { contacted: 'you were contacted', stop: 'Stop' },
    }[news.language];
    const what = news.notifications.some(isContact) ? `${words.contacted}, ${headline(news)}` : headline(news);
    return `${APP_NAME}: ${what}. ${inbox} ${words.stop}: ${stop}`;
}

const MAIL_WORDS = {
    es: { more: 'Y más en la app.', open: 'Ver tus avisos', stop: 'Para dejar de recibir este resumen' },
    en: { more: 'And more in the app.', open: 'See your notifications', stop: 'To stop getting this digest' },
};

export function digestMail(publicUrl: string, news: News): Mail {
    const { inbox, stop } = linksOf(publicUrl, news);
    const words = MAIL_WORDS[news.language];
    const lines = news.notifications
        // A stranger's link or bank number must not arrive under the operator's name.
        .filter(({ text }) => signalsIn(text, publicUrl).length === 0)
        .toSorted((one, other) => Number(isContact(other)) - Number(isContact(one)))
        .slice(0, MOST_LINES)
        .map(({ text }) => `- ${text}`);
    if (lines.length < news.notifications.length) lines.push(words.more);
    return {
        subject: `${APP_NAME}: ${headline(news)}`,
        text: [lines.join('\n'), `${words.open}:\n${inbox}`, `${words.stop}:\n${stop}`].join('\n\n'),
        // RFC 8058: mail apps show a button of their own, which posts to the address.
        headers: { 'List-Unsubscribe': `<${stop}>`, 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' },
    };
}
