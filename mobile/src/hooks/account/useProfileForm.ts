import type { User } from '@mercado-textil/domain';
import { profileInput } from '@mercado-textil/domain/api/profile.api';
import { formatPhone } from '@mercado-textil/domain/input/phone';
import { useState } from 'react';
import { z } from 'zod';
import { updateAccount } from '../../services/account';
import { refreshListings } from '../../services/listings';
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
    };
}

const profileAnswers = profileInput
    .extend({ takesCalls: z.boolean() })
    .transform(({ takesCalls, ...profile }) => (takesCalls ? { ...profile, callPhone: profile.whatsapp } : profile));

export function useProfileForm(user: User, onSaved: () => void) {
    const [initial] = useState(() => answersOf(user));
    const form = useForm(profileAnswers, initial);
    const markSaved = useLeaveQuestion(JSON.stringify(form.values) !== JSON.stringify(initial));

    const save = () =>
        form.submit(async (changes) => {
            await updateAccount(changes);
            // Listings carry the poster's name, logo and badge.
            void refreshListings();
            markSaved();
            onSaved();
        });

    return { ...form, save };
}
