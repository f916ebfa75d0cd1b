import { APP_NAME, type Language, SIGN_IN_CODE } from '@mercado-textil/domain';
import { createTransport } from 'nodemailer';
import type { Settings } from '../../config/settings';
import type { Context } from '../../context';
import { Failure } from '../../failure';

export type Channel = 'sms' | 'email';

/** Under the app's own timeout, so that the caller hears why. */
const GATEWAY_TIMEOUT_MS = 10_000;

const gatewayOf = (settings: Settings, channel: Channel) =>
    channel === 'sms' ? settings.SMS_GATEWAY_URL : settings.SMTP_URL;

export const printsCodes = (settings: Settings, channel: Channel) =>
    !settings.isPublic && !gatewayOf(settings, channel);

export const offersSignIn = (settings: Settings, channel: Channel) =>
    !settings.isPublic || Boolean(gatewayOf(settings, channel));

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

async function sendMail({ settings, publicUrl }: Context, to: string, mail: { subject: string; text: string }) {
    const address = settings.MAIL_FROM ?? settings.OPERATOR_EMAIL ?? `no-reply@${new URL(publicUrl).hostname}`;
    await createTransport({
        url: settings.SMTP_URL,
        connectionTimeout: GATEWAY_TIMEOUT_MS,
        greetingTimeout: GATEWAY_TIMEOUT_MS,
        socketTimeout: GATEWAY_TIMEOUT_MS,
    }).sendMail({ from: { name: APP_NAME, address }, to, ...mail });
}

export async function deliverCode(context: Context, channel: Channel, to: string, code: string, language: Language) {
    const gateway = gatewayOf(context.settings, channel);
    if (!gateway) return console.log(`Code for ${to}: ${code}`);
    try {
        if (channel === 'sms') await sendSms(gateway, to, smsText(code)[language]);
        else await sendMail(context, to, mailText(code)[language]);
    } catch (error) {
        // Never the message, which can quote the gateway's password and the code.
        const { name, code: reason, cause } = error as Error & { code?: string; cause?: { code?: string } };
        context.log.warn({ channel, type: name, reason: cause?.code ?? reason }, 'gateway failed');
        throw new Failure(channel === 'sms' ? 'sms_unavailable' : 'mail_unavailable');
    }
}
