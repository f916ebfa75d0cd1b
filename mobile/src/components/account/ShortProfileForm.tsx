import type { BusinessType, User } from '@mercado-textil/domain';
import { useRef, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';
import { space } from '../../constants/theme';
import { useProfileForm } from '../../hooks/account/useProfileForm';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useTexts } from '../../i18n';
import type { SignInReason } from '../../services/navigation/signInFlow';
import { SignInReasonCard } from '../auth/SignInReasonCard';
import { Button, ErrorBox, Screen, TextField } from '../kit';
import { BusinessTypeField } from './BusinessTypeField';
import { ContactFields } from './ContactFields';
import { PlaceFields } from './PlaceFields';
import { type ChosenPlace, PlaceSearchField } from './PlaceSearchField';

interface ShortProfileFormProps {
    user: User;
    reason: SignInReason;
    onSaved: () => void;
}

/** The first profile of someone on their way to a contact. Each answer moves to the next, so it takes three taps. */
export function ShortProfileForm({ user, reason, onSaved }: ShortProfileFormProps) {
    const { account, leads } = useTexts();
    const words = account.profile;
    const offline = useOfflineReason();
    const form = useProfileForm(user, onSaved);
    const { values, errors, scroll } = form;
    const [usesPickers, setUsesPickers] = useState(false);
    const placeInput = useRef<TextInput>(null);
    const placeTop = useRef(0);

    function chooseType(type: BusinessType) {
        form.set('businessType', type);
        if (values.businessName && !values.state) placeInput.current?.focus();
    }

    function choosePlace(place: ChosenPlace | null) {
        form.set('state', place?.state ?? null);
        form.set('municipality', place?.municipality ?? '');
    }

    const footer = (
        <>
            <ErrorBox message={form.problem} />
            <Button
                label={leads.signIn.finish[reason.purpose]}
                loading={form.busy}
                disabledReason={offline}
                onPress={form.save}
            />
        </>
    );

    return (
        <Screen title={words.setupTitle} back="close" scrollRef={scroll} footer={footer}>
            <SignInReasonCard reason={reason} title={leads.signIn.lastStep} />
            <TextField
                wraps
                autoFocus
                label={words.name}
                hint={words.nameHint}
                autoCapitalize="words"
                {...form.field('businessName')}
            />
            <BusinessTypeField value={values.businessType} error={errors.businessType} onChange={chooseType} />
            <View style={styles.place} onLayout={({ nativeEvent }) => (placeTop.current = nativeEvent.layout.y)}>
                {usesPickers ? (
                    <PlaceFields form={form} />
                ) : (
                    <PlaceSearchField
                        ref={placeInput}
                        likely={{ state: reason.listing.state, municipality: reason.listing.municipality }}
                        isChosen={values.state !== null}
                        invalid={Boolean(errors.state ?? errors.municipality)}
                        onChange={choosePlace}
                        onNotListed={() => setUsesPickers(true)}
                        // The suggestions need the room above the keyboard.
                        onFocus={() => scroll.current?.scrollTo({ y: placeTop.current - space.sm })}
                    />
                )}
            </View>
            <ContactFields form={form} />
        </Screen>
    );
}

const styles = StyleSheet.create({ place: { gap: space.sm } });
