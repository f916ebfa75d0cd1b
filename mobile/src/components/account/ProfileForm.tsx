import type { User } from '@mercado-textil/domain';
import { cleanLine } from '@mercado-textil/domain/text';
import { useLogoUpload } from '../../hooks/account/useLogoUpload';
import { useProfileForm } from '../../hooks/account/useProfileForm';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useTexts } from '../../i18n';
import { Button, ErrorBox, Screen, TextField, TipBox } from '../kit';
import { BusinessTypeField } from './BusinessTypeField';
import { ContactFields } from './ContactFields';
import { LogoField } from './LogoField';
import { PlaceFields } from './PlaceFields';

/** The whole page, for the first profile and for changes alike. */
export function ProfileForm({ user, onSaved }: { user: User; onSaved: () => void }) {
    const { common, account, leads } = useTexts();
    const words = account.profile;
    const offline = useOfflineReason();
    const form = useProfileForm(user, onSaved);
    const logo = useLogoUpload((url) => form.set('logoUrl', url));
    const { values, errors, scroll } = form;
    const isFirst = user.businessName === null;
    const losesBadge =
        ['verified', 'pending'].includes(user.verified) && cleanLine(values.businessName) !== user.businessName;

    const footer = (
        <>
            <ErrorBox message={form.problem} />
            <Button
                label={isFirst ? common.continue : common.save}
                loading={form.busy}
                disabledReason={offline || (logo.busy && words.logoUploading)}
                onPress={form.save}
            />
        </>
    );

    return (
        <Screen
            title={isFirst ? words.setupTitle : words.editTitle}
            back={isFirst ? 'close' : undefined}
            scrollRef={scroll}
            footer={footer}
        >
            {isFirst && <TipBox message={words.setupIntro} />}
            <TextField
                wraps
                label={words.name}
                hint={words.nameHint}
                autoCapitalize="words"
                {...form.field('businessName')}
            />
            {losesBadge && <TipBox tone="warning" icon="shield-outline" message={words.renameWarning} />}
            <BusinessTypeField
                value={values.businessType}
                error={errors.businessType}
                onChange={(type) => form.set('businessType', type)}
            />
            <PlaceFields form={form} />
            <ContactFields form={form} />
            {!isFirst && (
                <TextField
                    optional
                    multiline
                    label={leads.about.label}
                    hint={leads.about.hint}
                    {...form.field('about')}
                />
            )}
            <LogoField
                name={values.businessName}
                url={values.logoUrl}
                error={errors.logoUrl}
                upload={logo}
                onRemove={() => form.set('logoUrl', null)}
            />
        </Screen>
    );
}
