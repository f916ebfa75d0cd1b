import type { User } from '@mercado-textil/domain';
import { profileInput } from '@mercado-textil/domain/api/profile.api';
import { formatPhone } from '@mercado-textil/domain/input/phone';
import { useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { z } from 'zod';
import { useTexts } from '../../i18n';
import { updateAccount } from '../../services/account';
import { refreshListings } from '../../services/listings';
import { reloadUser } from '../../services/session';
import { useForm } from '../useForm';
import { useLeaveQuestion } from '../useLeaveQuestion';

function answersOf(user: User) {
    const whatsapp = user.whatsapp ?? (user.authId.includes('@') ? null : user.authId);
    const takesCalls = user.callPhone === user.whatsapp;
    return {
        businessName: user.businessName ?? '',
        businessType: user.businessType,
        state: user.state,
        municipality: user.municipality ?? '',
        whatsapp: whatsapp ? formatPhone(whatsapp) : '',
        /** On the WhatsApp number. A new profile starts with it on. */
        takesCalls,
        callPhone: user.callPhone && !takesCalls ? formatPhone(user.callPhone) : '',
        logoUrl: user.logoUrl,
        // A session saved by an earlier release lacks it until it reloads.
        about: user.about ?? '',
    };
}

const profileAnswers = profileInput
    .extend({ takesCalls: z.boolean() })
    .transform(({ takesCalls, ...profile }) => (takesCalls ? { ...profile, callPhone: profile.whatsapp } : profile));

type Answers = ReturnType<typeof answersOf>;

/** Only what was touched is sent, so that a change made on another device is not undone. */
function changesIn(profile: z.output<typeof profileAnswers>, touched: Partial<Answers>, { takesCalls }: Answers) {
    const fields = new Set(Object.keys(touched));
    if (fields.has('state') || fields.has('municipality')) fields.add('state').add('municipality');
    if (fields.has('takesCalls') || (takesCalls && fields.has('whatsapp'))) fields.add('callPhone');
    return Object.fromEntries(Object.entries(profile).filter(([field]) => fields.has(field)));
}

export function useProfileForm(user: User, onSaved: () => void) {
    const { checkFields } = useTexts().account.profile;
    const initial = answersOf(user);
    const form = useForm(profileAnswers, initial, { live: true });
    useEffect(() => void reloadUser().catch(() => undefined), []);
    const markSaved = useLeaveQuestion(JSON.stringify(form.values) !== JSON.stringify(initial));

    const scroll = useRef<ScrollView>(null);
    const errorAtTop = Boolean(form.errors.businessName ?? form.errors.businessType);
    useEffect(() => {
        if (errorAtTop) scroll.current?.scrollTo({ y: 0 });
    }, [errorAtTop]);

    const save = () =>
        form.submit(async (profile) => {
            await updateAccount(user.businessName === null ? profile : changesIn(profile, form.touched, form.values));
            // Listings carry the poster's name, logo and badge.
            void refreshListings();
            markSaved();
            onSaved();
        });

    return { ...form, problem: Object.keys(form.errors).length > 0 ? checkFields : form.problem, scroll, save };
}
