import { SIGN_IN_CODE } from '@mercado-textil/domain';
import type { Context } from '../../context';
import type { Allowance } from './allowances';
import { subjectOf } from './subjects';

const MINUTE = 60;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

export function codeAllowances(context: Context, authId: string, ip: string): Allowance[] {
    const subject = subjectOf(context, authId);
    return [
        { subject, scope: 'code', limit: 1, seconds: SIGN_IN_CODE.resendSeconds, refusal: 'too_many_requests' },
        // A stranger can use up only their own share of someone's codes.
        { subject, scope: `codes ${subjectOf(context, ip)}`, limit: 10, seconds: DAY, refusal: 'too_many_codes' },
        { subject, scope: 'codes', limit: 30, seconds: DAY, refusal: 'too_many_codes' },
    ];
}

export const smsBudget = ({ settings }: Context): Allowance => ({
    subject: 'server',
    scope: 'sms',
    limit: settings.SMS_DAILY_BUDGET,
    seconds: DAY,
    refusal: 'sms_budget_spent',
});

export const newAccountAllowance = (context: Context, ip: string): Allowance => ({
    subject: subjectOf(context, ip),
    scope: 'accounts',
    limit: 30,
    seconds: HOUR,
    refusal: 'too_many_accounts',
});

export const wrongPasswordAllowance = (context: Context, email: string, ip: string): Allowance => ({
    subject: subjectOf(context, email),
    scope: `passwords ${subjectOf(context, ip)}`,
    limit: 10,
    seconds: 15 * MINUTE,
    refusal: 'too_many_passwords',
});
