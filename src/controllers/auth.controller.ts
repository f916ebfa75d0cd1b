import { type Language, SIGN_IN_CODE, type Tokens, type api } from '@mercado-textil/domain';
import { parse as parseCookies } from 'cookie';
import { millisecondsInDay } from 'date-fns/constants';
import type { CookieOptions, Request, Response } from 'express';
import type { Context } from '../context';
import { addressOf } from '../middleware/rateLimit.middleware';
import type { Visitor } from '../services/accounts/codes.service';
import { IDLE_DAYS, endSession, renewSession } from '../services/accounts/sessions.service';
import * as signIn from '../services/accounts/signIn.service';
import type { Call, Controller } from './controller';

const COOKIE = 'refresh_token';
const CODE_SENT = { resendAfter: SIGN_IN_CODE.resendSeconds };

const cookieOptions = ({ publicUrl }: Context): CookieOptions => ({
    httpOnly: true,
    sameSite: 'strict',
    secure: publicUrl.startsWith('https:'),
    path: '/auth',
});

export const visitorOf = ({ request, language }: { request: Request; language: Language }): Visitor => ({
    ip: addressOf(request),
    language,
    idempotencyKey: request.get('Idempotency-Key'),
});

function tokenReply(call: { context: Context; response: Response; body: { useCookie?: boolean } }, tokens: Tokens) {
    if (!call.body.useCookie) return tokens;
    call.response.cookie(COOKIE, tokens.refreshToken, {
        ...cookieOptions(call.context),
        maxAge: IDLE_DAYS * millisecondsInDay,
    });
    return { accessToken: tokens.accessToken };
}

const heldToken = ({ body, request }: Call<typeof api.refresh | typeof api.logout>) =>
    body.refreshToken ?? (body.useCookie ? parseCookies(request.headers.cookie ?? '')[COOKIE] : undefined);

export const requestSmsCode: Controller<typeof api.requestSmsCode> = async (call) => {
    await signIn.requestSmsCode(call.context, call.body.phone, visitorOf(call));
    return CODE_SENT;
};

export const verifySmsCode: Controller<typeof api.verifySmsCode> = async (call) =>
    tokenReply(call, await signIn.signInBySms(call.context, call.body.phone, call.body.code, visitorOf(call)));

export const login: Controller<typeof api.login> = async (call) =>
    tokenReply(call, await signIn.signInByEmail(call.context, call.body, visitorOf(call)));

export const requestPasswordReset: Controller<typeof api.requestPasswordReset> = async (call) => {
    await signIn.requestPasswordReset(call.context, call.body.email, visitorOf(call));
    return CODE_SENT;
};

export const resetPassword: Controller<typeof api.resetPassword> = async (call) =>
    tokenReply(call, await signIn.resetPassword(call.context, call.body, visitorOf(call)));

export const refresh: Controller<typeof api.refresh> = async (call) =>
    tokenReply(call, await renewSession(call.context, heldToken(call)));

export const logout: Controller<typeof api.logout> = async (call) => {
    await endSession(call.context, heldToken(call));
    if (call.body.useCookie) call.response.clearCookie(COOKIE, cookieOptions(call.context));
};
