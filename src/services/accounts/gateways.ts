import { APP_NAME, type Language, SIGN_IN_CODE } from '@mercado-textil/domain';
import { createTransport } from 'nodemailer';
import type { Settings } from '../../config/settings';
import type { Context } from '../../context';
import { Failure } from '../../failure';

export type Channel = 'sms' | 'email';
export const channelOf = (authId: string): Channel => (authId.includes('@') ? 'email' : 'sms');

export interface Mail {
    subject: string;
    text: string;
    headers?: Record<string, string>;
}

/** Under the app's own timeout, so that the caller hears why. */
const GATEWAY_TIMEOUT_MS = 10_000;

export const hasGateway = (settings: Settings, channel: Channel) =>
    Boolean(channel === 'sms' ? settings.SMS_GATEWAY_URL : settings.SMTP_URL);

export const printsCodes = (settings: Settings, channel: Channel) =>
    !settings.isPublic && !hasGateway(settings, channel);

export const offersSignIn = (settings: Settings, channel: Channel) =>
    !settings.isPublic || hasGateway(settings, channel);

// No accents: SMS gateways lose them.
const smsText = (code: string) => ({
    es: `${code} es tu codigo de ${APP_NAME}. No lo compartas con nadie.`,
    en: `${code} is your ${APP_NAME} code. Do not share it with anyone.`,
});

const mailText = (code: string) => ({
    es: {
        subject: `${code} es tu código de ${APP_NAME}`,
        text: `Tu código es ${code}\n\nVence en ${SIGN_IN_CODE.minutes} minutos. No lo compartas con nadie.\nSi no lo pediste, ignora este correo.`,
    },
    en: {
        subject: `${code} is your ${APP_NAME} code`,
        text: `Your code is ${code}\n\nIt expires in ${SIGN_IN_CODE.minutes} minutes. Do not share it with anyone.\nIf you did not ask for it, ignore this e-mail.`,
    },
});

async function sendSms(gateway: string, to: string, text: string): Promise<void> {
    const url = gateway.replaceAll('{to}', encodeURIComponent(to)).replaceAll('{text}', encodeURIComponent(text));
    const reply = await fetch(url, { redirect: 'manual', signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS) });
    await reply.body?.cancel();
    if (!reply.ok) throw Object.assign(new Error('refused'), { code: reply.status });
}

async function sendMail({ settings, publicUrl }: Context, to: string, mail: Mail) {
    const address = settings.MAIL_FROM ?? settings.OPERATOR_EMAIL ?? `no-reply@${new URL(publicUrl).hostname}`;
    await createTransport({
        url: settings.SMTP_URL,
        connectionTimeout: GATEWAY_TIMEOUT_MS,
        greetingTimeout: GATEWAY_TIMEOUT_MS,
        socketTimeout: GATEWAY_TIMEOUT_MS,
    }).sendMail({ from: { name: APP_NAME, address }, to, ...mail });
}

/** Sends a text as an SMS or a `Mail` as an e-mail. The caller has checked that there is a gateway for it. */
export async function deliver(context: Context, to: string, message: string | Mail): Promise<void> {
    const channel = typeof message === 'string' ? 'sms' : 'email';
    try {
        if (typeof message === 'string') await sendSms(context.settings.SMS_GATEWAY_URL ?? '', to, message);
        else await sendMail(context, to, message);
    } catch (error) {
        // Never the message, which can quote the gateway's password and the code.
        const { name, code: reason, cause } = error as Error & { code?: string; cause?: { code?: string } };
        context.log.warn({ channel, type: name, reason: cause?.code ?? reason }, 'gateway failed');
        throw new Failure(channel === 'sms' ? 'sms_unavailable' : 'mail_unavailable');
    }
}

export async function deliverCode(context: Context, channel: Channel, to: string, code: string, language: Language) {
    if (!hasGateway(context.settings, channel)) return console.log(`Code for ${to}: ${code}`);
    await deliver(context, to, (channel === 'sms' ? smsText : mailText)(code)[language]);
}
