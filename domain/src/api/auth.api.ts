import { z } from 'zod';
import { type FailureTable, route } from './route';

export const tokens = z.object({
    accessToken: z.string(),
    /** Left out when the caller asked for it as a cookie. */
    refreshToken: z.string().optional(),
});
export type Tokens = z.output<typeof tokens>;

/** The web app sets `useCookie`, and its refresh token then travels only as an HttpOnly cookie. */
const tokenDelivery = z.object({ useCookie: z.boolean().optional() });
const heldToken = tokenDelivery.extend({ refreshToken: z.string().max(500).optional() });

export const authRoutes = {
    refresh: route({
        method: 'post',
        path: '/auth/refresh',
        summary: 'Trade a refresh token for new tokens',
        access: 'anyone',
        body: heldToken,
        response: tokens,
    }),
    logout: route({
        method: 'post',
        path: '/auth/logout',
        summary: 'End a sign-in',
        access: 'anyone',
        body: heldToken,
    }),
};

export const authFailures = {} satisfies FailureTable;
